import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { recorder } from '../services/recorder/instance';
import type { SessionRequest } from '../services/recorder/types';

/** Starts recording and opens Live, or returns to it if a recording is running. Rejects when the session cannot start. */
export function useStartSession(): (draft: SessionRequest) => Promise<void> {
    const router = useRouter();
    return useCallback(
        async (draft) => {
            await recorder.start(draft);
            // It takes this screen's place, unless a Live screen is already underneath.
            router.dismissTo('/session/live');
        },
        [router]
    );
}
