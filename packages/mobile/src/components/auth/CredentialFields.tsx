import { useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { Field } from '../common';

interface Props<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: Path<Values>;
    returnKeyType: 'next' | 'go';
    onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
    return <Field label="Email" inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>({
    label = 'Password',
    isNew,
    ...props
}: Props<Values, Output> & { label?: string; isNew?: boolean }) {
    const [revealed, setRevealed] = useState(false);
    return (
        <Field
            label={label}
            secureTextEntry={!revealed}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            right={
                <TextInput.Icon
                    icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                    accessibilityLabel={revealed ? 'Hide characters' : 'Show characters'}
                    hitSlop={8}
                    onPress={() => setRevealed(!revealed)}
                />
            }
            {...props}
        />
    );
}
