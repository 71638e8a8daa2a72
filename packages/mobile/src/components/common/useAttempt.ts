import type { ErrorCode } from '@cricket/shared/contract';
import { useCallback, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../../services/api/apiError';
import { crashReporter } from '../../services/crash/instance';
import { describeFailure, type Failure } from '../../services/failure';
import { useToast } from './ToastProvider';

interface Options {
    /** A sentence that says what failed, for an error with no message of its own. */
    what?: string;
    /** The screen shows `failure` itself, so there is no toast. */
    inline?: boolean;
}

/**
 * Runs what a control does, tells the user if it fails, and reports a fault under `area`.
 * `attempt` never rejects: it resolves to whether the task worked.
 */
export function useAttempt(area: string, { what, inline = false }: Options = {}) {
    const toast = useToast();
    const [busy, setBusy] = useState(false);
    const [failure, setFailure] = useState<Failure | null>(null);

    const attempt = useCallback(
        async (task: () => Promise<unknown>): Promise<boolean> => {
            setBusy(true);
            setFailure(null);
            try {
                await task();
                return true;
            } catch (error) {
                const described = describeFailure(error, what);
                if (described.isFault) crashReporter.record(area, error);
                if (inline) setFailure(described);
                else toast.show({ tone: 'error', message: described.message });
                return false;
            } finally {
                setBusy(false);
            }
        },
        [area, what, inline, toast]
    );

    return { attempt, busy, failure };
}

export interface Submission {
    submit(): void;
    busy: boolean;
    failure: Failure | null;
}

/** An attempt to send a valid form. A refusal goes beside the field that `fieldFor` names, or else in `failure`. */
export function useSubmit<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    send: (values: Output) => Promise<unknown>,
    fieldFor: Partial<Record<ErrorCode, Path<Values>>> = {}
): Submission {
    const { attempt, busy, failure } = useAttempt('form', { inline: true });
    // The keyboard's Enter key is not disabled with the button.
    const inFlight = useRef(false);

    const sendValid = form.handleSubmit((values) =>
        send(values).catch((error: unknown) => {
            const field = error instanceof ApiError && fieldFor[error.code as ErrorCode];
            if (!field) throw error;
            form.setError(field, { message: error.message }, { shouldFocus: true });
        })
    );

    return {
        busy,
        failure,
        submit() {
            if (inFlight.current) return;
            inFlight.current = true;
            void attempt(sendValid).then(() => (inFlight.current = false));
        },
    };
}
