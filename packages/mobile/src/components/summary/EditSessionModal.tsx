import { type Session, SESSION_TYPES } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import moment from 'moment';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '../../hooks/useToday';
import { sync } from '../../services/sync/instance';
import { ActionButton, Caption, Field, FormModal, Notice, useSubmit } from '../common';
import { countOf, isTypedIn, TYPE_WORDS } from '../history/sessionText';
import { PlayedOnField } from '../overs/PlayedOnField';
import { ChoiceField } from '../profile/ChoiceField';
import { dayBeforeMove, sessionFormSchema, toSessionEdit, toSessionForm } from './sessionForm';

const TYPES = SESSION_TYPES.map((value) => ({ value, label: TYPE_WORDS[value].name }));

function typeChangeText({ type, eventCount, softCount }: Session): string {
    if (type === 'bowling') return `${countOf(type, eventCount)} will count as batting, and leave the bowling workload.`;
    return `${countOf(type, eventCount)} will count as bowling, towards the workload.${softCount ? ' Soft shots will not.' : ''}`;
}

export function EditSessionModal({ session: latest, onClose }: { session: Session; onClose(): void }) {
    // As it was when the form opened, so that what a pull changes meanwhile is not taken for the user's change.
    const [session] = useState(latest);
    const today = useToday(session.utcOffsetMin);
    const form = useForm({ resolver: yupResolver(sessionFormSchema(today)), defaultValues: toSessionForm(session) });
    const { control, watch, setValue } = form;
    const firstDay = dayBeforeMove(session, sync.now());

    const { submit, busy, failure } = useSubmit(form, async (values) => {
        const edit = toSessionEdit(values, session, sync.now());
        if (Object.keys(edit).length) await sync.editSession(session.id, edit);
        onClose();
    });

    return (
        <FormModal visible title="Edit session" onDismiss={onClose}>
            {isTypedIn(session) ? (
                <Field control={control} name="overs" label="Overs" inputMode="decimal" />
            ) : (
                <ChoiceField control={control} name="type" label="Type" options={TYPES} />
            )}
            {watch('type') !== session.type && <Caption>{typeChangeText(session)}</Caption>}
            <Field control={control} name="label" label="Label" />
            <PlayedOnField control={control} name="day" today={today} />
            {firstDay && firstDay !== watch('day') && (
                <Notice action={{ label: 'Put back', onPress: () => setValue('day', firstDay, { shouldValidate: true }) }}>
                    {`It was moved from ${moment(firstDay).format('D MMM YYYY')}, because a clock seemed wrong.`}
                </Notice>
            )}
            {failure && <Notice tone="error">{failure.message}</Notice>}
            <ActionButton loading={busy} onPress={submit}>
                Save session
            </ActionButton>
            <ActionButton kind="text" onPress={onClose}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}
