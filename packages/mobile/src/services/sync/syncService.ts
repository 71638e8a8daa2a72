import type { Insight, SessionEdit, UserProfile } from '@cricket/shared/contract';
import type { Database, Sql } from '../../db/database';
import { markNotesRead, renameAuthor } from '../../db/notes';
import { clearFailures, countQueue } from '../../db/outbox';
import { dropAccount, dropSynced } from '../../db/removal';
import type { AccountData, Keep } from '../account/accountData';
import { signInEnded } from '../api/apiError';
import type { Clock } from '../clock';
import { ObservableValue, type Unsubscribe } from '../observable';
import { type LinkOutcome, linkPlayer, requestInsights, revokeLink } from './onlineRequests';
import { queueDelete, queueEdit, queueNote } from './sessionChanges';
import { SyncEngine } from './syncEngine';
import { type DataApi, SyncScope } from './syncScope';
import { IDLE_STATUS, type SyncStatus } from './syncStatus';

export interface SyncDependencies {
    database: Database;
    clock: Clock;
    newId(): string;
    random(): number;
    /** Told of faults that are not the network's or the server's. */
    onError(error: unknown): void;
}

/** The signed-in account's data. Changes to sessions are saved on the phone and queued; links and insights need the network. */
export class SyncService implements AccountData {
    readonly status = new ObservableValue<SyncStatus>(IDLE_STATUS);
    readonly ownerId = new ObservableValue<string | null>(null);
    private engine: SyncEngine | null = null;
    private recording = false;
    /** Lists rather than sets, because one screen can start watching an id before the last has stopped. */
    private readonly watched: Record<'sessions' | 'insights', string[]> = { sessions: [], insights: [] };

    constructor(private readonly deps: SyncDependencies) {
        deps.database.onChange((topics) => this.engine?.databaseChanged(topics));
    }

    async open(profile: UserProfile, api: DataApi): Promise<void> {
        const scope = this.engine?.scope;
        if (scope?.api === api && scope.ownerId === profile.id) return this.updateProfile(scope, profile);
        this.stop();
        this.engine = new SyncEngine(new SyncScope(profile, api, this.deps.database), {
            ...this.deps,
            watched: this.watched,
            isOnline: () => this.status.get().online,
            isRecording: () => this.recording,
            report: (change) => this.report(change),
        });
        this.ownerId.set(profile.id);
        void this.refresh();
    }

    async close(userId: string, keep: Keep): Promise<void> {
        if (this.ownerId.get() === userId) this.stop();
        if (keep === 'everything') return;
        await this.deps.database.write([], (sql) => (keep === 'nothing' ? dropAccount : dropSynced)(sql, userId));
    }

    async countUnsynced(userId: string): Promise<number> {
        return (await this.deps.database.read((sql) => countQueue(sql, userId))).pending;
    }

    /** Reads the open account's data, or gives `fallback` when there is none. */
    async read<T>(fallback: T, work: (sql: Sql, ownerId: string) => Promise<T>): Promise<T> {
        const ownerId = this.ownerId.get();
        if (!ownerId) return fallback;
        const result = await this.deps.database.read((sql) => work(sql, ownerId));
        return ownerId === this.ownerId.get() ? result : fallback;
    }

    /** Keeps a session's events and notes, or a player's insights, up to date while a screen shows them. */
    watch(kind: 'sessions' | 'insights', id: string): Unsubscribe {
        this.watched[kind].push(id);
        void (kind === 'sessions' ? this.engine?.details : this.engine?.insights)?.run();
        return () => void this.watched[kind].splice(this.watched[kind].indexOf(id), 1);
    }

    setOnline(online: boolean): void {
        const reconnected = online && !this.status.get().online;
        this.report({ online });
        if (reconnected) void this.refresh();
    }

    /** Raw chunks wait while a session is being recorded, since sending them would compete with the sensors for the thread. */
    setRecording(active: boolean): void {
        this.recording = active;
        if (!active) this.engine?.chunks.nudge();
    }

    async refresh(): Promise<void> {
        await this.engine?.refresh();
    }

    /** Like `refresh`, and also sends again what the server refused. */
    async retry(): Promise<void> {
        const scope = this.engine?.scope;
        this.report({ failure: null });
        await scope?.write(['sessions'], (sql) => clearFailures(sql, scope.ownerId)).catch(this.deps.onError);
        await this.refresh();
    }

    async addNote(sessionId: string, text: string): Promise<void> {
        const createdAt = new Date(this.deps.clock.now()).toISOString();
        await queueNote(this.current().scope, { id: this.deps.newId(), sessionId, text, createdAt });
    }

    async editSession(sessionId: string, edit: SessionEdit): Promise<void> {
        await queueEdit(this.current().scope, sessionId, { ...edit, editId: this.deps.newId() });
    }

    async deleteSession(sessionId: string): Promise<void> {
        await queueDelete(this.current().scope, sessionId);
    }

    async markNotesRead(sessionId: string): Promise<void> {
        const { ownerId, write } = this.current().scope;
        await write(['sessions', 'queue'], (sql) => markNotesRead(sql, ownerId, sessionId));
    }

    async requestInsights(sessionId: string): Promise<Insight[]> {
        return requestInsights(this.current(), sessionId);
    }

    async linkPlayer(inviteCode: string): Promise<LinkOutcome> {
        return linkPlayer(this.current(), inviteCode);
    }

    async revokeLink(linkId: string): Promise<void> {
        await revokeLink(this.current(), linkId);
    }

    private async updateProfile(scope: SyncScope, profile: UserProfile): Promise<void> {
        const renamed = profile.displayName !== scope.profile.displayName;
        scope.profile = profile;
        if (renamed) await scope.write(['sessions'], (sql) => renameAuthor(sql, profile)).catch(this.deps.onError);
    }

    private current(): SyncEngine {
        if (!this.engine) throw signInEnded();
        return this.engine;
    }

    private stop(): void {
        this.engine?.stop();
        this.engine = null;
        this.ownerId.set(null);
        this.report({ ...IDLE_STATUS, online: this.status.get().online });
    }

    private report(change: Partial<SyncStatus>): void {
        const status = this.status.get();
        const differs = Object.entries(change).some(([key, value]) => status[key as keyof SyncStatus] !== value);
        if (differs) this.status.set({ ...status, ...change });
    }
}
