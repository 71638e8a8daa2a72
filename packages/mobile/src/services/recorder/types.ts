import type { MotionEvent, Mount, SessionTotals } from '@cricket/shared/contract';
import type { RecordingDetails } from '../../db/recordingTypes';

export type SessionRequest = Pick<RecordingDetails, 'type' | 'label' | 'playerId' | 'playerName'>;

export interface NetPlayer extends SessionRequest {
    /** With none, the coach counts their balls by hand. */
    deviceIds: readonly string[];
}

/** `waiting` is the pause for want of a sensor, which ends by itself. `stopped` has ended, but is not yet kept or discarded. */
export type LiveStatus = 'recording' | 'paused' | 'waiting' | 'stopped';

export interface LiveSensor {
    sensorId: string;
    deviceId: string;
    mount: Mount;
}

export interface LiveSession {
    details: RecordingDetails;
    status: LiveStatus;
    /** Every sensor that has taken part. */
    sensors: readonly LiveSensor[];
    /** In a net, the sensors that the player has now. Otherwise null. */
    deviceIds: readonly string[] | null;
    /** Balls counted by hand, which `totals` leaves out. */
    addedBalls: number;
    totals: SessionTotals;
    lastCounted: MotionEvent | null;
    /** The event on the board, which one tap sets aside, or the one that was just set aside from there. */
    correctable: MotionEvent | null;
    /** The storage was full, so raw samples were dropped to keep the events. */
    samplesGivenUp: boolean;
    /** Every other event that is set aside, newest first. Each can be restored. */
    setAside: readonly MotionEvent[];
    countedSpeedsKmh: readonly number[];
    saveFailed: boolean;
}

/** Counted events, and balls counted by hand. */
export const countIn = ({ totals, addedBalls }: LiveSession): number => totals.eventCount + addedBalls;

export interface InterruptedSession {
    details: RecordingDetails;
    /** Counted events, and balls counted by hand. */
    count: number;
    activeMs: number;
    canResume: boolean;
}

/** What a player who cannot see the phone needs to be told. */
export type Cue =
    | { kind: 'counted' }
    | { kind: 'added' }
    | { kind: 'measured'; event: MotionEvent }
    | { kind: 'sensorLost'; mount: Mount; noneLeft: boolean }
    | { kind: 'sensorBack'; mount: Mount }
    | { kind: 'longSpell'; deliveries: number }
    | { kind: 'timeLimit' }
    | { kind: 'samplesGivenUp' }
    | { kind: 'saveFailed' };
