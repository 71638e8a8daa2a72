import { useState } from 'react';
import { describeFailure } from '../auth/describeFailure';
import { useToast } from '../common';

/** Runs what a button does, and shows a toast if it fails. */
export function useAction() {
    const toast = useToast();
    const [busy, setBusy] = useState(false);

    async function run(action: () => Promise<unknown>): Promise<void> {
        setBusy(true);
        try {
            await action();
        } catch (error) {
            toast.show({ tone: 'error', message: describeFailure(error).message });
        } finally {
            setBusy(false);
        }
    }

    return { busy, run };
}
