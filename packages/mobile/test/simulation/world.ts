import type { EventStatus, MotionEvent, ProfileEdit, SessionType } from '@cricket/shared/contract';
import { HttpError } from '../../../api/src/errors';
import { readChunk } from '../../../api/src/services/chunk.service';
import type { TestServer } from '../../../api/test/support/server';
import type { TestChunk } from '../sync/chunks';
import type { Account } from './accounts';
import type { Dice } from './dice';
import type { Handset } from './handset';
import type { FaultyNetwork } from './network';

/** What the apps told their users was saved about one session. */
export interface Promised {
    playerId: string;
    recordedOn: Handset;
    recordedBy: string;
    /** By the true clock, as are the notes' times. */
    playedMs: number;
    events: MotionEvent[];
    chunks: TestChunk[];
    /** By event id, the statuses it may end with: the last correction from each phone that made one. */
    statuses: Map<string, Map<Handset, EventStatus>>;
    /** `text` is as first written, and every edit starts with it. */
    notes: { text: string; writtenMs: number; edits: Map<Handset, string>; removed?: true }[];
    /** Likewise, the labels it may end with. */
    labels: Map<Handset, string>;
    /** And the types and starts, which are changed together. */
    moves: Map<Handset, { type: SessionType; startedAt: string }>;
    /** Of a spell that was typed in. */
    balls?: number;
    deletedOn: Set<Handset>;
}

/** A player whom the coach added. */
export interface Junior {
    /** The names that they may end with: the last from each phone that gave one. */
    names: Map<Handset, string>;
    deletedOn: Set<Handset>;
}

export interface World {
    server: TestServer;
    dice: Dice;
    network: FaultyNetwork;
    /** Two players who are strangers, or a player and then their coach. */
    users: Account[];
    handsets: Handset[];
    ledger: Map<string, Promised>;
    juniors: Map<string, Junior>;
    profileEdits: { userId: string; handset: Handset; edit: ProfileEdit; isSure: boolean }[];
    /** The paths of chunks that a restore lost after the server had confirmed them. Phones keep no copy of those. */
    lostChunks: Set<string>;
    /** The server goes back to a backup during this run. Nobody chooses to sign out, since that gives up the phone's copies. */
    restored: boolean;
}

/** The player whose sessions this account records and sees. */
export function playerFor({ users }: World, userId: string): string {
    return users.some((user) => user.userId === userId && user.role === 'coach') ? users[0].userId : userId;
}

/** That player, and a coach's juniors. */
export function playersFor(world: World, userId: string): string[] {
    const playerId = playerFor(world, userId);
    return playerId === userId ? [playerId] : [playerId, ...world.juniors.keys()];
}

export const isDeleted = ({ juniors }: World, { playerId, deletedOn }: Promised): boolean =>
    deletedOn.size > 0 || Boolean(juniors.get(playerId)?.deletedOn.size);

/** Whose phone it is, when phones do not change hands. */
export const keeperOf = ({ users, handsets }: World, handset: Handset): Account => users[handsets.indexOf(handset) % users.length];

export const chunkPath = (sessionId: string, { sensorId, seq }: { sensorId: string; seq: number }): string =>
    `/sessions/${sessionId}/chunks/${sensorId}/${seq}`;

/** By path. */
export async function chunksOnServer({ server, ledger }: World): Promise<Map<string, Uint8Array>> {
    const stored = new Map<string, Uint8Array>();
    for (const [id, { playerId, chunks }] of ledger) {
        for (const { sensorId, seq } of chunks) {
            const bytes = await readChunk(server.context, playerId, { id, sensorId, seq }).catch((error: unknown) => {
                if (!(error instanceof HttpError)) throw error;
            });
            if (bytes) stored.set(chunkPath(id, { sensorId, seq }), bytes);
        }
    }
    return stored;
}
