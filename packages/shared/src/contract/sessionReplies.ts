import { array, boolean, type InferType, mixed, number, object, string } from 'yup';
import { about, choice, count, id, timestamp } from './fields';
import { noteSchema, optionalTime, uploadSchema } from './sessions';
import { type Measure, MEASURES, MOUNTS } from './values';

/** The latest correction of each field that an edit can set, and of each event's status, by the event's id. */
export type Corrections = Record<string, { value: string | number; at: string }>;

const overCounted = () => number().nullable().defined().meta(about('Over the counted events, and null when there are none'));
const timeOrNull = (meaning: string) =>
    timestamp()
        .nullable()
        .meta(about(meaning, { format: 'date-time' }));

const totalsSchema = object({
    eventCount: count().meta(about('Counted events only')),
    softCount: count(),
    clippedCount: count(),
    avgPeakSpeedKmh: overCounted(),
    bestPeakSpeedKmh: overCounted(),
    bestClipped: boolean().required(),
    avgPlaneAngleDeg: overCounted(),
    mainMount: choice(MOUNTS).nullable().meta(about('The mount that gave most of the figures')),
    averages: mixed<Partial<Record<Measure, number>>>()
        .nullable()
        .meta(
            about(
                "Of each measure that the main mount's counted events have. Speed takes a clipped swing's estimate. Null in a session stored by 1.0.0, until it is opened",
                { type: ['object', 'null'], properties: Object.fromEntries(MEASURES.map((name) => [name, { type: 'number' }])) }
            )
        ),
});

export const sessionSchema = uploadSchema
    .omit(['events', 'playerId', 'recordedBy', 'sentAt'])
    .concat(totalsSchema)
    .shape({
        playerId: id(),
        recordedBy: id().nullable(),
        recordedByName: string()
            .nullable()
            .defined()
            .meta(about("The coach who recorded it; null when the player did, or the coach's account is gone")),
        status: choice(['completed'] as const),
        revision: count(),
        lastNoteAt: timeOrNull('When the latest note arrived'),
        lastCoachNoteAt: timeOrNull('When the latest note by anyone but the player arrived'),
        lastPlayerNoteAt: optionalTime("When the player's latest note arrived, if there is one"),
        coachesReadAt: mixed<Record<string, string>>().meta(
            about('As notesReadAt, for each coach who has read a note by the player, by their id', {
                type: 'object',
                additionalProperties: { type: 'string', format: 'date-time' },
            })
        ),
        removedNoteIds: array(id()).meta(about('The notes that their authors have removed, if any')),
        notesReadAt: timeOrNull('The player has read the notes that had arrived by this time'),
        corrections: mixed<Corrections>()
            .required()
            .meta(
                about("The latest correction of each field that an edit can set, and of each event's status, by the event's id", {
                    type: 'object',
                    additionalProperties: {
                        type: 'object',
                        properties: { value: { type: ['string', 'integer'] }, at: { type: 'string', format: 'date-time' } },
                    },
                })
            ),
    });

export const sessionWithEventsSchema = sessionSchema.concat(uploadSchema.pick(['events']));

export const sessionPageSchema = object({
    items: array(sessionSchema).required(),
    deletedIds: array(id())
        .required()
        .meta(about('With no cursor, every session that the player has deleted. Later, those deleted since the cursor')),
    cursor: string().required(),
    hasMore: boolean().required(),
});

export const coachNoteSchema = noteSchema.pick(['id', 'text', 'eventId']).shape({
    sessionId: id(),
    authorId: id(),
    displayName: string().defined().meta(about("The author's name")),
    createdAt: timestamp(),
    editedAt: optionalTime('When its latest edit arrived'),
});

export type SessionTotals = InferType<typeof totalsSchema>;
export type Session = InferType<typeof sessionSchema>;
export type SessionWithEvents = InferType<typeof sessionWithEventsSchema>;
export type SessionPage = InferType<typeof sessionPageSchema>;
export type CoachNote = InferType<typeof coachNoteSchema>;
