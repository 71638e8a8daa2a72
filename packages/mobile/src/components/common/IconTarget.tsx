import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from './DecorativeIcon';
import { quickTaps } from './taps';

export const TARGET_SIZE = 48;

interface Props {
    icon: string;
    label: string;
    disabled?: boolean;
    /** Meant to be tapped several times quickly, so `TapGuard` leaves it alone. */
    repeats?: boolean;
    onPress(): void;
    style?: StyleProp<ViewStyle>;
}

/** An icon button light enough for every row of a list, which Paper's animated one is not. */
export function IconTarget({ icon, label, disabled, repeats, onPress, style }: Props) {
    const { colors } = useAppTheme();
    return (
        <Pressable
            {...(repeats && quickTaps)}
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.faded]}
        >
            <DecorativeIcon name={icon} size={24} color={colors.onSurfaceVariant} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: {
        width: TARGET_SIZE,
        height: TARGET_SIZE,
        borderRadius: TARGET_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    faded: { opacity: 0.4 },
});
