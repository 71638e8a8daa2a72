import { plainText } from '@cricket/shared/contract';
import { useForm } from 'react-hook-form';
import type { QueueCounts } from '../../db/outbox';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { account } from '../../services/account/instance';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton, Field, FormModal, Notice, Text, useSubmit } from '../common';
import { unsyncedText } from './unsyncedText';

interface Props {
    isCoach: boolean;
    unsynced: QueueCounts;
    onDismiss: () => void;
}

export function DeleteAccountModal({ isCoach, unsynced, onDismiss }: Props) {
    const form = useForm({ defaultValues: { word: '' } });
    const managed = useTodaysRoster({ skip: !isCoach }).data?.filter((player) => player.managed) ?? [];
    const submission = useSubmit(form, () => account.deleteAccount());
    return (
        <FormModal visible title="Delete your account?" onDismiss={onDismiss}>
            <Text variant="bodyMedium">
                {isCoach
                    ? 'Your profile, links and notes are removed from the server and from this phone. Sessions that you delivered to players with accounts stay with them.'
                    : 'Your profile, sessions, notes and coach links are removed from the server and from this phone.'}{' '}
                This cannot be undone.
            </Text>
            {managed.length ? (
                <Notice tone="warning">
                    {`The players you added are deleted too, with all their sessions: ${managed.map(({ displayName }) => displayName).join(', ')}. To keep a player’s record, hand it over first.`}
                </Notice>
            ) : null}
            {unsynced.pending ? <Notice tone="warning">{unsyncedText(unsynced)} That work is deleted too.</Notice> : null}
            <Field control={form.control} name="word" label="Type DELETE" autoCapitalize="characters" autoCorrect={false} />
            <SubmitButton kind="danger" submission={submission} disabled={plainText(form.watch('word')).trim() !== 'DELETE'}>
                Delete for good
            </SubmitButton>
            <ActionButton kind="text" disabled={submission.busy} onPress={onDismiss}>
                {/* After a lost reply, closing may not keep it. */}
                {submission.failure ? 'Close' : 'Keep my account'}
            </ActionButton>
        </FormModal>
    );
}
