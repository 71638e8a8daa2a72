import type { MotionEvent, Mount, SessionTotals } from '@cricket/shared/contract';
import type { RecordingDetails } from '../../db/recordingTypes';

export type SessionRequest = Pick<RecordingDetails, 'type' | 'label' | 'playerId' | 'playerName'>;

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
    sensors: readonly LiveSensor[];
    totals: SessionTotals;
    lastCounted: MotionEvent | null;
    /** The newest event that the detector took for a shot, soft or counted, which one tap sets aside or restores. */
    correctable: MotionEvent | null;
    saveFailed: boolean;
}

export interface InterruptedSession {
    details: RecordingDetails;
    eventCount: number;
    activeMs: number;
    canResume: boolean;
}

export interface RecorderState {
    live: LiveSession | null;
    interrupted: InterruptedSession | null;
    /** The last recording, if it was kept. */
    keptId: string | null;
}

/** What a player who cannot see the phone needs to be told. */
export type Cue =
    | { kind: 'counted' }
    | { kind: 'measured'; event: MotionEvent }
    | { kind: 'sensorLost'; mount: Mount; noneLeft: boolean }
    | { kind: 'sensorBack'; mount: Mount }
    | { kind: 'longSpell'; deliveries: number }
    | { kind: 'timeLimit' }
    | { kind: 'saveFailed' };
