import { randomUUID } from 'node:crypto';
import type { UserProfile } from '@cricket/shared/contract';
import BetterSqlite from 'better-sqlite3';
import { Database, type Sql } from '../../src/db/database';
import { listOwners } from '../../src/db/owners';
import { findPeople } from '../../src/db/people';
import { SqliteRecordingStore } from '../../src/db/recordingStore';
import { findDetail, listSessions } from '../../src/db/sessionReads';
import { AccountService } from '../../src/services/account/accountService';
import type { KeyValueStore } from '../../src/services/account/accountStorage';
import type { Send } from '../../src/services/api/http';
import { type Clock, systemClock } from '../../src/services/clock';
import { SyncService } from '../../src/services/sync/syncService';
import { asSql } from '../sync/sqlite';

const never = () => new Promise<never>(() => undefined);
/** Comes only after every pending promise callback has run. */
const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

/** What outlives the app's process. */
export class Handset {
    readonly file = new BetterSqlite(':memory:');
    readonly sql = asSql(this.file);
    readonly secrets = new Map<string, string>();
    readonly cache = new Map<string, string>();
    readonly errors: unknown[] = [];
    kills = 0;
    private app: RunningApp | null = null;

    constructor(
        readonly send: Send,
        readonly random: () => number,
        /** How far ahead its clock is. */
        public clockErrorMs = 0
    ) {}

    /** The app, started again if it was killed. */
    async open(): Promise<RunningApp> {
        if (this.app?.alive) return this.app;
        this.app = new RunningApp(this);
        await this.app.account.restore();
        this.app.setForeground(this.random() < 0.7);
        return this.app;
    }

    switchOff(): void {
        this.app?.kill();
        this.file.close();
    }
}

/** One process of the app: its real services, cut off from storage and the network from the moment it is killed. */
export class RunningApp {
    alive = true;
    isOnScreen = false;
    /** The process dies instead of making this many more statements, storage calls or requests. */
    fuse = Infinity;
    readonly recordings: SqliteRecordingStore;
    readonly sync: SyncService;
    readonly account: AccountService;
    private readonly timers = new Map<() => void, number>();
    private announceDeath = () => {};
    private readonly death = new Promise<void>((resolve) => (this.announceDeath = resolve));

    constructor(private readonly handset: Handset) {
        const file = handset.sql;
        const sql: Sql = {
            execAsync: (source) => this.step(() => file.execAsync(source)),
            runAsync: (source, params) => this.step(() => file.runAsync(source, params)),
            getFirstAsync: <Row>(...args: Parameters<Sql['runAsync']>) => this.step(() => file.getFirstAsync<Row>(...args)),
            getAllAsync: <Row>(...args: Parameters<Sql['runAsync']>) => this.step(() => file.getAllAsync<Row>(...args)),
        };
        const clock: Clock = {
            ...systemClock,
            now: () => Date.now() + handset.clockErrorMs,
            after: (ms, task) => {
                this.timers.set(task, ms);
                return () => void this.timers.delete(task);
            },
        };
        const onError = (error: unknown) => void handset.errors.push(error);
        const database = new Database(async () => sql);
        this.recordings = new SqliteRecordingStore(database);
        this.sync = new SyncService({ database, clock, newId: randomUUID, random: handset.random, onError });
        this.account = new AccountService({
            presetServer: 'https://club.example',
            connect: () => (request) => this.step(() => handset.send(request)),
            secrets: this.storeOver(handset.secrets),
            cache: this.storeOver(handset.cache),
            data: this.sync,
            owners: () => database.read(listOwners),
            clock,
            onError,
        });
    }

    get profile(): UserProfile | null {
        const state = this.account.state.get();
        return state.phase === 'ready' ? state.profile : null;
    }

    get userId(): string | null {
        return this.profile?.id ?? null;
    }

    roster() {
        return this.sync.read([], async (sql, ownerId) => (await findPeople(sql, ownerId)).roster);
    }

    async juniors() {
        return (await this.roster()).filter(({ managed }) => managed);
    }

    kill(): void {
        if (!this.alive) return;
        this.alive = false;
        this.handset.kills++;
        // SQLite does the same when it next opens the file.
        if (this.handset.file.inTransaction) this.handset.file.exec('ROLLBACK');
        this.announceDeath();
    }

    /** Waits for the work or the kill. Work whose last write came before the kill still runs to its end. */
    async unlessKilled(work: Promise<unknown>): Promise<void> {
        await Promise.race([work, this.death.then(nextTurn)]);
    }

    setForeground(isOnScreen: boolean): void {
        this.isOnScreen = isOnScreen;
        this.sync.setForeground(isOnScreen);
    }

    /** No timer fires by itself. */
    fireTimers(upToMs = Infinity): void {
        for (const [task, ms] of [...this.timers]) if (ms <= upToMs && this.timers.delete(task)) task();
    }

    list() {
        return this.sync.read([], (sql, ownerId) => listSessions(sql, ownerId, { limit: 1000 }));
    }

    detail(id: string) {
        return this.sync.read(null, (sql, ownerId) => findDetail(sql, ownerId, id));
    }

    async openSessions(ids: string[]): Promise<void> {
        const closers = ids.map((id) => this.sync.watch('sessions', id));
        await this.sync.refresh();
        for (const close of closers) close();
    }

    private step<T>(work: () => Promise<T>): Promise<T> {
        if (--this.fuse <= 0) this.kill();
        return this.alive ? work() : never();
    }

    private storeOver(values: Map<string, string>): KeyValueStore {
        return {
            getItem: (key) => this.step(async () => values.get(key) ?? null),
            setItem: (key, value) => this.step(async () => void values.set(key, value)),
            removeItem: (key) => this.step(async () => void values.delete(key)),
        };
    }
}
