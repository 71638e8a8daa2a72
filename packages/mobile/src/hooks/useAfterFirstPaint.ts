import { startTransition, useDeferredValue, useEffect, useState } from 'react';

const LONGEST_WAIT_MS = 600;

/** False until the component is on screen, so that its costly or out-of-sight parts can follow without delaying it. */
export const useAfterFirstPaint = (): boolean => useDeferredValue(true, false);

/** The same, for a screen whose main content is still being read. True for good once that is drawn, or has taken too long. */
export function useOnceReady(ready: boolean): boolean {
    const [isDue, setIsDue] = useState(false);
    useEffect(() => {
        if (isDue) return;
        const follow = () => startTransition(() => setIsDue(true));
        if (ready) return follow();
        const timer = setTimeout(follow, LONGEST_WAIT_MS);
        return () => clearTimeout(timer);
    }, [ready, isDue]);
    return isDue;
}
