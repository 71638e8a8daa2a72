import { useState } from 'react';
import { Text } from 'react-native-paper';
import { useLive } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import { ActionButton, FormModal } from '../common';
import { PlayerChips } from '../players/PlayerChips';
import { countOf } from '../history/sessionText';
import type { EndController } from './useEndSession';

/** A coach also gets a last chance here to change the player or discard, since afterwards the session is the player's. */
export function EndModal({ recording, ending }: { recording: Recording; ending: EndController }) {
    const [choosing, setChoosing] = useState(false);
    const { details, totals, addedBalls } = useLive(recording, (live) => live);
    const count = countOf(details.type, totals.eventCount + addedBalls);
    const choose = (playerId: string) => {
        setChoosing(false);
        ending.changePlayer(playerId);
    };

    return (
        <FormModal visible title="End this session?" onDismiss={ending.cancel}>
            <Text variant="bodyLarge">
                {ending.forAnother
                    ? `${count} for ${details.playerName}. Once it has ended, only they can change or delete it.`
                    : `${count} so far.`}
            </Text>
            {choosing ? <PlayerChips roster={ending.roster} chosenId={details.playerId} onChoose={choose} /> : null}
            <ActionButton onPress={ending.end}>End session</ActionButton>
            {!choosing && ending.roster.some(({ id }) => id !== details.playerId) ? (
                <ActionButton kind="tonal" onPress={() => setChoosing(true)}>
                    Change player
                </ActionButton>
            ) : null}
            {ending.forAnother ? (
                <ActionButton kind="danger" onPress={ending.discard}>
                    Discard
                </ActionButton>
            ) : null}
            <ActionButton kind="text" onPress={ending.cancel}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}
