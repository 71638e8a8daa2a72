import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { type TextInput as NativeInput, View } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';

interface Props<Values extends FieldValues, Output> extends Omit<TextInputProps, 'label'> {
    control: Control<Values, unknown, Output>;
    name: Path<Values>;
    label: string;
}

export function Field<Values extends FieldValues, Output>({ control, name, label, style, ...input }: Props<Values, Output>) {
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
                style={[{ backgroundColor: colors.surface }, style]}
                {...input}
            />
            {fieldState.error ? (
                <HelperText type="error" role="alert">
                    {fieldState.error.message}
                </HelperText>
            ) : null}
        </View>
    );
}
