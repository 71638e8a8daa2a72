import { passwordChangeSchema } from '@cricket/shared/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { router, useNavigation } from 'expo-router';
import { useForm } from 'react-hook-form';
import { account } from '../../services/account/instance';
import { NewPasswordField, PasswordField } from '../auth/CredentialFields';
import { SubmitButton } from '../auth/SubmitButton';
import { Hint, Screen, Section, useSubmit, useToast } from '../common';

export function ChangePasswordScreen() {
    const toast = useToast();
    const navigation = useNavigation();
    const form = useForm({ resolver: yupResolver(passwordChangeSchema), defaultValues: { currentPassword: '', password: '' } });
    const submission = useSubmit(
        form,
        async (change) => {
            await account.details.changePassword(change);
            toast.show({ tone: 'success', message: 'Password changed' });
            // On a weak signal the user may have moved on.
            if (navigation.isFocused()) router.dismissTo('/settings');
        },
        { wrong_password: 'currentPassword' }
    );
    return (
        <Screen narrow title="Change password">
            <Section>
                <PasswordField
                    control={form.control}
                    name="currentPassword"
                    label="Current password"
                    returnKeyType="next"
                    onSubmitEditing={() => form.setFocus('password')}
                />
                <NewPasswordField control={form.control} submission={submission} />
                <Hint>You stay signed in here, and are signed out on your other phones.</Hint>
                <SubmitButton submission={submission}>Save password</SubmitButton>
            </Section>
        </Screen>
    );
}
