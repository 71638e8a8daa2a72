import { LIMITS, linkRequestSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { sync } from '../../services/sync/instance';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton, Field, FormModal, Text, useSubmit, useToast } from '../common';
import { codeIn } from './codeMessages';

export function LinkPlayerModal({ onClose }: { onClose: () => void }) {
    const toast = useToast();
    const form = useForm({ resolver: yupResolver(linkRequestSchema), defaultValues: { inviteCode: '' } });
    const submission = useSubmit(
        form,
        async ({ inviteCode }) => {
            const { alreadyLinked, playerName = 'That player' } = await sync.linkPlayer(inviteCode);
            toast.show(
                alreadyLinked
                    ? { tone: 'info', message: `${playerName} is already linked` }
                    : { tone: 'success', message: `${playerName} is now linked` }
            );
            onClose();
        },
        { unknown_code: 'inviteCode' }
    );

    return (
        <FormModal visible title="Link player" onDismiss={onClose}>
            <Text variant="bodyMedium">{`Ask the player for the ${LIMITS.inviteCodeLength}-character code in their Settings, or paste the message that they shared.`}</Text>
            <Field
                control={form.control}
                name="inviteCode"
                label="Invite code"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                autoFocus
                returnKeyType="go"
                onChangeText={(typed) =>
                    form.setValue('inviteCode', codeIn(typed, LIMITS.inviteCodeLength), {
                        shouldValidate: form.formState.isSubmitted,
                    })
                }
                onSubmitEditing={submission.submit}
            />
            <SubmitButton submission={submission}>Link</SubmitButton>
            <ActionButton kind="text" onPress={onClose}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}
