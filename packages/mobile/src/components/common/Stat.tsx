import type { ReactNode } from 'react';
import { fonts, themedSheet } from '../../styles/theme';
import { LightView } from './Light';
import { Text } from './Text';

export function Stat({ value, label }: { value: string | number; label: string }) {
    const styles = useStyles();
    return (
        <LightView accessible style={styles.stat}>
            <Text style={styles.value}>{value}</Text>
            <Text variant="bodySmall" style={styles.label}>
                {label}
            </Text>
        </LightView>
    );
}

export const StatRow = ({ children }: { children: ReactNode }) => <LightView style={useStyles().row}>{children}</LightView>;

const useStyles = themedSheet(({ colors }) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    stat: { flexGrow: 1, alignItems: 'center' },
    value: { fontFamily: fonts.bold, fontSize: 22, fontVariant: ['tabular-nums'] },
    label: { color: colors.onSurfaceVariant, textAlign: 'center' },
}));
