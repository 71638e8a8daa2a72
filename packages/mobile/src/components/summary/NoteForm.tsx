import { type CoachNote, LIMITS, noteSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sync } from '../../services/sync/instance';
import { ActionButton, Caption, Field, FormModal, Notice, useAttempt, useConfirm } from '../common';

const resolver = yupResolver(noteSchema.pick(['text']));

interface Props {
    sessionId: string;
    /** The shot or delivery that a new note is about. */
    eventId?: string;
    /** One of the account's own, to edit or remove. */
    note?: CoachNote;
    onClose(): void;
}

export function NoteForm({ sessionId, eventId, note, onClose }: Props) {
    const confirm = useConfirm();
    const { attempt, busy, failure } = useAttempt('sync', { what: 'The note could not be saved.', inline: true });
    const { control, handleSubmit, watch } = useForm({ resolver, defaultValues: { text: note?.text ?? '' } });
    const typed = watch('text');

    const save = handleSubmit(async ({ text }) => {
        if (await attempt(() => (note ? sync.editNote(note, text) : sync.addNote(sessionId, text, eventId)))) onClose();
    });

    const remove = async (own: CoachNote) => {
        const question = {
            title: 'Remove this note?',
            message: 'It goes for everyone. This cannot be undone.',
            confirmLabel: 'Remove',
        };
        if ((await confirm({ ...question, destructive: true })) && (await attempt(() => sync.removeNote(own)))) onClose();
    };

    const cancel = async () => {
        const question = {
            title: note ? 'Discard your changes?' : 'Discard this note?',
            message: 'What you typed will be lost.',
            confirmLabel: 'Discard',
            cancelLabel: 'Keep writing',
        };
        if (typed.trim() === (note?.text ?? '') || (await confirm({ ...question, destructive: true }))) onClose();
    };

    return (
        <FormModal visible title={note ? 'Edit note' : 'New note'} onDismiss={cancel}>
            <Field control={control} name="text" label="Note" multiline autoFocus numberOfLines={4} style={styles.text} />
            <Caption>{`${[...typed].length} of ${LIMITS.noteLength} · Seen by the player and coaches`}</Caption>
            {failure && <Notice tone="error">{failure.message}</Notice>}
            <ActionButton kind="filled" loading={busy} onPress={save}>
                Save note
            </ActionButton>
            {note && (
                <ActionButton kind="danger" onPress={() => remove(note)}>
                    Remove note
                </ActionButton>
            )}
            <ActionButton kind="text" onPress={cancel}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}

const styles = StyleSheet.create({ text: { minHeight: 112 } });
