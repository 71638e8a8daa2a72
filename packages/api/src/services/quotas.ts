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

async function measure(db: Db, userId: string): Promise<Usage> {
    const { rows } = await sql<Omit<Usage, 'measuredAt'>>`
        SELECT count(*) AS sessions,
            coalesce(sum(correction_bytes + pg_column_size(events) + coalesce(samples.bytes, 0)), 0)::bigint AS bytes,
            (SELECT count(*) FROM notes WHERE author_id = ${userId}) AS notes,
            (SELECT CASE role WHEN 'coach' THEN ${sql.lit(COACH_ALLOWANCE)} ELSE 1 END FROM users WHERE id = ${userId}) AS allowance
        FROM sessions JOIN session_events ON session_id = id,
            LATERAL (SELECT sum(bytes) AS bytes FROM sample_runs WHERE sample_runs.session_id = sessions.id) samples
        WHERE player_id = ${userId} OR recorded_by = ${userId}`.execute(db);
    return { ...rows[0], measuredAt: performance.now() };
}

/**
 * What each account may store: its own sessions, and those that it recorded. Usage is measured now and then and counted
 * on in between, so several processes can each let an account a little past its limit.
 */
export class Quotas {
    private readonly usages = new Map<string, Usage>();

    constructor(private readonly limits: Limits) {}

    admitSamples(db: Db, userId: string, bytes: number): Promise<void> {
        return this.admit(db, userId, { bytes }, (usage) => this.bytesRefusal(usage, bytes, 1));
    }

    admitSession(db: Db, userId: string, bytes: number): Promise<void> {
        return this.admit(db, userId, { bytes, sessions: 1 }, (usage) => {
            const most = this.limits.sessions * usage.allowance;
            return usage.sessions >= most
                ? overLimit(`${most} sessions`, 'Delete some')
                : this.bytesRefusal(usage, bytes, SESSIONS_OVERRUN);
        });
    }

    admitNote(db: Db, userId: string): Promise<void> {
        return this.admit(db, userId, { notes: 1 }, ({ notes, allowance }) => {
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

    private async admit(
        db: Db,
        userId: string,
        more: Partial<Usage>,
        refusalOf: (usage: Usage) => HttpError | null
    ): Promise<void> {
        let usage = this.usages.get(userId);
        if (!usage || (refusalOf(usage) && performance.now() - usage.measuredAt > RECHECK_MS)) {
            usage = await measure(db, userId);
            this.usages.set(userId, usage);
        }
        const refusal = refusalOf(usage);
        if (refusal) throw refusal;
        for (const kind of ['bytes', 'sessions', 'notes'] as const) usage[kind] += more[kind] ?? 0;
    }
}
