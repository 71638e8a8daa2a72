import type { RosterPlayer } from '@cricket/shared/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { sync } from '../../services/sync/instance';
import { selectIsRecording } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton, EmptyState, Hint, ReadFailure, Reading, Screen, Section, useAttempt, useConfirm, useToast } from '../common';
import { ProfileFields } from '../profile/ProfileFields';
import { changedFields, playerFormSchema } from '../profile/profileFormValues';
import { useProfileForm } from '../profile/useProfileForm';
import { NEW_PLAYER, useLeaveWhenDone } from './playerForms';
import { useRoster } from './useRoster';

function PlayerEditor({ player }: { player: RosterPlayer }) {
    const { id, displayName } = player;
    const [done, setDone] = useState<string | null>(null);
    const profile = { ...NEW_PLAYER, ...player };
    const { control, isDirty, submission } = useProfileForm(
        profile,
        async (input) => {
            const changed = changedFields(input, profile);
            if (changed) await sync.editProfile(changed, id);
            setDone('Player saved');
        },
        playerFormSchema
    );
    const confirm = useConfirm();
    const toast = useToast();
    const recording = useAppSelector(selectIsRecording);
    const deletion = useAttempt('account', { what: 'The player could not be deleted.' });
    useLeaveWhenDone(done, isDirty && !deletion.busy);

    const remove = async () => {
        const message =
            'Their profile, sessions and notes are removed from the server and from your phones. This cannot be undone.';
        if (!(await confirm({ title: `Delete ${displayName}?`, message, confirmLabel: 'Delete', destructive: true }))) return;
        await deletion.attempt(async () => {
            await sync.deletePlayer(id);
            router.dismissTo('/players');
            toast.show({ tone: 'success', message: `${displayName} deleted` });
        });
    };

    return (
        <Screen narrow title="Edit player" footer={<SubmitButton submission={submission}>Save player</SubmitButton>}>
            <Section>
                <ProfileFields managed control={control} />
            </Section>
            <ActionButton kind="danger" icon="delete-outline" disabled={recording || deletion.busy} onPress={remove}>
                Delete player
            </ActionButton>
            {recording ? <Hint>End the session that is recording before you delete a player.</Hint> : null}
        </Screen>
    );
}

export function EditPlayerScreen() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { roster, failed, reload } = useRoster();
    const player = roster?.find((row) => row.id === id && row.managed);
    if (player) return <PlayerEditor player={player} />;
    return (
        <Screen narrow title="Edit player">
            {roster ? (
                <EmptyState
                    icon="account-lock-outline"
                    title="Not yours to edit"
                    message="You can edit only players whom you added and have not handed over."
                    action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
                />
            ) : failed ? (
                <ReadFailure onRetry={reload} />
            ) : (
                <Reading label="Loading player" />
            )}
        </Screen>
    );
}
