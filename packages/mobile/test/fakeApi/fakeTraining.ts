import { randomUUID } from 'node:crypto';
import {
    can,
    type CoachLink,
    type CoachNote,
    LIMITS,
    type Role,
    type Session,
    type SessionWithEvents,
    uploadSchema,
    type UserProfile,
} from '@cricket/shared/contract';
import { decodeChunk, encodeChunk } from '@cricket/shared/sensor';
import { assessWorkload, sessionTotals } from '@cricket/shared/training';
import type { UserApi } from '../../src/services/api/types';
import { parse, refuse } from './refusals';

interface DataApi {
    sessions: Omit<UserApi['sessions'], 'get' | 'edit'>;
    notes: UserApi['notes'];
    links: Omit<UserApi['links'], 'list'>;
    insights: UserApi['insights'];
}

export const newCode = () => randomUUID().slice(0, LIMITS.inviteCodeLength).toUpperCase();

const summaryOf = ({ events, ...session }: SessionWithEvents): Session => session;

/** The half of `FakeApi` that holds sessions, notes and links. It has no insight model. */
export class FakeTraining {
    private readonly profiles = new Map<string, UserProfile>();
    private readonly sessions = new Map<string, SessionWithEvents>();
    /** Each deleted session's player. */
    private readonly deleted = new Map<string, string>();
    private readonly revisions = new Map<string, number>();
    private readonly chunks = new Map<string, string>();
    private readonly notes = new Map<string, CoachNote>();
    private readonly links: CoachLink[] = [];

    join(role: Role): { profile: UserProfile; api: DataApi } {
        const id = randomUUID();
        const profile: UserProfile = {
            id,
            role,
            displayName: '',
            battingHand: 'right',
            bowlingArm: 'right',
            primarySkill: 'allround',
            units: 'kmh',
            usualWeeklyDeliveries: null,
            inviteCode: null,
            createdAt: new Date().toISOString(),
        };
        this.profiles.set(id, profile);
        const insights = { generate: async () => [], list: async () => [] };
        return {
            profile,
            api: { sessions: this.sessionRoutes(id), notes: this.noteRoutes(id), links: this.linkRoutes(id), insights },
        };
    }

    /** Ends the account's links. */
    leave(id: string): void {
        for (const link of this.links) if ([link.coachId, link.playerId].includes(id)) link.status = 'revoked';
        this.profile(id).inviteCode = null;
    }

    private sessionRoutes(caller: string): DataApi['sessions'] {
        return {
            upload: async (body) => {
                const { playerId = caller, ...upload } = parse(uploadSchema, body);
                if (this.deleted.has(upload.id)) refuse('deleted');
                const known = this.sessions.get(upload.id);
                if (known?.recordedBy === caller && !this.mayRead(caller, playerId)) return null;
                if (!this.mayRead(caller, playerId)) refuse('link_inactive');
                if (known) return known.playerId === playerId ? summaryOf(known) : refuse('id_taken');
                const recordedByName = caller === playerId ? null : this.profile(caller).displayName;
                const notes = { lastNoteAt: null, lastCoachNoteAt: null, notesReadAt: null, corrections: {} };
                return this.save({ ...upload, ...notes, playerId, recordedBy: caller, recordedByName, status: 'completed' });
            },
            list: async ({ playerId = caller }) => {
                if (!this.mayRead(caller, playerId)) refuse('link_inactive');
                const deletedIds = [...this.deleted].filter(([, owner]) => owner === playerId).map(([id]) => id);
                return { items: this.sessionsOf(playerId).map(summaryOf), deletedIds, cursor: 'all', hasMore: false };
            },
            remove: async (id) => {
                const playerId = this.sessions.get(id)?.playerId ?? caller;
                if (playerId !== caller) return this.mayRead(caller, playerId) ? refuse('forbidden') : undefined;
                this.sessions.delete(id);
                this.deleted.set(id, playerId);
            },
            getChunk: async ({ id, sensorId, seq }) => {
                this.toWrite(caller, id);
                return encodeChunk(JSON.parse(this.chunks.get(`${id}/${sensorId}/${seq}`) ?? refuse('not_found')));
            },
            uploadChunks: async (id, chunks) => {
                if (this.sessions.get(id)?.recordedBy !== caller && this.toWrite(caller, id).playerId !== caller)
                    refuse('forbidden');
                for (const { sensorId, seq, gzipped } of chunks) {
                    const [key, samples] = [`${id}/${sensorId}/${seq}`, JSON.stringify(decodeChunk(gzipped))];
                    if ((this.chunks.get(key) ?? samples) !== samples) refuse('chunk_differs');
                    this.chunks.set(key, samples);
                }
            },
        };
    }

    private noteRoutes(caller: string): DataApi['notes'] {
        return {
            list: async (id) => {
                const session = this.readable(caller, id);
                return [...this.notes.values()].filter((note) => note.sessionId === session.id);
            },
            add: async (sessionId, input) => {
                const session = this.toWrite(caller, sessionId);
                const known = this.notes.get(input.id);
                if (known) return known;
                const createdAt = new Date().toISOString();
                const note = { ...input, sessionId, authorId: caller, displayName: this.profile(caller).displayName, createdAt };
                this.notes.set(note.id, note);
                this.save({
                    ...session,
                    lastNoteAt: createdAt,
                    ...(caller !== session.playerId && { lastCoachNoteAt: createdAt }),
                });
                return note;
            },
        };
    }

    private linkRoutes(caller: string): DataApi['links'] {
        const mine = () => this.links.filter((link) => link.status === 'active' && [link.coachId, link.playerId].includes(caller));
        return {
            create: async (code) => {
                if (this.profile(caller).role !== 'coach') refuse('forbidden');
                const { id: playerId } =
                    [...this.profiles.values()].find((profile) => profile.inviteCode === code) ?? refuse('unknown_code');
                const known = mine().find((link) => link.playerId === playerId);
                if (known) return { link: known, alreadyLinked: true };
                const link: CoachLink = {
                    id: randomUUID(),
                    coachId: caller,
                    playerId,
                    status: 'active',
                    createdAt: new Date().toISOString(),
                };
                this.links.push(link);
                return { link, alreadyLinked: false };
            },
            revoke: async (id) => {
                const link = mine().find((candidate) => candidate.id === id) ?? refuse('not_found');
                link.status = 'revoked';
                this.profile(link.playerId).inviteCode = newCode();
                return link;
            },
            players: async () =>
                mine().map(({ id: linkId, playerId }) => {
                    const { role, units, inviteCode, createdAt, ...player } = this.profile(playerId);
                    const sessions = this.sessionsOf(playerId);
                    const load = assessWorkload({
                        ...player,
                        sessions,
                        now: Date.now(),
                        utcOffsetMin: sessions[0]?.utcOffsetMin ?? 0,
                    });
                    return {
                        ...player,
                        linkId,
                        lastSessionAt: sessions[0]?.startedAt ?? null,
                        lastSessionType: sessions[0]?.type ?? null,
                        deliveriesLast7Days: load.acute,
                        atRisk: load.atRisk,
                        revision: this.revisions.get(playerId) ?? 0,
                    };
                }),
        };
    }

    private save(fields: Omit<SessionWithEvents, 'revision' | keyof ReturnType<typeof sessionTotals>>): Session {
        const session = { ...fields, ...sessionTotals(fields.events), revision: this.nextRevision(fields.playerId) };
        this.sessions.set(session.id, session);
        return summaryOf(session);
    }

    /** Only a write is told of a delete. */
    private toWrite(caller: string, id: string): SessionWithEvents {
        const gone = this.deleted.get(id);
        return gone && this.mayRead(caller, gone) ? refuse('deleted') : this.readable(caller, id);
    }

    private readable(caller: string, id: string): SessionWithEvents {
        const session = this.sessions.get(id);
        return session && this.mayRead(caller, session.playerId) ? session : refuse('not_found');
    }

    private mayRead(caller: string, playerId: string): boolean {
        const isLinked = this.links.some(
            (link) => link.status === 'active' && link.coachId === caller && link.playerId === playerId
        );
        return can('read', { userId: caller, playerId, link: isLinked ? 'coaches' : null });
    }

    private sessionsOf(playerId: string): SessionWithEvents[] {
        return [...this.sessions.values()]
            .filter((row) => row.playerId === playerId)
            .sort((a, b) => b.startedAt.localeCompare(a.startedAt));
    }

    private nextRevision(playerId: string): number {
        const revision = (this.revisions.get(playerId) ?? 0) + 1;
        this.revisions.set(playerId, revision);
        return revision;
    }

    private profile(id: string): UserProfile {
        return this.profiles.get(id) ?? refuse('not_found');
    }
}
