import type { MotionEvent } from '@cricket/shared/contract';
import { View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { useAppDispatch } from '../../state/store';
import { type GhostChoice, ghostChosen } from '../../state/swings/ghostSlice';
import { ActionButton, Caption, FormModal, OptionRow } from '../common';
import { TYPE_WORDS } from '../history/sessionText';

interface Props {
    session: LocalSession;
    event: MotionEvent;
    chosen: GhostChoice;
    onClose(): void;
}

export function GhostPicker({ session, event, chosen, onClose }: Props) {
    const dispatch = useAppDispatch();
    const { id: sessionId, playerId, type } = session;
    const { one } = TYPE_WORDS[type];
    const kept = typeof chosen === 'object' ? chosen : null;
    const isKept = kept?.eventId === event.id;

    const option = (label: string, choice: GhostChoice, detail?: string) => (
        <OptionRow
            role="radio"
            label={label}
            detail={detail}
            checked={choice === chosen}
            onPress={() => {
                dispatch(ghostChosen(choice));
                onClose();
            }}
        >
            {detail ? <Caption>{detail}</Caption> : null}
        </OptionRow>
    );

    return (
        <FormModal visible title="Compare with" onDismiss={onClose}>
            <View role="radiogroup" aria-label="Ghost">
                {option('Personal best', 'best')}
                {option('Best of the session', 'sessionBest')}
                {kept && !isKept && option(`The ${one} chosen before`, kept)}
                {option(
                    `This ${one}`,
                    kept && isKept ? kept : { sessionId, eventId: event.id, playerId, type },
                    'It stays as the ghost while you open any other, in any session'
                )}
                {option('No ghost', 'none')}
            </View>
            <ActionButton kind="text" onPress={onClose}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}
