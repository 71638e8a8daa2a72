import { randomUUID } from 'node:crypto';
import type { Insight, Units } from '@cricket/shared/contract';
import type { Kysely } from 'kysely';
import { type InsightRow, jsonb, type SessionRow, type Tables } from '../db/schema';
import { requirePlayerAccess, writeToSession } from './access.service';
import { raiseCounter } from './changeCounter.service';
import type { Context } from './context';
import { aggregate } from './model/aggregate';
import { findingsFor, MODEL } from './model/findings';
import { wordFinding } from './model/wording';

const LISTED_CARDS = 90;

const toInsight = (row: InsightRow, units: Units): Insight => ({
    id: row.id,
    playerId: row.playerId,
    kind: row.kind,
    text: units === 'mph' ? row.textMph : row.textKmh,
    textIn: { kmh: row.textKmh, mph: row.textMph },
    sessionIds: row.sessionIds,
    createdAt: row.createdAt.toISOString(),
    source: 'model',
});

async function unitsOf(db: Kysely<Tables>, userId: string): Promise<Units> {
    const profile = await db.selectFrom('profiles').select('units').where('userId', '=', userId).executeTakeFirst();
    return profile?.units ?? 'kmh';
}

async function buildCards(db: Kysely<Tables>, asked: SessionRow, createdAt: Date): Promise<InsightRow[]> {
    if (asked.eventCount === 0) return [];
    const recent = await db
        .selectFrom('sessions')
        .innerJoin('sessionEvents', 'sessionEvents.sessionId', 'sessions.id')
        .select(['id', 'type', 'events'])
        .where('playerId', '=', asked.playerId)
        .where('eventCount', '>', 0)
        .where((eb) => eb(eb.refTuple('startedAt', 'id'), '<=', eb.tuple(asked.startedAt, asked.id)))
        .orderBy('startedAt', 'desc')
        .orderBy('id', 'desc')
        .limit(MODEL.sessions)
        .execute();
    // The ids stay on this side: the model is given the aggregates alone.
    const idOf = new Map(
        recent.flatMap(({ id, type, events }) => {
            const figures = aggregate(type, events);
            return figures ? [[figures, id] as const] : [];
        })
    );
    return findingsFor([...idOf.keys()]).map((finding, rank) => {
        const { kind, text } = wordFinding(finding, 'kmh');
        return {
            id: randomUUID(),
            playerId: asked.playerId,
            askedSessionId: asked.id,
            rank,
            kind,
            textKmh: text,
            textMph: wordFinding(finding, 'mph').text,
            sessionIds: finding.basis.flatMap((figures) => idOf.get(figures) ?? []),
            createdAt,
        };
    });
}

/** Replaces the cards of that session. */
export function requestInsights({ db, now }: Context, callerId: string, sessionId: string): Promise<Insight[]> {
    return writeToSession(db, callerId, sessionId, 'comment', async (trx, session) => {
        const cards = await buildCards(trx, session, now());
        await trx.deleteFrom('insights').where('askedSessionId', '=', sessionId).execute();
        if (cards.length) {
            await trx
                .insertInto('insights')
                .values(cards.map((card) => ({ ...card, sessionIds: jsonb(card.sessionIds) })))
                .execute();
        }
        // So that other phones fetch the cards.
        await raiseCounter(trx, session.playerId);
        const units = await unitsOf(trx, callerId);
        return cards.map((card) => toInsight(card, units));
    });
}

export async function listInsights({ db }: Context, callerId: string, playerId = callerId): Promise<Insight[]> {
    await requirePlayerAccess(db, callerId, playerId, 'read');
    const units = await unitsOf(db, callerId);
    const rows = await db
        .selectFrom('insights')
        .selectAll()
        .where('playerId', '=', playerId)
        .orderBy('createdAt', 'desc')
        .orderBy('askedSessionId')
        .orderBy('rank')
        .limit(LISTED_CARDS)
        .execute();
    return rows.map((row) => toInsight(row, units));
}

/** A card's figures stop being true when a session under it is corrected or deleted. */
export async function dropInsightsBuiltOn(trx: Kysely<Tables>, session: SessionRow): Promise<void> {
    await trx
        .deleteFrom('insights')
        .where('playerId', '=', session.playerId)
        .where('sessionIds', '@>', jsonb([session.id]))
        .execute();
}
