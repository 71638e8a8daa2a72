import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DAY_FORMAT } from '../../hooks/useToday';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Caption, FormModal } from '../common';
import type { DayFieldProps } from './dayFieldProps';

const toDate = (day?: string) => (day ? moment(day).toDate() : undefined);

export function DayField({ label, value, min, max, onChange }: DayFieldProps) {
    const { dark, colors } = useAppTheme();
    const [draft, setDraft] = useState<Date | null>(null);
    const picker = { mode: 'date', minimumDate: toDate(min), maximumDate: toDate(max) } as const;

    const choose = (date: Date) => {
        setDraft(null);
        onChange(moment(date).format(DAY_FORMAT));
    };

    const open = () => {
        const initial = toDate(value ?? max) ?? moment.max(moment(), moment(min)).toDate();
        if (Platform.OS !== 'android') return setDraft(initial);
        DateTimePickerAndroid.open({ ...picker, value: initial, onValueChange: (_, date) => choose(date) });
    };

    return (
        <View style={styles.field}>
            <Caption>{label}</Caption>
            <ActionButton kind="outlined" icon="calendar" onPress={open}>
                {value ? moment(value).format('D MMM YYYY') : `${label} any day`}
            </ActionButton>
            {draft && (
                <FormModal visible title={label} onDismiss={() => setDraft(null)}>
                    <DateTimePicker
                        {...picker}
                        display="inline"
                        style={styles.calendar}
                        value={draft}
                        themeVariant={dark ? 'dark' : 'light'}
                        accentColor={colors.primary}
                        onValueChange={(_, date) => setDraft(date)}
                    />
                    <ActionButton kind="filled" onPress={() => choose(draft)}>
                        Done
                    </ActionButton>
                    <ActionButton kind="text" onPress={() => setDraft(null)}>
                        Cancel
                    </ActionButton>
                </FormModal>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1, minWidth: 140, gap: 4 },
    // Its width is fixed, and on a small iPhone it needs the dialog's padding on both sides.
    calendar: { alignSelf: 'center' },
});
