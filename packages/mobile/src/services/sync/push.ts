import type { ChunkAddress } from '@cricket/shared/contract';
import type { Sql } from '../../db/database';
import { dequeue, markFailed, nextChange, type QueuedChange, readChunk, removeChunks, sendableChunks } from '../../db/outbox';
import { dropSessions, undoDelete } from '../../db/removal';
import { acceptNote, acceptReply } from '../../db/sessionWrites';
import { ApiError } from '../api/apiError';
import { isRefusal, type SyncScope } from './syncScope';

const PARALLEL_CHUNKS = 6;
const CHUNK_BATCH = 60;

/** Sends what the phone has queued. Every request can be repeated, so an entry is removed only after its reply. */
export class Pusher {
    constructor(
        private readonly scope: SyncScope,
        private readonly onRefused: (reason: string) => void
    ) {}

    async sendChanges(onSent: () => void): Promise<void> {
        const { ownerId, read, write } = this.scope;
        const stuck = new Map<string, ApiError>();
        for (;;) {
            const change = await read((sql) => nextChange(sql, ownerId, [...stuck.keys()]));
            if (!change) break;
            try {
                const accept = await this.send(change);
                await write(['sessions', 'queue'], async (sql) => {
                    await dequeue(sql, change.position);
                    await accept?.(sql);
                });
                onSent();
            } catch (error) {
                // A session that makes the server itself fail must not hold up the others.
                if (error instanceof ApiError && error.details.status === 500) stuck.set(change.sessionId, error);
                else if (!isRefusal(error)) throw error;
                else if (change.kind === 'delete') await this.abandonDelete(change, error);
                else await this.fail(change.sessionId, error);
            }
        }
        if (stuck.size) throw [...stuck.values()][0];
    }

    async sendChunks(isPaused: () => boolean): Promise<void> {
        const { ownerId, read, write } = this.scope;
        while (!isPaused()) {
            const waiting = await read((sql) => sendableChunks(sql, ownerId, CHUNK_BATCH));
            if (!waiting.length) return;
            const sent: ChunkAddress[] = [];
            const failures: { id: string; error: unknown }[] = [];
            const worker = async () => {
                for (let next = waiting.shift(); next && !failures.length && !isPaused(); next = waiting.shift()) {
                    try {
                        await this.sendChunk(next);
                        sent.push(next);
                    } catch (error) {
                        failures.push({ id: next.id, error });
                    }
                }
            };
            await Promise.all(Array.from({ length: PARALLEL_CHUNKS }, worker));
            if (sent.length) await write(['sessions', 'queue'], (sql) => removeChunks(sql, ownerId, sent));
            if (!failures.length) continue;
            const [{ id, error }] = failures;
            if (!isRefusal(error)) throw error;
            await this.fail(id, error);
        }
    }

    private async sendChunk(address: ChunkAddress): Promise<void> {
        const { api, ownerId, read } = this.scope;
        const bytes = await read((sql) => readChunk(sql, ownerId, address));
        if (bytes) await api.sessions.uploadChunk(address, bytes);
    }

    /** Returns the step that stores the reply. */
    private async send(change: QueuedChange): Promise<((sql: Sql) => Promise<void>) | null> {
        const { api, ownerId } = this.scope;
        const { sessionId } = change;
        if (change.kind === 'delete') {
            await api.sessions.remove(sessionId);
            return null;
        }
        if (change.kind === 'note') {
            const note = await api.notes.add(sessionId, change.body);
            return (sql) => acceptNote(sql, ownerId, note);
        }
        const reply = await (change.kind === 'upload'
            ? api.sessions.upload(change.body)
            : api.sessions.edit(sessionId, change.body));
        return (sql) => acceptReply(sql, ownerId, sessionId, reply);
    }

    private async fail(sessionId: string, error: ApiError): Promise<void> {
        const { ownerId, write } = this.scope;
        if (error.code === 'deleted') {
            await write(['sessions', 'insights', 'queue'], (sql) => dropSessions(sql, ownerId, [sessionId]));
        } else if (await write(['sessions', 'queue'], (sql) => markFailed(sql, ownerId, sessionId, error.message))) {
            this.onRefused(error.message);
        }
    }

    private async abandonDelete(change: QueuedChange, error: ApiError): Promise<void> {
        const isGone = error.code === 'deleted';
        await this.scope.write(['queue'], async (sql) => {
            await dequeue(sql, change.position);
            if (!isGone) await undoDelete(sql, this.scope.ownerId, change.sessionId);
        });
        if (!isGone) this.onRefused(error.message);
    }
}
