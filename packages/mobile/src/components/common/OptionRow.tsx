import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from './DecorativeIcon';
import { quickTaps } from './taps';
import { Text } from './Text';

const ICONS = {
    radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
    checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface Props {
    role: keyof typeof ICONS;
    label: string;
    /** Read out after the label, in place of the children. */
    detail?: string;
    checked: boolean;
    disabled?: boolean;
    onPress: () => void;
    children?: ReactNode;
}

/** One line of a list to choose from. Its label wraps, and is never cut. */
export function OptionRow({ role, label, detail, checked, disabled, onPress, children }: Props) {
    const { colors } = useAppTheme();
    return (
        <Pressable
            {...(role === 'checkbox' && quickTaps)}
            role={role}
            aria-label={detail ? `${label}, ${detail}` : label}
            aria-checked={checked}
            disabled={disabled}
            onPress={onPress}
            style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }, disabled && styles.faded]}
        >
            <DecorativeIcon
                name={ICONS[role][checked ? 'on' : 'off']}
                size={24}
                color={checked ? colors.primary : colors.onSurfaceVariant}
            />
            <View style={styles.words}>
                <Text variant="titleMedium">{label}</Text>
                {children}
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4, borderRadius: 8 },
    words: { flex: 1 },
    faded: { opacity: 0.5 },
});
