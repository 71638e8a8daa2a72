import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordingDetails } from '../../db/recordingTypes';
import { ActionButton, FormModal, Hint, IconTarget, Notice, Text } from '../common';
import { clockText, countOf } from '../history/sessionText';
import { ChangePlayer } from './EndModal';
import { useInterruptedSession } from './useInterruptedSession';

/** Offered at launch when the app was closed in the middle of a recording, or of a net. */
export function InterruptedPrompt() {
    const { interrupted, isNet, busy, failed, resume, finish, discard, putOff } = useInterruptedSession();
    const [changing, setChanging] = useState<RecordingDetails | null>(null);
    if (interrupted.length === 0) return null;
    if (changing) return <ChangePlayer details={changing} onClose={() => setChanging(null)} />;

    const [{ details, count, activeMs }] = interrupted;
    const canResume = interrupted.some((session) => session.canResume);
    const forAnother = details.playerId !== details.ownerId;
    const when = moment(details.net?.startedAt ?? details.startedAt).format('ddd D MMM, HH:mm');
    const what = isNet
        ? `the nets of ${when}.`
        : `${forAnother ? `${details.playerName}’s` : 'your'} ${details.type} session of ${when}. Saved so far: ${countOf(details.type, count)} in ${clockText(activeMs)}.`;

    const buttons = (
        <>
            {failed ? (
                <Notice tone="error" action={{ label: 'Later', onPress: putOff }}>
                    That did not work. Free some storage and try again.
                </Notice>
            ) : null}
            {canResume ? (
                <ActionButton icon="play" disabled={busy} onPress={resume}>
                    Resume
                </ActionButton>
            ) : null}
            <ActionButton kind={canResume ? 'tonal' : 'filled'} disabled={busy} onPress={finish}>
                Finish
            </ActionButton>
            {!isNet && forAnother ? (
                <ActionButton kind="tonal" disabled={busy} onPress={() => setChanging(details)}>
                    Change player
                </ActionButton>
            ) : null}
            {!isNet && (count === 0 || forAnother) ? (
                <ActionButton kind="danger" disabled={busy} onPress={() => discard(details.id)}>
                    Discard
                </ActionButton>
            ) : null}
        </>
    );

    return (
        <FormModal
            visible
            title={isNet ? 'Unfinished nets' : 'Unfinished session'}
            onDismiss={() => failed && putOff()}
            footer={buttons}
        >
            <Text variant="bodyLarge">
                The app closed during {what}
                {canResume ? '' : ' It began more than two hours ago, so it cannot go on.'}
            </Text>
            {isNet ? (
                <View>
                    {interrupted.map(({ details: player, count: saved }) => (
                        <View key={player.id} style={styles.player}>
                            <View style={styles.words}>
                                <Text variant="titleMedium">{player.playerName}</Text>
                                <Hint>{countOf(player.type, saved)} saved</Hint>
                            </View>
                            <IconTarget
                                icon="account-switch"
                                label={`Change player from ${player.playerName}`}
                                disabled={busy}
                                onPress={() => setChanging(player)}
                            />
                            <IconTarget
                                icon="delete-outline"
                                label={`Discard ${player.playerName}’s session`}
                                disabled={busy}
                                onPress={() => void discard(player.id)}
                            />
                        </View>
                    ))}
                </View>
            ) : null}
        </FormModal>
    );
}

const styles = StyleSheet.create({
    player: { flexDirection: 'row', alignItems: 'center' },
    words: { flex: 1 },
});
