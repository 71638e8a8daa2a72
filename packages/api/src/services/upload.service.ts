import { can, IMPORT_HASH_LENGTH, type Session, type SessionUpload } from '@cricket/shared/contract';
import { DAY_MS } from '@cricket/shared/training';
import type { Kysely } from 'kysely';
import { jsonb, type SessionRow, type Tables } from '../db/schema';
import { fieldError, HttpError } from '../errors';
import { findSession, isDeletedFor, requirePlayerAccess, sessionDeleted, type SessionHeading, standingOf } from './access.service';
import { lockId, lockPlayer, raiseCounter } from './changeCounter.service';
import type { Context } from './context';
import { requireDiskFor } from './diskSpace';
import { buildInsights } from './insight.service';
import { toStored } from './sessionEvents';
import { readSummary } from './sessionSummary.service';

export interface UploadResult {
    created: boolean;
    /** Null for a recorder whose link has ended: they learn only that it is stored. */
    session: Session | null;
}

const idTaken = () => new HttpError('id_taken', 'That id cannot be used');

async function trueTimes(
    clocks: Context['clocks'],
    upload: SessionUpload
): Promise<Pick<SessionRow, 'startedAt' | 'endedAt' | 'movedFrom'>> {
    const [start, end] = [Date.parse(upload.startedAt), Date.parse(upload.endedAt)];
    if (end - start > DAY_MS) throw fieldError('invalid', 'endedAt', 'endedAt must be within a day of startedAt');
    const shift = await clocks.shiftFor(start, end, upload.sentAt);
    const movedFrom = upload.movedFrom ?? (shift === 0 ? null : upload.startedAt);
    return {
        startedAt: new Date(start + shift),
        endedAt: new Date(end + shift),
        movedFrom: movedFrom ? new Date(movedFrom) : null,
    };
}

async function answerRepeat(
    trx: Kysely<Tables>,
    callerId: string,
    playerId: string,
    stored: SessionHeading
): Promise<UploadResult> {
    const samePlayer = stored.playerId === playerId;
    if (samePlayer && stored.recordedBy === callerId && !can('read', await standingOf(trx, callerId, playerId))) {
        return { created: false, session: null };
    }
    await requirePlayerAccess(trx, callerId, playerId, 'read');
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

/** Two phones can import one file before either has synced. Call under the player's lock, which makes one of them the first. */
async function refuseSecondImport(trx: Kysely<Tables>, playerId: string, { id, durationSec }: SessionUpload): Promise<void> {
    const hash = id.slice(0, IMPORT_HASH_LENGTH);
    const first = await trx
        .selectFrom('sessions')
        .select('id')
        .where((eb) => eb.between('id', `${hash}-0000-0000-000000000000`, `${hash}-ffff-ffff-ffffffffffff`))
        .where((eb) => eb.and({ playerId, source: 'import', durationSec }))
        .executeTakeFirst();
    if (first) throw new HttpError('already_imported', 'That recording has already been imported.');
}

const isSpell = ({ type, events, sensorMounts, missedDeliveries }: SessionUpload) =>
    type === 'bowling' && events.length === 0 && sensorMounts.length === 0 && missedDeliveries > 0;

export async function uploadSession(
    { db, clocks, now, config, quotas }: Context,
    callerId: string,
    upload: SessionUpload
): Promise<UploadResult> {
    const { id, events, playerId = callerId } = upload;
    const times = await trueTimes(clocks, upload);
    if (new Set(events.map((event) => event.id)).size < events.length)
        throw fieldError('invalid', 'events', 'Each event needs its own id');
    if (upload.source === 'manual' && !isSpell(upload))
        throw fieldError('invalid', 'source', 'A manual session is bowling, with missedDeliveries and no events or mounts');
    const { row, totals } = toStored(events);
    const admit = await quotas.forSession(callerId, row.events.length);

    return db.transaction().execute(async (trx) => {
        await lockId(trx, id);
        // A stranger takes no lock, and the player they name may not exist.
        if (can('record', await standingOf(trx, callerId, playerId))) await lockPlayer(trx, playerId);

        const stored = await findSession(trx, id);
        if (stored?.playerId !== playerId && (await isDeletedFor(trx, callerId, id))) throw sessionDeleted();
        if (stored) return answerRepeat(trx, callerId, playerId, stored);
        await requirePlayerAccess(trx, callerId, playerId, 'record');
        if (upload.source === 'import') await refuseSecondImport(trx, playerId, upload);
        await requireDiskFor('records', config);
        admit();

        const inserted = await trx
            .insertInto('sessions')
            .values({
                id,
                playerId,
                recordedBy: await recorderOf(trx, callerId, upload),
                revision: await raiseCounter(trx, playerId),
                type: upload.type,
                source: upload.source ?? 'sensor',
                label: upload.label,
                ...times,
                utcOffsetMin: upload.utcOffsetMin,
                durationSec: upload.durationSec,
                sensorMounts: jsonb(upload.sensorMounts),
                signalLoss: jsonb(upload.signalLoss),
                missedDeliveries: upload.missedDeliveries,
                corrections: '{}',
                ...totals,
            })
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returning('id')
            .executeTakeFirst();
        if (!inserted) throw idTaken();
        await trx
            .insertInto('sessionEvents')
            .values({ sessionId: id, ...row })
            .execute();
        await buildInsights(trx, id, now(), { isNewHere: true });
        return { created: true, session: await readSummary(trx, id) };
    });
}
