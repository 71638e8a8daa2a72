import { signInSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { router, useIsFocused } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useObserved } from '../../hooks/useObserved';
import { account } from '../../services/account/instance';
import { selectSignOutReason } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, Notice, useSubmit } from '../common';
import { AuthPanel } from './AuthPanel';
import { EmailField, PasswordField } from './CredentialFields';
import { Leftovers } from './Leftovers';
import { ServerChoice } from './ServerChoice';
import { SubmitButton } from './SubmitButton';
import { useTypedEmail } from './typedEmail';

function SignInForm() {
    const form = useForm({ resolver: yupResolver(signInSchema), defaultValues: { email: useTypedEmail(), password: '' } });
    const submission = useSubmit(form, (credentials) => account.signIn(credentials));
    const { control } = form;
    return (
        <>
            <EmailField control={control} name="email" returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
            <PasswordField control={control} name="password" returnKeyType="go" onSubmitEditing={submission.submit} />
            <SubmitButton submission={submission}>Sign in</SubmitButton>
        </>
    );
}

export function SignInScreen() {
    const expired = useAppSelector(selectSignOutReason) === 'expired';
    const anythingKept = useObserved(account.kept.leftovers).length > 0;
    // After Reset password, or on another server, the last password and its refusal no longer apply.
    const formKey = `${useIsFocused()} ${useObserved(account.server)}`;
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
                    <Leftovers />
                </>
            }
        >
            {expired ? (
                <Notice tone="info">
                    You were signed out.
                    {anythingKept ? ' Your sessions are still on this phone, and sync once you are back in.' : ''}
                </Notice>
            ) : null}
            <ServerChoice />
            <SignInForm key={formKey} />
        </AuthPanel>
    );
}
