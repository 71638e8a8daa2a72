import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { DayField } from '../history/DayField';

interface Props<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: Path<Values>;
    today: string;
}

export function PlayedOnField<Values extends FieldValues, Output>({ control, name, today }: Props<Values, Output>) {
    const { field, fieldState } = useController({ control, name });
    return (
        <View>
            <View style={styles.row}>
                <DayField label="Day" value={field.value || undefined} max={today} onChange={(day = '') => field.onChange(day)} />
            </View>
            {fieldState.error ? (
                <HelperText type="error" role="alert">
                    {fieldState.error.message}
                </HelperText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
