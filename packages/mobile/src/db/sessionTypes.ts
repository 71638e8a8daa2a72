import type { CoachNote, MotionEvent, Session, SessionType } from '@cricket/shared/contract';

/** What a screen says of a session: its state and its queued changes, in the spec's four words. */
export type SyncState = 'local' | 'syncing' | 'synced' | 'failed';

export interface LocalSession extends Session {
    syncState: SyncState;
    /** The server has the session and its events. Raw chunks or edits may still be on their way. */
    stored: boolean;
    /** Why the server refused it. */
    failure: string | null;
    playerName: string;
    hasUnreadNote: boolean;
    /** What the signed-in account may do with it. */
    may: { change: boolean; comment: boolean };
}

export interface SessionFilter {
    playerId?: string;
    recordedByMe?: boolean;
    type?: SessionType;
    /** Inclusive, as YYYY-MM-DD where the player was. */
    fromDay?: string;
    toDay?: string;
    /** Only sessions with a counted event, or with a delivery whether counted or missed. */
    having?: 'speeds' | 'deliveries';
    limit: number;
    offset?: number;
}

export interface SessionDetail {
    session: LocalSession;
    /** Null until they have been downloaded. */
    events: MotionEvent[] | null;
    notes: CoachNote[];
    /** False while the server has a note for this account that the phone has not fetched. */
    notesAreCurrent: boolean;
    /** What it is compared with: the player's sessions of the same type and mount in the month before. */
    like: Session[];
}
