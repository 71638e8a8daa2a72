import type { PullReply, PullRequest, UserProfile } from '@cricket/shared/contract';
import type { Database } from '../../db/database';
import { saveClockError } from '../../db/stamps';
import { ApiError, signInEnded } from '../api/apiError';
import type { UserApi } from '../api/types';
import type { Clock } from '../clock';
import { agree, PhoneTime, toIso } from './phoneTime';
import { Requests } from './requests';

/** A pull for which the server waits until there is a change. */
export interface Hold {
    terms: Pick<PullRequest, 'waitSec' | 'beatSec'>;
    controller: AbortController;
    onBeat(): void;
}

/** One sign-in's view of the server and the database. Once it ends, reads and writes throw, so late replies are dropped. */
export class SyncScope {
    readonly ownerId: string;
    /** For what the loops send. What a user is waiting for goes straight to `api`. */
    readonly requests: Requests;
    readonly time: PhoneTime;
    /** Counts the summaries pulled, so that a push can tell when a "not found" is out of date. */
    sessionsPulled = 0;
    private savedErrorMs: number | null = null;
    private ended = false;

    constructor(
        public profile: UserProfile,
        readonly api: UserApi,
        private readonly database: Database,
        clock: Clock
    ) {
        this.ownerId = profile.id;
        this.requests = new Requests(api, clock);
        this.time = new PhoneTime(clock);
    }

    readonly read: Database['read'] = async (work) => {
        this.assertOpen();
        const result = await this.database.read(work);
        this.assertOpen();
        return result;
    };

    readonly write: Database['write'] = async (topics, work) => {
        this.assertOpen();
        return this.database.write(topics, work);
    };

    /** Every pull also measures the phone's clock. */
    async pull(request: PullRequest, hold?: Hold): Promise<PullReply> {
        const reading = this.time.read();
        const body = { ...request, ...hold?.terms, sentAt: toIso(reading.wallMs) };
        const reply = await this.requests.make((api) => api.sync.pull(body, hold?.onBeat), hold?.controller);
        const { clockErrorMs } = reply;
        this.time.noteError(reading, clockErrorMs);
        if (this.savedErrorMs === null || !agree(this.savedErrorMs, clockErrorMs)) {
            await this.write([], (sql) => saveClockError(sql, this.ownerId, clockErrorMs, this.time.now()));
            this.savedErrorMs = clockErrorMs;
        }
        return reply;
    }

    end(): void {
        this.ended = true;
        this.requests.giveUpAll();
    }

    private assertOpen(): void {
        if (this.ended) throw signInEnded();
    }
}

/** Whether the server turned down the request itself. A 401 is about the sign-in, so the request waits for the next one. */
export const isRefusal = (error: unknown): error is ApiError =>
    error instanceof ApiError && !error.isTransient && error.details.status !== 401;
