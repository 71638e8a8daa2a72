// What a user changes. Each is saved on the phone and queued in one transaction, so none needs the network.
import {
    type CoachNote,
    LIMITS,
    type NewPlayer,
    newPlayerSchema,
    noteSchema,
    type ProfileEdit,
    profileEditSchema,
    type SessionEdit,
    sessionEditSchema,
    uploadSchema,
} from '@cricket/shared/contract';
import { DAY_MS } from '@cricket/shared/training';
import { type Sql, type Topic, TOPICS } from '../../db/database';
import { addPlayer, deletePlayer } from '../../db/managedPlayers';
import { addNote, editNote, findNote, removeNote } from '../../db/notes';
import { findPeople } from '../../db/people';
import { editProfile } from '../../db/profile';
import { deleteEverywhere, dropSessions } from '../../db/removal';
import { findSession } from '../../db/sessionReads';
import type { LocalSession } from '../../db/sessionTypes';
import { addRecorded, editSession } from '../../db/sessionWrites';
import { Refusal } from '../failure';
import { toIso } from './phoneTime';
import type { SyncScope } from './syncScope';

function change(
    { ownerId, write }: SyncScope,
    id: string,
    topics: Topic[],
    work: (sql: Sql, session: LocalSession) => Promise<void>
) {
    return write(['sessions', 'queue', ...topics], async (sql) => {
        const session = await findSession(sql, ownerId, id);
        if (!session) throw new Refusal('This session has been deleted.');
        await work(sql, session);
    });
}

export function queueNote(scope: SyncScope, note: Omit<CoachNote, 'authorId' | 'displayName'>): Promise<void> {
    const { id: authorId, displayName } = scope.profile;
    const { text } = noteSchema.validateSync(note);
    return change(scope, note.sessionId, [], async (sql, session) => {
        if (!session.may.comment) throw new Refusal('You are no longer linked to this player.');
        await addNote(sql, authorId, { ...note, text, authorId, displayName });
    });
}

export type NoteAddress = Pick<CoachNote, 'id' | 'sessionId'>;

/** Null removes the note. */
export function queueNoteChange(scope: SyncScope, { id, sessionId }: NoteAddress, typed: string | null): Promise<void> {
    const { ownerId } = scope;
    const text = typed === null ? null : noteSchema.validateSync({ id, text: typed }).text;
    return change(scope, sessionId, [], async (sql, session) => {
        const note = await findNote(sql, ownerId, sessionId, id);
        if (!session.may.comment) throw new Refusal('You are no longer linked to this player.');
        if (!note) throw new Refusal('This note has been removed.');
        if (note.authorId !== ownerId) throw new Refusal('Only its author can change a note.');
        if (text === null) await removeNote(sql, ownerId, sessionId, id);
        else if (text !== note.text) await editNote(sql, ownerId, { ...note, text });
    });
}

export function queueEdit(scope: SyncScope, id: string, edit: SessionEdit): Promise<void> {
    const body = sessionEditSchema.validateSync(edit);
    return change(scope, id, ['insights'], async (sql, session) => {
        if (!session.may.change) throw new Refusal('Only the player can change this session.');
        await editSession(sql, scope.ownerId, id, body);
    });
}

/** A coach can delete only a recording that never reached the player, and only from this phone. */
export function queueDelete(scope: SyncScope, id: string): Promise<void> {
    return change(scope, id, ['insights'], async (sql, session) => {
        if (session.may.change) return deleteEverywhere(sql, scope.ownerId, id);
        if (session.stored) throw new Refusal('Only the player can delete this session.');
        await dropSessions(sql, scope.ownerId, [id]);
    });
}

/** A day's bowling with no sensor. */
export interface TypedOvers {
    /** As YYYY-MM-DD, at `utcOffsetMin`. */
    day: string;
    utcOffsetMin: number;
    label: string;
    /** With the balls of each spell, in order. */
    bowlers: { id: string; displayName: string; spells: number[] }[];
}

/** Each spell becomes a session. It has no time of day, so it is put at noon, or now if that is still to come. */
export function queueOvers({ ownerId, write, time }: SyncScope, overs: TypedOvers, newId: () => string): Promise<void> {
    const { day, utcOffsetMin, label, bowlers } = overs;
    const midnight = Date.parse(day) - utcOffsetMin * 60_000;
    if (midnight > time.now()) throw new Refusal('That day is in the future.');
    const start = Math.min(midnight + DAY_MS / 2, time.now());
    return write(['sessions', 'queue'], async (sql) => {
        for (const { id: playerId, displayName, spells } of bowlers) {
            for (const [index, missedDeliveries] of spells.entries()) {
                const startedAt = toIso(start + index);
                const spell = uploadSchema.validateSync({
                    id: newId(),
                    playerId,
                    type: 'bowling',
                    source: 'manual',
                    label,
                    startedAt,
                    endedAt: startedAt,
                    utcOffsetMin,
                    durationSec: 0,
                    sensorMounts: [],
                    missedDeliveries,
                    events: [],
                });
                await addRecorded(sql, ownerId, spell, displayName);
            }
        }
    });
}

export function queueProfileEdit({ ownerId, write }: SyncScope, edit: ProfileEdit, playerId?: string): Promise<void> {
    const body = profileEditSchema.validateSync(edit, { stripUnknown: true });
    return write(['sessions', 'queue'], (sql) => editProfile(sql, ownerId, body, playerId));
}

/** All of them or none. */
export function queuePlayers({ ownerId, write, time }: SyncScope, players: NewPlayer[]): Promise<void> {
    const checked = players.map((player) => newPlayerSchema.validateSync(player, { stripUnknown: true }));
    return write(['links', 'queue'], async (sql) => {
        const held = (await findPeople(sql, ownerId)).roster.filter(({ managed }) => managed).length;
        if (held + checked.length > LIMITS.managedPlayers)
            throw new Refusal(`You can keep up to ${LIMITS.managedPlayers} players without accounts, and have ${held}.`);
        for (const player of checked) await addPlayer(sql, ownerId, player, time.now());
    });
}

export function queuePlayerDelete({ ownerId, write }: SyncScope, playerId: string): Promise<void> {
    return write(TOPICS, async (sql) => {
        const player = (await findPeople(sql, ownerId)).roster.find(({ id }) => id === playerId);
        if (player && !player.managed) throw new Refusal('That player has an account of their own.');
        await deletePlayer(sql, ownerId, playerId);
    });
}
