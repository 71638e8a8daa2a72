import { type Role, signUpSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { account } from '../../services/account/instance';
import { ActionButton, useSubmit } from '../common';
import { AuthPanel } from './AuthPanel';
import { EmailField, NewPasswordField } from './CredentialFields';
import { RoleField } from './RoleField';
import { ServerChoice } from './ServerChoice';
import { SubmitButton } from './SubmitButton';
import { useTypedEmail } from './typedEmail';

export function SignUpScreen() {
    const form = useForm({
        resolver: yupResolver(signUpSchema),
        defaultValues: { email: useTypedEmail(), password: '', role: 'player' as Role },
    });
    const submission = useSubmit(form, (details) => account.signUp(details), { email_taken: 'email' });
    const { control } = form;
    return (
        <AuthPanel
            title="Sign up"
            subtitle="Your sessions follow you to any phone."
            links={
                <ActionButton kind="text" onPress={() => router.replace('/sign-in')}>
                    I already have an account
                </ActionButton>
            }
        >
            <ServerChoice />
            <RoleField control={control} name="role" label="I am a" />
            <EmailField control={control} name="email" returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
            <NewPasswordField control={control} label="Password" submission={submission} />
            <SubmitButton submission={submission}>Create account</SubmitButton>
        </AuthPanel>
    );
}
