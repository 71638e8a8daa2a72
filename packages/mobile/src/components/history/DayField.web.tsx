import type { CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';
import { Caption } from '../common';
import type { DayFieldProps } from './dayFieldProps';

// Without an upper bound the browser accepts six-digit years.
const LAST_DAY = '9999-12-31';

export function DayField({ label, value = '', min, max = LAST_DAY, onChange }: DayFieldProps) {
    const { dark, colors } = useAppTheme();
    return (
        <View style={styles.field}>
            <Caption aria-hidden>{label}</Caption>
            <input
                type="date"
                aria-label={label}
                value={value}
                min={min}
                max={max}
                onChange={(event) => onChange(event.target.value || undefined)}
                style={{
                    ...input,
                    color: colors.onSurface,
                    backgroundColor: colors.surface,
                    border: `1px solid ${colors.outline}`,
                    colorScheme: dark ? 'dark' : 'light',
                }}
            />
        </View>
    );
}

const input: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 48,
    padding: '0 10px',
    borderRadius: 8,
    fontFamily: fonts.regular,
    fontSize: 14,
};

const styles = StyleSheet.create({ field: { flex: 1, minWidth: 140, gap: 4 } });
