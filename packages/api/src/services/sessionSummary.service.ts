import type { Session } from '@cricket/shared/contract';
import { type InferResult, type Kysely, sql } from 'kysely';
import type { Tables } from '../db/schema';
import { noSuchSession } from './access.service';

/** The corrections that a page holds. One session's can reach about 1 MB. */
export const CORRECTION_BYTES_A_REPLY = 1e6;

export const correctionBytesOf = (sessions: Session[]): number =>
    sessions.reduce((sum, { corrections }) => sum + JSON.stringify(corrections).length, 0);

export const selectSummaries = (db: Kysely<Tables>) =>
    db
        .selectFrom('sessions')
        .selectAll('sessions')
        .select((eb) => {
            const newestNote = eb
                .selectFrom('notes')
                .select((note) => note.fn.max('notes.receivedAt').as('at'))
                .whereRef('notes.sessionId', '=', 'sessions.id');
            return [
                newestNote.as('lastNoteAt'),
                newestNote.whereRef('notes.authorId', '!=', 'sessions.playerId').as('lastCoachNoteAt'),
                newestNote.whereRef('notes.authorId', '=', 'sessions.playerId').as('lastPlayerNoteAt'),
                sql<[string, string][] | null>`(
                    SELECT json_agg(json_build_array(coach_id, read_at)) FROM coach_read_marks WHERE session_id = sessions.id
                )`.as('coachesReadAt'),
                sql<
                    string[] | null
                >`(SELECT json_agg(note_id ORDER BY note_id) FROM removed_notes WHERE session_id = sessions.id)`.as(
                    'removedNoteIds'
                ),
                eb
                    .selectFrom('profiles')
                    .select('profiles.displayName')
                    .whereRef('profiles.userId', '=', 'sessions.recordedBy')
                    .whereRef('profiles.userId', '!=', 'sessions.playerId')
                    .as('recordedByName'),
            ];
        });

/** Field by field, since a spread of this many gives an object several times the size, and a page has hundreds. */
export const toSession = (row: InferResult<ReturnType<typeof selectSummaries>>[number]): Session => ({
    id: row.id,
    playerId: row.playerId,
    recordedBy: row.recordedBy,
    recordedByName: row.recordedByName,
    revision: row.revision,
    type: row.type,
    source: row.source,
    label: row.label,
    utcOffsetMin: row.utcOffsetMin,
    durationSec: row.durationSec,
    sensorMounts: row.sensorMounts,
    signalLoss: row.signalLoss,
    missedDeliveries: row.missedDeliveries,
    eventCount: row.eventCount,
    softCount: row.softCount,
    clippedCount: row.clippedCount,
    avgPeakSpeedKmh: row.avgPeakSpeedKmh,
    bestPeakSpeedKmh: row.bestPeakSpeedKmh,
    bestClipped: row.bestClipped,
    avgPlaneAngleDeg: row.avgPlaneAngleDeg,
    mainMount: row.mainMount,
    averages: row.averages,
    status: 'completed',
    corrections: JSON.parse(row.corrections),
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    movedFrom: row.movedFrom?.toISOString() ?? null,
    notesReadAt: row.notesReadAt?.toISOString() ?? null,
    lastNoteAt: row.lastNoteAt?.toISOString() ?? null,
    lastCoachNoteAt: row.lastCoachNoteAt?.toISOString() ?? null,
    lastPlayerNoteAt: row.lastPlayerNoteAt?.toISOString(),
    coachesReadAt: row.coachesReadAt
        ? Object.fromEntries(row.coachesReadAt.map(([id, at]) => [id, new Date(at).toISOString()]))
        : undefined,
    removedNoteIds: row.removedNoteIds ?? undefined,
});

export async function readSummary(db: Kysely<Tables>, id: string): Promise<Session> {
    return toSession(await selectSummaries(db).where('sessions.id', '=', id).executeTakeFirstOrThrow(noSuchSession));
}
