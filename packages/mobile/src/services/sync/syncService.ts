import { type Insight, noteSchema, type SessionEdit, sessionEditSchema, type UserProfile } from '@cricket/shared/contract';
import type { Database, Sql, Topic } from '../../db/database';
import { saveInsights } from '../../db/insights';
import { clearFailures, countQueue } from '../../db/outbox';
import { removeLink } from '../../db/people';
import { deleteEverywhere, dropAccount, dropSessions, dropSynced } from '../../db/removal';
import { findSession } from '../../db/sessionReads';
import type { LocalSession } from '../../db/sessionTypes';
import { addNote, editSession, markNotesRead } from '../../db/sessionWrites';
import type { AccountData, Keep } from '../account/accountData';
import { ApiError } from '../api/apiError';
import type { Clock } from '../clock';
import { ObservableValue, type Unsubscribe } from '../observable';
import { pullPeople } from './pull';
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
    private readonly watched = { sessions: new Set<string>(), insights: new Set<string>() };

    constructor(private readonly deps: SyncDependencies) {
        deps.database.onChange((topics) => this.engine?.databaseChanged(topics));
    }

    async open(profile: UserProfile, api: DataApi): Promise<void> {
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
        this.watched[kind].add(id);
        void (kind === 'sessions' ? this.engine?.details : this.engine?.insights)?.run();
        return () => void this.watched[kind].delete(id);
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
        const input = noteSchema.validateSync({ id: this.deps.newId(), text });
        const { id: authorId, displayName } = this.current().scope.profile;
        const createdAt = new Date(this.deps.clock.now()).toISOString();
        await this.change(sessionId, [], (sql) =>
            addNote(sql, authorId, { ...input, sessionId, authorId, displayName, createdAt })
        );
    }

    async editSession(sessionId: string, edit: SessionEdit): Promise<void> {
        const body = sessionEditSchema.validateSync({ ...edit, editId: this.deps.newId() });
        await this.change(sessionId, [], async (sql, ownerId, session) => {
            if (session.playerId !== ownerId) throw new Error('Only the player can change this session.');
            await editSession(sql, ownerId, sessionId, body);
        });
    }

    /** A coach can delete only a recording that never reached the player, and only from this phone. */
    deleteSession(sessionId: string): Promise<void> {
        return this.change(sessionId, ['insights'], async (sql, ownerId, session) => {
            if (session.playerId === ownerId) return deleteEverywhere(sql, ownerId, sessionId);
            if (session.stored) throw new Error('Only the player can delete this session.');
            await dropSessions(sql, ownerId, [sessionId]);
        });
    }

    async markNotesRead(sessionId: string): Promise<void> {
        const scope = this.engine?.scope;
        await scope?.write(['sessions'], (sql) => markNotesRead(sql, scope.ownerId, sessionId));
    }

    async requestInsights(sessionId: string): Promise<Insight[]> {
        const { scope, changes } = this.current();
        // The model should see the session's corrections too.
        await changes.run();
        const session = await scope.read((sql) => findSession(sql, scope.ownerId, sessionId));
        if (!session?.stored) throw new Error('Insights are ready once this session has synced.');
        const cards = await scope.api.insights.generate(sessionId);
        const all = await scope.api.insights.list(session.playerId);
        await scope.write(['insights'], (sql) => saveInsights(sql, scope.ownerId, session.playerId, all));
        return cards;
    }

    async linkPlayer(inviteCode: string): Promise<{ alreadyLinked: boolean }> {
        const { scope, pull } = this.current();
        const { alreadyLinked } = await scope.api.links.create(inviteCode);
        // The link stands even if the roster cannot be fetched just now; the pull keeps trying.
        await pullPeople(scope).catch(() => undefined);
        void pull.restart();
        return { alreadyLinked };
    }

    async revokeLink(linkId: string): Promise<void> {
        const { scope, pull } = this.current();
        await scope.api.links.revoke(linkId);
        await scope.write(['links', 'sessions', 'insights', 'queue'], (sql) => removeLink(sql, scope.ownerId, linkId));
        void pull.restart();
    }

    private async change(id: string, topics: Topic[], work: (sql: Sql, ownerId: string, session: LocalSession) => Promise<void>) {
        const { ownerId, write } = this.current().scope;
        await write(['sessions', 'queue', ...topics], async (sql) => {
            const session = await findSession(sql, ownerId, id);
            if (!session) throw new Error('This session has been deleted.');
            await work(sql, ownerId, session);
        });
    }

    private current(): SyncEngine {
        if (!this.engine) throw new ApiError('sign_in_ended', 'You have been signed out.');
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
