import {
    applyCorrections,
    type EventStatus,
    type MotionEvent,
    movedEnd,
    type Session,
    type SessionEdit,
    type SessionTotals,
    withStatuses,
} from '@cricket/shared/contract';
import { sessionTotals } from '@cricket/shared/training';
import type { Kysely } from 'kysely';
import { jsonb, type SessionRow, type Tables } from '../db/schema';
import { fieldError, HttpError } from '../errors';
import { isDeletedFor, requireReadable, sessionFor, writeToSession } from './access.service';
import { isFirstUse, lockPlayer, lockSessionId, raiseCounter } from './changeCounter.service';
import type { Context } from './context';
import { rebuildInsightsAround } from './insight.service';
import { readUpTo } from './note.service';
import { logRevocation, mayRememberUnknown } from './revocation.service';
import { startSampleErasure } from './sampleUpkeep.service';
import { readEventsJson, readSummary } from './sessionSummary.service';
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

async function correctEvents(
    trx: Kysely<Tables>,
    session: SessionRow,
    statusById: Record<string, EventStatus>
): Promise<SessionTotals> {
    const stored: MotionEvent[] = JSON.parse(await readEventsJson(trx, session.id));
    const known = new Set(stored.map((event) => event.id));
    if (Object.keys(statusById).some((eventId) => !known.has(eventId))) {
        throw new HttpError('invalid', 'eventStatus names an event that is not in this session');
    }
    const events = withStatuses(stored, statusById);
    if (events !== stored) {
        await trx
            .updateTable('sessionEvents')
            .set({ events: jsonb(events) })
            .where('sessionId', '=', session.id)
            .execute();
    }
    return sessionTotals(events);
}

/** Never moves back. */
async function readMark(trx: Kysely<Tables>, { id, notesReadAt }: SessionRow, edit: SessionEdit, now: Date): Promise<Date | null> {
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
    const { db, now } = context;
    const edit = await withPossibleStart(context, sent);
    return writeToSession(db, callerId, id, 'change', async (trx, session) => {
        if (session.source === 'manual' && (edit.type === 'batting' || edit.missedDeliveries === 0))
            throw fieldError(
                'invalid',
                edit.type === 'batting' ? 'type' : 'missedDeliveries',
                'A manual session stays a spell of bowling'
            );
        if (!edit.editId || (await isFirstUse(trx, id, edit.editId))) {
            const { eventStatus, corrections, startedAt, ...fields } = applyCorrections(
                session.corrections,
                edit,
                context.clocks.trueNow()
            );
            const totals = eventStatus && (await correctEvents(trx, session, eventStatus));
            const revision = await raiseCounter(trx, session.playerId);
            await trx
                .updateTable('sessions')
                .set({
                    ...totals,
                    ...fields,
                    ...(startedAt && { startedAt: new Date(startedAt), endedAt: movedEnd(session, startedAt) }),
                    corrections: jsonb(corrections),
                    notesReadAt: await readMark(trx, session, edit, now()),
                    revision,
                })
                .where('id', '=', id)
                .execute();
            if (totals || fields.type || startedAt) await rebuildInsightsAround(trx, session, now());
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
        await lockSessionId(trx, id);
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
