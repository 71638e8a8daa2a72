import { emailChangeSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { router, useNavigation } from 'expo-router';
import { useForm } from 'react-hook-form';
import { account } from '../../services/account/instance';
import { selectEmail } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { EmailField, PasswordField } from '../auth/CredentialFields';
import { SubmitButton } from '../auth/SubmitButton';
import { Screen, Section, Text, useSubmit, useToast } from '../common';

export function ChangeEmailScreen() {
    const toast = useToast();
    const navigation = useNavigation();
    const currentEmail = useAppSelector(selectEmail);
    const form = useForm({ resolver: yupResolver(emailChangeSchema), defaultValues: { email: '', currentPassword: '' } });
    const submission = useSubmit(
        form,
        async (change) => {
            await account.details.changeEmail(change);
            toast.show({ tone: 'success', message: `You now sign in as ${change.email}` });
            // On a weak signal the user may have moved on.
            if (navigation.isFocused()) router.dismissTo('/settings');
        },
        { wrong_password: 'currentPassword', email_taken: 'email' }
    );
    return (
        <Screen narrow title="Change email">
            <Section>
                <Text variant="bodyMedium">You sign in as {currentEmail}.</Text>
                <EmailField
                    control={form.control}
                    name="email"
                    label="New email"
                    hint="Check it well: a code to reset your password goes here"
                    returnKeyType="next"
                    onSubmitEditing={() => form.setFocus('currentPassword')}
                />
                <PasswordField
                    control={form.control}
                    name="currentPassword"
                    label="Current password"
                    returnKeyType="go"
                    onSubmitEditing={submission.submit}
                />
                <SubmitButton submission={submission}>Save email</SubmitButton>
            </Section>
        </Screen>
    );
}
