import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { HistoryFilters } from '../../state/historyFilters/historyFiltersSlice';
import { EmptyState, Loading } from '../common';
import { FilterBar } from './FilterBar';
import { ReadFailure } from './ReadFailure';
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

export function SessionList({ scope, filters, onFiltersChange, header, empty }: Props) {
    const list = useSessionList(scope, filters);

    const placeholder = () => {
        if (list.loading) return <Loading label="Loading sessions" />;
        if (list.failed) return <ReadFailure onRetry={list.reload} />;
        if (!list.hasAny) return <>{empty}</>;
        return <EmptyState icon="filter-outline" title="No sessions match" message="Try another type or a wider range of dates." />;
    };

    return (
        <FlatList
            data={list.sessions}
            keyExtractor={(session) => session.id}
            renderItem={({ item }) => <SessionRow session={item} withPlayer={'recordedByMe' in scope} />}
            initialNumToRender={6}
            windowSize={7}
            onEndReached={list.showMore}
            refreshing={list.refreshing}
            onRefresh={list.refresh}
            contentContainerStyle={styles.content}
            ListEmptyComponent={placeholder()}
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    {list.hasAny && <FilterBar filters={filters} onChange={onFiltersChange} />}
                    {list.trend && <TrendCard {...list.trend} />}
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: 16 },
    header: { gap: 12, marginBottom: 12 },
});
