import { Pressable, StyleSheet } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from './DecorativeIcon';
import { Text } from './Text';
import { useLargeText } from './useLargeText';
import { LightView } from './Light';

interface Props<T extends string> {
    label: string;
    hideLabel?: boolean;
    value: T | null | undefined;
    options: readonly { value: T; label: string }[];
    onChange: (value: T) => void;
}

/** Segments share the row by the length of their words, with room for the tick whether it shows or not. */
const TICK_CHARACTERS = 6;

/** A segmented choice. Paper's own is 40 high, too small for a gloved thumb. */
export function Choice<T extends string>({ label, hideLabel, value, options, onChange }: Props<T>) {
    const { colors } = useAppTheme();
    const large = useLargeText();
    // Three large labels in a row would break in the middle of their words, and two leave no room for a tick.
    const stacked = large && options.length > 2;
    const underlined = large && !stacked;
    return (
        <LightView style={styles.choice}>
            {hideLabel ? null : <Text variant="labelLarge">{label}</Text>}
            <LightView
                role="radiogroup"
                aria-label={label}
                style={[styles.segments, !stacked && styles.row, { borderColor: colors.outline }]}
            >
                {options.map((option, index) => {
                    const chosen = option.value === value;
                    return (
                        <Pressable
                            key={option.value}
                            role="radio"
                            aria-label={option.label}
                            aria-checked={chosen}
                            onPress={() => onChange(option.value)}
                            style={({ pressed }) => [
                                styles.segment,
                                !stacked && { flex: option.label.length + TICK_CHARACTERS },
                                { borderColor: colors.outline, [stacked ? 'borderTopWidth' : 'borderLeftWidth']: index ? 1 : 0 },
                                (chosen || pressed) && {
                                    backgroundColor: chosen ? colors.primaryContainer : colors.surfaceVariant,
                                },
                            ]}
                        >
                            {chosen && !underlined ? (
                                <DecorativeIcon name="check" size={16} color={colors.onPrimaryContainer} />
                            ) : null}
                            <Text variant="labelLarge" style={[styles.label, chosen && underlined && styles.underlined]}>
                                {option.label}
                            </Text>
                        </Pressable>
                    );
                })}
            </LightView>
        </LightView>
    );
}

const styles = StyleSheet.create({
    choice: { gap: 6 },
    row: { flexDirection: 'row' },
    segments: { borderWidth: 1, borderRadius: 20, overflow: 'hidden' },
    segment: { minHeight: 48, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4, padding: 4 },
    label: { flexShrink: 1, textAlign: 'center' },
    underlined: { textDecorationLine: 'underline' },
});
