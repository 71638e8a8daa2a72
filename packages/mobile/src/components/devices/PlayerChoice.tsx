import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Notice } from '../common';
import { PlayerChips } from '../players/PlayerChips';
import { AfterFirstPull } from '../sync/AfterFirstPull';
import type { DraftController } from './useSessionDraft';

/** Whom a coach is recording. `oneLine` scrolls sideways, so that a whole squad fits in a footer. */
export function PlayerChoice({ draft, oneLine = false }: { draft: DraftController; oneLine?: boolean }) {
    if (draft.roster.length === 0) {
        return (
            <AfterFirstPull what="players">
                <Notice tone="info" action={{ label: 'Players', onPress: () => router.dismissTo('/players') }}>
                    Link a player first. A session that you record belongs to them.
                </Notice>
            </AfterFirstPull>
        );
    }

    const choices = (
        <PlayerChips
            roster={draft.roster}
            chosenId={draft.playerId}
            oneLine={oneLine}
            onChoose={(playerId) => draft.change({ playerId })}
        />
    );
    // In a large squad the chosen chip may be scrolled out of sight.
    const chosen = draft.roster.find(({ id }) => id === draft.playerId);
    return (
        <View style={styles.choice}>
            <Text variant="labelLarge">{chosen ? `This session is for ${chosen.displayName}` : 'Who is this session for?'}</Text>
            {oneLine ? <ScrollView horizontal>{choices}</ScrollView> : choices}
        </View>
    );
}

const styles = StyleSheet.create({ choice: { gap: 6 } });
