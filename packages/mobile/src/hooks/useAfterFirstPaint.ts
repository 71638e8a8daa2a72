import { startTransition, useEffect, useState } from 'react';

const LONGEST_WAIT_MS = 600;

/** False until the component is on screen, so that its costly or out-of-sight parts can follow without delaying it. */
export function useAfterFirstPaint(): boolean {
    return useOnceReady(true);
}

/** The same, for a screen whose main content is still being read. True for good once that is drawn, or has taken too long. */
export function useOnceReady(ready: boolean): boolean {
    const [isDue, setIsDue] = useState(false);
    useEffect(() => {
        if (isDue) return;
        const follow = () => startTransition(() => setIsDue(true));
        let timer = setTimeout(follow, LONGEST_WAIT_MS);
        if (!ready) return () => clearTimeout(timer);
        // A frame's callback runs before its paint, and a timer set from there runs after it.
        const frame = requestAnimationFrame(() => {
            clearTimeout(timer);
            timer = setTimeout(follow);
        });
        return () => {
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, [ready, isDue]);
    return isDue;
}
