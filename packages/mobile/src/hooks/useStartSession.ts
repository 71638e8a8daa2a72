import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { recorder } from '../services/recorder/instance';
import type { SessionRequest } from '../services/recorder/types';

/** Starts recording and opens Live, or returns to it if a recording is running. Rejects when the session cannot start. */
export function useStartSession(): (draft: SessionRequest) => Promise<void> {
    const router = useRouter();
    return useCallback(
        async (draft) => {
            const running = recorder.state.get().live !== null;
            await recorder.start(draft);
            if (running) router.dismissTo('/session/live');
            else router.replace('/session/live');
        },
        [router]
    );
}
