import { boolean, type InferType, mixed, number, object, string } from 'yup';
import { about, choice, id, listUpTo, text, textUpTo, timestamp, UUID, wholeNumber } from './fields';
import { EVENT_STATUSES, type EventStatus, LIMITS, MOUNTS, SESSION_SOURCES, SESSION_TYPES, SET_ASIDE_REASONS } from './values';

const sessionTime = () => wholeNumber(0, LIMITS.sessionMs);
const sinceStart = () => sessionTime().meta(about("In ms from the session's start"));
const playerId = id().optional().meta(about('The caller by default'));
const sessionSeconds = () => wholeNumber(0, LIMITS.sessionMs / 1000);
const label = textUpTo(LIMITS.labelLength);
const missedDeliveries = wholeNumber(0, LIMITS.missedDeliveries);

export const optionalTime = (meaning: string) =>
    timestamp()
        .optional()
        .meta(about(meaning, { format: 'date-time' }));

export const sentAt = optionalTime("The time of sending by the caller's clock, from which the server learns how wrong it is");

const sensorKey = string()
    .required()
    .matches(/^[\w-]{1,32}$/, '${path} must be 1 to 32 letters, digits or dashes')
    .meta(about("A sensor's key within one session, such as bat or wrist-2. Bluetooth ids stay on the phone"));

const measure = (max: number, meaning: string) => number().min(0).max(max).nullable().defined().meta(about(meaning));
/** Three and a half seconds of the fastest turn that a gyro reports. */
const MOST_TURN_DEG = 20_000;

export const techniqueSchema = object({
    backliftDeg: measure(MOST_TURN_DEG, 'The angle turned from the stance to the top of the backlift. Batting only'),
    downswingMs: measure(5000, 'From the start of the downswing to the peak'),
    arcDeg: measure(MOST_TURN_DEG, 'The angle turned over the downswing'),
    planeDeg: measure(90, "Between vertical and the downswing's axis: 0 is flat and 90 upright"),
    followThroughDeg: measure(MOST_TURN_DEG, 'The angle turned from the peak until angular speed is under a tenth of it'),
});

export const eventSchema = object({
    id: id(),
    index: wholeNumber(0, LIMITS.sessionEvents),
    t: sinceStart(),
    peakAtMs: sinceStart(),
    durationMs: sessionTime(),
    clockMs: wholeNumber(0, LIMITS.sessionMs)
        .optional()
        .meta(about('What the live clock read: t, less the time before it that was not recorded. Absent means the same as t')),
    peakAngularSpeedDps: number().min(0).max(3500).required(),
    peakSpeedKmh: number().min(0).max(170).required(),
    planeAngleDeg: number().min(0).max(90).nullable().defined(),
    sensorId: sensorKey,
    mount: choice(MOUNTS),
    clipped: boolean().required(),
    status: choice(EVENT_STATUSES),
    detectedStatus: choice(EVENT_STATUSES)
        .optional()
        .meta(about('What the detector said, kept so that a correction can be undone. Absent means the same as status')),
    setAsideReason: choice(SET_ASIDE_REASONS).optional().meta(about('Why the detector set it aside')),
    estimatedSpeedKmh: number()
        .min(0)
        .max(300)
        .optional()
        .meta(about('Only when clipped: the likely peak speed, where peakSpeedKmh is the least that it was')),
    technique: techniqueSchema
        .nullable()
        .optional()
        .default(undefined)
        .meta(about('Absent until it has been measured, and null when no samples show it. So is each field')),
});

/** An import's id starts with this many characters of a hash of its motion and its player, by which it is known again. */
export const IMPORT_HASH_LENGTH = 13;

export const uploadSchema = object({
    id: id(),
    playerId,
    recordedBy: id()
        .nullable()
        .optional()
        .meta(about("Heeded only from a player who sends their coach's recording again after a restore")),
    type: choice(SESSION_TYPES),
    source: choice(SESSION_SOURCES)
        .optional()
        .meta(
            about(
                'Absent means sensor. A manual session is one spell: bowling, no events, no mounts, and its balls in missedDeliveries'
            )
        ),
    label: label.default(''),
    startedAt: timestamp(),
    endedAt: timestamp().test('after-start', 'endedAt must not be before startedAt', (endedAt, { parent }) => {
        return !(Date.parse(endedAt) < Date.parse(parent.startedAt));
    }),
    sentAt,
    movedFrom: optionalTime('The start as it was first sent, if the server moved it because a clock was wrong').nullable(),
    utcOffsetMin: wholeNumber(-12 * 60, 14 * 60),
    durationSec: sessionSeconds(),
    sensorMounts: listUpTo(LIMITS.sessionSensors, choice(MOUNTS)).required(),
    signalLoss: listUpTo(
        LIMITS.sessionSensors,
        object({ sensorId: sensorKey, mount: choice(MOUNTS), lostSec: sessionSeconds() })
    ).default([]),
    missedDeliveries: missedDeliveries.default(0),
    events: listUpTo(LIMITS.sessionEvents, eventSchema).required(),
});

const isStatusByEventId = (value: unknown): value is Record<string, EventStatus> =>
    typeof value === 'object' &&
    !Array.isArray(value) &&
    Object.entries(value ?? {}).every(([key, status]) => UUID.test(key.toLowerCase()) && EVENT_STATUSES.includes(status));

export const sessionEditSchema = object({
    editId: id().optional().meta(about('An edit with an id is applied once')),
    type: choice(SESSION_TYPES).optional().meta(about('Each event keeps its status, so a soft shot never counts as a delivery')),
    startedAt: optionalTime('The end moves with it'),
    label: label.optional(),
    missedDeliveries: missedDeliveries.optional(),
    eventStatus: mixed(isStatusByEventId)
        .typeError(`eventStatus must map event ids to ${EVENT_STATUSES.join(', ')}`)
        .meta(about('The new status of each event, by its id', { type: 'object', additionalProperties: { enum: EVENT_STATUSES } })),
    madeAt: optionalTime('Only on a correction that is sent again after a restore: when the server first took it'),
    notesReadAt: timestamp().optional(),
});

export const sessionListSchema = object({
    playerId,
    cursor: text().max(512).optional(),
    limit: wholeNumber(1, LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
});

export const exportQuerySchema = object({ playerId });

export const chunkAddressSchema = object({
    id: id(),
    sensorId: sensorKey,
    seq: wholeNumber(0, LIMITS.sessionMs / LIMITS.chunkMs - 1),
});

export const noteSchema = object({
    id: id(),
    text: textUpTo(LIMITS.noteLength).required('Write a note first'),
    createdAt: optionalTime('When it was written. The time of its arrival by default'),
    eventId: id().optional().meta(about('The shot or delivery that it is about')),
    editedAt: optionalTime('Only on a note that is sent again after a restore: when the server took its latest edit'),
    sentAt,
});

export type MotionEvent = InferType<typeof eventSchema>;
export type Technique = InferType<typeof techniqueSchema>;
export type SessionUpload = InferType<typeof uploadSchema>;
export type SignalLoss = SessionUpload['signalLoss'][number];
export type SessionEdit = InferType<typeof sessionEditSchema>;
export type SessionListQuery = Partial<InferType<typeof sessionListSchema>>;
export type ChunkAddress = InferType<typeof chunkAddressSchema>;
export type NoteInput = InferType<typeof noteSchema>;
