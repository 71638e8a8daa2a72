import { LIMITS, type Role, type SignUp, signUpSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { account } from '../../services/account/instance';
import { ActionButton, Field, useSubmit } from '../common';
import { codeIn } from '../players/codeMessages';
import { AuthPanel } from './AuthPanel';
import { EmailField, NewPasswordField } from './CredentialFields';
import { RoleField } from './RoleField';
import { ServerChoice } from './ServerChoice';
import { SubmitButton } from './SubmitButton';
import { useTypedEmail } from './typedEmail';

export function SignUpScreen() {
    const [hasCode, setHasCode] = useState(false);
    const form = useForm<SignUp>({
        resolver: yupResolver(signUpSchema),
        defaultValues: { email: useTypedEmail(), password: '', role: 'player' as Role },
    });
    const submission = useSubmit(form, (details) => account.signUp(details), { email_taken: 'email', wrong_code: 'handoverCode' });
    const { control } = form;
    const toggleCode = () => {
        form.setValue('role', 'player');
        form.setValue('handoverCode', hasCode ? undefined : '');
        setHasCode(!hasCode);
    };
    return (
        <AuthPanel
            title="Sign up"
            subtitle={
                hasCode
                    ? 'Take over the record that a coach has kept. A parent can use their own email.'
                    : 'Your sessions follow you to any phone.'
            }
            links={
                <>
                    <ActionButton kind="text" onPress={toggleCode}>
                        {hasCode ? 'I have no code' : 'I have a hand-over code'}
                    </ActionButton>
                    <ActionButton kind="text" onPress={() => router.replace('/sign-in')}>
                        I already have an account
                    </ActionButton>
                </>
            }
        >
            <ServerChoice />
            {hasCode ? (
                <Field
                    control={control}
                    name="handoverCode"
                    label="Hand-over code"
                    hint="Type it, or paste the coach’s message."
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    autoFocus
                    returnKeyType="next"
                    onChangeText={(typed) =>
                        form.setValue('handoverCode', codeIn(typed, LIMITS.handoverCodeLength), {
                            shouldValidate: form.formState.isSubmitted,
                        })
                    }
                    onSubmitEditing={() => form.setFocus('email')}
                />
            ) : (
                <RoleField control={control} name="role" label="I am a" />
            )}
            <EmailField control={control} name="email" returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
            <NewPasswordField control={control} label="Password" submission={submission} />
            <SubmitButton submission={submission}>Create account</SubmitButton>
        </AuthPanel>
    );
}
