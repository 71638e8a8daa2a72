import type { MotionEvent, Mount, SessionType, SignalLoss } from '@cricket/shared/contract';
import type { Sample } from '@cricket/shared/sensor';

/** Several players recorded at once. */
export interface Net {
    startedAt: string;
    /** The sessions of the players who have left. */
    keptIds: readonly string[];
}

export interface RecordingDetails {
    id: string;
    /** The signed-in account, which is the coach when recording for a player. */
    ownerId: string;
    playerId: string;
    playerName: string;
    type: SessionType;
    label: string;
    startedAt: string;
    utcOffsetMin: number;
    net?: Net;
}

export interface RecordingSensor extends SignalLoss {
    /** The Bluetooth id, so that a resumed recording gives the sensor the same key. */
    deviceId: string;
    mount: Mount;
    /** The user disconnected or moved it, so a resumed recording does not wait for it. */
    away?: boolean;
    /** Its counter less session time, by which a resumed recording knows the packets that it already has. */
    counterOffset?: number;
}

export interface RecordingProgress {
    status: 'recording' | 'paused';
    /** Session time of the last stored sample. With no sensor, the last time at which it was running. */
    lastSampleMs: number;
    /** Time spent recording, without pauses. */
    activeMs: number;
    sensors: RecordingSensor[];
    /** In a net, the sensors that the player has now. */
    deviceIds?: readonly string[];
    /** Balls counted by hand. */
    addedBalls?: number;
    samplesGivenUp?: boolean;
}

/** Samples to add to the end of a chunk, which is ten seconds of one sensor. */
export interface SampleRun {
    sensorId: string;
    seq: number;
    raw: Uint8Array;
}

export interface RecordingChanges {
    progress: RecordingProgress;
    /** New or revised, by id. */
    events: MotionEvent[];
    /** In the order in which they were taken. */
    chunks: SampleRun[];
}

/** A recording as the database holds it until its End. */
export interface StoredRecording {
    details: RecordingDetails;
    progress: RecordingProgress;
    events: MotionEvent[];
    /** By sensor, its last two chunks, which a resumed recording may have to extend and must not take in again. */
    lastSamples: Record<string, Sample[]>;
}

export type RecordingNote = Omit<RecordingChanges, 'chunks'>;

/** Storage beside the database. A note is written by the time the call returns. */
export interface RecordingFiles {
    readNote(sessionId: string): string | null;
    writeNote(sessionId: string, text: string): void;
    removeNote(sessionId: string): void;
    /** Takes up some room, to be given to the database when the phone is full. Rejects if there is none. */
    holdReserve(): Promise<void>;
    releaseReserve(): Promise<void>;
}

/** Where the recorder keeps a session until it ends. Each write is one transaction. */
export interface RecordingStore {
    begin(details: RecordingDetails, progress: RecordingProgress): Promise<void>;
    /** When the storage is full it drops raw samples, these and stored ones, to keep the rest. */
    save(sessionId: string, changes: RecordingChanges): Promise<{ samplesGivenUp: boolean }>;
    /** Notes down at once what is yet to be saved, for `findInterrupted` to take in. Returns whether it could. */
    note(sessionId: string, unsaved: RecordingNote): boolean;
    /** All that was noted down is saved. */
    dropNote(sessionId: string): void;
    changePlayer(sessionId: string, playerId: string, playerName: string): Promise<void>;
    /** Works out the totals, ends the session `endedAtMs` after its start, and queues its upload. */
    complete(sessionId: string, endedAtMs: number): Promise<void>;
    discard(sessionId: string): Promise<void>;
    /** Oldest first. */
    findInterrupted(ownerId: string): Promise<StoredRecording[]>;
}
