import { LIMITS, noteSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sync } from '../../services/sync/instance';
import { ActionButton, Caption, Field, FormModal, Notice, useAttempt, useConfirm } from '../common';

const resolver = yupResolver(noteSchema.pick(['text']));

export function NoteForm({ sessionId, onClose }: { sessionId: string; onClose(): void }) {
    const confirm = useConfirm();
    const { attempt, busy, failure } = useAttempt('sync', { what: 'The note could not be saved.', inline: true });
    const { control, handleSubmit, watch } = useForm({ resolver, defaultValues: { text: '' } });
    const typed = watch('text');

    const save = handleSubmit(async ({ text }) => {
        if (await attempt(() => sync.addNote(sessionId, text))) onClose();
    });

    const cancel = async () => {
        const question = {
            title: 'Discard this note?',
            message: 'What you typed will be lost.',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep writing',
        };
        if (!typed.trim() || (await confirm({ ...question, destructive: true }))) onClose();
    };

    return (
        <FormModal visible title="New note" onDismiss={cancel}>
            <Field control={control} name="text" label="Note" multiline autoFocus numberOfLines={4} style={styles.text} />
            <Caption>{`${[...typed].length} of ${LIMITS.noteLength} · Seen by the player and coaches`}</Caption>
            {failure && <Notice tone="error">{failure.message}</Notice>}
            <ActionButton kind="filled" loading={busy} onPress={save}>
                Save note
            </ActionButton>
            <ActionButton kind="text" onPress={cancel}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}

const styles = StyleSheet.create({ text: { minHeight: 112 } });
