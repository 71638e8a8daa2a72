import { SESSION_TYPES, type SessionType } from '@cricket/shared/contract';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryFilters } from '../../state/historyFilters/historyFiltersSlice';
import { useAppTheme } from '../../styles/theme';
import { Choice, IconTarget } from '../common';
import { DayField } from './DayField';
import { TYPE_WORDS } from './sessionText';

const TYPE_OPTIONS: { value: SessionType | 'all'; label: string }[] = [
    { value: 'all', label: 'All' },
    ...SESSION_TYPES.map((value) => ({ value, label: TYPE_WORDS[value].name })),
];

interface Props {
    filters: HistoryFilters;
    onChange(filters: HistoryFilters): void;
}

export const FilterBar = memo(function FilterBar({ filters, onChange }: Props) {
    const { type, fromDay, toDay } = filters;
    const [datesAsked, setDatesAsked] = useState(false);
    const showDates = datesAsked || !!(fromDay || toDay);
    const { colors } = useAppTheme();

    const setDays = (days: HistoryFilters) => {
        setDatesAsked(true);
        onChange({ ...filters, ...days });
    };
    const toggleDates = () => {
        setDatesAsked(!showDates);
        if (showDates) onChange({ type });
    };

    return (
        <View style={styles.bar}>
            <View style={styles.row}>
                <View style={styles.types}>
                    <Choice
                        label="Session type"
                        hideLabel
                        value={type ?? 'all'}
                        options={TYPE_OPTIONS}
                        onChange={(choice) => onChange({ ...filters, type: choice === 'all' ? undefined : choice })}
                    />
                </View>
                <IconTarget
                    icon={showDates ? 'calendar-remove' : 'calendar-range'}
                    label={showDates ? 'Clear dates' : 'Filter by date'}
                    onPress={toggleDates}
                    style={[
                        styles.toggle,
                        { borderColor: colors.outline },
                        showDates && { backgroundColor: colors.primaryContainer },
                    ]}
                />
            </View>
            {showDates && (
                <View style={styles.days}>
                    <DayField label="From" value={fromDay} max={toDay} onChange={(day) => setDays({ fromDay: day })} />
                    <DayField label="To" value={toDay} min={fromDay} onChange={(day) => setDays({ toDay: day })} />
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    bar: { gap: 8 },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
    types: { flex: 1 },
    toggle: { width: 50, height: 50, borderWidth: 1, borderRadius: 20 },
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
