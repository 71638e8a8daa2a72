import { type AccountSnapshot, LIMITS } from '@cricket/shared/contract';
import { TOPICS } from '../../db/database';
import {
    acceptPages,
    acceptSnapshot,
    findCursors,
    listAheadOfCursors,
    type ListedPlayer,
    restartListing,
    restartListingsOf,
} from '../../db/pulled';
import { dropDeletedPlayers } from '../../db/removal';
import { listUnconfirmed } from '../../db/sessionStates';
import { refusedWith, unreachable } from '../api/apiError';
import { heedRefusal } from './refusals';
import type { Hold, SyncScope } from './syncScope';

/** Small, so that a new phone shows rows at once. */
const FIRST_PAGE_SIZE = 50;

/** Brings the phone up to date with the account: a snapshot of it, then the sessions of each player whose counter has moved. */
export class Puller {
    /** Of the last snapshot that the phone has taken in whole. */
    private version: string | undefined;
    private generation = 0;

    constructor(
        private readonly scope: SyncScope,
        private readonly onNews: () => void
    ) {}

    /** The phone has learnt something by another way. A reply that is on its way may be older, so it is dropped. */
    startAfresh(): void {
        this.version = undefined;
        this.generation++;
    }

    /** With `hold`, the server waits for a change before it answers. Returns whether there was one. */
    async pull(hold?: Hold): Promise<boolean> {
        const { ownerId, read, write, time } = this.scope;
        const unconfirmed = await read((sql) => listUnconfirmed(sql, ownerId));
        const others = new Set(unconfirmed.map(({ playerId }) => playerId).filter((id) => id !== ownerId));
        const expected = await read((sql) => listAheadOfCursors(sql, ownerId));
        const listed = new Map<string, number>();
        const { generation } = this;
        const isCurrent = () => generation === this.generation;
        const request = { version: this.version, playerIds: [...others].slice(0, LIMITS.listedPlayers) };
        const { version, account, deletedPlayerIds } = await this.scope.pull(request, hold);

        const hasNews = account !== null || deletedPlayerIds.length > 0;
        if (hasNews && isCurrent()) {
            this.onNews();
            await write(TOPICS, async (sql) => {
                await dropDeletedPlayers(sql, ownerId, deletedPlayerIds);
                if (account) await acceptSnapshot(sql, ownerId, account, time.now());
            });
            if (account?.profile === null) await this.putBackProfile();
            if (account) await this.listSessions(account, isCurrent, listed);
        }
        // No cursor can show that the server has lost what it confirmed after the last listing.
        const unlisted = expected.filter(({ id, revision }) => (listed.get(id) ?? 0) < revision);
        if (unlisted.length && isCurrent() && (await write(TOPICS, (sql) => restartListingsOf(sql, ownerId, unlisted))))
            this.startAfresh();
        if (!isCurrent()) return this.pull();
        this.version = version;
        return hasNews;
    }

    /** For a server that was restored from a backup made before the profile was. */
    private async putBackProfile(): Promise<void> {
        await this.scope.requests.make((api) => api.profile.save(this.scope.profile));
        this.startAfresh();
    }

    /** Puts the revision of each session that it is given in `listed`. */
    private async listSessions(
        { revision, roster }: AccountSnapshot,
        isCurrent: () => boolean,
        listed: Map<string, number>
    ): Promise<void> {
        const { ownerId, profile, read, write, requests } = this.scope;
        const saved = await read((sql) => findCursors(sql, ownerId));
        const everyone: ListedPlayer[] = [{ id: ownerId, displayName: profile.displayName, revision }, ...roster];
        const behind = everyone.filter((player) => saved.get(player.id)?.revision !== player.revision);
        const due = new Map(behind.map((player) => [player.id, { player: { ...player }, cursor: saved.get(player.id)?.cursor }]));

        for (let limit = saved.size ? LIMITS.maxPageSize : FIRST_PAGE_SIZE; due.size && isCurrent(); limit = LIMITS.maxPageSize) {
            const asked = [...due.values()].slice(0, LIMITS.listedPlayers);
            const players = asked.map(({ player, cursor }) => ({ playerId: player.id, cursor }));
            const listings = await requests.make((api) => api.sync.list({ players, limit }));
            if (!listings?.length || listings.some(({ playerId }, index) => playerId !== players[index]?.playerId))
                throw unreachable();
            if (!isCurrent()) return;

            const pages = listings.flatMap(({ page }, index) => (page ? [{ player: asked[index].player, page }] : []));
            for (const { player, page } of pages) {
                this.scope.sessionsPulled += page.items.length;
                for (const session of page.items) {
                    listed.set(session.id, session.revision);
                    // The listing can be newer than the snapshot.
                    player.revision = Math.max(player.revision, session.revision);
                }
                if (page.hasMore) due.set(player.id, { player, cursor: page.cursor });
                else due.delete(player.id);
            }
            // One write for the whole reply, since each makes the screens read again.
            await write(TOPICS, async (sql) => {
                await acceptPages(sql, ownerId, pages);
                for (const { playerId, error } of listings) {
                    if (!error) continue;
                    // The account's own cursor speaks for the whole server.
                    if (error.code === 'cursor_expired')
                        await restartListing(sql, ownerId, playerId === ownerId ? undefined : playerId);
                    else if (!(await heedRefusal(sql, ownerId, error, { playerId }))) throw refusedWith(error);
                    this.startAfresh();
                }
            });
        }
    }
}
