/** How a coach stands to a player: by an active link, or as the one who keeps a player that has no sign-in. */
export type Link = 'coaches' | 'manages';

type Relation = Link | 'player' | 'recorder';

const ALLOWED = {
    /** Sessions, samples, notes and cards. */
    read: ['player', 'manages', 'coaches'],
    /** Store a new session. */
    record: ['player', 'manages', 'coaches'],
    /** Add a note, or ask for cards. */
    comment: ['player', 'manages', 'coaches'],
    /** Correct or delete a session. */
    change: ['player', 'manages'],
    /** Any of the profile, bowling limits included. */
    editProfile: ['player', 'manages'],
    /** Take all of it out, the month of birth included. */
    export: ['player', 'manages'],
    /** The weekly target and the target speeds. */
    setTarget: ['player', 'manages', 'coaches'],
    /** Delete the player, or hand them over to an account of their own. */
    manage: ['manages'],
    /** A recorder may finish sending a stored session after their link has ended. */
    sendSamples: ['player', 'manages', 'recorder'],
} satisfies Record<string, Relation[]>;

export type Action = keyof typeof ALLOWED;

/** What it takes to change these fields of a profile. */
export const actionToEdit = (fields: string[]): Action =>
    fields.every((field) => field === 'weeklyTarget' || field === 'targetSpeeds') ? 'setTarget' : 'editProfile';

export interface Standing {
    userId: string;
    playerId: string;
    /** Of the session in question, if there is one. */
    recordedBy?: string | null;
    link?: Link | null;
}

/** Whether a user may do this with a player's data. The server enforces it, and the app offers only what it allows. */
export function can(action: Action, { userId, playerId, recordedBy, link }: Standing): boolean {
    const holds: Record<Relation, boolean> = {
        player: userId === playerId,
        recorder: userId === recordedBy,
        coaches: link === 'coaches',
        manages: link === 'manages',
    };
    return ALLOWED[action].some((relation) => holds[relation]);
}
