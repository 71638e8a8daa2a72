import type {
    CoachLink,
    Insight,
    InsightKind,
    Mount,
    SessionSource,
    SessionTotals,
    SessionType,
    SignalLoss,
} from '@cricket/shared/contract';
import { type Generated, type GeneratedAlways, type RawBuilder, sql } from 'kysely';
import type { AccountTables } from './accountTables';

export interface SessionRow extends SessionTotals {
    id: string;
    playerId: string;
    recordedBy: string | null;
    revision: number;
    type: SessionType;
    source: SessionSource;
    label: string;
    startedAt: Date;
    endedAt: Date;
    movedFrom: Date | null;
    utcOffsetMin: number;
    durationSec: number;
    sensorMounts: Mount[];
    signalLoss: SignalLoss[];
    missedDeliveries: number;
    /** `Corrections`, as JSON. */
    corrections: string;
    notesReadAt: Date | null;
}

export interface LinkRow extends Omit<CoachLink, 'createdAt'> {
    createdAt: Date;
}

interface InsightRow {
    id: string;
    playerId: string;
    askedSessionId: string;
    rank: number;
    kind: InsightKind;
    textKmh: string;
    textMph: string;
    sessionIds: string[];
    evidence: NonNullable<Insight['evidence']> | null;
    createdAt: Date;
}

interface PackRow {
    sessionId: string;
    sensorId: string;
    seq: number;
    count: number;
    digest: string;
    bytes: number;
}

export interface Tables extends AccountTables {
    databaseEpoch: { epoch: string };
    changeCounters: { playerId: string; revision: Generated<number>; run: Generated<string> };
    endedRuns: { playerId: string; run: string; lastRevision: number };
    coachLinks: LinkRow & { manages: Generated<boolean> };
    sessions: SessionRow & { correctionBytes: GeneratedAlways<number> };
    /** `events` is a list of `MotionEvent`, as JSON. */
    sessionEvents: { sessionId: string; events: string; aggregate: object | null };
    appliedEdits: { sessionId: string; editId: string };
    appliedProfileEdits: { userId: string; editId: string };
    serverClock: { confirmedAt: Date | null };
    deletedSessions: { sessionId: string; playerId: string; recordedBy: string | null; revision: number };
    sampleChunks: { sessionId: string; sensorId: string; seq: number; digest: string; gzipped: Uint8Array };
    samplePacks: PackRow;
    sampleRuns: Omit<PackRow, 'digest'> & { digest: string | null };
    sampleErasures: { sessionId: string; reason: 'deleted' | 'stragglers' | 'unclaimed'; dueAt: Date };
    sampleStore: { isS3: boolean };
    notes: {
        id: string;
        sessionId: string;
        authorId: string;
        revision: number;
        text: string;
        eventId: string | null;
        createdAt: Date;
        editedAt: Date | null;
        receivedAt: Date;
    };
    removedNotes: { sessionId: string; noteId: string };
    coachReadMarks: { sessionId: string; coachId: string; readAt: Date };
    insights: InsightRow;
}

/** Sent as text, because the two drivers encode a JavaScript array differently. */
export const jsonb = <T>(value: T): RawBuilder<T> => sql<T>`${JSON.stringify(value)}::text::jsonb`;
