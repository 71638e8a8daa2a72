import { array, boolean, type InferType, mixed, number, object, string } from 'yup';
import { choice, id, textUpTo, timestamp, UUID, wholeNumber } from './fields';
import { EVENT_STATUSES, type EventStatus, LIMITS, type Mount, MOUNTS, SESSION_TYPES } from './values';

const sessionTime = () => wholeNumber(0, LIMITS.sessionMs);
const sessionSeconds = () => wholeNumber(0, LIMITS.sessionMs / 1000);
const label = textUpTo(LIMITS.labelLength);
const missedDeliveries = wholeNumber(0, LIMITS.missedDeliveries);

/** A sensor's key within one session, such as `bat` or `wrist-2`. Bluetooth ids stay on the phone. */
const sensorKey = string()
    .required()
    .matches(/^[\w-]{1,32}$/, '${path} must be 1 to 32 letters, digits or dashes');

export const eventSchema = object({
    id: id(),
    index: wholeNumber(0, LIMITS.sessionEvents),
    t: sessionTime(),
    peakAtMs: sessionTime(),
    durationMs: sessionTime(),
    peakAngularSpeedDps: number().min(0).max(3500).required(),
    peakSpeedKmh: number().min(0).max(170).required(),
    planeAngleDeg: number().min(0).max(90).nullable().defined(),
    sensorId: sensorKey,
    mount: choice(MOUNTS),
    clipped: boolean().required(),
    status: choice(EVENT_STATUSES),
    // What the detector said, kept so that a correction can be explained and undone. Absent means the same as `status`.
    detectedStatus: choice(EVENT_STATUSES).optional(),
});

export const uploadSchema = object({
    id: id(),
    playerId: id().optional(),
    // Only from a player who sends a coach's recording again after a restore.
    recordedBy: id().nullable().optional(),
    type: choice(SESSION_TYPES),
    label: label.default(''),
    startedAt: timestamp(),
    endedAt: timestamp().test('after-start', 'endedAt must not be before startedAt', (endedAt, { parent }) => {
        return !(Date.parse(endedAt) < Date.parse(parent.startedAt));
    }),
    utcOffsetMin: wholeNumber(-12 * 60, 14 * 60),
    durationSec: sessionSeconds(),
    sensorMounts: array(choice(MOUNTS)).max(LIMITS.sessionSensors).required(),
    signalLoss: array(object({ sensorId: sensorKey, mount: choice(MOUNTS), lostSec: sessionSeconds() }))
        .max(LIMITS.sessionSensors)
        .default([]),
    missedDeliveries: missedDeliveries.default(0),
    events: array(eventSchema).max(LIMITS.sessionEvents).required(),
});

const isStatusByEventId = (value: unknown): value is Record<string, EventStatus> =>
    typeof value === 'object' &&
    !Array.isArray(value) &&
    Object.entries(value ?? {}).every(([key, status]) => UUID.test(key.toLowerCase()) && EVENT_STATUSES.includes(status));

const pastTime = timestamp()
    .test('real', '${path} must be a real time, from 1970 on', (value) => value === undefined || Date.parse(value) >= 0)
    .optional();

export const sessionEditSchema = object({
    editId: id().optional(),
    label: label.optional(),
    missedDeliveries: missedDeliveries.optional(),
    eventStatus: mixed(isStatusByEventId).typeError(`eventStatus must map event ids to ${EVENT_STATUSES.join(', ')}`),
    // Only on a correction that is sent again after a restore: when the server first took it.
    madeAt: pastTime,
    notesReadAt: pastTime,
});

export const sessionListSchema = object({
    playerId: id().optional(),
    cursor: string().max(512).optional(),
    limit: wholeNumber(1, LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
});

export const chunkAddressSchema = object({
    id: id(),
    sensorId: sensorKey,
    seq: wholeNumber(0, LIMITS.sessionMs / LIMITS.chunkMs - 1),
});

export const noteSchema = object({ id: id(), text: textUpTo(LIMITS.noteLength).required('Write a note first') });

export type MotionEvent = InferType<typeof eventSchema>;
export type SessionUpload = InferType<typeof uploadSchema>;
export type SignalLoss = SessionUpload['signalLoss'][number];
export type SessionEdit = InferType<typeof sessionEditSchema>;
export type SessionListQuery = Partial<InferType<typeof sessionListSchema>>;
export type ChunkAddress = InferType<typeof chunkAddressSchema>;
export type NoteInput = InferType<typeof noteSchema>;

/** Figures over the counted events. The speeds and the angle are null when there are none. */
export interface SessionTotals {
    eventCount: number;
    softCount: number;
    clippedCount: number;
    avgPeakSpeedKmh: number | null;
    bestPeakSpeedKmh: number | null;
    bestClipped: boolean;
    avgPlaneAngleDeg: number | null;
    /** The mount that gave most of the figures. */
    mainMount: Mount | null;
}

/** The latest correction of `label`, of `missedDeliveries` and of each event's status, by the event's id. */
export type Corrections = Record<string, { value: string | number; at: string }>;

export interface Session extends Omit<SessionUpload, 'events' | 'playerId' | 'recordedBy'>, SessionTotals {
    playerId: string;
    recordedBy: string | null;
    /** The coach who recorded it; null when the player did, or the coach's account is gone. */
    recordedByName: string | null;
    status: 'completed';
    revision: number;
    lastNoteAt: string | null;
    /** The newest note by anyone but the player. */
    lastCoachNoteAt: string | null;
    /** The player has read the notes up to this time. */
    notesReadAt: string | null;
    corrections: Corrections;
}

export interface SessionWithEvents extends Session {
    events: MotionEvent[];
}

export interface SessionPage {
    items: Session[];
    deletedIds: string[];
    cursor: string;
    hasMore: boolean;
}

export interface CoachNote extends NoteInput {
    sessionId: string;
    authorId: string;
    /** The author's name. */
    displayName: string;
    createdAt: string;
}
