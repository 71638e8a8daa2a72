import { ageGroupName, oversText } from '@cricket/shared/training';
import { memo, useState } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import type { Player } from '../../hooks/useWorkload';
import { fonts, useAppTheme } from '../../styles/theme';
import { Caption, IconTarget, Text } from '../common';
import { MOST_SPELLS, type SheetValues, spellsOf } from './sheet';

interface Props {
    control: Control<SheetValues>;
    player: Player;
    /** It tells namesakes apart. */
    shownName: string;
    /** The balls that the player already has on the sheet's day. */
    already: number;
}

function SpellInput({ control, player, shownName, index }: Omit<Props, 'already'> & { index: number }) {
    const { colors } = useAppTheme();
    const { field, fieldState } = useController({ control, name: `overs.${player.id}.${index}`, defaultValue: '' });
    return (
        <TextInput
            ref={field.ref}
            aria-label={`${shownName}, spell ${index + 1}`}
            aria-invalid={fieldState.invalid}
            accessibilityHint={fieldState.error?.message}
            placeholder="Overs"
            placeholderTextColor={colors.onSurfaceVariant}
            inputMode="decimal"
            autoFocus={index > 0}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            style={[styles.input, { color: colors.onSurface, borderColor: fieldState.invalid ? colors.error : colors.outline }]}
        />
    );
}

export const BowlerRow = memo(function BowlerRow({ control, player, shownName, already }: Props) {
    const { colors } = useAppTheme();
    const [fields, setFields] = useState(1);
    const name = `overs.${player.id}` as const;
    const spells = spellsOf(useWatch({ control, name }));
    const problem = useFormState({ control, name }).errors.overs?.[player.id]?.find?.(Boolean)?.message;
    const facts = [
        player.ageGroup && ageGroupName(player.ageGroup),
        spells.length > 1 && `${oversText(spells.reduce((sum, balls) => sum + balls))} in all`,
        already > 0 && `Already has ${oversText(already)} that day`,
    ].filter(Boolean);

    return (
        <View testID="bowler-row" style={[styles.bowler, { borderColor: colors.outlineVariant }]}>
            <View style={styles.line}>
                <View style={styles.name}>
                    <Text variant="titleSmall">{shownName}</Text>
                    {facts.length ? <Caption>{facts.join(' · ')}</Caption> : null}
                </View>
                <View style={styles.spells}>
                    {Array.from({ length: fields }, (_, index) => (
                        <SpellInput key={index} control={control} player={player} shownName={shownName} index={index} />
                    ))}
                    <IconTarget
                        icon="plus"
                        label={`Add a spell for ${shownName}`}
                        disabled={fields >= MOST_SPELLS}
                        onPress={() => setFields(fields + 1)}
                    />
                </View>
            </View>
            {problem ? (
                <HelperText type="error" role="alert" padding="none">
                    {problem}
                </HelperText>
            ) : null}
        </View>
    );
});

const styles = StyleSheet.create({
    bowler: { borderTopWidth: 1, paddingTop: 10 },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 8 },
    name: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
    spells: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6, marginRight: -8 },
    input: {
        width: 76,
        minHeight: 48,
        borderWidth: 1,
        borderRadius: 8,
        textAlign: 'center',
        fontFamily: fonts.regular,
        fontSize: 16,
    },
});
