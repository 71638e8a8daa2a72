import type { MotionEvent } from '@cricket/shared/contract';
import type { TestServer, TestUser } from '../../../api/test/support/server';
import type { TestChunk } from '../sync/chunks';
import type { Dice } from './dice';
import type { Handset } from './handset';
import type { FaultyNetwork } from './network';

/** What the apps told their users was saved about one session. */
export interface Promised {
    playerId: string;
    events: MotionEvent[];
    chunks: TestChunk[];
    setAside: Set<string>;
    notes: string[];
    /** The labels it may end with: the last correction from each phone that made one. */
    labels: Map<Handset, string>;
    deletedOn: Set<Handset>;
}

export interface World {
    server: TestServer;
    dice: Dice;
    network: FaultyNetwork;
    /** Two players who are strangers, or a player and then their coach. */
    users: TestUser[];
    handsets: Handset[];
    ledger: Map<string, Promised>;
}

/** The player whose sessions this account records and sees. */
export function playerFor({ users }: World, userId: string): string {
    return users.some((user) => user.userId === userId && user.role === 'coach') ? users[0].userId : userId;
}
