import { LIMITS } from '@cricket/shared/contract';
import { type ComponentProps, use, useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Field, type Submission } from '../common';
import { TypedEmailContext } from './typedEmail';

interface Props<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: Path<Values>;
    returnKeyType: 'next' | 'go';
    onSubmitEditing: () => void;
    label?: string;
    hint?: string;
}

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
    const [, setTypedEmail] = use(TypedEmailContext);
    // iOS saves a password with the field that it takes for the user name.
    return (
        <Field
            label="Email"
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            onChange={({ nativeEvent }) => setTypedEmail(nativeEvent.text)}
            {...props}
        />
    );
}

export function PasswordField<Values extends FieldValues, Output>(
    props: Props<Values, Output> & Partial<Pick<ComponentProps<typeof Field>, 'autoComplete' | 'passwordRules'>>
) {
    const [revealed, setRevealed] = useState(false);
    return (
        <Field
            label="Password"
            secureTextEntry={!revealed}
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            right={
                <TextInput.Icon
                    icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                    accessibilityLabel={revealed ? 'Hide characters' : 'Show characters'}
                    style={styles.reveal}
                    onPress={() => setRevealed(!revealed)}
                />
            }
            {...props}
        />
    );
}

/** The last field of each form that sets a password. */
export function NewPasswordField<Values extends FieldValues & { password: string }, Output>({
    control,
    label = 'New password',
    submission,
}: {
    control: Control<Values, unknown, Output>;
    label?: string;
    submission: Submission;
}) {
    return (
        <PasswordField
            control={control}
            name={'password' as Path<Values>}
            label={label}
            hint={`At least ${LIMITS.passwordMinLength} characters`}
            autoComplete="new-password"
            passwordRules={`minlength: ${LIMITS.passwordMinLength}; maxlength: ${LIMITS.passwordMaxBytes};`}
            returnKeyType="go"
            onSubmitEditing={submission.submit}
        />
    );
}

// Paper clips its 40-wide button, so a hit slop would not widen it.
const styles = StyleSheet.create({ reveal: { width: 48, height: 48, borderRadius: 24 } });
