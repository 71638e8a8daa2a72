import { LIMITS, resetConfirmSchema, type ResetDelivery, resetRequestSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { account } from '../../services/account/instance';
import { ActionButton, Field, Notice, useSubmit, useToast } from '../common';
import { AuthPanel } from './AuthPanel';
import { EmailField, NewPasswordField } from './CredentialFields';
import { SubmitButton } from './SubmitButton';
import { useTypedEmail } from './typedEmail';

interface ResetRequest extends ResetDelivery {
    email: string;
}

const backToSignIn = () => router.dismissTo('/sign-in');

function RequestForm({ onRequested }: { onRequested: (request: ResetRequest) => void }) {
    const form = useForm({ resolver: yupResolver(resetRequestSchema), defaultValues: { email: useTypedEmail() } });
    const submission = useSubmit(form, async ({ email }) => onRequested({ email, ...(await account.requestReset(email)) }));
    return (
        <>
            <EmailField control={form.control} name="email" returnKeyType="go" onSubmitEditing={submission.submit} />
            <SubmitButton submission={submission}>Get a code</SubmitButton>
        </>
    );
}

function ConfirmForm({ email, delivery }: ResetRequest) {
    const toast = useToast();
    const form = useForm({ resolver: yupResolver(resetConfirmSchema), defaultValues: { email, code: '', password: '' } });
    const submission = useSubmit(
        form,
        async (reset) => {
            await account.confirmReset(reset);
            toast.show({ tone: 'success', message: 'Password changed. Sign in with the new one.' });
            backToSignIn();
        },
        { wrong_code: 'code' }
    );
    return (
        <>
            <Notice tone="info">
                {delivery === 'email'
                    ? `If ${email} has an account, a code is on its way there.`
                    : `This server sends no email. Ask whoever runs it for a reset code for ${email}.`}{' '}
                A code works once, within {LIMITS.resetCodeMinutes} minutes.
            </Notice>
            <Field
                control={form.control}
                name="code"
                label="Reset code"
                autoComplete="one-time-code"
                autoCapitalize="characters"
                autoCorrect={false}
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <NewPasswordField control={form.control} submission={submission} />
            <SubmitButton submission={submission}>Set password</SubmitButton>
        </>
    );
}

export function ResetScreen() {
    const [request, setRequest] = useState<ResetRequest | null>(null);
    return (
        <AuthPanel
            title="Reset password"
            subtitle="A new password signs you out on every phone."
            links={
                <>
                    {request ? (
                        <ActionButton kind="text" onPress={() => setRequest(null)}>
                            Ask for another code
                        </ActionButton>
                    ) : null}
                    <ActionButton kind="text" onPress={backToSignIn}>
                        Go back
                    </ActionButton>
                </>
            }
        >
            {request ? <ConfirmForm {...request} /> : <RequestForm onRequested={setRequest} />}
        </AuthPanel>
    );
}
