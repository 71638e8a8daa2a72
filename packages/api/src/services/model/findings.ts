import { type Measure, MEASURES } from '@cricket/shared/contract';
import { CLIPPED_CHANGE_SHARE } from '@cricket/shared/training';
import { mean, median } from 'simple-statistics';
import type { Aggregate } from './aggregate';
import { chanceOf, chanceOfGap, chanceOfNext, leanOf, type Spread } from './statistics';

export const MODEL = {
    sessions: 10,
    cards: 3,
    trendSessions: 5,
    trendEvents: 3,
    /** A trend quotes the average of this many sessions at each end, at most. */
    endSessions: 3,
    usualSessions: 3,
    spreadEvents: 8,
    fadeEventsPerThird: 4,
    smallestShare: 0.03,
    spreadFactor: 1.4,
    reserveShare: 0.15,
} as const;

/** How often each test may speak when nothing has changed. With five technique trends and two spreads, they add up to 4.85%. */
const CHANCE = { speedTrend: 0.032, techniqueTrend: 0.0015, unusual: 0.004, fade: 0.002, spread: 0.0015 };

/** Changes below these are not worth a card, however steady. */
const SMALLEST: Record<Measure, number> = {
    speedKmh: 0.5,
    backliftDeg: 5,
    downswingMs: 20,
    arcDeg: 5,
    planeDeg: 3,
    followThroughDeg: 5,
};

/** Every finding sets a figure for `now` against one for `before`. */
export interface Finding {
    topic: 'trend' | 'unusual' | 'fade' | 'spread' | 'best' | 'reserve';
    measure: Measure;
    before: number;
    now: number;
    /** The sessions that it rests on, newest first, starting with the one asked about. */
    basis: Aggregate[];
    /** What it compares, oldest first: one value for each of those sessions, or else `before` and `now`. */
    values: number[];
}

/** Each takes comparable sessions, newest first. */
type Finder = (sessions: Aggregate[]) => Finding | null;

/** The sessions with enough of a measure, or none if the one asked about lacks it. */
function measured(sessions: Aggregate[], measure: Measure, leastEvents: number): { basis: Aggregate[]; spreads: Spread[] } {
    const isEnough = (session: Aggregate) => (session.measures[measure]?.count ?? 0) >= leastEvents;
    const basis = isEnough(sessions[0]) ? sessions.filter(isEnough) : [];
    return { basis, spreads: basis.flatMap((session) => session.measures[measure] ?? []) };
}

function isWorthSaying({ measure, before, now, basis }: Finding): boolean {
    const clippedShare = measure === 'speedKmh' ? Math.max(...basis.map((session) => session.clippedShare)) : 0;
    return Math.abs(now - before) >= Math.max(SMALLEST[measure], before * clippedShare * CLIPPED_CHANGE_SHARE);
}

export const endSessionsOf = (sessions: number): number => Math.min(MODEL.endSessions, sessions >> 1);

// Tested on session means: swings within a session share its conditions, so counting each would overstate the evidence.
const trendIn =
    (measure: Measure): Finder =>
    (sessions) => {
        const { basis, spreads } = measured(sessions, measure, MODEL.trendEvents);
        if (basis.length < MODEL.trendSessions) return null;
        const values = spreads.map((spread) => spread.mean).reverse();
        const ends = endSessionsOf(values.length);
        const [before, now] = [mean(values.slice(0, ends)), mean(values.slice(-ends))];
        const { sign, chance } = leanOf(values);
        // A rise that the newest session has undone is no longer the news.
        const holds = Math.sign(now - before) === sign && Math.sign(spreads[0].mean - before) === sign;
        const isReal = chance < (measure === 'speedKmh' ? CHANCE.speedTrend : CHANCE.techniqueTrend);
        return holds && isReal ? { topic: 'trend', measure, before, now, basis, values } : null;
    };

// One session far from the rest hardly tilts a line, yet it is what the player most needs to hear of.
const unusual: Finder = (sessions) => {
    const { basis, spreads } = measured(sessions, 'speedKmh', MODEL.trendEvents);
    if (basis.length <= MODEL.usualSessions) return null;
    const [now, ...earlier] = spreads.map((spread) => spread.mean);
    const before = mean(earlier);
    if (Math.abs(now / before - 1) < MODEL.smallestShare || chanceOfNext(now, earlier) >= CHANCE.unusual) return null;
    return { topic: 'unusual', measure: 'speedKmh', before, now, basis, values: [...earlier.reverse(), now] };
};

const fade: Finder = ([latest]) => {
    const { firstThird: early, lastThird: late } = latest;
    if (!early || !late || early.count < MODEL.fadeEventsPerThird) return null;
    // Only a fall is reported, which is half of the two-sided chance.
    if (late.mean > early.mean * (1 - MODEL.smallestShare) || chanceOfGap(early, late) / 2 >= CHANCE.fade) return null;
    const values = [early.mean, late.mean];
    return { topic: 'fade', measure: 'speedKmh', before: early.mean, now: late.mean, basis: [latest], values };
};

const spreadIn =
    (measure: Measure): Finder =>
    (sessions) => {
        const unclipped = sessions.filter((session) => session.clippedShare === 0);
        if (unclipped[0] !== sessions[0]) return null;
        const { basis, spreads } = measured(unclipped, measure, MODEL.spreadEvents);
        if (basis.length <= MODEL.usualSessions) return null;
        const sds = spreads.map(({ sd }) => sd);
        const [now, before] = [sds[0], median(sds.slice(1))];
        const [logNow, ...logEarlier] = sds.map((sd) => Math.log(Math.max(sd, SMALLEST[measure] / 10)));
        // It must stand out both from the other sessions, and from the luck of so few balls.
        const degrees = spreads[0].count - 1;
        const byLuck = chanceOf(logNow - mean(logEarlier), 1 / Math.sqrt(2 * degrees), degrees);
        const isLarge = Math.max(now, before) > MODEL.spreadFactor * Math.min(now, before);
        if (!isLarge || Math.max(byLuck, chanceOfNext(logNow, logEarlier)) >= CHANCE.spread) return null;
        return { topic: 'spread', measure, before, now, basis, values: sds.reverse() };
    };

// These last two state what was recorded, and claim no change.
const best: Finder = (sessions) => {
    const [now, ...earlier] = sessions.flatMap(({ bestKmh }) => bestKmh ?? []);
    if (earlier.length === 0 || earlier.length < sessions.length - 1) return null;
    const before = Math.max(...earlier);
    return now > before
        ? { topic: 'best', measure: 'speedKmh', before, now, basis: sessions, values: [...earlier.reverse(), now] }
        : null;
};

/** Most sessions have such a gap, so it stands in only until there is a usual spread to compare with. */
const reserve: Finder = (sessions) => {
    const { basis, spreads } = measured(sessions, 'speedKmh', MODEL.spreadEvents);
    const now = sessions[0].bestKmh;
    if (now === null || basis.length === 0 || basis.length > MODEL.usualSessions) return null;
    const before = spreads[0].mean;
    if (now <= before * (1 + MODEL.reserveShare)) return null;
    return { topic: 'reserve', measure: 'speedKmh', before, now, basis: [sessions[0]], values: [before, now] };
};

const comparable = (recent: Aggregate[]) => recent.slice(0, MODEL.sessions).filter(({ mount }) => mount === recent[0].mount);

/** What a player's recent sessions of one type (newest first) support saying about the newest, most useful first. */
export function findingsFor(recent: Aggregate[]): Finding[] {
    const sessions = comparable(recent);
    const findAll = (...finders: Finder[]) => finders.flatMap((finder) => finder(sessions) ?? []).filter(isWorthSaying);
    const technique = MEASURES.filter((measure) => measure !== 'speedKmh').map(trendIn);
    return [
        ...findAll(trendIn('speedKmh'), unusual).slice(0, 1),
        ...findAll(fade, best, ...technique, spreadIn('speedKmh'), spreadIn('planeDeg'), reserve),
    ].slice(0, MODEL.cards);
}

/** How many of the sessions could show a trend in the newest one's speed. */
export const trendSessionsIn = (recent: Aggregate[]): number =>
    measured(comparable(recent), 'speedKmh', MODEL.trendEvents).basis.length;
