import type { ChunkAddress } from '@cricket/shared/contract';
import { Semaphore } from 'async-mutex';
import { markListingDue } from '../../db/cursors';
import type { Sql } from '../../db/database';
import { acceptNote } from '../../db/notes';
import { dequeue, markFailed, nextChange, type QueuedChange, readChunk, removeChunk, sendableChunks } from '../../db/outbox';
import { dropSessions } from '../../db/removal';
import { awaitReturn, unconfirm } from '../../db/resend';
import { acceptReply } from '../../db/sessionWrites';
import { ApiError, hasCode } from '../api/apiError';
import { isRefusal, type SyncScope } from './syncScope';
import { Turns } from './turns';

/**
 * Android sends five requests to a host at once, and browsers six. The spare chunks are gzipped and waiting when a
 * connection frees, yet few enough that any other request gets its turn within one round trip.
 */
const PARALLEL_CHUNKS = 8;
const CHUNKS_PER_READ = 1000;

/** A session that makes the server itself fail must not hold up the others. */
const breaksServer = (error: unknown): error is ApiError => error instanceof ApiError && error.details.status === 500;

export interface PushListener {
    /** The server's copy of a session is not what the phone last pulled. */
    onPullNeeded(): void;
    onSent(queue: 'changes' | 'chunks'): void;
    onRefused(reason: string): void;
}

/** Sends what the phone has queued. Every request can be repeated, so an entry is removed only after its reply. */
export class Pusher {
    private readonly turns = { changes: new Turns(), chunks: new Turns() };

    constructor(
        private readonly scope: SyncScope,
        private readonly listener: PushListener
    ) {}

    async sendChanges(): Promise<void> {
        const { ownerId, read, write } = this.scope;
        const stuck = new Map<string, ApiError>();
        for (;;) {
            const change = await this.turns.changes.next((skipped) =>
                read((sql) => nextChange(sql, ownerId, [...skipped, ...stuck.keys()]))
            );
            if (!change) break;
            const { sessionsPulled } = this.scope;
            try {
                const accept = await this.send(change);
                await write(['sessions', 'queue'], async (sql) => {
                    await dequeue(sql, change.position);
                    await accept?.(sql);
                    await markListingDue(sql, ownerId, change.sessionId);
                });
                this.listener.onSent('changes');
                this.listener.onPullNeeded();
            } catch (error) {
                if (hasCode(error, 'unreachable')) this.turns.changes.sendToBack(change.sessionId);
                if (breaksServer(error)) stuck.set(change.sessionId, error);
                else if (!isRefusal(error)) throw error;
                // A deleted session has no row to mark as failed, and must not come back.
                else if (change.kind === 'delete') stuck.set(change.sessionId, error);
                // Another phone may have sent the session again since the server said that it had none.
                else if (error.code === 'not_found' && this.scope.sessionsPulled !== sessionsPulled) continue;
                else await this.fail(change.sessionId, error, change.kind === 'upload');
            }
        }
        if (stuck.size) throw [...stuck.values()][0];
    }

    async sendChunks(isPaused: () => boolean): Promise<void> {
        const { ownerId, read, write } = this.scope;
        const slots = new Semaphore(PARALLEL_CHUNKS);
        const stuck = new Map<string, ApiError>();
        while (!isPaused()) {
            const waiting = await this.turns.chunks.next(async (skipped) => {
                const found = await read((sql) => sendableChunks(sql, ownerId, [...skipped, ...stuck.keys()], CHUNKS_PER_READ));
                return found.length ? found : null;
            });
            if (!waiting) break;
            const failures = new Map<string, unknown>();
            let anySent = false;
            let cutOff = false;
            const attempt = async (address: ChunkAddress) => {
                if (cutOff || failures.has(address.id) || isPaused()) return;
                try {
                    await this.sendChunk(address);
                    anySent = true;
                    this.listener.onSent('chunks');
                } catch (error) {
                    if (hasCode(error, 'unreachable')) this.turns.chunks.sendToBack(address.id);
                    failures.set(address.id, error);
                    cutOff ||= !isRefusal(error) && !breaksServer(error);
                }
            };
            await Promise.all(waiting.map((address) => slots.runExclusive(() => attempt(address))));
            // The screens read again once, rather than after every chunk.
            if (anySent) await write(['sessions', 'queue'], async () => undefined);
            for (const [id, error] of failures) {
                if (breaksServer(error)) stuck.set(id, error);
                else if (isRefusal(error)) await this.fail(id, error);
                else throw error;
            }
        }
        if (stuck.size) throw [...stuck.values()][0];
    }

    private async sendChunk(address: ChunkAddress): Promise<void> {
        const { api, ownerId, read, write } = this.scope;
        const bytes = await read((sql) => readChunk(sql, ownerId, address));
        if (bytes) await api.sessions.uploadChunk(address, bytes);
        await write([], (sql) => removeChunk(sql, ownerId, address));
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

    private async fail(sessionId: string, error: ApiError, isUpload = false): Promise<void> {
        const { ownerId, write } = this.scope;
        if (error.code === 'deleted') {
            await write(['sessions', 'insights', 'queue'], (sql) => dropSessions(sql, ownerId, [sessionId]));
            // A page from before the delete may still be on its way.
            this.listener.onPullNeeded();
        } else if (error.code === 'not_found' && !isUpload) {
            // The server was restored without it, or a coach's link has ended. The pull finds out which.
            await write(['sessions', 'queue'], async (sql) => {
                await unconfirm(sql, ownerId, { id: sessionId });
                await awaitReturn(sql, ownerId, sessionId);
                await markListingDue(sql, ownerId, sessionId);
            });
            this.listener.onPullNeeded();
        } else if (await write(['sessions', 'queue'], (sql) => markFailed(sql, ownerId, sessionId, error.message))) {
            this.listener.onRefused(error.message);
        }
    }
}
