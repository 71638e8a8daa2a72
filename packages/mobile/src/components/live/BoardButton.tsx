import { Pressable, Text } from 'react-native';
import { fonts } from '../../styles/theme';
import { DecorativeIcon, quickTaps } from '../common';
import { boardSheet, boardStyles, MAX_TEXT_SCALE, panelIn, useBoardColours } from './boardStyles';

const INK = { filled: 'ground', danger: 'bad', quiet: 'chalk' } as const;

interface Props {
    kind: keyof typeof INK;
    icon?: string;
    label: string;
    /** The label is only for a screen reader. */
    iconOnly?: boolean;
    /** Shares the spare room in its row, and wraps its label when there is none. */
    stretches?: boolean;
    /** Meant to be tapped several times quickly. */
    repeats?: boolean;
    disabled?: boolean;
    onPress: () => void;
}

/** The main controls are 64 high, for a batting glove. */
export function BoardButton({ kind, icon, label, iconOnly, stretches, repeats, disabled, onPress }: Props) {
    const styles = useStyles();
    const color = useBoardColours()[INK[kind]];
    const quiet = kind === 'quiet';
    return (
        <Pressable
            {...(repeats && quickTaps)}
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={({ pressed }) => [
                styles.button,
                !quiet && styles.main,
                styles[kind],
                stretches && styles.stretched,
                (pressed || disabled) && boardStyles.pressed,
            ]}
        >
            {icon ? <DecorativeIcon name={icon} size={quiet && !iconOnly ? 18 : 24} color={color} /> : null}
            {iconOnly ? null : (
                <Text
                    selectable={false}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    style={[styles.label, { color, fontSize: quiet ? 14 : 20 }]}
                >
                    {label}
                </Text>
            )}
        </Pressable>
    );
}

const useStyles = boardSheet((colours) => ({
    button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingHorizontal: 10 },
    main: { flex: 1, minHeight: 64, borderRadius: 20 },
    filled: { backgroundColor: colours.chalk },
    danger: { borderWidth: 2, borderColor: colours.bad },
    quiet: { ...panelIn(colours), minWidth: 48, minHeight: 48, borderRadius: 20 },
    stretched: { flexGrow: 1, flexShrink: 1 },
    label: { flexShrink: 1, fontFamily: fonts.semibold, textAlign: 'center' },
}));
