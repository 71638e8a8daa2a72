import type {
    BowlingLimits,
    BowlingStyle,
    DeletionRequest,
    Role,
    Side,
    Skill,
    Units,
    TargetSpeeds,
    WeeklyTarget,
} from '@cricket/shared/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
    users: { id: string; email: string | null; passwordHash: string | null; role: Role; createdAt: Generated<Date> };
    profiles: {
        userId: string;
        displayName: string;
        battingHand: Side;
        bowlingArm: Side;
        primarySkill: Skill;
        units: Units;
        usualWeeklyDeliveries: number | null;
        birthMonth: string | null;
        bowlingStyle: Generated<BowlingStyle>;
        bowlingLimits: BowlingLimits | null;
        weeklyTarget: WeeklyTarget | null;
        targetSpeeds: TargetSpeeds | null;
        inviteCode: string | null;
        createdAt: Generated<Date>;
    };
    signIns: { id: string; userId: string; createdAt: Date };
    refreshTokens: {
        hash: string;
        signInId: string;
        parentHash: string | null;
        generation: Generated<number>;
        retiredAt: Date | null;
    };
    deletedAccountTokens: { hash: string };
    resetCodes: { userId: string; hash: string; wrongTries: number; expiresAt: Date };
    handoverCodes: { playerId: string; hash: string; expiresAt: Date };
    awaitedEmails: { userId: string; hash: string };
    deletionRequests: { userId: string; requestedAt: Date; status: DeletionRequest['status'] };
    appliedRevocations: { id: string };
    throttles: { key: string; count: number; resetsAt: Date };
    serverSecrets: { name: string; value: string };
}
