import { object } from 'yup';
import { typedCode, type UserProfile } from './account';
import { choice } from './fields';
import { LIMITS, type SessionType } from './values';

export const linkRequestSchema = object({
    inviteCode: typedCode()
        .required("Enter the player's code")
        .length(LIMITS.inviteCodeLength, `A code has ${LIMITS.inviteCodeLength} letters and digits`),
});

export const linkChangeSchema = object({ status: choice(['revoked'] as const) });

export interface CoachLink {
    id: string;
    coachId: string;
    playerId: string;
    status: 'active' | 'revoked';
    createdAt: string;
}

export interface NamedLink extends CoachLink {
    /** The other side's name. */
    displayName: string;
}

export interface RosterPlayer extends Pick<
    UserProfile,
    'id' | 'displayName' | 'battingHand' | 'bowlingArm' | 'primarySkill' | 'usualWeeklyDeliveries'
> {
    linkId: string;
    lastSessionAt: string | null;
    lastSessionType: SessionType | null;
    deliveriesLast7Days: number;
    atRisk: boolean;
    /** The player's change counter: a coach's phone lists their sessions again only when it moves. */
    revision: number;
    hasSessionsByCaller: boolean;
}
