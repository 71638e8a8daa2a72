import { isJunior } from '@cricket/shared/training';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterRow } from '../../db/roster';
import { useToday } from '../../hooks/useToday';
import { sync } from '../../services/sync/instance';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { shadows, useAppTheme } from '../../styles/theme';
import { Choice, EmptyState, LightView, LongList, Notice, useRefresh } from '../common';
import { PlayerCard } from './PlayerCard';
import { distinctNames } from './playerNames';
import { matchesSearch, PlayerSearch } from './PlayerSearch';
import { ROW_HEIGHT, WeekHeading, WeekRow } from './WeekGrid';

const GROUPS = [
    { value: 'all', label: 'All' },
    { value: 'juniors', label: 'Juniors' },
    { value: 'seniors', label: 'Seniors' },
] as const;

type Group = (typeof GROUPS)[number]['value'];

/** A player whose age is not known has no age limits, and so counts as a senior. */
const groupOf = ({ ageGroup }: RosterRow): Group => (isJunior(ageGroup) ? 'juniors' : 'seniors');

const CARD_HEIGHT = 150;
const ABOVE_ROWS = 220;

const keyOf = (player: RosterRow) => player.id;

interface Props {
    /** Worst first. */
    roster: RosterRow[];
    /** A grid, with or without its days, or cards. */
    shape: 'week' | 'totals' | 'cards';
    /** The player whose page shows beside the list. */
    chosenId?: string;
    onChoose(id: string): void;
    /** Goes above a list's cards. */
    children?: ReactNode;
}

export function SquadWeek({ roster, shape, chosenId, onChoose, children }: Props) {
    const { colors } = useAppTheme();
    const today = useToday();
    const online = useAppSelector((state) => selectSync(state).online);
    const refresh = useRefresh(() => sync.refresh());
    const [search, setSearch] = useState('');
    const [wanted, setWanted] = useState<Group>('all');

    const [asGrid, withDays] = [shape !== 'cards', shape === 'week'];
    const isMixed = new Set(roster.map(groupOf)).size > 1;
    const group = isMixed ? wanted : 'all';
    const shown = roster.filter((player) => matchesSearch(player.displayName, search) && ['all', groupOf(player)].includes(group));
    const names = useMemo(() => distinctNames(roster), [roster]);
    const renderRow = useCallback(
        ({ item }: { item: RosterRow }) => {
            const row = { player: item, name: names.get(item.id)!, chosen: item.id === chosenId, onOpen: onChoose };
            return asGrid ? (
                <WeekRow {...row} today={today} withDays={withDays} />
            ) : (
                <LightView style={styles.card}>
                    <PlayerCard {...row} showsWeek />
                </LightView>
            );
        },
        [names, chosenId, onChoose, asGrid, today, withDays]
    );
    const groups = isMixed && <Choice hideLabel label="Show" value={group} options={GROUPS} onChange={setWanted} />;
    const offline = !online && roster.some(({ managed }) => !managed) && (
        <Notice tone="neutral">Offline, so players' newest sessions may be missing. You can still record for any of them.</Notice>
    );

    return (
        <View style={styles.fill}>
            <View style={styles.controls}>
                <View style={styles.search}>
                    <PlayerSearch value={search} onChange={setSearch} />
                </View>
                {asGrid && groups ? <View style={styles.groups}>{groups}</View> : null}
            </View>
            <View style={[styles.fill, asGrid && [styles.grid, { backgroundColor: colors.surface }]]}>
                {asGrid ? <WeekHeading today={today} withDays={withDays} /> : null}
                <LongList
                    key={String(asGrid)}
                    testID="squad-week"
                    data={shown}
                    keyExtractor={keyOf}
                    renderItem={renderRow}
                    estimatedItemSize={asGrid ? ROW_HEIGHT : CARD_HEIGHT}
                    estimatedHeaderSize={ABOVE_ROWS}
                    {...refresh}
                    contentContainerStyle={asGrid ? styles.rows : styles.cards}
                    ListHeaderComponent={
                        <View style={!asGrid && styles.header}>
                            {asGrid ? null : children}
                            {asGrid ? null : groups}
                            {offline}
                        </View>
                    }
                    ListEmptyComponent={
                        <EmptyState
                            icon="magnify"
                            title="No match"
                            message={`None of your ${group === 'all' ? 'players' : group} has that name.`}
                        />
                    }
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, marginHorizontal: 16, marginVertical: 8 },
    search: { flexGrow: 100, flexBasis: 200 },
    groups: { flexGrow: 1, flexBasis: 260 },
    grid: { marginHorizontal: 16, borderTopLeftRadius: 12, borderTopRightRadius: 12, boxShadow: shadows.card },
    cards: { paddingHorizontal: 16, paddingBottom: 4 },
    card: { paddingBottom: 12 },
    header: { gap: 8, paddingBottom: 12 },
    rows: { padding: 0 },
});
