import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { type AppTheme, fonts, useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from './DecorativeIcon';
import { quickTaps } from './taps';
import { Text } from './Text';

type Kind = 'filled' | 'tonal' | 'outlined' | 'danger' | 'text';

/** Two hex digits, appended to the label's colour. */
const PRESSED_ALPHA = '29';

export interface Action {
    label: string;
    onPress: () => void;
}

interface Props {
    kind?: Kind;
    icon?: string;
    loading?: boolean;
    disabled?: boolean;
    compact?: boolean;
    /** Meant to be tapped several times quickly, so `TapGuard` leaves it alone. */
    repeats?: boolean;
    textColor?: string;
    style?: StyleProp<ViewStyle>;
    testID?: string;
    accessibilityLabel?: string;
    accessibilityHint?: string;
    onPress: () => void;
    children: string;
}

function paletteOf(kind: Kind, disabled: boolean, { colors }: AppTheme): { ink: string; fill?: string; edge?: string } {
    const palette = {
        filled: { ink: colors.onPrimary, fill: colors.primary, edge: undefined },
        tonal: { ink: colors.onPrimaryContainer, fill: colors.primaryContainer, edge: undefined },
        outlined: { ink: colors.primary, fill: undefined, edge: colors.outline },
        danger: { ink: colors.error, fill: undefined, edge: colors.error },
        text: { ink: colors.primary, fill: undefined, edge: undefined },
    }[kind];
    if (!disabled) return palette;
    const faded = colors.surfaceDisabled;
    return { ink: colors.onSurfaceDisabled, fill: palette.fill && faded, edge: palette.edge && faded };
}

/** Paper's own button is 40 high and cuts its label to one line, which large text overflows. */
export function ActionButton({ kind = 'filled', icon, loading, disabled = false, compact, textColor, children, ...target }: Props) {
    const { ink, fill, edge } = paletteOf(kind, disabled, useAppTheme());
    const color = disabled ? ink : (textColor ?? ink);
    return (
        <TouchableRipple
            {...(target.repeats && quickTaps)}
            borderless
            role="button"
            aria-label={target.accessibilityLabel ?? children}
            accessibilityHint={target.accessibilityHint}
            aria-busy={loading}
            testID={target.testID}
            disabled={disabled || loading}
            rippleColor={disabled ? undefined : `${color}${PRESSED_ALPHA}`}
            onPress={() => target.onPress()}
            style={[styles.button, { backgroundColor: fill, borderColor: edge, borderWidth: edge ? 1 : 0 }, target.style]}
        >
            <View
                style={[
                    styles.content,
                    kind === 'filled' && styles.main,
                    kind === 'text' && styles.bare,
                    compact && styles.compact,
                ]}
            >
                {loading ? <ActivityIndicator aria-hidden color={color} /> : null}
                {icon && !loading ? <DecorativeIcon name={icon} size={20} color={color} /> : null}
                <Text selectable={false} style={[styles.label, { color, fontSize: kind === 'filled' ? 16 : 14 }]}>
                    {children}
                </Text>
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: 20, minWidth: 48, maxWidth: '100%', justifyContent: 'center' },
    content: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 20,
        paddingVertical: 6,
    },
    main: { minHeight: 56 },
    bare: { paddingHorizontal: 12 },
    compact: { paddingHorizontal: 8 },
    label: { flexShrink: 1, fontFamily: fonts.semibold, textAlign: 'center' },
});
