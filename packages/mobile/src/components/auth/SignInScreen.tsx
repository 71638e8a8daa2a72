import { signInSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { account } from '../../services/account/instance';
import { selectSignOutReason } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, Notice, useSubmit } from '../common';
import { AuthPanel } from './AuthPanel';
import { EmailField, PasswordField } from './CredentialFields';
import { SubmitButton } from './SubmitButton';
import { useTypedEmail } from './typedEmail';

export function SignInScreen() {
    const expired = useAppSelector(selectSignOutReason) === 'expired';
    const email = useTypedEmail();
    const form = useForm({ resolver: yupResolver(signInSchema), defaultValues: { email, password: '' } });
    // This screen waits under Reset password, where the email may be typed or mended.
    const covered = !useIsFocused();
    useEffect(() => {
        if (covered) form.setValue('email', email);
    }, [form, email, covered]);
    const submission = useSubmit(form, (credentials) => account.signIn(credentials));
    const { control } = form;
    return (
        <AuthPanel
            title="Welcome back"
            subtitle="Carry on from your last session."
            links={
                <>
                    <ActionButton kind="text" onPress={() => router.navigate('/reset')}>
                        Forgot password?
                    </ActionButton>
                    <ActionButton kind="text" onPress={() => router.replace('/sign-up')}>
                        New here? Sign up
                    </ActionButton>
                </>
            }
        >
            {expired ? (
                <Notice tone="info">
                    You were signed out. Your sessions are still on this phone, and sync once you are back in.
                </Notice>
            ) : null}
            <EmailField control={control} name="email" returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
            <PasswordField control={control} name="password" returnKeyType="go" onSubmitEditing={submission.submit} />
            <SubmitButton submission={submission}>Sign in</SubmitButton>
        </AuthPanel>
    );
}
