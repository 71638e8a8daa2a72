import {
    IMPORT_HASH_LENGTH,
    LIMITS,
    type MotionEvent,
    type Mount,
    type SessionType,
    type SessionUpload,
} from '@cricket/shared/contract';
import { type DetectedEvent, MotionPipeline } from '@cricket/shared/motion';
import type { Progress, SampleList } from '@cricket/shared/recordings';
import { LOST_AFTER_MS } from '@cricket/shared/sensor';
import type { Database } from '../../db/database';
import { addChunks, findImport } from '../../db/imports';
import type { SampleRun } from '../../db/recordingTypes';
import { addRecorded } from '../../db/sessionWrites';

const SAMPLES_A_STEP = 256;
const CHUNKS_A_STATEMENT = 20;
/** The share of the work that is finding the swings. The rest is saving. */
const DETECTING = 0.8;

export interface ImportChoices {
    ownerId: string;
    playerId: string;
    playerName: string;
    type: SessionType;
    mount: Mount;
    startedAtMs: number;
    utcOffsetMin: number;
}

export interface ImporterDependencies {
    database: Database;
    newId(): string;
    sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

/** Runs the samples through the pipeline of a live session, as far as a session's limit, and cuts them into chunks. */
async function detect(samples: SampleList, { type, mount }: ImportChoices, onProgress: Progress) {
    const found: DetectedEvent[] = [];
    const pipeline = new MotionPipeline({ type, onEvent: (event, final) => final && found.push(event) });
    pipeline.addSensor(mount, mount);
    const chunkStarts: { seq: number; from: number }[] = [];
    let [index, lastMs, lostMs, seq] = [0, 0, 0, -1];
    for (; index < samples.length; index++) {
        const sample = samples.at(index);
        if (sample.t >= LIMITS.sessionMs) break;
        if (sample.t >= (seq + 1) * LIMITS.chunkMs)
            chunkStarts.push({ seq: (seq = Math.floor(sample.t / LIMITS.chunkMs)), from: index });
        if (sample.t - lastMs > LOST_AFTER_MS) lostMs += sample.t - lastMs;
        lastMs = sample.t;
        pipeline.push(mount, sample, null);
        if (index % SAMPLES_A_STEP === 0) await onProgress(index / samples.length);
    }
    pipeline.finish();
    const chunks = chunkStarts.map(({ seq, from }, at): SampleRun => {
        const to = Math.min(chunkStarts[at + 1]?.from ?? index, from + LIMITS.chunkSamples);
        return { sensorId: mount, seq, raw: samples.packed(from, to) };
    });
    return { found: found.sort((a, b) => a.t - b.t), chunks, lastMs, lostSec: Math.round(lostMs / 1000) };
}

/** Makes an ordinary session of a recording that was read from files. */
export class Importer {
    constructor(private readonly deps: ImporterDependencies) {}

    /** Nothing is saved if `onProgress` throws. Motion that the player already has gives that session, and `isNew` false. */
    async add(samples: SampleList, choices: ImportChoices, onProgress: Progress): Promise<{ id: string; isNew: boolean }> {
        const { database, newId } = this.deps;
        const { ownerId, playerId, playerName, type, mount, startedAtMs, utcOffsetMin } = choices;
        const idStart = await this.idStartOf(samples, playerId);
        const earlier = await database.read((sql) => findImport(sql, ownerId, idStart));
        if (earlier) return { id: earlier, isNew: false };

        const { found, chunks, lastMs, lostSec } = await detect(samples, choices, (share) => onProgress(DETECTING * share));
        const upload: SessionUpload = {
            id: idStart + newId().slice(idStart.length),
            playerId,
            source: 'import',
            type,
            label: '',
            startedAt: new Date(startedAtMs).toISOString(),
            endedAt: new Date(startedAtMs + lastMs).toISOString(),
            utcOffsetMin,
            durationSec: Math.round(lastMs / 1000),
            sensorMounts: [mount],
            signalLoss: lostSec ? [{ sensorId: mount, mount, lostSec }] : [],
            missedDeliveries: 0,
            events: found.map(({ key, ...event }, index): MotionEvent => ({
                ...event,
                id: newId(),
                index,
                detectedStatus: event.status,
            })),
        };
        return database.write(['sessions', 'queue'], async (sql) => {
            const meanwhile = await findImport(sql, ownerId, idStart);
            if (meanwhile) return { id: meanwhile, isNew: false };
            for (let from = 0; from < chunks.length; from += CHUNKS_A_STATEMENT) {
                await addChunks(sql, ownerId, upload.id, chunks.slice(from, from + CHUNKS_A_STATEMENT));
                await onProgress(DETECTING + ((1 - DETECTING) * from) / chunks.length);
            }
            await addRecorded(sql, ownerId, upload, playerName);
            return { id: upload.id, isNew: true };
        });
    }

    /**
     * An import's id starts with a hash of its motion and its player, by which any phone and the server know it again.
     * The rest is random, since the server never takes back the id of a deleted session.
     */
    private async idStartOf(samples: SampleList, playerId: string): Promise<string> {
        const motion = new Uint8Array(await this.deps.sha256(samples.packed()));
        const hash = new Uint8Array(await this.deps.sha256(Uint8Array.of(...motion, ...new TextEncoder().encode(playerId))));
        const hex = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
        return `${hex.slice(0, 8)}-${hex.slice(8)}`.slice(0, IMPORT_HASH_LENGTH);
    }
}
