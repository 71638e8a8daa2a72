import moment from 'moment';
import { Text } from 'react-native-paper';
import { ActionButton, FormModal, Notice } from '../common';
import { clockText, countOf } from '../history/sessionText';
import { useInterruptedSession } from './useInterruptedSession';

/** Offered at launch when the app was closed in the middle of a recording. */
export function InterruptedPrompt() {
    const { interrupted, busy, failed, resume, finish, discard, putOff } = useInterruptedSession();
    if (!interrupted) return null;

    const { details, count, activeMs, canResume } = interrupted;
    const forAnother = details.playerId !== details.ownerId;
    return (
        <FormModal visible title="Unfinished session" onDismiss={() => failed && putOff()}>
            <Text variant="bodyLarge">
                The app closed during {forAnother ? `${details.playerName}’s` : 'your'} {details.type} session of{' '}
                {moment(details.startedAt).format('ddd D MMM, HH:mm')}. Saved so far: {countOf(details.type, count)} in{' '}
                {clockText(activeMs)}.{canResume ? '' : ' It began more than two hours ago, so it cannot go on.'}
            </Text>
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
            {count === 0 || forAnother ? (
                <ActionButton kind="danger" disabled={busy} onPress={discard}>
                    Discard
                </ActionButton>
            ) : null}
        </FormModal>
    );
}
