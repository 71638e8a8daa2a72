import {
    applyCorrections,
    type EventStatus,
    movedEnd,
    type Session,
    type SessionEdit,
    withStatuses,
} from '@cricket/shared/contract';
import type { Kysely } from 'kysely';
import type { Tables } from '../db/schema';
import { fieldError, HttpError } from '../errors';
import {
    isDeletedFor,
    noSuchSession,
    requireReadable,
    requireWritable,
    sessionFor,
    type SessionHeading,
    writeToSession,
} from './access.service';
import { isFirstUse, lockId, lockPlayer, raiseCounter } from './changeCounter.service';
import type { Context } from './context';
import { rebuildInsightsAround } from './insight.service';
import { readUpTo } from './note.service';
import { logRevocation, mayRememberUnknown } from './revocation.service';
import { startSampleErasure } from './sampleUpkeep.service';
import { readEvents, readEventsJson, toStored } from './sessionEvents';
import { readSummary } from './sessionSummary.service';
import { startMeasuring } from './technique.service';

/** A `SessionWithEvents` as JSON. The events go out as the database wrote them, which spares parsing thousands. */
export async function getSessionJson(context: Context, callerId: string, id: string): Promise<string> {
    const { db } = context;
    await requireReadable(db, callerId, id);
    // The summary is read first: if an edit lands in between, the older revision makes the phone fetch again.
    const summary = JSON.stringify(await readSummary(db, id));
    const events = await readEventsJson(db, id);
    startMeasuring(context, id, events);
    return `${summary.slice(0, -1)},"events":${events}}`;
}

/** Null if no status changes. */
async function correctEvents(db: Kysely<Tables>, id: string, statusById: Record<string, EventStatus>) {
    const stored = await readEvents(db, id);
    const known = new Set(stored.map((event) => event.id));
    if (Object.keys(statusById).some((eventId) => !known.has(eventId))) {
        throw new HttpError('invalid', 'eventStatus names an event that is not in this session');
    }
    const events = withStatuses(stored, statusById);
    return events === stored ? null : toStored(events);
}

/** What an edit would write. It holds for as long as the session stays at `revision`. */
async function draftEdit(db: Kysely<Tables>, id: string, edit: SessionEdit, now: number) {
    const stored = db.selectFrom('sessions').select(['revision', 'corrections']).where('id', '=', id);
    const { revision, corrections: before } = await stored.executeTakeFirstOrThrow(noSuchSession);
    const { eventStatus, corrections, startedAt, ...fields } = applyCorrections(JSON.parse(before), edit, now);
    const events = eventStatus && (await correctEvents(db, id, eventStatus));
    return { revision, events, startedAt, columns: { ...events?.totals, ...fields, corrections: JSON.stringify(corrections) } };
}

/** Never moves back. */
async function readMark(
    trx: Kysely<Tables>,
    { id, notesReadAt }: SessionHeading,
    edit: SessionEdit,
    now: Date
): Promise<Date | null> {
    if (!edit.notesReadAt) return notesReadAt;
    return new Date(Math.max(notesReadAt?.getTime() ?? 0, await readUpTo(trx, id, new Date(edit.notesReadAt), now)));
}

/** As in an upload, a start in the future comes of a wrong clock, and is moved to now. */
async function withPossibleStart({ clocks }: Context, edit: SessionEdit): Promise<SessionEdit> {
    if (!edit.startedAt) return edit;
    const start = Date.parse(edit.startedAt);
    return { ...edit, startedAt: new Date(start + (await clocks.shiftFor(start, start, undefined))).toISOString() };
}

export async function editSession(context: Context, callerId: string, id: string, sent: SessionEdit): Promise<Session> {
    const { db, now, clocks } = context;
    const edit = await withPossibleStart(context, sent);
    await requireWritable(db, callerId, id, 'change');
    // Made ahead, to keep the transaction short. If it fails or is overtaken, it is made again there.
    const draft = await draftEdit(db, id, edit, clocks.trueNow()).catch(() => null);
    return writeToSession(db, callerId, id, 'change', async (trx, session) => {
        if (session.source === 'manual' && (edit.type === 'batting' || edit.missedDeliveries === 0))
            throw fieldError(
                'invalid',
                edit.type === 'batting' ? 'type' : 'missedDeliveries',
                'A manual session stays a spell of bowling'
            );
        if (!edit.editId || (await isFirstUse(trx, id, edit.editId))) {
            const { events, startedAt, columns } =
                draft?.revision === session.revision ? draft : await draftEdit(trx, id, edit, clocks.trueNow());
            if (events) await trx.updateTable('sessionEvents').set(events.row).where('sessionId', '=', id).execute();
            await trx
                .updateTable('sessions')
                .set({
                    ...columns,
                    ...(startedAt && { startedAt: new Date(startedAt), endedAt: movedEnd(session, startedAt) }),
                    notesReadAt: await readMark(trx, session, edit, now()),
                    revision: await raiseCounter(trx, session.playerId),
                })
                .where('id', '=', id)
                .execute();
            if (events || columns.type || startedAt) await rebuildInsightsAround(trx, session, now());
        }
        return readSummary(trx, id);
    });
}

/** The id is remembered even when nothing is stored under it, because its upload may still be on the way. False for a repeat. */
export async function removeSession(trx: Kysely<Tables>, playerId: string, id: string, now: Date): Promise<boolean> {
    await lockPlayer(trx, playerId);
    const session = await sessionFor(trx, playerId, id, 'change');
    if (session) {
        await trx.deleteFrom('sessions').where('id', '=', id).execute();
        await rebuildInsightsAround(trx, session, now);
    }
    const revision = await raiseCounter(trx, playerId);
    const marker = await trx
        .insertInto('deletedSessions')
        .values({ sessionId: id, playerId, recordedBy: session?.recordedBy ?? null, revision })
        .onConflict((conflict) => conflict.doNothing())
        .returning('sessionId')
        .executeTakeFirst();
    return marker !== undefined;
}

export async function deleteSession(context: Context, callerId: string, id: string): Promise<void> {
    await context.db.transaction().execute(async (trx) => {
        await lockId(trx, id);
        const stored = await sessionFor(trx, callerId, id, 'change');
        // Checked again under the player's lock, so that a coach's delete cannot cross a hand-over.
        if (stored) await lockPlayer(trx, stored.playerId);
        const userId = (stored && (await sessionFor(trx, callerId, id, 'change')))?.playerId ?? callerId;
        const isKnown = stored || (await isDeletedFor(trx, callerId, id));
        if (
            (isKnown || (await mayRememberUnknown(context, trx, callerId))) &&
            (await removeSession(trx, userId, id, context.now()))
        ) {
            await logRevocation(context, trx, { kind: 'session', userId, sessionId: id });
        }
    });
    startSampleErasure(context);
}
