import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { Choice } from '../common';

interface Props<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: Path<Values>;
    label: string;
    options: readonly { value: string; label: string }[];
}

export function ChoiceField<Values extends FieldValues, Output>({ control, name, ...choice }: Props<Values, Output>) {
    const { field } = useController({ control, name });
    return <Choice<string> value={field.value} onChange={field.onChange} {...choice} />;
}
