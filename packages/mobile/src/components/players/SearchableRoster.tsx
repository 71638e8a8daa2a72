import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../db/roster';
import { sync } from '../../services/sync/instance';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { layout } from '../../styles/theme';
import { EmptyState, Notice, useRefresh } from '../common';
import { PlayerCard } from './PlayerCard';
import { matchesSearch, PlayerSearch } from './PlayerSearch';

const MARGIN = 16;
const GAP = 12;

export function SearchableRoster({ roster }: { roster: RosterRow[] }) {
    const online = useAppSelector((state) => selectSync(state).online);
    const refresh = useRefresh(() => sync.refresh());
    const [search, setSearch] = useState('');
    const [columns, setColumns] = useState(1);
    const fitColumns = (width: number) => width > 0 && setColumns(width >= 2 * (layout.minCard + MARGIN) + GAP ? 2 : 1);

    return (
        <View style={styles.fill} onLayout={({ nativeEvent }) => fitColumns(nativeEvent.layout.width)}>
            <View style={styles.search}>
                <PlayerSearch value={search} onChange={setSearch} />
            </View>
            <FlatList
                // A list cannot change its number of columns.
                key={columns}
                numColumns={columns}
                data={roster.filter((player) => matchesSearch(player.displayName, search))}
                renderItem={({ item }) => (
                    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
                        <PlayerCard player={item} />
                    </View>
                )}
                {...refresh}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    online ? null : (
                        <Notice tone="neutral">
                            Offline, so players' newest sessions may be missing. You can still record for any of them.
                        </Notice>
                    )
                }
                ListHeaderComponentStyle={styles.cell}
                ListEmptyComponent={<EmptyState icon="magnify" title="No match" message="No linked player has that name." />}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    search: { margin: MARGIN, marginBottom: GAP / 2 },
    // The end of the list clears the floating button.
    list: { paddingHorizontal: MARGIN - GAP / 2, paddingBottom: 96 },
    cell: { padding: GAP / 2 },
});
