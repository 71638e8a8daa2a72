import { type Sql, TOPICS } from '../../db/database';
import { isReplacingImport } from '../../db/imports';
import { ABOUT_A_PLAYER, markRefused, type Queued } from '../../db/outbox';
import { markMissing } from '../../db/pulled';
import { dropSecondImport } from '../../db/removal';
import { type ApiError, hasCode } from '../api/apiError';
import { heedManagedRefusal, heedRefusal } from './refusals';
import { isRefusal, type SyncScope } from './syncScope';

/** The server answered, but not with a success. Anything else says nothing about the change, and is simply tried again. */
export const isAnswer = (error: unknown): error is ApiError => isRefusal(error) || hasCode(error, 'internal');

export interface PushListener {
    onSent(queue: 'changes' | 'chunks'): void;
    /** The server's view of the account is not what the phone last pulled. */
    onOutOfDate(): void;
    onRefused(message: string): void;
}

type Entry = Pick<Queued, 'kind' | 'position' | 'subjectId'>;

/** One run through a queue, and what becomes of the entries that the server does not take. */
export class PushPass {
    /** The subjects that must wait for the next run, so that they hold up no others. */
    readonly stuck = new Map<string, ApiError>();
    /** `sessionsPulled` when the request in hand was made. */
    pulledBefore = 0;

    constructor(
        private readonly scope: SyncScope,
        private readonly listener: PushListener
    ) {}

    /** Throws if anything is stuck, so that the run is made again. */
    finish(): void {
        if (this.stuck.size) throw [...this.stuck.values()][0];
    }

    /** For a request that failed as a whole. Throws unless the server answered it. */
    async failed(entries: Entry[], error: unknown): Promise<void> {
        if (!isAnswer(error)) throw error;
        await this.scope.write(TOPICS, async (sql) => {
            for (const entry of entries) await this.heed(sql, entry, error);
        });
    }

    async heed(sql: Sql, entry: Entry, error: ApiError): Promise<void> {
        const { ownerId, sessionsPulled } = this.scope;
        const { kind, subjectId } = entry;
        const { code } = error;
        if (await heedManagedRefusal(sql, ownerId, error, entry)) return this.listener.onOutOfDate();
        if (code === 'already_imported') {
            if (await isReplacingImport(sql, ownerId, subjectId)) return void this.stuck.set(subjectId, error);
            await dropSecondImport(sql, ownerId, subjectId);
            return this.listener.onOutOfDate();
        }
        const isAboutPlayer = ABOUT_A_PLAYER.includes(kind);
        await heedRefusal(sql, ownerId, error, isAboutPlayer ? { playerId: subjectId } : { sessionId: subjectId });
        if (['deleted', 'link_inactive', 'not_found', 'profile_missing'].includes(code)) this.listener.onOutOfDate();
        if (code === 'deleted') return;

        // A deleted session has no row to show a refusal on, and must not come back. The pull puts back a missing profile.
        if (error.isTransient || kind === 'delete' || code === 'profile_missing') this.stuck.set(subjectId, error);
        else if (code === 'not_found' && kind !== 'upload' && !isAboutPlayer) {
            // If a pull came meanwhile, another phone may have sent the session again, so the change gets another try.
            if (sessionsPulled === this.pulledBefore) await markMissing(sql, ownerId, subjectId);
        } else if (await markRefused(sql, entry, error.message)) {
            this.listener.onRefused(
                `${!isAboutPlayer ? 'A session' : subjectId === ownerId ? 'Your profile' : "A player's profile"} didn't sync. ${error.message}`
            );
        }
    }
}
