import { Pressable, StyleSheet, Text } from 'react-native';
import { Icon } from 'react-native-paper';
import { fonts, scoreboard } from '../../styles/theme';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';

const INK = { filled: scoreboard.ground, danger: scoreboard.bad, quiet: scoreboard.chalk } as const;

interface Props {
    kind: keyof typeof INK;
    icon: string;
    label: string;
    disabled?: boolean;
    onPress: () => void;
}

/** The main controls are 64 high, for a batting glove. */
export function BoardButton({ kind, icon, label, disabled, onPress }: Props) {
    const quiet = kind === 'quiet';
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={({ pressed }) => [
                styles.button,
                !quiet && styles.main,
                styles[kind],
                (pressed || disabled) && boardStyles.pressed,
            ]}
        >
            <Icon source={icon} size={quiet ? 18 : 24} color={INK[kind]} />
            <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.label, { color: INK[kind], fontSize: quiet ? 14 : 20 }]}>
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingHorizontal: 8 },
    main: { flex: 1, minHeight: 64, borderRadius: 20 },
    filled: { backgroundColor: scoreboard.chalk },
    danger: { borderWidth: 2, borderColor: scoreboard.bad },
    quiet: { minHeight: 48, paddingHorizontal: 14, borderRadius: 20, backgroundColor: scoreboard.panel },
    label: { fontFamily: fonts.semibold },
});
