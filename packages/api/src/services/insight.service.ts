import { randomUUID } from 'node:crypto';
import type { Insight, SessionInsights, Units } from '@cricket/shared/contract';
import { localDay, shortDate } from '@cricket/shared/training';
import type { Kysely } from 'kysely';
import { jsonb, type SessionRow, type Tables } from '../db/schema';
import { requirePlayerAccess, writeToSession } from './access.service';
import { raiseCounter } from './changeCounter.service';
import type { Context } from './context';
import { type Aggregate, aggregate } from './model/aggregate';
import { findingsFor, MODEL } from './model/findings';
import { evidenceOf, whyNoCards, wordFinding } from './model/wording';
import { readEvents } from './sessionEvents';

const LISTED_CARDS = 90;

type Placed = Pick<SessionRow, 'id' | 'playerId' | 'type' | 'startedAt'>;

async function unitsOf(db: Kysely<Tables>, userId: string): Promise<Units> {
    const profile = await db.selectFrom('profiles').select('units').where('userId', '=', userId).executeTakeFirst();
    return profile?.units ?? 'kmh';
}

/** Newest session first, so that a card about last month never outranks this week's, whenever it was asked for. */
async function readCards(db: Kysely<Tables>, readerId: string, playerId: string, sessionId?: string): Promise<Insight[]> {
    const units = await unitsOf(db, readerId);
    const rows = await db
        .selectFrom('sessions')
        .innerJoin('insights', 'insights.askedSessionId', 'sessions.id')
        .selectAll('insights')
        .select(['sessions.startedAt', 'sessions.utcOffsetMin'])
        .select((eb) =>
            eb
                .exists(
                    eb
                        .selectFrom('sessions as later')
                        .whereRef('later.playerId', '=', 'sessions.playerId')
                        .whereRef('later.type', '=', 'sessions.type')
                        .whereRef('later.startedAt', '>', 'sessions.startedAt')
                        .where('later.eventCount', '>', 0)
                )
                .as('superseded')
        )
        .where('sessions.playerId', '=', playerId)
        .$if(sessionId !== undefined, (query) => query.where('sessions.id', '=', sessionId ?? ''))
        .orderBy('sessions.startedAt', 'desc')
        .orderBy('sessions.id', 'desc')
        .orderBy('rank')
        .limit(LISTED_CARDS)
        .execute();
    return rows.map((row) => ({
        id: row.id,
        playerId,
        kind: row.kind,
        text: units === 'mph' ? row.textMph : row.textKmh,
        textIn: { kmh: row.textKmh, mph: row.textMph },
        sessionIds: row.sessionIds,
        createdAt: row.createdAt.toISOString(),
        playedOn: localDay(row.startedAt.toISOString(), row.utcOffsetMin),
        superseded: Boolean(row.superseded),
        evidence: row.evidence ?? undefined,
        source: 'model',
    }));
}

/** For a session that 1.0.0 stored. */
async function storeAggregate(trx: Kysely<Tables>, sessionId: string): Promise<Aggregate | null> {
    const figures = aggregate(await readEvents(trx, sessionId));
    await trx
        .updateTable('sessionEvents')
        .set({ aggregate: jsonb(figures) })
        .where('sessionId', '=', sessionId)
        .execute();
    return figures;
}

/** The last sessions of the same type up to this one, newest first. The ids and days stay here: the model gets the keys alone. */
async function recentSessions(trx: Kysely<Tables>, asked: Placed, limit: number) {
    const rows = await trx
        .selectFrom('sessions')
        .innerJoin('sessionEvents', 'sessionEvents.sessionId', 'sessions.id')
        .select(['id', 'startedAt', 'utcOffsetMin', 'aggregate'])
        .where('playerId', '=', asked.playerId)
        .where('type', '=', asked.type)
        .where('eventCount', '>', 0)
        .where((eb) => eb(eb.refTuple('startedAt', 'id'), '<=', eb.tuple(asked.startedAt, asked.id)))
        .orderBy('startedAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit)
        .execute();
    const recent = new Map<Aggregate, { id: string; day: string }>();
    for (const { id, startedAt, utcOffsetMin, aggregate: kept } of rows) {
        const figures = (kept as Aggregate | null) ?? (await storeAggregate(trx, id));
        // Deliveries that were first saved as shots were measured for one.
        if (figures && asked.type === 'bowling') figures.measures.backliftDeg = null;
        const day = localDay(startedAt.toISOString(), utcOffsetMin);
        if (figures) recent.set(figures, { id, day: `${shortDate(day)} ${day.slice(0, 4)}` });
    }
    return recent;
}

/** The sessions that look back on this one, oldest first. */
function followingSessions(trx: Kysely<Tables>, asked: Placed) {
    return trx
        .selectFrom('sessions')
        .select(['id', 'playerId', 'type', 'startedAt'])
        .where('playerId', '=', asked.playerId)
        .where('type', '=', asked.type)
        .where('eventCount', '>', 0)
        .where((eb) => eb(eb.refTuple('startedAt', 'id'), '>', eb.tuple(asked.startedAt, asked.id)))
        .orderBy('startedAt')
        .orderBy('id')
        .limit(MODEL.sessions - 1)
        .execute();
}

/**
 * Replaces a session's cards, under its player's lock. Returns the reason if it supports none.
 * One that `isNewHere` may lie before others, whose cards must now take it in.
 */
export async function buildInsights(
    trx: Kysely<Tables>,
    sessionId: string,
    createdAt: Date,
    { isNewHere = false } = {}
): Promise<string | undefined> {
    const asked = await trx
        .selectFrom('sessions')
        .select(['id', 'playerId', 'type', 'startedAt', 'eventCount'])
        .where('id', '=', sessionId)
        .executeTakeFirstOrThrow();
    const { type, playerId } = asked;
    const following = isNewHere && asked.eventCount > 0 ? await followingSessions(trx, asked) : [];
    const ids = [asked, ...following].map(({ id }) => id).reverse();
    await trx.deleteFrom('insights').where('askedSessionId', 'in', ids).execute();
    if (asked.eventCount === 0) return whyNoCards([], type);

    const recent = await recentSessions(trx, following.at(-1) ?? asked, MODEL.sessions + following.length);
    const aggregates = [...recent.keys()];
    const dayOf = (figures: Aggregate) => recent.get(figures)?.day ?? '';
    const cards = ids.flatMap((askedSessionId, place) =>
        findingsFor(aggregates.slice(place)).map((finding, rank) => {
            const { kind, text } = wordFinding(finding, { type, dayOf, units: 'kmh' });
            return {
                id: randomUUID(),
                playerId,
                askedSessionId,
                rank,
                kind,
                textKmh: text,
                textMph: wordFinding(finding, { type, dayOf, units: 'mph' }).text,
                sessionIds: jsonb(finding.basis.flatMap((figures) => recent.get(figures)?.id ?? [])),
                evidence: jsonb(evidenceOf(finding, type)),
                createdAt,
            };
        })
    );
    if (cards.length) await trx.insertInto('insights').values(cards).execute();
    if (!cards.some((card) => card.askedSessionId === sessionId)) return whyNoCards(aggregates.slice(following.length), type);
}

/** Call once a session has been corrected, moved or deleted: the cards that rested on it are no longer true. */
export async function rebuildInsightsAround(trx: Kysely<Tables>, session: Placed, now: Date): Promise<void> {
    const dropped = await trx
        .deleteFrom('insights')
        .where('playerId', '=', session.playerId)
        .where('sessionIds', '@>', jsonb([session.id]))
        .returning('askedSessionId')
        .execute();
    const ids = [session.id, ...dropped.map(({ askedSessionId }) => askedSessionId)];
    for (const { id } of await trx.selectFrom('sessions').select('id').where('id', 'in', ids).execute())
        await buildInsights(trx, id, now, { isNewHere: id === session.id });
}

export function requestInsights({ db, now }: Context, callerId: string, sessionId: string): Promise<SessionInsights> {
    return writeToSession(db, callerId, sessionId, 'comment', async (trx, { playerId }) => {
        const message = await buildInsights(trx, sessionId, now());
        // So that other phones fetch the cards.
        await raiseCounter(trx, playerId);
        return { items: await readCards(trx, callerId, playerId, sessionId), message };
    });
}

export async function listInsights({ db }: Context, callerId: string, playerId = callerId): Promise<Insight[]> {
    await requirePlayerAccess(db, callerId, playerId, 'read');
    return readCards(db, callerId, playerId);
}
