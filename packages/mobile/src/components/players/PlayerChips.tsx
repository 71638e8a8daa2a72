import type { RosterPlayer } from '@cricket/shared/contract';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';

interface Props {
    roster: RosterPlayer[];
    chosenId: string | null;
    oneLine?: boolean;
    onChoose: (playerId: string) => void;
}

export function PlayerChips({ roster, chosenId, oneLine, onChoose }: Props) {
    const { colors, tones } = useAppTheme();
    return (
        <View role="radiogroup" aria-label="Player" style={[styles.players, !oneLine && styles.wrapped]}>
            {roster.map(({ id, displayName, atRisk }) => {
                const chosen = id === chosenId;
                return (
                    <Pressable
                        key={id}
                        role="radio"
                        aria-label={atRisk ? `${displayName}, injury risk` : displayName}
                        aria-checked={chosen}
                        onPress={() => onChoose(id)}
                        style={({ pressed }) => [
                            styles.player,
                            !oneLine && styles.withinRow,
                            { borderColor: colors.outline },
                            (chosen || pressed) && { backgroundColor: chosen ? colors.primaryContainer : colors.surfaceVariant },
                        ]}
                    >
                        {/* Always there, so that choosing moves no chip under the finger. */}
                        <Icon source={chosen ? 'check-circle' : 'circle-outline'} size={18} color={colors.onPrimaryContainer} />
                        <View style={styles.name}>
                            <Text variant="labelLarge">{displayName}</Text>
                            {atRisk ? (
                                <Text variant="labelMedium" style={{ color: tones.error.text }}>
                                    Injury risk
                                </Text>
                            ) : null}
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    players: { flexDirection: 'row', gap: 8 },
    wrapped: { flexWrap: 'wrap' },
    player: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingLeft: 10,
        paddingRight: 14,
        paddingVertical: 4,
        borderWidth: 1,
        borderRadius: 20,
    },
    withinRow: { maxWidth: '100%' },
    name: { flexShrink: 1 },
});
