import { LISTED, type Sql } from './database';

/**
 * Whether the server has a session.
 * - `unsent`: not yet. Its upload is queued, and its other changes wait for that.
 * - `stored`: it said so.
 * - `doubted`: it said so once, but may have been restored from a backup since. The listing in progress will tell.
 * - `missing`: it had the session and now has none. The session's changes wait for it to return.
 */
export type SessionState = 'unsent' | 'stored' | 'doubted' | 'missing';

/** Every way in which a session's state changes. A recording starts as `unsent`, and a listed session as `stored`. */
const MOVES = {
    confirmed: { from: ['unsent', 'doubted', 'missing'], to: 'stored' },
    listingRestarted: { from: ['stored'], to: 'doubted' },
    notFound: { from: ['stored', 'doubted'], to: 'missing' },
    queuedAgain: { from: ['doubted', 'missing'], to: 'unsent' },
} satisfies Record<string, { from: SessionState[]; to: SessionState }>;

/** Some sessions, one player's, or with neither the whole account's. */
export type Selection = { ids?: string[]; playerId?: string };

/** The condition on `sessions s`, and its parameters. */
export function selected(ownerId: string, { ids, playerId }: Selection): [string, string[]] {
    if (ids) return [`s.owner_id = ? AND s.id IN ${LISTED}`, [ownerId, JSON.stringify(ids)]];
    return playerId ? ['s.owner_id = ? AND s.player_id = ?', [ownerId, playerId]] : ['s.owner_id = ?', [ownerId]];
}

/** Sessions in a state that the move does not start from stay as they are. */
export async function move(sql: Sql, ownerId: string, selection: Selection, event: keyof typeof MOVES): Promise<void> {
    const { from, to } = MOVES[event];
    const [condition, params] = selected(ownerId, selection);
    await sql.runAsync(`UPDATE sessions AS s SET state = ? WHERE ${condition} AND state IN ${LISTED}`, [
        to,
        ...params,
        JSON.stringify(from),
    ]);
}

export interface Unconfirmed {
    id: string;
    playerId: string;
    state: Exclude<SessionState, 'stored'>;
}

/** The sessions that the server is not known to have. With `playerIds`, only those players'. */
export function listUnconfirmed(sql: Sql, ownerId: string, playerIds?: string[]): Promise<Unconfirmed[]> {
    return sql.getAllAsync<Unconfirmed>(
        `SELECT id, player_id AS playerId, state FROM sessions INDEXED BY sessions_unconfirmed
         WHERE owner_id = ? AND state <> 'stored' ${playerIds ? `AND player_id IN ${LISTED}` : ''}`,
        playerIds ? [ownerId, JSON.stringify(playerIds)] : [ownerId]
    );
}
