import { linkRequestSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Text } from 'react-native-paper';
import { ApiError } from '../../services/api/apiError';
import { sync } from '../../services/sync/instance';
import { ActionButton, Field, FormModal, useToast } from '../common';

export function LinkPlayerModal({ onClose }: { onClose: () => void }) {
    const toast = useToast();
    const { control, handleSubmit, setError, formState } = useForm({
        resolver: yupResolver(linkRequestSchema),
        defaultValues: { inviteCode: '' },
    });

    const link = handleSubmit(async ({ inviteCode }) => {
        try {
            const { alreadyLinked } = await sync.linkPlayer(inviteCode);
            toast.show(
                alreadyLinked
                    ? { tone: 'info', message: 'That player is already linked' }
                    : { tone: 'success', message: 'Player linked' }
            );
            onClose();
        } catch (error) {
            setError('inviteCode', {
                message: error instanceof ApiError ? error.message : 'The link could not be saved. Try again.',
            });
        }
    });

    return (
        <FormModal visible title="Link player" onDismiss={onClose}>
            <Text variant="bodyMedium">Ask the player for the 6-character code in their Settings.</Text>
            <Field
                control={control}
                name="inviteCode"
                label="Invite code"
                autoCapitalize="characters"
                autoCorrect={false}
                autoFocus
                onSubmitEditing={() => link()}
            />
            <ActionButton loading={formState.isSubmitting} onPress={() => link()}>
                Link
            </ActionButton>
            <ActionButton kind="text" onPress={onClose}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}
