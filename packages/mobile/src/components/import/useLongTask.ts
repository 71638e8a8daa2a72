import type { Progress } from '@cricket/shared/recordings';
import { useEffect, useRef, useState } from 'react';
import { useAttempt } from '../common';

/** The longest that a task keeps the thread from taps and drawing. */
const TURN_MS = 50;

/** Runs one task at a time, in turns, with its progress and a way to cancel it. Leaving the screen cancels it too. */
export function useLongTask(area: string, what: string) {
    const { attempt, failure } = useAttempt(area, { what, inline: true });
    const [running, setRunning] = useState<{ label: string; percent: number } | null>(null);
    const current = useRef<AbortController | null>(null);
    useEffect(() => () => current.current?.abort(), []);

    async function run(label: string, task: (onProgress: Progress) => Promise<void>): Promise<void> {
        if (current.current) return;
        const { signal } = (current.current = new AbortController());
        let turnEnds = 0;
        const onProgress: Progress = (share) => {
            if (signal.aborted) throw new Error('Cancelled');
            if (performance.now() < turnEnds) return;
            const percent = Math.floor(100 * share);
            setRunning((shown) => (shown?.percent === percent ? shown : { label, percent }));
            return new Promise((resolve) => setTimeout(resolve)).then(() => void (turnEnds = performance.now() + TURN_MS));
        };
        setRunning({ label, percent: 0 });
        await attempt(() =>
            task(onProgress).catch((error: unknown) => {
                if (!signal.aborted) throw error;
            })
        );
        current.current = null;
        setRunning(null);
    }

    return { run, running, failure, cancel: () => current.current?.abort() };
}
