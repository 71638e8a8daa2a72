import { useState } from 'react';
import type { RecordingDetails } from '../../db/recordingTypes';
import { useLive, useRecorder } from '../../hooks/useRecording';
import { usePlayer } from '../../hooks/useWorkload';
import { recorder } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';
import { ActionButton, FormModal, Text, useAttempt } from '../common';
import { countOf } from '../history/sessionText';
import { PlayerPicker } from '../players/PlayerPicker';
import type { EndController } from './useEndSession';

/** Gives a running or an interrupted recording to a player who has none. */
export function ChangePlayer({ details, onClose }: { details: RecordingDetails; onClose: () => void }) {
    const { attempt } = useAttempt('recorder', { what: 'The player could not be changed.' });
    const { recordings, interrupted } = useRecorder();
    return (
        <PlayerPicker
            title="Change player"
            chosenIds={[details.playerId]}
            withoutIds={[...recordings, ...interrupted]
                .map((other) => other.details.playerId)
                .filter((id) => id !== details.playerId)}
            onChoose={({ id, displayName }) => void attempt(() => recorder.changePlayer(details.id, id, displayName)).then(onClose)}
            onClose={onClose}
        />
    );
}

/** A coach also gets a last chance here to change the player or discard, since afterwards the session is the player's. */
export function EndModal({ recording, ending }: { recording: Recording; ending: EndController }) {
    const [choosing, setChoosing] = useState(false);
    const { details, totals, addedBalls } = useLive(recording, (live) => live);
    const count = countOf(details.type, totals.eventCount + addedBalls);
    const managed = usePlayer(details.playerId)?.managed;
    if (choosing) return <ChangePlayer details={details} onClose={() => setChoosing(false)} />;

    return (
        <FormModal visible title="End this session?" onDismiss={ending.cancel}>
            <Text variant="bodyLarge">
                {ending.forAnother
                    ? `${count} for ${details.playerName}.${managed ? '' : ' Once it has ended, only they can change or delete it.'}`
                    : `${count} so far.`}
            </Text>
            <ActionButton onPress={ending.end}>End session</ActionButton>
            {ending.forAnother ? (
                <>
                    <ActionButton kind="tonal" onPress={() => setChoosing(true)}>
                        Change player
                    </ActionButton>
                    <ActionButton kind="danger" onPress={ending.discard}>
                        Discard
                    </ActionButton>
                </>
            ) : null}
            <ActionButton kind="text" onPress={ending.cancel}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}
