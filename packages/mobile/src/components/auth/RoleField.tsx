import type { Role } from '@cricket/shared/contract';
import { useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon, Text } from '../common';
import { ChosenRow } from './ChosenRow';

const ROLES: { role: Role; name: string; icon: string; purpose: string }[] = [
    { role: 'player', name: 'Player', icon: 'cricket', purpose: 'Record and track my own nets' },
    { role: 'coach', name: 'Coach', icon: 'whistle-outline', purpose: 'Follow and record a squad' },
];

const TILE_WIDTH = 130;

interface Props<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: Path<Values>;
    label: string;
    /** It was asked for earlier, so it shows as chosen until the user taps Change. */
    answered?: boolean;
}

export function RoleField<Values extends FieldValues, Output>({ label, answered, ...controlled }: Props<Values, Output>) {
    const { field } = useController(controlled);
    const { colors } = useAppTheme();
    const flexBasis = TILE_WIDTH * useWindowDimensions().fontScale;
    const [asking, setAsking] = useState(!answered);
    const answer = ROLES.find(({ role }) => role === field.value);
    if (answer && !asking)
        return <ChosenRow icon={answer.icon} label={label} value={answer.name} onChange={() => setAsking(true)} />;
    return (
        <View style={styles.field}>
            <Text variant="labelLarge">{label}</Text>
            <View role="radiogroup" aria-label={label} style={styles.tiles}>
                {ROLES.map(({ role, name, icon, purpose }) => {
                    const chosen = role === field.value;
                    return (
                        <Pressable
                            key={role}
                            role="radio"
                            aria-label={name}
                            aria-checked={chosen}
                            accessibilityHint={purpose}
                            onPress={() => field.onChange(role)}
                            style={({ pressed }) => [
                                styles.tile,
                                { flexBasis, borderColor: chosen ? colors.primary : colors.outline },
                                (chosen || pressed) && {
                                    backgroundColor: chosen ? colors.primaryContainer : colors.surfaceVariant,
                                },
                            ]}
                        >
                            <View style={styles.heading}>
                                <DecorativeIcon name={icon} size={20} color={colors.onPrimaryContainer} />
                                <Text variant="labelLarge" style={styles.name}>
                                    {name}
                                </Text>
                                <DecorativeIcon
                                    name={chosen ? 'check-circle' : 'circle-outline'}
                                    size={18}
                                    color={colors.onPrimaryContainer}
                                />
                            </View>
                            <Text variant="bodySmall">{purpose}</Text>
                        </Pressable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6, marginBottom: 4 },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tile: { flexGrow: 1, flexShrink: 1, borderWidth: 1, borderRadius: 12, padding: 10, gap: 4 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flex: 1 },
});
