import { type Change, type ChangeResult, LIMITS } from '@cricket/shared/contract';
import type { BundledChunk } from '@cricket/shared/sensor';
import { keepConfirmedEdit } from '../../db/confirmedEdits';
import { type Sql, TOPICS } from '../../db/database';
import { isReplacingImport } from '../../db/imports';
import { acceptNote } from '../../db/notes';
import { addNoticeOnce } from '../../db/notices';
import {
    ABOUT_A_PLAYER,
    dequeue,
    markRefused,
    type Queued,
    type QueuedChunk,
    readChunk,
    removeChunks,
    sendableChunks,
    type SmallKind,
    takeBatch,
    takeUpload,
} from '../../db/outbox';
import { acceptPlayer } from '../../db/people';
import { acceptProfile } from '../../db/profile';
import { markMissing } from '../../db/pulled';
import { dropNotes, dropSecondImport } from '../../db/removal';
import { findSession } from '../../db/sessionReads';
import { acceptReply, confirmSessions, settleEdits } from '../../db/sessionWrites';
import { listReadings } from '../../db/stamps';
import { keepAroundSwings } from '../../db/swingSamples';
import { ApiError, hasCode, refusedWith, unreachable } from '../api/apiError';
import type { Dating } from './phoneTime';
import { heedManagedRefusal, heedRefusal } from './refusals';
import { isRefusal, type SyncScope } from './syncScope';
import { Turns } from './turns';

/** Android sends five requests to a host at once. This leaves one for the held pull, and one for any other. */
const PARALLEL_BUNDLES = 3;
/** Ten minutes of a sensor, about 400 KB. */
const CHUNKS_PER_BUNDLE = 60;
const CHUNKS_PER_READ = 1000;

const DAY_UNSURE = "This phone's clock was wrong when a session was recorded, so it may be on the wrong day. Check it in History.";

/** The server answered, but not with a success. Anything else says nothing about the change, and is simply tried again. */
const isAnswer = (error: unknown): error is ApiError => isRefusal(error) || hasCode(error, 'internal');

export interface PushListener {
    onSent(queue: 'changes' | 'chunks'): void;
    /** The server's view of the account is not what the phone last pulled. */
    onOutOfDate(): void;
    onRefused(message: string): void;
}

/** One run through a queue. */
interface Pass {
    /** The subjects that must wait for the next run, so that they hold up no others. */
    stuck: Map<string, ApiError>;
    /** `sessionsPulled` when the request in hand was made. */
    pulledBefore: number;
}

type Entry = Pick<Queued, 'kind' | 'position' | 'subjectId'>;

/** Sends what the phone has queued. Every request can be repeated, so an entry is removed only after its reply. */
export class Pusher {
    /** Resolves when the small changes in flight have been answered. A pull before that would have to be made again. */
    batchAnswered: Promise<unknown> = Promise.resolve();
    private readonly turns = { uploads: new Turns(), chunks: new Turns() };
    private batchSize: number = LIMITS.pushedChanges;
    /** Shrinks when a bundle does not get through, so that a weak signal still makes headway. */
    private bundleSize = CHUNKS_PER_BUNDLE;
    /** A full disk's Retry-After holds back the uploads alone, so that a delete can still make room. */
    private uploadsPutOff: { error: ApiError; untilMs: number } | null = null;

    constructor(
        private readonly scope: SyncScope,
        private readonly listener: PushListener
    ) {}

    async sendChanges(): Promise<void> {
        const pass: Pass = { stuck: new Map(), pulledBefore: 0 };
        const sendNext = async () => {
            const batch = this.sendBatch(pass);
            this.batchAnswered = batch.catch(() => undefined);
            return (await batch) || this.sendUpload(pass);
        };
        while (await sendNext());
        this.batchSize = LIMITS.pushedChanges;
        if (pass.stuck.size) throw [...pass.stuck.values()][0];
    }

    async sendChunks(isPaused: () => boolean): Promise<void> {
        const { ownerId, read, write } = this.scope;
        const pass: Pass = { stuck: new Map(), pulledBefore: 0 };
        while (!isPaused()) {
            const waiting = await this.turns.chunks.next(async (skipped) => {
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
                    if (hasCode(error, 'unreachable')) this.turns.chunks.sendToBack(id);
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
                await this.failed([{ kind: 'samples', position, subjectId }], error, pass);
            }
        }
        if (pass.stuck.size) throw [...pass.stuck.values()][0];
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

    /** Returns false if there was none to send. */
    private async sendUpload(pass: Pass): Promise<boolean> {
        const { ownerId, write, requests, time } = this.scope;
        const entry = await this.turns.uploads.next((skipped) =>
            write([], (sql) => takeUpload(sql, ownerId, [...skipped, ...pass.stuck.keys()]))
        );
        if (!entry) return false;
        if (this.uploadsPutOff && time.read().monotonicMs < this.uploadsPutOff.untilMs) throw this.uploadsPutOff.error;
        try {
            // Only a live recording is dated by this phone's clock.
            const { sentAt, isGuess } = (entry.body.source ?? 'sensor') === 'sensor' ? await this.datingOf(entry) : {};
            const session = await requests.make((api) => api.sessions.upload({ ...entry.body, sentAt }));
            if (session && session.id !== entry.subjectId) throw unreachable();
            await write(['sessions', 'queue', 'notices'], async (sql) => {
                if (isGuess && session?.movedFrom) await addNoticeOnce(sql, ownerId, DAY_UNSURE);
                if (session) return acceptReply(sql, ownerId, session);
                // It is stored, but the link has ended.
                await confirmSessions(sql, ownerId, [entry.subjectId]);
                await dropNotes(sql, ownerId, [entry.subjectId], 'unlinked');
                this.listener.onOutOfDate();
            });
            this.listener.onSent('changes');
        } catch (error) {
            if (hasCode(error, 'disk_full')) {
                const untilMs = time.read().monotonicMs + (error.details.retryAfterMs ?? 0);
                this.uploadsPutOff = { error: new ApiError(error.code, error.message), untilMs };
                throw this.uploadsPutOff.error;
            }
            if (hasCode(error, 'unreachable')) this.turns.uploads.sendToBack(entry.subjectId);
            await this.failed([entry], error, pass);
        }
        return true;
    }

    /** Returns false if there was nothing to send. */
    private async sendBatch(pass: Pass): Promise<boolean> {
        const { ownerId, write, requests } = this.scope;
        const entries = await write([], (sql) => takeBatch(sql, ownerId, [...pass.stuck.keys()], this.batchSize));
        if (!entries.length) return false;
        try {
            const changes: Change[] = [];
            for (const entry of entries) changes.push(await this.toChange(entry));
            pass.pulledBefore = this.scope.sessionsPulled;
            const results = await requests.make((api) => api.sync.push(changes));
            if (entries.some(({ id }, index) => results?.[index]?.id !== id)) throw unreachable();
            await write(TOPICS, async (sql) => {
                for (const [index, entry] of entries.entries()) await this.accept(sql, entry, results[index], pass);
            });
            if (results.some(({ error }) => !error)) this.listener.onSent('changes');
        } catch (error) {
            // The request was refused whole, perhaps for its size. Halving it finds the change that is to blame, if one is.
            if (isRefusal(error) && entries.length > 1) this.batchSize = Math.ceil(entries.length / 2);
            // The uploads still get their turn, in case the cause is the request itself.
            else if (hasCode(error, 'unreachable') && !error.details.retryAfterMs)
                for (const { subjectId } of entries) pass.stuck.set(subjectId, error);
            else await this.failed(entries, error, pass);
        }
        return true;
    }

    private async toChange(entry: Queued<SmallKind>): Promise<Change> {
        const { id, subjectId: sessionId } = entry;
        switch (entry.kind) {
            case 'edit':
                return { id, kind: 'edit', sessionId, edit: entry.body };
            case 'note':
                return { id, kind: 'note', sessionId, note: { ...entry.body, sentAt: (await this.datingOf(entry)).sentAt } };
            case 'editNote':
                return { id, kind: 'editNote', sessionId, note: entry.body };
            case 'removeNote':
                return { id, kind: 'removeNote', sessionId, ...entry.body };
            case 'readNotes':
                return { id, kind: 'readNotes', sessionId, ...entry.body };
            case 'delete':
                return { id, kind: 'delete', sessionId };
            case 'profile':
                return { id, kind: 'profile', playerId: entry.subjectId, edit: entry.body };
            case 'addPlayer':
                return { id, kind: 'addPlayer', player: entry.body };
            case 'deletePlayer':
                return { id, kind: 'deletePlayer', playerId: entry.subjectId };
        }
    }

    private datingOf(entry: Queued): Promise<Dating> {
        const { ownerId, read, time } = this.scope;
        return time.datingOf(entry, {
            measure: () => this.scope.pull({}),
            readings: () => read((sql) => listReadings(sql, ownerId)),
        });
    }

    private async accept(
        sql: Sql,
        entry: Queued<SmallKind>,
        { error, session, note, profile, player }: ChangeResult,
        pass: Pass
    ): Promise<void> {
        const { ownerId } = this.scope;
        if (error) return this.heed(sql, entry, refusedWith(error), pass);
        await dequeue(sql, entry);
        if (session) await acceptReply(sql, ownerId, session);
        else if (entry.kind === 'edit') {
            // The reply had no room for the session, so the next listing brings it.
            await settleEdits(sql, ownerId, entry.subjectId);
            this.listener.onOutOfDate();
        }
        if (note) await acceptNote(sql, ownerId, note);
        if (profile) await acceptProfile(sql, profile);
        if (player) await acceptPlayer(sql, ownerId, player);
        const edited = profile ?? player;
        if (edited && entry.kind === 'profile') await keepConfirmedEdit(sql, ownerId, entry, edited);
        // A profile has no revision, so only a new pull can tell whether this copy or the last pull's is the newer.
        if (profile || player || entry.kind === 'deletePlayer') this.listener.onOutOfDate();
    }

    /** For a request that failed as a whole. Throws unless the server answered it. */
    private async failed(entries: Entry[], error: unknown, pass: Pass): Promise<void> {
        if (!isAnswer(error)) throw error;
        await this.scope.write(TOPICS, async (sql) => {
            for (const entry of entries) await this.heed(sql, entry, error, pass);
        });
    }

    private async heed(sql: Sql, entry: Entry, error: ApiError, pass: Pass): Promise<void> {
        const { ownerId, sessionsPulled } = this.scope;
        const { kind, subjectId } = entry;
        const { code } = error;
        if (await heedManagedRefusal(sql, ownerId, error, entry)) return this.listener.onOutOfDate();
        if (code === 'already_imported') {
            if (await isReplacingImport(sql, ownerId, subjectId)) return void pass.stuck.set(subjectId, error);
            await dropSecondImport(sql, ownerId, subjectId);
            return this.listener.onOutOfDate();
        }
        const isAboutPlayer = ABOUT_A_PLAYER.includes(kind);
        await heedRefusal(sql, ownerId, error, isAboutPlayer ? { playerId: subjectId } : { sessionId: subjectId });
        if (['deleted', 'link_inactive', 'not_found', 'profile_missing'].includes(code)) this.listener.onOutOfDate();
        if (code === 'deleted') return;

        // A deleted session has no row to show a refusal on, and must not come back. The pull puts back a missing profile.
        if (error.isTransient || kind === 'delete' || code === 'profile_missing') pass.stuck.set(subjectId, error);
        else if (code === 'not_found' && kind !== 'upload' && !isAboutPlayer) {
            // If a pull came meanwhile, another phone may have sent the session again, so the change gets another try.
            if (sessionsPulled === pass.pulledBefore) await markMissing(sql, ownerId, subjectId);
        } else if (await markRefused(sql, entry, error.message)) {
            this.listener.onRefused(
                `${!isAboutPlayer ? 'A session' : subjectId === ownerId ? 'Your profile' : "A player's profile"} didn't sync. ${error.message}`
            );
        }
    }
}
