import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { sync } from '../../services/sync/instance';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, EmptyState, Loading, Screen } from '../common';
import { LinkPlayerModal } from './LinkPlayerModal';
import { NoPlayers } from './NoPlayers';
import { PlayerCard } from './PlayerCard';
import { useRoster } from './useRoster';

export function PlayersScreen() {
    const roster = useRoster();
    const { colors } = useAppTheme();
    const [search, setSearch] = useState('');
    const [linking, setLinking] = useState(false);
    const wanted = search.trim().toLowerCase();

    useFocusEffect(useCallback(() => void sync.refresh(), []));

    return (
        <Screen scroll={false}>
            {!roster ? <Loading label="Loading players" /> : null}
            {roster?.length === 0 ? <NoPlayers onLink={() => setLinking(true)} /> : null}
            {roster?.length ? (
                <>
                    <Searchbar
                        placeholder="Search players"
                        accessibilityLabel="Search players"
                        value={search}
                        onChangeText={setSearch}
                        style={[styles.search, { backgroundColor: colors.surface, borderColor: colors.outline }]}
                    />
                    <FlatList
                        data={roster.filter((player) => player.displayName.toLowerCase().includes(wanted))}
                        renderItem={({ item }) => <PlayerCard player={item} />}
                        refreshing={false}
                        onRefresh={() => void sync.refresh()}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.list}
                        ListEmptyComponent={
                            <EmptyState icon="magnify" title="No match" message="No linked player has that name." />
                        }
                    />
                    <ActionButton icon="link-plus" onPress={() => setLinking(true)} style={styles.link}>
                        Link player
                    </ActionButton>
                </>
            ) : null}
            {linking ? <LinkPlayerModal onClose={() => setLinking(false)} /> : null}
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: { margin: 16, marginBottom: 0, borderWidth: 1 },
    list: { padding: 16, paddingBottom: 88, gap: 12 },
    link: { position: 'absolute', right: 16, bottom: 16 },
});
