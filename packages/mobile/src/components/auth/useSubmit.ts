import type { ErrorCode } from '@cricket/shared/contract';
import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../../services/api/apiError';
import { describeFailure, type Failure } from './describeFailure';

export interface Submission {
    submit(): void;
    busy: boolean;
    failure: Failure | null;
}

/** Sends a valid form. A refusal goes beside the field that `fieldFor` names, or else above the button. */
export function useSubmit<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    send: (values: Output) => Promise<unknown>,
    fieldFor: Partial<Record<ErrorCode, Path<Values>>> = {}
): Submission {
    const [failure, setFailure] = useState<Failure | null>(null);
    // A second tap can arrive before the first has disabled the button.
    const inFlight = useRef(false);

    const submit = form.handleSubmit(async (values) => {
        try {
            await send(values);
        } catch (error) {
            const described = describeFailure(error);
            const field = error instanceof ApiError && fieldFor[error.code as ErrorCode];
            if (field) form.setError(field, { message: described.message }, { shouldFocus: true });
            else setFailure(described);
        }
    });

    return {
        busy: form.formState.isSubmitting,
        failure,
        submit() {
            if (inFlight.current) return;
            inFlight.current = true;
            setFailure(null);
            void submit().finally(() => (inFlight.current = false));
        },
    };
}
