import { LIMITS } from '@cricket/shared/contract';
import { type BallsLeft, WORKLOAD_RULE } from '@cricket/shared/training';
import { absenceOf } from '../../services/sensors/absence';
import type { Sensor } from '../../services/sensors/sensorFeed';
import type { RadioState } from '../../services/sensors/transport';
import { durationText } from '../history/sessionText';
import { ballsText } from '../workload/loadText';

const WARN_BEFORE_END_MS = 5 * 60_000;

export const STORAGE_FULL = 'Storage is full. Counts and speeds are still saved, but not the raw motion.';

export interface Trouble {
    text: string;
    remedy: 'settings' | 'reconnect' | 'devices';
    /** Those that Reconnect is for. */
    sensors: readonly Sensor[];
}

/** Why a session's sensors are silent. While others still record (`waiting` is false), only what needs a tap is told. */
export function troubleWith(sensors: readonly Sensor[], radio: RadioState, waiting: boolean): Trouble | null {
    const absent = (...causes: ReturnType<typeof absenceOf>[]) =>
        sensors.filter((sensor) => causes.includes(absenceOf(sensor, radio)));
    const trouble = (text: string, remedy: Trouble['remedy'], of = sensors): Trouble => ({ text, remedy, sensors: of });
    if (absent('bluetoothOff').length) return trouble('Bluetooth is off. Turn it on to carry on.', 'settings');
    if (absent('permission').length) return trouble('Bluetooth permission is off. Allow it to carry on.', 'settings');

    const [toChoose, silent] = [absent('mustChoose'), absent('noSignal')];
    const longSilent = silent.filter(({ status, retrying }) => status === 'lost' && !retrying);
    if (toChoose.length) return trouble('The browser has let go of a sensor. Tap Reconnect.', 'reconnect', toChoose);
    if (!waiting) {
        const names = longSilent.map(({ name }) => name).join(', ');
        return longSilent.length ? trouble(`No signal from ${names}.`, 'reconnect', longSilent) : null;
    }
    if (silent.length)
        return trouble('No signal. Resumes when a sensor is back.', longSilent.length ? 'reconnect' : 'devices', longSilent);
    const problem = absent('problem')[0]?.problem;
    if (problem) return trouble(problem, 'devices');
    return trouble('Disconnected. Paused until you connect a sensor.', sensors.length ? 'reconnect' : 'devices');
}

/** For a bowler who has reached what was left today, or the most for one session. */
export function limitNotice(balls: number, left: BallsLeft | null): string | null {
    const { sessionLimit } = WORKLOAD_RULE;
    if (left && left.reason !== 'sessionCap' && balls >= left.balls) {
        if (left.balls === 0) return left.reason.startsWith('days') ? 'Today is a rest day.' : 'Nothing was left for today.';
        return balls === left.balls
            ? 'That is today’s limit. Time to rest.'
            : `${ballsText(balls - left.balls)} past today’s limit. Time to rest.`;
    }
    if (balls < sessionLimit) return null;
    return `${balls > sessionLimit ? 'Over ' : ''}${sessionLimit} balls in one session. Time to rest.`;
}

/** `timeMs` runs from Start, pauses included. */
export function timeLimitNotice(timeMs: number): string | null {
    const leftMs = LIMITS.sessionMs - timeMs;
    return leftMs > WARN_BEFORE_END_MS
        ? null
        : `The two-hour limit ends this session in ${Math.max(1, Math.ceil(leftMs / 60_000))} min.`;
}

export const hiddenNotice = (silentMs: number): string =>
    `This page was hidden, and missed ${durationText(Math.max(1, Math.round(silentMs / 1000)))}. Keep it on screen.`;
