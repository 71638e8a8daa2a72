import { searchKey } from '@cricket/shared/contract';
import { isJunior } from '@cricket/shared/training';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RosterRow } from '../../db/roster';
import { useToday } from '../../hooks/useToday';
import { sync } from '../../services/sync/instance';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { shadows, useAppTheme } from '../../styles/theme';
import { Choice, EmptyState, Notice, useRefresh } from '../common';
import { PlayerCard } from './PlayerCard';
import { distinctName } from './playerNames';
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

const LEAST_CARD_HEIGHT = 90;

interface Props {
    /** Worst first. */
    roster: RosterRow[];
    asGrid: boolean;
    /** Goes above a list's cards. */
    children?: ReactNode;
}

export function SquadWeek({ roster, asGrid, children }: Props) {
    const { colors } = useAppTheme();
    const { height } = useWindowDimensions();
    const today = useToday();
    const online = useAppSelector((state) => selectSync(state).online);
    const refresh = useRefresh(() => sync.refresh());
    const [search, setSearch] = useState('');
    const [chosen, setChosen] = useState<Group>('all');

    const isMixed = new Set(roster.map(groupOf)).size > 1;
    const group = isMixed ? chosen : 'all';
    const shown = roster.filter((player) => matchesSearch(player.displayName, search) && ['all', groupOf(player)].includes(group));
    const keys = roster.map(({ displayName }) => searchKey(displayName));
    const nameOf = (player: RosterRow) => {
        const key = searchKey(player.displayName);
        return keys.indexOf(key) === keys.lastIndexOf(key) ? player.displayName : distinctName(player, roster);
    };
    const groups = isMixed && <Choice hideLabel label="Show" value={group} options={GROUPS} onChange={setChosen} />;
    const offline = !online && roster.some(({ managed }) => !managed) && (
        <Notice tone="neutral">Offline, so players' newest sessions may be missing. You can still record for any of them.</Notice>
    );

    return (
        <View style={styles.fill}>
            <View style={styles.controls}>
                <View style={styles.fill}>
                    <PlayerSearch value={search} onChange={setSearch} />
                </View>
                {asGrid && groups ? <View style={styles.groups}>{groups}</View> : null}
            </View>
            <View style={[styles.fill, asGrid && [styles.grid, { backgroundColor: colors.surface }]]}>
                {asGrid ? <WeekHeading today={today} /> : null}
                <FlatList
                    testID="squad-week"
                    data={shown}
                    extraData={today}
                    initialNumToRender={Math.ceil((0.75 * height) / (asGrid ? ROW_HEIGHT : LEAST_CARD_HEIGHT))}
                    renderItem={({ item }) =>
                        asGrid ? (
                            <WeekRow player={item} name={nameOf(item)} today={today} />
                        ) : (
                            <PlayerCard player={item} name={nameOf(item)} showsWeek />
                        )
                    }
                    {...refresh}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    contentContainerStyle={!asGrid && styles.cards}
                    ListHeaderComponent={
                        <>
                            {asGrid ? null : children}
                            {asGrid ? null : groups}
                            {offline}
                        </>
                    }
                    ListHeaderComponentStyle={styles.header}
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
    controls: { flexDirection: 'row', alignItems: 'center', gap: 12, marginHorizontal: 16, marginVertical: 6 },
    groups: { width: 270 },
    grid: { marginHorizontal: 16, borderTopLeftRadius: 12, borderTopRightRadius: 12, boxShadow: shadows.card },
    cards: { paddingHorizontal: 16, paddingBottom: 16, gap: 12 },
    header: { gap: 8 },
});
