import { type Change, type ChangeResult, LIMITS } from '@cricket/shared/contract';
import { keepConfirmedEdit } from '../../db/confirmedEdits';
import { type Sql, TOPICS } from '../../db/database';
import { acceptNote } from '../../db/notes';
import { addNoticeOnce } from '../../db/notices';
import { dequeue, type Queued, type SmallKind, takeBatch, takeUpload } from '../../db/outbox';
import { acceptPlayer } from '../../db/people';
import { acceptProfile } from '../../db/profile';
import { dropNotes } from '../../db/removal';
import { acceptReply, confirmSessions, settleEdits } from '../../db/sessionWrites';
import { listReadings } from '../../db/stamps';
import { ApiError, hasCode, refusedWith, unreachable } from '../api/apiError';
import type { Dating } from './phoneTime';
import { type PushListener, PushPass } from './pushPass';
import { isRefusal, type SyncScope } from './syncScope';
import { Turns } from './turns';

const DAY_UNSURE = "This phone's clock was wrong when a session was recorded, so it may be on the wrong day. Check it in History.";

/** Sends the queued sessions and small changes. Every request can be repeated, so an entry is removed only after its reply. */
export class ChangePusher {
    /** Resolves when the small changes in flight have been answered. A pull before that would have to be made again. */
    batchAnswered: Promise<unknown> = Promise.resolve();
    private readonly uploadTurns = new Turns();
    private batchSize: number = LIMITS.pushedChanges;
    /** A full disk's Retry-After holds back the uploads alone, so that a delete can still make room. */
    private uploadsPutOff: { error: ApiError; untilMs: number } | null = null;

    constructor(
        private readonly scope: SyncScope,
        private readonly listener: PushListener
    ) {}

    async send(): Promise<void> {
        const pass = new PushPass(this.scope, this.listener);
        const sendNext = async () => {
            const batch = this.sendBatch(pass);
            this.batchAnswered = batch.catch(() => undefined);
            return (await batch) || this.sendUpload(pass);
        };
        while (await sendNext());
        this.batchSize = LIMITS.pushedChanges;
        pass.finish();
    }

    /** Returns false if there was none to send. */
    private async sendUpload(pass: PushPass): Promise<boolean> {
        const { ownerId, write, requests, time } = this.scope;
        const entry = await this.uploadTurns.next((skipped) =>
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
            if (hasCode(error, 'unreachable')) this.uploadTurns.sendToBack(entry.subjectId);
            await pass.failed([entry], error);
        }
        return true;
    }

    /** Returns false if there was nothing to send. */
    private async sendBatch(pass: PushPass): Promise<boolean> {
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
            else await pass.failed(entries, error);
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
        pass: PushPass
    ): Promise<void> {
        const { ownerId } = this.scope;
        if (error) return pass.heed(sql, entry, refusedWith(error));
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
}
