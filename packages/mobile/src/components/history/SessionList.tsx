import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import { openSummary } from '../../hooks/openOnceRead';
import { selectUnits } from '../../state/account/accountSlice';
import { type HistoryFilters, NO_FILTERS } from '../../state/historyFilters/historyFiltersSlice';
import type { SessionScope } from '../../state/sessions/sessionQueries';
import { useAppSelector } from '../../state/store';
import { EmptyState, LongList, ReadFailure, Reading, useLargeText, useRefresh } from '../common';
import { FilterBar } from './FilterBar';
import { SessionRow } from './SessionRow';
import { TrendCard } from './TrendCard';
import { useSessionList } from './useSessionList';

interface Props {
    scope: SessionScope;
    filters: HistoryFilters;
    onFiltersChange(filters: HistoryFilters): void;
    header?: ReactNode;
    /** The rows wait for it, since it would push them from under a finger. */
    headerIsLoading?: boolean;
    /** Shown when there are no sessions at all, whatever the filters. */
    empty: ReactNode;
    /** The session that shows beside the list. */
    chosenId?: string | null;
    /** In place of opening a session on a screen of its own. */
    onChoose?(id: string): void;
}

const ROW_HEIGHT = 88;
const HEADER_HEIGHT = 320;

const keyOf = (session: LocalSession) => session.id;

export function SessionList({
    scope,
    filters,
    onFiltersChange,
    header,
    headerIsLoading,
    empty,
    chosenId,
    onChoose = openSummary,
}: Props) {
    const list = useSessionList(scope, filters);
    const refresh = useRefresh(() => sync.refresh());
    const units = useAppSelector(selectUnits);
    const stacked = useLargeText();
    const withPlayer = 'recordedByMe' in scope;
    const renderRow = useCallback(
        ({ item }: { item: LocalSession }) => (
            <SessionRow
                session={item}
                units={units}
                withPlayer={withPlayer}
                stacked={stacked}
                chosen={item.id === chosenId}
                onOpen={onChoose}
            />
        ),
        [units, withPlayer, stacked, chosenId, onChoose]
    );
    if (list.loading || headerIsLoading) return <Reading label="Loading sessions" />;

    const noMatch = (
        <EmptyState
            icon="filter-outline"
            title="No sessions match"
            message="Try another type or a wider range of dates."
            action={{ label: 'Clear filters', onPress: () => onFiltersChange(NO_FILTERS) }}
        />
    );
    return (
        <LongList
            data={list.sessions}
            keyExtractor={keyOf}
            renderItem={renderRow}
            estimatedItemSize={ROW_HEIGHT}
            estimatedHeaderSize={HEADER_HEIGHT}
            onEndReached={list.showMore}
            {...refresh}
            ListEmptyComponent={list.failed ? null : <View style={styles.empty}>{list.hasAny ? noMatch : empty}</View>}
            ListHeaderComponent={
                <View style={styles.header}>
                    {list.failed && <ReadFailure onRetry={list.reload} />}
                    {header}
                    {list.hasAny && <FilterBar filters={filters} onChange={onFiltersChange} />}
                    {list.trend.length > 0 && (
                        <TrendCard sessions={list.trend} isDated={!!(filters.fromDay || filters.toDay)} onOpen={onChoose} />
                    )}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: 12, paddingBottom: 12 },
    empty: { minHeight: 420 },
});
