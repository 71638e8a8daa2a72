import { useState } from 'react';
import { Text } from 'react-native-paper';
import type { RecordingDetails } from '../../db/recordingTypes';
import { selectEventCount } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, FormModal } from '../common';
import { PlayerChips } from '../players/PlayerChips';
import { countOf } from '../history/sessionText';
import type { EndController } from './useEndSession';

/** A coach also gets a last chance here to change the player or discard, since afterwards the session is the player's. */
export function EndModal({ details, ending }: { details: RecordingDetails; ending: EndController }) {
    const [choosing, setChoosing] = useState(false);
    const count = countOf(details.type, useAppSelector(selectEventCount));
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
