import { randomUUID } from 'node:crypto';
import type { Role, Tokens, UserProfile } from '@cricket/shared/contract';
import type { AxiosRequestConfig } from 'axios';
import BetterSqlite from 'better-sqlite3';
import { Database } from '../../src/db/database';
import { listNotices } from '../../src/db/notices';
import { SqliteRecordingStore } from '../../src/db/recordingStore';
import type { RecordingDetails } from '../../src/db/recordingTypes';
import { findDetail, listSessions } from '../../src/db/sessionReads';
import type { SessionFilter } from '../../src/db/sessionTypes';
import { ApiError } from '../../src/services/api/apiError';
import { createAuthApi } from '../../src/services/api/authApi';
import { createSend, type Send } from '../../src/services/api/http';
import type { UserApi } from '../../src/services/api/types';
import { createUserApi } from '../../src/services/api/userApi';
import { type Clock, systemClock } from '../../src/services/clock';
import { SyncService } from '../../src/services/sync/syncService';
import { chunk, type TestChunk } from './chunks';
import { detailsFor, progress, shot } from './recordings';
import { asSql } from './sqlite';

export interface User {
    profile: UserProfile;
    send: Send;
    /** Straight to the server, past any phone's faults. */
    api: UserApi;
    /** With a new access token, for when the server's clock has moved on. */
    signInAgain?(): Promise<User>;
}

export async function signUp(serverUrl: string, role: Role, displayName: string): Promise<User> {
    const plain = createSend(serverUrl, { proxy: false });
    const auth = createAuthApi(plain);
    const credentials = { email: `${randomUUID()}@example.com`, password: 'cover drive 4' };
    const connect = ({ accessToken }: Tokens) => {
        const send: Send = (request) =>
            plain({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } });
        return { send, api: createUserApi(send) };
    };
    const { send, api } = connect(await auth.signUp({ ...credentials, role }));
    const profile = await api.profile.save({
        role,
        displayName,
        battingHand: 'right',
        bowlingArm: 'right',
        primarySkill: 'allround',
        units: 'kmh',
        usualWeeklyDeliveries: null,
    });
    const signInAgain = async (): Promise<User> => ({ profile, signInAgain, ...connect(await auth.signIn(credentials)) });
    return { profile, send, api, signInAgain };
}

/** Stands between a phone and the server. `route` is such as "POST /sessions", and `deliver` passes the request on. */
export type Network = <T>(route: string, deliver: () => Promise<T>, request: AxiosRequestConfig) => Promise<T>;

export const routeOf = ({ method = 'GET', url }: AxiosRequestConfig) => `${method.toUpperCase()} ${url}`;

export const [PULL, LIST, PUSH] = ['pull', 'sessions', 'push'].map((name) => `POST /sync/${name}`);

export const NO_TIMERS: Clock = { ...systemClock, after: () => () => undefined };

export const noReply = () => new ApiError('unreachable', "Can't reach the server.");
export const WORKING: Network = (_, deliver) => deliver();
export const OFFLINE: Network = () => Promise.reject(noReply());

export async function until(condition: () => unknown): Promise<void> {
    const deadline = Date.now() + 30_000;
    while (!(await condition())) {
        if (Date.now() > deadline) throw new Error(`Timed out waiting for ${condition}`);
        await new Promise((resolve) => setTimeout(resolve, 5));
    }
}

/** Three shots, and a first chunk from each of two sensors. */
export async function record(
    store: SqliteRecordingStore,
    ownerId: string,
    overrides: Partial<RecordingDetails> = {},
    chunks = [chunk('bat', 0), chunk('wrist', 0)]
) {
    const details = detailsFor(ownerId, overrides);
    const events = [shot(0), shot(1), shot(2)];
    await store.begin(details, progress);
    await store.save(details.id, { progress, events, chunks });
    await store.complete(details.id, 20_000);
    return { id: details.id, events, chunks };
}

/** The app's real database and sync service. By default no retry timer fires: a test says when to try again. */
export class Phone {
    network = WORKING;
    readonly routes: string[] = [];
    readonly errors: unknown[] = [];
    readonly file: BetterSqlite.Database;
    readonly database: Database;
    readonly store: SqliteRecordingStore;
    readonly sync: SyncService;
    /** As the screens are shown it. */
    profile!: UserProfile;
    private user: User | null = null;

    constructor(clock = NO_TIMERS, file = new BetterSqlite(':memory:')) {
        this.file = file;
        this.database = new Database(async () => asSql(file));
        this.store = new SqliteRecordingStore(this.database);
        const onError = (error: unknown) => void this.errors.push(error);
        this.sync = new SyncService({ database: this.database, clock, newId: randomUUID, random: Math.random, onError });
    }

    get ownerId(): string {
        if (!this.user) throw new Error('Nobody has signed in on this phone');
        return this.user.profile.id;
    }

    async signIn(user: User): Promise<this> {
        this.user = user;
        const send: Send = (request) => {
            const route = routeOf(request);
            this.routes.push(route);
            return this.network(route, () => user.send(request), request);
        };
        this.profile = await this.sync.open(user.profile, createUserApi(send), async (latest) => void (this.profile = latest));
        return this;
    }

    record(overrides?: Partial<RecordingDetails>, chunks?: TestChunk[]) {
        return record(this.store, this.ownerId, overrides, chunks);
    }

    /** Mends the network and syncs until only refused sessions are left. */
    async settle(): Promise<void> {
        this.network = WORKING;
        await until(async () => {
            await this.sync.refresh();
            return (await this.sync.countQueue(this.ownerId)).pending === this.sync.status.get().failed;
        });
        await this.sync.refresh();
    }

    list(filter: Partial<SessionFilter> = {}) {
        return this.sync.read([], (sql, ownerId) => listSessions(sql, ownerId, { limit: 20_000, ...filter }));
    }

    async notices() {
        return (await this.sync.read([], listNotices)).map(({ message }) => message);
    }

    detail(id: string) {
        return this.sync.read(null, (sql, ownerId) => findDetail(sql, ownerId, id));
    }

    async openSession(id: string) {
        const stop = this.sync.watch('sessions', id);
        await this.sync.refresh();
        stop();
        return this.detail(id);
    }
}

export const refusing =
    (pattern: RegExp, error: ApiError): Network =>
    (route, deliver) =>
        pattern.test(route) ? Promise.reject(error) : deliver();

/** The server handles the first request to `held`, and its reply waits for `release`. */
export function holdReply(target: Phone, held: string) {
    const gate = { arrived: false, release: () => {} };
    target.network = (route, deliver) =>
        deliver().finally(async () => {
            if (route !== held || gate.arrived) return;
            gate.arrived = true;
            await new Promise<void>((resolve) => (gate.release = resolve));
        });
    return gate;
}
