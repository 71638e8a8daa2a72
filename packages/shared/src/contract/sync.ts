import { array, type InferType, number, object, string } from 'yup';
import { profileSchema, userProfileSchema } from './account';
import { refusalSchema } from './errors';
import { about, choice, count, id, listUpTo, text, timestamp, wholeNumber } from './fields';
import { namedLinkSchema, newPlayerSchema, rosterPlayerSchema } from './links';
import { coachNoteSchema, sessionPageSchema, sessionSchema } from './sessionReplies';
import { noteSchema, sentAt, sessionEditSchema, sessionListSchema } from './sessions';
import { LIMITS } from './values';

export const pullSchema = object({
    version: text().max(64).optional().meta(about("The last reply's. While it is current, the request is held")),
    waitSec: wholeNumber(0, LIMITS.heldSec).optional().meta(about('The longest hold. None by default')),
    beatSec: wholeNumber(1, 30)
        .optional()
        .meta(about('While the request is held, a newline is sent this often, ahead of the JSON')),
    playerIds: listUpTo(LIMITS.listedPlayers, id()).optional().meta(about('Players who may have deleted their accounts')),
    sentAt,
});

const accountSnapshotSchema = object({
    epoch: id().meta(about('Changes when the server is restored from a backup')),
    revision: count().meta(about("The caller's own change counter")),
    profile: userProfileSchema.nullable(),
    links: array(namedLinkSchema).required(),
    roster: array(rosterPlayerSchema).required(),
});

export const pullReplySchema = object({
    version: string().required(),
    account: accountSnapshotSchema.nullable().meta(about('Null while the version sent is current')),
    deletedPlayerIds: array(id()).required().meta(about('Those of playerIds whose accounts were deleted')),
    clockErrorMs: number()
        .required()
        .meta(about("How far the caller's clock is ahead. 0 within 5 minutes, or when the server doubts its own")),
});

export const listingsSchema = sessionListSchema.pick(['limit']).shape({
    players: listUpTo(LIMITS.listedPlayers, sessionListSchema.pick(['cursor']).shape({ playerId: id() })).required(),
});

export const listingsReplySchema = object({
    pages: array(
        object({
            playerId: id(),
            page: sessionPageSchema.default(undefined).optional(),
            error: refusalSchema.default(undefined).optional(),
        })
    ).required(),
});

/** Only the fields that changed. The default for the usual deliveries is taken off, or it would clear them. */
export const profileEditSchema = profileSchema
    .omit(['role'])
    .partial()
    .shape({ usualWeeklyDeliveries: wholeNumber(0, LIMITS.usualWeeklyDeliveries).nullable().optional() });

const changeOf = <Kind extends string>(kind: Kind) => object({ id: id(), kind: choice([kind]) });

export const CHANGE_SCHEMAS = {
    edit: changeOf('edit').shape({ sessionId: id(), edit: sessionEditSchema.omit(['editId']).default(undefined).required() }),
    note: changeOf('note').shape({ sessionId: id(), note: noteSchema.omit(['id']).default(undefined).required() }),
    editNote: changeOf('editNote').shape({ sessionId: id(), note: noteSchema.omit(['editedAt']).default(undefined).required() }),
    removeNote: changeOf('removeNote').shape({ sessionId: id(), noteId: id() }),
    readNotes: changeOf('readNotes').shape({ sessionId: id(), upTo: timestamp() }),
    delete: changeOf('delete').shape({ sessionId: id() }),
    profile: changeOf('profile').shape({ playerId: id().optional(), edit: profileEditSchema.default(undefined).required() }),
    addPlayer: changeOf('addPlayer').shape({ player: newPlayerSchema.default(undefined).required() }),
    deletePlayer: changeOf('deletePlayer').shape({ playerId: id() }),
};

export type ChangeKind = keyof typeof CHANGE_SCHEMAS;

export const changeKindSchema = object({ kind: choice(Object.keys(CHANGE_SCHEMAS) as ChangeKind[]) });

/** The rest of each change is checked by its kind's schema, so that a bad one fails alone. */
export const pushSchema = object({
    changes: listUpTo(
        LIMITS.pushedChanges,
        object({ id: id() }).meta(about("With a kind and that kind's fields, as api.md lists them"))
    ).required(),
});

export const pushReplySchema = object({
    results: array(
        object({
            id: id(),
            session: sessionSchema.default(undefined).optional().meta(about('After a change to a session or its notes')),
            note: coachNoteSchema.default(undefined).optional(),
            profile: userProfileSchema.default(undefined).optional(),
            player: rosterPlayerSchema.default(undefined).optional().meta(about('After a coach adds or edits a player')),
            error: refusalSchema.default(undefined).optional().meta(about('Present if the change was not made')),
        })
    ).required(),
});

export type PullRequest = InferType<typeof pullSchema>;
export type AccountSnapshot = InferType<typeof accountSnapshotSchema>;
export type PullReply = InferType<typeof pullReplySchema>;
export type ListingsRequest = InferType<typeof listingsSchema>;
export type Listing = InferType<typeof listingsReplySchema>['pages'][number];
export type ProfileEdit = InferType<typeof profileEditSchema>;
export type Change = InferType<(typeof CHANGE_SCHEMAS)[ChangeKind]>;
export type ChangeResult = InferType<typeof pushReplySchema>['results'][number];
