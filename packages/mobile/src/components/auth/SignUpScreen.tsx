import { LIMITS, type Role, signUpSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { account } from '../../services/account/instance';
import { ActionButton } from '../common';
import { AuthPanel } from './AuthPanel';
import { ChoiceField } from './ChoiceField';
import { EmailField, PasswordField } from './CredentialFields';
import { ROLE_OPTIONS } from './roleOptions';
import { SubmitButton } from './SubmitButton';
import { useSubmit } from './useSubmit';

export function SignUpScreen() {
    const form = useForm({
        resolver: yupResolver(signUpSchema),
        defaultValues: { email: '', password: '', role: 'player' as Role },
    });
    const submission = useSubmit(form, (details) => account.signUp(details), { email_taken: 'email' });
    const { control } = form;
    return (
        <AuthPanel
            title="Sign up"
            subtitle={`Your sessions follow you to any phone. Choose a password of ${LIMITS.passwordMinLength} characters or more.`}
            links={
                <ActionButton kind="text" onPress={() => router.replace('/sign-in')}>
                    I already have an account
                </ActionButton>
            }
        >
            <EmailField control={control} name="email" returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
            <PasswordField control={control} name="password" isNew returnKeyType="go" onSubmitEditing={submission.submit} />
            <ChoiceField control={control} name="role" label="I am a" options={ROLE_OPTIONS} />
            <SubmitButton submission={submission}>Create account</SubmitButton>
        </AuthPanel>
    );
}
