import type { Throttle } from './throttle.service';

// A whole club shares one network address at the ground, so the limits on an address alone are wide.
export const accountThrottles = {
    signUps: (address: string) => ({ key: `sign-up:${address}`, limit: 300, windowMinutes: 15 }),
    // Tied to the address, so that a stranger's guesses do not lock the owner out.
    wrongSignIns: (address: string, email: string) => ({ key: `sign-in:${address} ${email}`, limit: 10, windowMinutes: 15 }),
    wrongSignInsFrom: (address: string) => ({ key: `sign-in-from:${address}`, limit: 300, windowMinutes: 15 }),
    wrongSignInsTo: (email: string) => ({ key: `sign-in-to:${email}`, limit: 100, windowMinutes: 15 }),
    wrongCurrentPasswords: (userId: string) => ({ key: `password:${userId}`, limit: 10, windowMinutes: 15 }),
    emailChanges: (userId: string) => ({ key: `email:${userId}`, limit: 10, windowMinutes: 15 }),
    resetRequestsFor: (email: string) => ({ key: `reset-for:${email}`, limit: 5, windowMinutes: 15 }),
    resetRequestsFrom: (address: string) => ({ key: `reset-from:${address}`, limit: 100, windowMinutes: 15 }),
    wrongResetCodesFrom: (address: string) => ({ key: `reset-code:${address}`, limit: 100, windowMinutes: 15 }),
} satisfies Record<string, (...subject: string[]) => Throttle>;
