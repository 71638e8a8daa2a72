import type { Role, UserProfile } from '@cricket/shared/contract';

export type AccountState =
    | { phase: 'restoring' }
    | { phase: 'signedOut'; reason: 'expired' | null }
    | { phase: 'signedOut'; reason: 'deleted'; deletedUserId: string }
    | { phase: 'needsProfile'; userId: string; email: string; role: Role }
    | { phase: 'ready'; userId: string; email: string; profile: UserProfile };
