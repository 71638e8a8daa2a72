import type { BundledChunk } from '@cricket/shared/sensor';
import { type QueuedChunk, readChunk, removeChunks, sendableChunks } from '../../db/outbox';
import { findSession } from '../../db/sessionReads';
import { keepAroundSwings } from '../../db/swingSamples';
import { hasCode } from '../api/apiError';
import { isAnswer, type PushListener, PushPass } from './pushPass';
import type { SyncScope } from './syncScope';
import { Turns } from './turns';

/** Android sends five requests to a host at once. This leaves one for the held pull, and one for any other. */
const PARALLEL_BUNDLES = 3;
/** Ten minutes of a sensor, about 400 KB. */
const CHUNKS_PER_BUNDLE = 60;
const CHUNKS_PER_READ = 1000;

/** Sends the raw samples of sessions that the server has, many chunks to a request. */
export class ChunkPusher {
    private readonly turns = new Turns();
    /** Shrinks when a bundle does not get through, so that a weak signal still makes headway. */
    private bundleSize = CHUNKS_PER_BUNDLE;

    constructor(
        private readonly scope: SyncScope,
        private readonly listener: PushListener
    ) {}

    async send(isPaused: () => boolean): Promise<void> {
        const { ownerId, read, write } = this.scope;
        const pass = new PushPass(this.scope, this.listener);
        while (!isPaused()) {
            const waiting = await this.turns.next(async (skipped) => {
                const found = await read((sql) =>
                    sendableChunks(sql, ownerId, [...skipped, ...pass.stuck.keys()], CHUNKS_PER_READ)
                );
                return found.length ? found : null;
            });
            if (!waiting) break;
            pass.pulledBefore = this.scope.sessionsPulled;
            const failures = new Map<string, { position: number; error: unknown }>();
            let anySent = false;
            let cutOff = false;
            const attempt = async (bundle: QueuedChunk[]) => {
                const [{ id, position }] = bundle;
                if (failures.has(id)) return;
                try {
                    await this.sendBundle(bundle);
                    anySent = true;
                    this.bundleSize = Math.min(CHUNKS_PER_BUNDLE, this.bundleSize * 2);
                    this.listener.onSent('chunks');
                } catch (error) {
                    if (hasCode(error, 'unreachable', 'too_large')) this.bundleSize = Math.ceil(bundle.length / 4);
                    if (hasCode(error, 'too_large') && bundle.length > 1) return;
                    if (hasCode(error, 'unreachable')) this.turns.sendToBack(id);
                    failures.set(id, { position, error });
                    cutOff ||= !isAnswer(error);
                }
            };
            const sendInTurn = async () => {
                while (waiting.length && !cutOff && !isPaused()) {
                    const { length } = waiting.slice(0, this.bundleSize).filter(({ id }) => id === waiting[0].id);
                    await attempt(waiting.splice(0, length));
                }
            };
            await Promise.all(Array.from({ length: PARALLEL_BUNDLES }, sendInTurn));
            // The screens read again once, rather than after every bundle.
            if (anySent) await write(['sessions', 'queue'], async () => undefined);
            for (const [subjectId, { position, error }] of failures) {
                await pass.failed([{ kind: 'samples', position, subjectId }], error);
            }
        }
        pass.finish();
    }

    private async sendBundle(bundle: QueuedChunk[]): Promise<void> {
        const { ownerId, read, write, requests } = this.scope;
        const [{ id }] = bundle;
        const chunks: BundledChunk[] = [];
        for (const chunk of bundle) {
            const gzipped = await read((sql) => readChunk(sql, ownerId, chunk));
            if (gzipped) chunks.push({ sensorId: chunk.sensorId, seq: chunk.seq, gzipped });
        }
        if (chunks.length) await requests.make((api) => api.sessions.uploadChunks(id, chunks));
        await write([], async (sql) => {
            const wasLast = await removeChunks(sql, ownerId, bundle);
            await keepAroundSwings(sql, ownerId, id, chunks);
            // A coach whose link has ended kept the recording only for its samples.
            if (wasLast && !(await findSession(sql, ownerId, id))?.may.comment) this.listener.onOutOfDate();
        });
    }
}
