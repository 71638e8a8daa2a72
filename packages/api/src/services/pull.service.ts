import type { AccountSnapshot, PullReply, PullRequest } from '@cricket/shared/contract';
import { CompiledQuery, type Kysely } from 'kysely';
import { batched } from '../db/batched';
import type { Tables } from '../db/schema';
import { notSignedIn } from '../errors';
import type { Context } from './context';
import { listLinks } from './link.service';
import { findProfile } from './profile.service';
import { listPlayers } from './roster.service';
import type { Caller } from './signIn.service';

interface Version extends Pick<AccountSnapshot, 'epoch' | 'revision'> {
    signInId: string;
    digest: string;
}

/**
 * A digest of all that an account can see: its counter and profile, its links, and the profiles and counters at their other
 * ends. A row's `xmin` changes whenever the row does, so a column that is added later is covered too.
 */
const VERSIONS = `
    SELECT sign_ins.id AS sign_in_id, epoch, coalesce(own.revision, 0) AS revision,
        md5(concat_ws(' ', epoch, coalesce(own.revision, 0), profiles.xmin, (
            SELECT string_agg(concat_ws(' ', link.id, link.xmin, other.xmin, coalesce(theirs.revision, 0)), ',' ORDER BY link.id)
            FROM coach_links link
            LEFT JOIN profiles other ON link.status = 'active'
                AND other.user_id = CASE sign_ins.user_id WHEN link.coach_id THEN link.player_id ELSE link.coach_id END
            LEFT JOIN change_counters theirs ON link.status = 'active' AND theirs.player_id = link.player_id
            WHERE sign_ins.user_id IN (link.coach_id, link.player_id)
        ))) AS digest
    FROM sign_ins
    CROSS JOIN (SELECT epoch FROM database_epoch LIMIT 1) database_epoch
    LEFT JOIN change_counters own ON own.player_id = sign_ins.user_id
    LEFT JOIN profiles ON profiles.user_id = sign_ins.user_id
    WHERE sign_ins.id = any($1::uuid[])`;

/** A roster's loads change at each player's midnight, and every time zone has that on a quarter of an hour. */
const ROSTER_LIFE_MS = 15 * 60_000;

async function deletedAmong(db: Kysely<Tables>, playerIds: string[] = []): Promise<string[]> {
    if (playerIds.length === 0) return [];
    const rows = await db.selectFrom('deletionRequests').select('userId').where('userId', 'in', playerIds).execute();
    return rows.map(({ userId }) => userId);
}

async function readSnapshot(context: Context, { userId, role }: Caller, { epoch, revision }: Version): Promise<AccountSnapshot> {
    const [profile, links, roster] = await Promise.all([
        findProfile(context.db, userId),
        listLinks(context, userId),
        role === 'coach' ? listPlayers(context, userId) : [],
    ]);
    return { epoch, revision, profile, links, roster };
}

/** The connection of a pull that is held. */
export interface Line {
    /** Takes the function to call if the caller hangs up. */
    onGone(end: () => void): void;
    /** Called as the wait begins. What it gives is called at the end, and tells whether the reply can still carry news. */
    hold(): () => boolean;
}

type Pull = (caller: Caller, request: PullRequest, line: Line) => Promise<PullReply>;

/** The function that it gives answers once the account differs from the caller's version, the wait is over, or the server stops. */
export function puller(context: Context, stopping: AbortSignal): Pull {
    const { db, changes, now } = context;
    stopping.addEventListener('abort', () => changes.wakeAll());
    const readVersion = batched(async (signInIds: readonly string[]) => {
        const { rows } = await db.executeQuery<Version>(CompiledQuery.raw(VERSIONS, [signInIds]));
        return signInIds.map((id) => rows.find(({ signInId }) => signInId === id));
    });

    async function look(caller: Caller, request: PullRequest) {
        const current = await readVersion(caller.signInId);
        if (!current) throw notSignedIn();
        const version = current.digest + (caller.role === 'coach' ? Math.floor(now().getTime() / ROSTER_LIFE_MS) : '');
        const deletedPlayerIds = await deletedAmong(db, request.playerIds);
        return { current, version, deletedPlayerIds, hasNews: version !== request.version || deletedPlayerIds.length > 0 };
    }

    return async (caller, request, line) => {
        const clockErrorMs = await context.clocks.errorOf(request.sentAt);
        const { waitSec = 0, version: theirs = '' } = request;
        let isOver = waitSec === 0;
        let wake = () => {};
        const end = () => {
            isOver = true;
            wake();
        };
        line.onGone(end);
        // Holds end together on the second, so that the phones' next requests share their queries.
        const deadline = isOver ? undefined : setTimeout(end, waitSec * 1000 - (performance.now() % 1000));
        const unwatch = isOver ? undefined : changes.watch(caller.userId, () => wake());
        let release: (() => boolean) | undefined;
        const noNews = { version: theirs, account: null, deletedPlayerIds: [], clockErrorMs };
        try {
            do {
                // Made before the look, so that a change during it is not missed.
                const woken = new Promise<void>((resolve) => (wake = resolve));
                const { current, version, deletedPlayerIds, hasNews } = await look(caller, request);
                if (hasNews) {
                    if (release?.() === false) break;
                    // The version was read first, so a change that lands meanwhile makes the next pull answer too.
                    const account = version === theirs ? null : await readSnapshot(context, caller, current);
                    return { version, account, deletedPlayerIds, clockErrorMs };
                }
                if (isOver || stopping.aborted) break;
                release ??= line.hold();
                await woken;
            } while (!isOver);
            return noNews;
        } catch (error) {
            // The next pull meets the same refusal or fault.
            if (release?.() === false) return noNews;
            throw error;
        } finally {
            release?.();
            clearTimeout(deadline);
            unwatch?.();
        }
    };
}
