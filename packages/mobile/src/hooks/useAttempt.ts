import { useCallback, useState } from 'react';
import { ApiError } from '../services/api/apiError';
import { crashReporter } from '../services/crash/instance';

/** Runs a save or a request, and keeps its progress and failure for the screen to show. `attempt` resolves to whether it worked. */
export function useAttempt(fallbackMessage: string) {
    const [busy, setBusy] = useState(false);
    const [failure, setFailure] = useState<string | null>(null);

    const attempt = useCallback(
        async (task: () => Promise<unknown>): Promise<boolean> => {
            setBusy(true);
            setFailure(null);
            try {
                await task();
                return true;
            } catch (error) {
                if (!(error instanceof ApiError)) crashReporter.record('sync', error);
                setFailure(error instanceof ApiError ? error.message : fallbackMessage);
                return false;
            } finally {
                setBusy(false);
            }
        },
        [fallbackMessage]
    );

    return { attempt, busy, failure };
}
