import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { fonts, useAppTheme } from '../../styles/theme';

export function Stat({ value, label }: { value: string | number; label: string }) {
    const { colors } = useAppTheme();
    return (
        <View accessible style={styles.stat}>
            <Text style={styles.value}>{value}</Text>
            <Text variant="bodySmall" style={[styles.label, { color: colors.onSurfaceVariant }]}>
                {label}
            </Text>
        </View>
    );
}

export const StatRow = ({ children }: { children: ReactNode }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    stat: { flexGrow: 1, alignItems: 'center' },
    value: { fontFamily: fonts.bold, fontSize: 22, fontVariant: ['tabular-nums'] },
    label: { textAlign: 'center' },
});
