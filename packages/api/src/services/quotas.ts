import { type Kysely, sql } from 'kysely';
import type { Limits } from '../config/settings';
import type { Tables } from '../db/schema';
import { HttpError } from '../errors';

type Db = Kysely<Tables>;

interface Usage {
    bytes: number;
    sessions: number;
    notes: number;
    /** A coach records for a whole squad. */
    allowance: number;
    measuredAt: number;
}

const COACH_ALLOWANCE = 10;
/** Sessions are small and matter most, so they still go up for a while after samples have been refused. */
const SESSIONS_OVERRUN = 1.1;
const SESSIONS_AT_ONCE = 1000;
const TRUSTED_MS = 10 * 60_000;
/** An account at its limit is measured again this often, so that a delete makes room at once. */
const RECHECK_MS = 1000;

const overLimit = (what: string, advice: string) =>
    new HttpError(
        'over_limit',
        `This account has reached its limit of ${what}. ${advice}, or ask whoever runs the server to raise it.`
    );

export async function requireRoomInSquad(db: Db, coachId: string, { players }: Limits): Promise<void> {
    const links = await db
        .selectFrom('coachLinks')
        .select('id')
        .where('coachId', '=', coachId)
        .where('status', '=', 'active')
        .execute();
    if (links.length >= players) throw overLimit(`${players} players`, 'Unlink some');
}

/** In short statements, since a coach may have recorded many thousands of sessions. */
async function measure(db: Db, userId: string): Promise<Usage> {
    const { rows } = await sql<{ ids: string[]; notes: number; allowance: number }>`
        SELECT (SELECT coalesce(json_agg(id), '[]') FROM sessions WHERE ${userId} IN (player_id, recorded_by)) AS ids,
            (SELECT count(*) FROM notes WHERE author_id = ${userId}) AS notes,
            (SELECT CASE role WHEN 'coach' THEN ${sql.lit(COACH_ALLOWANCE)} ELSE 1 END FROM users WHERE id = ${userId}) AS allowance
    `.execute(db);
    const { ids, notes, allowance } = rows[0];
    let bytes = 0;
    for (let start = 0; start < ids.length; start += SESSIONS_AT_ONCE) {
        const some = await sql<{ bytes: number }>`
            SELECT coalesce(sum(correction_bytes + pg_column_size(events) + coalesce(samples.bytes, 0)), 0)::bigint AS bytes
            FROM sessions JOIN session_events ON session_id = id,
                LATERAL (SELECT sum(bytes) AS bytes FROM sample_runs WHERE sample_runs.session_id = sessions.id) samples
            WHERE id = any(${ids.slice(start, start + SESSIONS_AT_ONCE)}::uuid[])`.execute(db);
        bytes += some.rows[0].bytes;
    }
    return { bytes, sessions: ids.length, notes, allowance, measuredAt: performance.now() };
}

/** Counts the thing against its account, or refuses it. It needs no database, so it suits a transaction. */
type Admit = () => void;

/**
 * What each account may store: its own sessions, and those that it recorded. Usage is measured now and then and counted
 * on in between, so several processes can each let an account a little past its limit.
 */
export class Quotas {
    private readonly usages = new Map<string, Usage>();

    constructor(
        private readonly db: Db,
        private readonly limits: Limits
    ) {}

    forSamples(userId: string, bytes: number): Promise<Admit> {
        return this.prepare(userId, { bytes }, (usage) => this.bytesRefusal(usage, bytes, 1));
    }

    forSession(userId: string, bytes: number): Promise<Admit> {
        return this.prepare(userId, { bytes, sessions: 1 }, (usage) => {
            const most = this.limits.sessions * usage.allowance;
            return usage.sessions >= most
                ? overLimit(`${most} sessions`, 'Delete some')
                : this.bytesRefusal(usage, bytes, SESSIONS_OVERRUN);
        });
    }

    forNote(userId: string): Promise<Admit> {
        return this.prepare(userId, { notes: 1 }, ({ notes, allowance }) => {
            const most = this.limits.notes * allowance;
            return notes >= most ? overLimit(`${most} notes`, 'Remove some') : null;
        });
    }

    forgetOld(): void {
        for (const [userId, { measuredAt }] of this.usages)
            if (performance.now() - measuredAt > TRUSTED_MS) this.usages.delete(userId);
    }

    private bytesRefusal({ bytes, allowance }: Usage, more: number, overrun: number): HttpError | null {
        const megabytes = this.limits.megabytes * allowance;
        return bytes + more > megabytes * 1e6 * overrun ? overLimit(`${megabytes} MB`, 'Delete old sessions') : null;
    }

    private async prepare(userId: string, more: Partial<Usage>, refusalOf: (usage: Usage) => HttpError | null): Promise<Admit> {
        const known = this.usages.get(userId);
        const isGood = known && (!refusalOf(known) || performance.now() - known.measuredAt <= RECHECK_MS);
        const measured = isGood ? known : await measure(this.db, userId);
        this.usages.set(userId, measured);
        return () => {
            const usage = this.usages.get(userId) ?? measured;
            const refusal = refusalOf(usage);
            if (refusal) throw refusal;
            for (const kind of ['bytes', 'sessions', 'notes'] as const) usage[kind] += more[kind] ?? 0;
        };
    }
}
