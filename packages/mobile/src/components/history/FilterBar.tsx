import { SESSION_TYPES, type SessionType } from '@cricket/shared/contract';
import { StyleSheet, View } from 'react-native';
import { type HistoryFilters, NO_FILTERS } from '../../state/historyFilters/historyFiltersSlice';
import { ActionButton, Choice } from '../common';
import { DayField } from './DayField';
import { TYPE_WORDS } from './sessionText';

const TYPE_OPTIONS: { value: SessionType | 'all'; label: string }[] = [
    { value: 'all', label: 'All' },
    ...SESSION_TYPES.map((value) => ({ value, label: TYPE_WORDS[value].name })),
];

export function FilterBar({ filters, onChange }: { filters: HistoryFilters; onChange(filters: HistoryFilters): void }) {
    const { type, fromDay, toDay } = filters;
    return (
        <View style={styles.bar}>
            <Choice
                label="Session type"
                hideLabel
                value={type ?? 'all'}
                options={TYPE_OPTIONS}
                onChange={(choice) => onChange({ ...filters, type: choice === 'all' ? undefined : choice })}
            />
            <View style={styles.days}>
                <DayField label="From" value={fromDay} max={toDay} onChange={(day) => onChange({ ...filters, fromDay: day })} />
                <DayField label="To" value={toDay} min={fromDay} onChange={(day) => onChange({ ...filters, toDay: day })} />
            </View>
            {!!(type || fromDay || toDay) && (
                <ActionButton kind="text" icon="filter-remove-outline" onPress={() => onChange(NO_FILTERS)}>
                    Clear filters
                </ActionButton>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: 8 },
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
