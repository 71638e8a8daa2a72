import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Notice } from '../common';
import { distinctName } from '../players/playerNames';
import { PlayerPicker } from '../players/PlayerPicker';
import { AfterFirstPull } from '../sync/AfterFirstPull';
import type { DraftController } from './useSessionDraft';

export function NoPlayersYet() {
    return (
        <AfterFirstPull what="players">
            <Notice tone="info" action={{ label: 'Players', onPress: () => router.dismissTo('/players') }}>
                Add or link a player first. A session that you record belongs to them.
            </Notice>
        </AfterFirstPull>
    );
}

/** Whom a coach is recording: one player, or a whole net. */
export function PlayerChoice({ draft }: { draft: DraftController }) {
    const [choosing, setChoosing] = useState(false);
    if (draft.roster.length === 0) return <NoPlayersYet />;

    const chosen = draft.roster.find(({ id }) => id === draft.playerId);
    const name = chosen && distinctName(chosen, draft.roster);
    return (
        <View style={styles.row}>
            <ActionButton
                kind={chosen ? 'tonal' : 'outlined'}
                icon={chosen ? 'account-check' : 'account-search'}
                compact
                accessibilityLabel={name && `For ${name}. Choose another player`}
                onPress={() => setChoosing(true)}
                style={styles.player}
            >
                {name ?? 'Choose player'}
            </ActionButton>
            <ActionButton kind="text" icon="account-group" compact onPress={() => router.dismissTo('/nets')}>
                Start nets
            </ActionButton>
            {choosing ? (
                <PlayerPicker
                    title="Who is this session for?"
                    chosenIds={chosen && [chosen.id]}
                    onChoose={({ id }) => {
                        setChoosing(false);
                        draft.change({ playerId: id });
                    }}
                    onClose={() => setChoosing(false)}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    player: { flex: 1 },
});
