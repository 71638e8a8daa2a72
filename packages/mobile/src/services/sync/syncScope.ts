import type { UserProfile } from '@cricket/shared/contract';
import type { Database } from '../../db/database';
import { ApiError, signInEnded } from '../api/apiError';
import type { UserApi } from '../api/types';

export type DataApi = Pick<UserApi, 'sessions' | 'notes' | 'links' | 'insights'>;

/** One sign-in's view of the server and the database. Once it ends, reads and writes throw, so late replies are dropped. */
export class SyncScope {
    readonly ownerId: string;
    /** Counts the links made or ended on this phone, so that a pull can tell when the people it fetched are out of date. */
    linkChanges = 0;
    /** Counts the summaries pulled, so that a push can tell when a "not found" is out of date. */
    sessionsPulled = 0;
    private ended = false;

    constructor(
        public profile: UserProfile,
        readonly api: DataApi,
        private readonly database: Database
    ) {
        this.ownerId = profile.id;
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

    end(): void {
        this.ended = true;
    }

    private assertOpen(): void {
        if (this.ended) throw signInEnded();
    }
}

/** Whether the server turned down the request itself. A 401 is about the sign-in, so the request waits for the next one. */
export const isRefusal = (error: unknown): error is ApiError =>
    error instanceof ApiError && !error.isTransient && error.details.status !== 401;
