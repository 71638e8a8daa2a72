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

/** `delivery` is null for a code that the user already has. */
type Step = { name: 'request' } | { name: 'confirm'; delivery: ResetDelivery['delivery'] | null };

const backToSignIn = () => router.dismissTo('/sign-in');

function RequestForm({ onRequested }: { onRequested: (reply: ResetDelivery) => void }) {
    const form = useForm({ resolver: yupResolver(resetRequestSchema), defaultValues: { email: useTypedEmail() } });
    const submission = useSubmit(form, async ({ email }) => onRequested(await account.details.requestReset(email)));
    return (
        <>
            <EmailField control={form.control} name="email" returnKeyType="go" onSubmitEditing={submission.submit} />
            <SubmitButton submission={submission}>Get a code</SubmitButton>
        </>
    );
}

function ConfirmForm({ delivery }: { delivery: ResetDelivery['delivery'] | null }) {
    const email = useTypedEmail().trim();
    const toast = useToast();
    const form = useForm({ resolver: yupResolver(resetConfirmSchema), defaultValues: { email, code: '', password: '' } });
    const submission = useSubmit(
        form,
        async (reset) => {
            await account.details.confirmReset(reset);
            toast.show({ tone: 'success', message: 'Password changed. Sign in with the new one.' });
            backToSignIn();
        },
        { wrong_code: 'code' }
    );
    return (
        <>
            {delivery ? (
                <Notice tone="info">
                    {delivery === 'email'
                        ? `If ${email} has an account, a code is on its way there. If none comes, ask whoever runs the server for one.`
                        : `This server cannot send email. Ask whoever runs it for a reset code for ${email}.`}{' '}
                    A code works once, within {LIMITS.resetCodeMinutes} minutes.
                </Notice>
            ) : (
                <EmailField
                    control={form.control}
                    name="email"
                    returnKeyType="next"
                    onSubmitEditing={() => form.setFocus('code')}
                />
            )}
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
    const [step, setStep] = useState<Step>({ name: 'request' });
    return (
        <AuthPanel
            title="Reset password"
            subtitle="A new password signs you out on every phone."
            links={
                <>
                    {step.name === 'confirm' ? (
                        <ActionButton kind="text" onPress={() => setStep({ name: 'request' })}>
                            Ask for another code
                        </ActionButton>
                    ) : (
                        <ActionButton kind="text" onPress={() => setStep({ name: 'confirm', delivery: null })}>
                            I have a code
                        </ActionButton>
                    )}
                    <ActionButton kind="text" onPress={backToSignIn}>
                        Go back
                    </ActionButton>
                </>
            }
        >
            {step.name === 'confirm' ? (
                <ConfirmForm delivery={step.delivery} />
            ) : (
                <RequestForm onRequested={({ delivery }) => setStep({ name: 'confirm', delivery })} />
            )}
        </AuthPanel>
    );
}
