import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import { type HistoryFilters, NO_FILTERS } from '../../state/historyFilters/historyFiltersSlice';
import { EmptyState, LongList, ReadFailure, Reading, useRefresh } from '../common';
import { FilterBar } from './FilterBar';
import { SessionRow } from './SessionRow';
import { TrendCard } from './TrendCard';
import { type SessionScope, useSessionList } from './useSessionList';

interface Props {
    scope: SessionScope;
    filters: HistoryFilters;
    onFiltersChange(filters: HistoryFilters): void;
    header?: ReactNode;
    /** Shown when there are no sessions at all, whatever the filters. */
    empty: ReactNode;
}

const ROW_HEIGHT = 88;
const HEADER_HEIGHT = 320;

const keyOf = (session: LocalSession) => session.id;
const ownRow = ({ item }: { item: LocalSession }) => <SessionRow session={item} />;
const squadRow = ({ item }: { item: LocalSession }) => <SessionRow session={item} withPlayer />;

export function SessionList({ scope, filters, onFiltersChange, header, empty }: Props) {
    const list = useSessionList(scope, filters);
    const refresh = useRefresh(() => sync.refresh());
    if (list.loading) return <Reading label="Loading sessions" />;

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
            renderItem={'recordedByMe' in scope ? squadRow : ownRow}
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
                    {list.trend.length > 0 && <TrendCard sessions={list.trend} isDated={!!(filters.fromDay || filters.toDay)} />}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: 12, paddingBottom: 12 },
    empty: { minHeight: 420 },
});
