import { router } from 'expo-router';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { Notice } from '../common';
import type { DraftController } from './useSessionDraft';

/** Whom a coach is recording. `oneLine` scrolls sideways, so that a whole squad fits in a footer. */
export function PlayerChoice({ draft, oneLine = false }: { draft: DraftController; oneLine?: boolean }) {
    const { colors } = useAppTheme();
    if (draft.roster.length === 0) {
        return (
            <Notice tone="info" action={{ label: 'Players', onPress: () => router.dismissTo('/players') }}>
                Link a player first. A session that you record belongs to them.
            </Notice>
        );
    }

    const choices = (
        <View role="radiogroup" aria-label="Player" style={[styles.players, !oneLine && styles.wrapped]}>
            {draft.roster.map(({ id, displayName }) => {
                const chosen = id === draft.playerId;
                return (
                    <Pressable
                        key={id}
                        role="radio"
                        aria-label={displayName}
                        aria-checked={chosen}
                        onPress={() => draft.change({ playerId: id })}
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
    return (
        <View style={styles.choice}>
            <Text variant="labelLarge">Who is this session for?</Text>
            {oneLine ? <ScrollView horizontal>{choices}</ScrollView> : choices}
        </View>
    );
}

const styles = StyleSheet.create({
    choice: { gap: 6 },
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
