import type { ProfileInput } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { account } from '../../services/account/instance';
import { useSubmit } from '../auth/useSubmit';
import { profileFormSchema, toFormValues, toProfileInput } from './profileFormValues';

export function useProfileForm(initial: ProfileInput, onSaved?: () => void) {
    const form = useForm({ resolver: yupResolver(profileFormSchema), defaultValues: toFormValues(initial) });
    const submission = useSubmit(form, async (values) => {
        await account.saveProfile(toProfileInput(values));
        form.reset(values);
        onSaved?.();
    });
    return { control: form.control, isDirty: form.formState.isDirty, submission };
}
