import { expect, test } from '@jest/globals';
import { ApiError } from '../../src/services/api/apiError';
import { RetryLoop } from '../../src/services/retryLoop';

function failingLoop(error: Error) {
    const seen = { runs: 0, delays: [] as number[], fire: () => {} };
    const after = (ms: number, task: () => void) => {
        seen.delays.push(ms);
        seen.fire = task;
        return () => undefined;
    };
    const job = async () => {
        seen.runs++;
        throw error;
    };
    return {
        seen,
        loop: new RetryLoop(job, { clock: { now: () => 0, monotonic: () => 0, after }, random: () => 0, onFailure() {} }),
    };
}

const flush = () => new Promise((resolve) => setTimeout(resolve));

test('backs off exponentially to 15 s, and starts again from 1 s on a restart', async () => {
    const { loop, seen } = failingLoop(new ApiError('unreachable', 'No reply'));
    await loop.run();
    for (let retry = 0; retry < 5; retry++) {
        loop.nudge();
        await flush();
        seen.fire();
        await flush();
    }
    await loop.restart();
    expect(seen.delays).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000, 1000]);
});

test('waits out Retry-After even when restarted', async () => {
    const { loop, seen } = failingLoop(new ApiError('too_often', 'Slow down', { status: 429, retryAfterMs: 40_000 }));
    await loop.run();
    await loop.restart();
    expect(seen).toMatchObject({ runs: 1, delays: [40_000] });
    seen.fire();
    await flush();
    expect(seen.runs).toBe(2);
});

test('a job that nudges itself and then fails waits for its backoff', async () => {
    let runs = 0;
    const job = async () => {
        if (++runs < 5) loop.nudge();
        throw new Error('Refused');
    };
    const clock = { now: () => 0, monotonic: () => 0, after: () => () => undefined };
    const loop: RetryLoop = new RetryLoop(job, { clock, random: () => 0, onFailure() {} });
    await loop.run();
    expect(runs).toBe(1);
});
