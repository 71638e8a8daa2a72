import type { ProfileInput } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useSubmit } from '../common';
import { profileFormSchema, toFormValues, toProfileInput } from './profileFormValues';

/** Untouched fields follow `profile`, so that saving does not undo what another phone changed while the form was open. */
export function useProfileForm(profile: ProfileInput, save: (input: ProfileInput) => Promise<void>, schema = profileFormSchema) {
    const form = useForm({
        resolver: yupResolver(schema),
        values: toFormValues(profile),
        resetOptions: { keepDirtyValues: true },
    });
    const submission = useSubmit(form, async (values) => {
        const input = toProfileInput(values, profile);
        await save(input);
        form.reset(toFormValues(input), { keepDirtyValues: false });
    });
    return { control: form.control, isDirty: form.formState.isDirty, submission };
}
