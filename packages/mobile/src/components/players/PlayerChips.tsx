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
    const { colors } = useAppTheme();
    return (
        <View role="radiogroup" aria-label="Player" style={[styles.players, !oneLine && styles.wrapped]}>
            {roster.map(({ id, displayName }) => {
                const chosen = id === chosenId;
                return (
                    <Pressable
                        key={id}
                        role="radio"
                        aria-label={displayName}
                        aria-checked={chosen}
                        onPress={() => onChoose(id)}
                        style={({ pressed }) => [
                            styles.player,
                            { borderColor: colors.outline },
                            (chosen || pressed) && { backgroundColor: chosen ? colors.primaryContainer : colors.surfaceVariant },
                        ]}
                    >
                        {chosen ? <Icon source="check" size={16} color={colors.onPrimaryContainer} /> : null}
                        <Text variant="labelLarge" numberOfLines={1} style={styles.name}>
                            {displayName}
                        </Text>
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
        maxWidth: 240,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 16,
        borderWidth: 1,
        borderRadius: 20,
    },
    name: { flexShrink: 1 },
});
