import type { NewPlayer, SessionInsights, ProfileEdit, SessionEdit, UserProfile } from '@cricket/shared/contract';
import { type Database, type Sql, TOPICS } from '../../db/database';
import { markNotesRead } from '../../db/notes';
import { dismissNotice } from '../../db/notices';
import { countQueue, type QueueCounts, retryRefused } from '../../db/outbox';
import { keepBoth } from '../../db/overlaps';
import { findProfile, forgetProfile } from '../../db/profile';
import { hasListed } from '../../db/pulled';
import { dropAccount, dropSynced } from '../../db/removal';
import { takeOver } from '../../db/takeOver';
import type { AccountData, Keep } from '../account/accountData';
import { signInEnded } from '../api/apiError';
import type { UserApi } from '../api/types';
import type { Clock } from '../clock';
import { ObservableValue, type Unsubscribe } from '../observable';
import { type LinkOutcome, linkPlayer, renewInviteCode, requestHandover, requestInsights, revokeLink } from './onlineRequests';
import { toIso } from './phoneTime';
import { loadReplay, type ReplayedSwing, type SwingReplay } from './swingReplay';
import { SyncEngine } from './syncEngine';
import { SyncScope } from './syncScope';
import { IDLE_STATUS, type SyncStatus } from './syncStatus';
import {
    queueDelete,
    queueEdit,
    queueNote,
    queueNoteChange,
    queueOvers,
    queuePlayerDelete,
    queuePlayers,
    queueProfileEdit,
    type NoteAddress,
    type TypedOvers,
} from './userChanges';

const LEAVE: Record<Keep, (sql: Sql, ownerId: string) => Promise<void>> = {
    everything: forgetProfile,
    unsynced: dropSynced,
    nothing: dropAccount,
};

export interface SyncDependencies {
    database: Database;
    clock: Clock;
    newId(): string;
    random(): number;
    /** Told of faults that are not the network's or the server's. */
    onError(error: unknown): void;
}

/** The signed-in account's data. Changes are saved on the phone and queued; links and insights need the network. */
export class SyncService implements AccountData {
    readonly status = new ObservableValue<SyncStatus>(IDLE_STATUS);
    readonly ownerId = new ObservableValue<string | null>(null);
    private engine: SyncEngine | null = null;
    private recording = false;
    private isOpen = false;
    private isHeld = false;
    /** Lists rather than sets, because one screen can start watching an id before the last has stopped. */
    private readonly watched: Record<'sessions' | 'insights', string[]> = { sessions: [], insights: [] };

    constructor(private readonly deps: SyncDependencies) {
        deps.database.onChange((topics) => this.engine?.databaseChanged(topics));
    }

    async open(known: UserProfile, api: UserApi, onProfile: (profile: UserProfile) => Promise<void>): Promise<UserProfile> {
        const { database, clock } = this.deps;
        const scope = this.engine?.scope;
        if (scope?.api === api && scope.ownerId === known.id) return scope.profile;
        this.stop();
        const [profile, isListed] = await database.read((sql) => Promise.all([findProfile(sql, known), hasListed(sql, known.id)]));
        this.engine = new SyncEngine(new SyncScope(profile, api, database, clock), {
            ...this.deps,
            onProfile,
            watched: this.watched,
            isOnline: () => this.status.get().online,
            isOpen: () => this.isOpen,
            isRecording: () => this.recording,
            report: (change) => this.report(change),
        });
        // Home waits for this, and the engine gets to it only after its first sends.
        if (isListed) this.report({ firstPull: 'done' });
        this.ownerId.set(profile.id);
        void this.refresh();
        return profile;
    }

    async close(userId: string, keep: Keep): Promise<void> {
        if (this.ownerId.get() === userId) this.stop();
        await this.deps.database.write([], (sql) => LEAVE[keep](sql, userId));
    }

    async takeOver(earlierId: string): Promise<void> {
        const { scope, follower } = this.current();
        await scope.write(TOPICS, async (sql) => {
            await takeOver(sql, scope.ownerId, earlierId);
            follower.startAfresh();
        });
    }

    /** Read now, where `status` can lag. */
    countQueue(userId: string): Promise<QueueCounts> {
        return this.deps.database.read((sql) => countQueue(sql, userId));
    }

    /** Reads the open account's data, or gives `fallback` when there is none. */
    async read<T>(fallback: T, work: (sql: Sql, ownerId: string) => Promise<T>): Promise<T> {
        const ownerId = this.ownerId.get();
        if (!ownerId) return fallback;
        const result = await this.deps.database.readFirst((sql) => work(sql, ownerId));
        return ownerId === this.ownerId.get() ? result : fallback;
    }

    /** Keeps a session's events and notes, or a player's insights, up to date while a screen shows them. */
    watch(kind: 'sessions' | 'insights', id: string): Unsubscribe {
        this.watched[kind].push(id);
        if (!this.isHeld) void (kind === 'sessions' ? this.engine?.details : this.engine?.insights)?.run();
        return () => void this.watched[kind].splice(this.watched[kind].indexOf(id), 1);
    }

    setOnline(online: boolean): void {
        const reconnected = online && !this.status.get().online;
        this.report({ online });
        if (reconnected) void this.refresh();
    }

    /** While the app is on the screen it follows the server's changes as they happen. Coming back to it syncs at once. */
    setForeground(isOpen: boolean): void {
        this.isOpen = isOpen;
        if (isOpen) void this.refresh();
        else this.engine?.follower.letGo();
    }

    /** The true time, as far as the server has told it. */
    now(): number {
        return this.engine?.scope.time.now() ?? this.deps.clock.now();
    }

    /** Raw chunks wait while a session is being recorded, since sending them would compete with the sensors for the thread. */
    setRecording(active: boolean): void {
        this.recording = active;
        if (!active) this.engine?.chunks.nudge();
    }

    /** Puts off syncing until the returned function is called. The user's own changes are still sent. */
    hold(): () => void {
        this.isHeld = true;
        return () => {
            this.isHeld = false;
            void this.refresh();
        };
    }

    async refresh(): Promise<void> {
        if (!this.isHeld) await this.engine?.refresh();
    }

    /** Like `refresh`, and also sends again what the server refused. */
    async retry(): Promise<void> {
        const scope = this.engine?.scope;
        this.report({ failure: null });
        await scope?.write(['sessions'], (sql) => retryRefused(sql, scope.ownerId)).catch(this.deps.onError);
        await this.refresh();
    }

    async addNote(sessionId: string, text: string, eventId?: string): Promise<void> {
        const createdAt = toIso(this.deps.clock.now());
        await queueNote(this.current().scope, { id: this.deps.newId(), sessionId, text, eventId, createdAt });
    }

    async editNote(note: NoteAddress, text: string): Promise<void> {
        await queueNoteChange(this.current().scope, note, text);
    }

    async removeNote(note: NoteAddress): Promise<void> {
        await queueNoteChange(this.current().scope, note, null);
    }

    async keepBoth(ids: string[]): Promise<void> {
        const { ownerId, write } = this.current().scope;
        await write(['sessions'], (sql) => keepBoth(sql, ownerId, ids));
    }

    async addOvers(overs: TypedOvers): Promise<void> {
        await queueOvers(this.current().scope, overs, this.deps.newId);
    }

    async editSession(sessionId: string, edit: SessionEdit): Promise<void> {
        await queueEdit(this.current().scope, sessionId, edit);
    }

    async deleteSession(sessionId: string): Promise<void> {
        await queueDelete(this.current().scope, sessionId);
    }

    /** Give only the fields that the user changed, so that those changed on another phone stand. A coach can name a player. */
    async editProfile(edit: ProfileEdit, playerId?: string): Promise<void> {
        const { scope, review } = this.current();
        await queueProfileEdit(scope, edit, playerId);
        await review.idle();
    }

    /** Adds players who have no account, once the coach has confirmed that they or their parents agreed. Gives their ids. */
    async addPlayers(profiles: Omit<NewPlayer, 'id' | 'consent'>[]): Promise<string[]> {
        const players = profiles.map((profile) => ({ ...profile, id: this.deps.newId(), consent: true }));
        await queuePlayers(this.current().scope, players);
        return players.map(({ id }) => id);
    }

    async deletePlayer(playerId: string): Promise<void> {
        await queuePlayerDelete(this.current().scope, playerId);
    }

    async requestHandover(playerId: string): Promise<string> {
        return requestHandover(this.current(), playerId);
    }

    async dismissNotice(id: number): Promise<void> {
        const { ownerId, write } = this.current().scope;
        await write(['notices'], (sql) => dismissNotice(sql, ownerId, id));
    }

    async markNotesRead(sessionId: string): Promise<void> {
        const { ownerId, write } = this.current().scope;
        await write(['sessions', 'queue'], (sql) => markNotesRead(sql, ownerId, sessionId));
    }

    async requestInsights(sessionId: string): Promise<SessionInsights> {
        return requestInsights(this.current(), sessionId);
    }

    async loadReplay(sessionId: string, swing: ReplayedSwing): Promise<SwingReplay> {
        return loadReplay(this.current().scope, sessionId, swing, this.status.get().online);
    }

    /** Opening a 1.0.0 session on the server has its technique measured. The figures then come with a pull. */
    async askForTechnique(sessionId: string): Promise<void> {
        await this.current().scope.api.sessions.get(sessionId);
    }

    async linkPlayer(inviteCode: string): Promise<LinkOutcome> {
        return linkPlayer(this.current(), inviteCode);
    }

    async revokeLink(linkId: string): Promise<void> {
        await revokeLink(this.current(), linkId);
    }

    async renewInviteCode(): Promise<void> {
        await renewInviteCode(this.current());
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
