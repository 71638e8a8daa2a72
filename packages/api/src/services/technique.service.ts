// Sessions recorded by 1.0.0 have no technique or clipped estimates. They get them from their samples when they are opened.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { LIMITS, type MotionEvent, type SessionType } from '@cricket/shared/contract';
import { chunksAround, measureStoredSwing, type SwingFigures } from '@cricket/shared/motion';
import { decodeChunk, MAX_GAP_MS, type Sample } from '@cricket/shared/sensor';
import { DAY_MS } from '@cricket/shared/training';
import { findSession } from './access.service';
import { lockIfPresent, raiseCounter } from './changeCounter.service';
import type { Context } from './context';
import { rebuildInsightsAround } from './insight.service';
import { listChunks, streamChunks } from './samples.service';
import { readEvents, readEventsJson, toStored } from './sessionEvents';

/** Chunks that have not come by then are taken to be lost. */
const WAIT_FOR_SAMPLES_MS = 30 * DAY_MS;

const isMeasured = (eventsJson: string) => eventsJson.includes('"technique"');

/** A chunk beside the peak's may never have existed. It did if the samples run right up to it. */
function lacksSamples(event: MotionEvent, chunks: Map<number, Uint8Array>, samples: Sample[]): boolean {
    const peakSeq = Math.floor(event.peakAtMs / LIMITS.chunkMs);
    if (!chunks.has(peakSeq) || samples.length === 0) return true;
    const [start, end] = [peakSeq * LIMITS.chunkMs, (peakSeq + 1) * LIMITS.chunkMs];
    const gapTo = (seq: number) => (seq < peakSeq ? samples[0].t - start : end - samples[samples.length - 1].t);
    return chunksAround(event).some((seq) => !chunks.has(seq) && gapTo(seq) <= MAX_GAP_MS);
}

/** By event id. Null if samples are missing and `wait` is set. Other requests get a turn after each swing. */
async function measureEvents(context: Context, id: string, type: SessionType, events: MotionEvent[], wait: boolean) {
    const figures = new Map<string, SwingFigures>();
    for (const sensorId of new Set(events.map((event) => event.sensorId))) {
        const swings = events.filter((event) => event.sensorId === sensorId);
        const needed = new Set(swings.flatMap(chunksAround));
        const chunks = new Map<number, Uint8Array>();
        for await (const { seq, gzipped } of streamChunks(context, id, { sensorId })) if (needed.has(seq)) chunks.set(seq, gzipped);
        for (const swing of swings) {
            const samples = chunksAround(swing)
                .flatMap((seq) => chunks.get(seq) ?? [])
                .flatMap((gzipped) => decodeChunk(gzipped));
            if (wait && lacksSamples(swing, chunks, samples)) return null;
            figures.set(swing.id, measureStoredSwing(samples, swing, type));
            await nextTurn();
        }
    }
    return figures;
}

async function measureSession(context: Context, id: string): Promise<void> {
    const { db, now } = context;
    const opened = (await listChunks(db, id)).length > 0 && (await findSession(db, id));
    if (!opened) return;
    const json = await readEventsJson(db, id);
    if (isMeasured(json)) return;
    const wait = now().getTime() - opened.endedAt.getTime() < WAIT_FOR_SAMPLES_MS;
    const figures = await measureEvents(context, id, opened.type, JSON.parse(json), wait);
    if (!figures || [...figures.values()].every(({ technique }) => technique === null)) return;

    await db.transaction().execute(async (trx) => {
        await lockIfPresent(trx, opened.playerId);
        const session = await findSession(trx, id);
        if (session?.playerId !== opened.playerId || session.type !== opened.type) return;
        // Read again, since a correction may have come meanwhile.
        const { row, totals } = toStored((await readEvents(trx, id)).map((event) => ({ ...event, ...figures.get(event.id) })));
        await trx.updateTable('sessionEvents').set(row).where('sessionId', '=', id).execute();
        await trx
            .updateTable('sessions')
            .set({ ...totals, revision: await raiseCounter(trx, session.playerId) })
            .where('id', '=', id)
            .execute();
        await rebuildInsightsAround(trx, session, now());
    });
}

/** One session at a time, after the reply. Phones learn of the figures as of any other change. */
export function startMeasuring(context: Context, sessionId: string, eventsJson: string): void {
    if (eventsJson !== '[]' && !isMeasured(eventsJson))
        context.background.run('Measuring', () => measureSession(context, sessionId));
}
