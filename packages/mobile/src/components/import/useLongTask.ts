import type { Progress } from '@cricket/shared/recordings';
import { useEffect, useRef, useState } from 'react';
import { type Observable, ObservableValue } from '../../services/observable';
import { useAttempt } from '../common';

/** The longest that a task keeps the thread from taps and drawing. */
const TURN_MS = 50;

export interface RunningTask {
    label: string;
    /** Outside React's state, so that a step redraws the bar and not the screen. */
    percent: Observable<number>;
}

/** Runs one task at a time, in turns, with its progress and a way to cancel it. Leaving the screen cancels it too. */
export function useLongTask(area: string, what: string) {
    const { attempt, failure } = useAttempt(area, { what, inline: true });
    const [running, setRunning] = useState<RunningTask | null>(null);
    const current = useRef<AbortController | null>(null);
    useEffect(() => () => current.current?.abort(), []);

    async function run(label: string, task: (onProgress: Progress) => Promise<void>): Promise<void> {
        if (current.current) return;
        const { signal } = (current.current = new AbortController());
        const percent = new ObservableValue(0);
        let turnEnds = 0;
        const onProgress: Progress = (share) => {
            if (signal.aborted) throw new Error('Cancelled');
            if (performance.now() < turnEnds) return;
            percent.set(Math.floor(100 * share));
            return new Promise((resolve) => setTimeout(resolve)).then(() => void (turnEnds = performance.now() + TURN_MS));
        };
        setRunning({ label, percent });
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
