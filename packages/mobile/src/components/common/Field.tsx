import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { type TextInput as NativeInput, View } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';

interface Props<Values extends FieldValues, Output> extends Omit<TextInputProps, 'label'> {
    control: Control<Values, unknown, Output>;
    name: Path<Values>;
    label: string;
    /** Shown under the field until an error takes its place. */
    hint?: string;
}

export function Field<Values extends FieldValues, Output>({ control, name, label, hint, style, ...input }: Props<Values, Output>) {
    const { field, fieldState } = useController({ control, name });
    const { colors } = useAppTheme();
    return (
        <View>
            <TextInput
                ref={(instance: NativeInput | null) => field.ref(instance)}
                mode="outlined"
                label={label}
                accessibilityLabel={label}
                value={String(field.value ?? '')}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                error={fieldState.invalid}
                aria-invalid={fieldState.invalid}
                accessibilityHint={fieldState.error?.message ?? hint}
                // The keyboard stays up on the way to the next field.
                submitBehavior={input.returnKeyType === 'next' ? 'submit' : undefined}
                style={[{ backgroundColor: colors.surface }, style]}
                {...input}
            />
            {fieldState.error ? (
                <HelperText type="error" role="alert" aria-live="polite">
                    {fieldState.error.message}
                </HelperText>
            ) : null}
            {hint && !fieldState.error ? <HelperText type="info">{hint}</HelperText> : null}
        </View>
    );
}
