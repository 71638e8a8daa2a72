import type { Session, SessionUpload } from '@cricket/shared/contract';
import { DAY_MS, sessionTotals } from '@cricket/shared/training';
import type { Kysely } from 'kysely';
import { jsonb, type SessionRow, type Tables } from '../db/schema';
import { fieldError, HttpError } from '../errors';
import { findSession, isDeletedFor, maySeePlayer, requirePlayerAccess, sessionDeleted } from './access.service';
import { lockPlayer, raiseCounter } from './changeCounter.service';
import type { Context } from './context';
import { readSummary } from './sessionSummary.service';

export interface UploadResult {
    created: boolean;
    /** Null for a recorder whose link has ended: they learn only that it is stored. */
    session: Session | null;
}

const idTaken = () => new HttpError('id_taken', 'That id cannot be used');

/** A start in the future comes from a wrong clock, so the session is moved back to end now. */
function believableTimes(upload: SessionUpload, now: Date): { startedAt: Date; endedAt: Date } {
    const start = Date.parse(upload.startedAt);
    const length = Date.parse(upload.endedAt) - start;
    if (length > DAY_MS) throw fieldError('invalid', 'endedAt', 'endedAt must be within a day of startedAt');
    const believed = start > now.getTime() ? now.getTime() - length : start;
    return { startedAt: new Date(believed), endedAt: new Date(believed + length) };
}

async function answerRepeat(trx: Kysely<Tables>, callerId: string, playerId: string, stored: SessionRow): Promise<UploadResult> {
    const samePlayer = stored.playerId === playerId;
    if (samePlayer && stored.recordedBy === callerId && !(await maySeePlayer(trx, callerId, playerId))) {
        return { created: false, session: null };
    }
    await requirePlayerAccess(trx, callerId, playerId);
    if (!samePlayer) throw idTaken();
    return { created: false, session: await readSummary(trx, stored.id) };
}

/** The caller, unless a player names someone who has coached them. */
async function recorderOf(trx: Kysely<Tables>, callerId: string, { recordedBy }: SessionUpload): Promise<string> {
    if (!recordedBy || recordedBy === callerId) return callerId;
    const link = await trx
        .selectFrom('coachLinks')
        .select('coachId')
        .where('coachId', '=', recordedBy)
        .where('playerId', '=', callerId)
        .executeTakeFirst();
    return link?.coachId ?? callerId;
}

export async function uploadSession({ db, now }: Context, callerId: string, upload: SessionUpload): Promise<UploadResult> {
    const { id, events, playerId = callerId } = upload;
    const times = believableTimes(upload, now());
    if (new Set(events.map((event) => event.id)).size < events.length)
        throw fieldError('invalid', 'events', 'Each event needs its own id');

    return db.transaction().execute(async (trx) => {
        // A stranger takes no lock, and the player they name may not exist.
        const linked = await maySeePlayer(trx, callerId, playerId);
        if (linked) await lockPlayer(trx, playerId);

        const stored = await findSession(trx, id);
        if (stored?.playerId !== playerId && (await isDeletedFor(trx, callerId, id))) throw sessionDeleted();
        if (stored) return answerRepeat(trx, callerId, playerId, stored);
        await requirePlayerAccess(trx, callerId, playerId);

        const inserted = await trx
            .insertInto('sessions')
            .values({
                id,
                playerId,
                recordedBy: await recorderOf(trx, callerId, upload),
                revision: await raiseCounter(trx, playerId),
                type: upload.type,
                label: upload.label,
                ...times,
                utcOffsetMin: upload.utcOffsetMin,
                durationSec: upload.durationSec,
                sensorMounts: jsonb(upload.sensorMounts),
                signalLoss: jsonb(upload.signalLoss),
                missedDeliveries: upload.missedDeliveries,
                corrections: jsonb({}),
                ...sessionTotals(events),
            })
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returning('id')
            .executeTakeFirst();
        if (!inserted) throw idTaken();
        await trx
            .insertInto('sessionEvents')
            .values({ sessionId: id, events: jsonb(events) })
            .execute();
        return { created: true, session: await readSummary(trx, id) };
    });
}
