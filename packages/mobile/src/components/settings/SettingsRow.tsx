import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { Hint } from '../auth/Hint';

interface Props {
    icon: string;
    title: string;
    detail?: string;
    /** A row either opens a screen or carries its own control. */
    onPress?: () => void;
    control?: ReactNode;
}

export function SettingsRow({ icon, title, detail, onPress, control }: Props) {
    const { colors } = useAppTheme();
    const row = (
        <View style={styles.row}>
            <Icon source={icon} size={24} color={colors.primary} />
            <View style={styles.text}>
                <Text variant="bodyLarge">{title}</Text>
                {detail ? <Hint>{detail}</Hint> : null}
            </View>
            {onPress ? <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} /> : control}
        </View>
    );
    return onPress ? (
        <TouchableRipple role="button" aria-label={title} onPress={onPress}>
            {row}
        </TouchableRipple>
    ) : (
        row
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 14 },
    text: { flex: 1 },
});
