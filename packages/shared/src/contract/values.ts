export const ROLES = ['player', 'coach'] as const;
export const SIDES = ['left', 'right'] as const;
export const SKILLS = ['batting', 'bowling', 'allround'] as const;
export const UNITS = ['kmh', 'mph'] as const;
export const MOUNTS = ['bat', 'wrist', 'forearm'] as const;
export const SESSION_TYPES = ['batting', 'bowling'] as const;
export const SESSION_SOURCES = ['sensor', 'import', 'manual'] as const;
export const EVENT_STATUSES = ['counted', 'setAside', 'soft'] as const;
export const SET_ASIDE_REASONS = ['running', 'knocks', 'noSwing'] as const;
export const MEASURES = ['speedKmh', 'backliftDeg', 'downswingMs', 'arcDeg', 'planeDeg', 'followThroughDeg'] as const;
export const INSIGHT_KINDS = ['strength', 'improvement', 'injury_risk'] as const;

export type Role = (typeof ROLES)[number];
export type Side = (typeof SIDES)[number];
export type Skill = (typeof SKILLS)[number];
export type Units = (typeof UNITS)[number];
export type Mount = (typeof MOUNTS)[number];
export type SessionType = (typeof SESSION_TYPES)[number];
export type SessionSource = (typeof SESSION_SOURCES)[number];
export type EventStatus = (typeof EVENT_STATUSES)[number];
export type SetAsideReason = (typeof SET_ASIDE_REASONS)[number];
export type Measure = (typeof MEASURES)[number];
export type InsightKind = (typeof INSIGHT_KINDS)[number];

export const LIMITS = {
    displayNameLength: 40,
    labelLength: 40,
    noteLength: 500,
    insightLength: 400,
    passwordMinLength: 8,
    // bcrypt reads no further.
    passwordMaxBytes: 72,
    resetCodeMinutes: 30,
    inviteCodeLength: 6,
    handoverCodeLength: 16,
    handoverDays: 14,
    managedPlayers: 200,
    usualWeeklyDeliveries: 1200,
    missedDeliveries: 600,
    sessionMs: 2 * 60 * 60 * 1000,
    sessionEvents: 10_000,
    sessionBytes: 5 * 1024 * 1024,
    sessionSensors: 8,
    chunkMs: 10_000,
    chunkSamples: 2000,
    chunkBytes: 64 * 1024,
    bundledChunks: 120,
    bundleBytes: 4 * 1024 * 1024,
    defaultPageSize: 200,
    maxPageSize: 500,
    pushedChanges: 500,
    listedPlayers: 100,
    heldSec: 300,
} as const;

/** How long the app asks for a pull to be held. */
export const HOLD_SEC = 240;
/** How often a held pull shows that the network is alive. It also keeps proxies from giving up on the reply. */
export const BEAT_SEC = 5;

/** Clocks this close agree. It also covers a slow request. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;
/** A clock that reads earlier than this has been reset. */
export const EARLIEST_CLOCK_MS = Date.UTC(2025, 0);
