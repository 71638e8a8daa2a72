import type { Aggregate } from './aggregate';
import { chanceOfGap, chanceOfNext, fitLine, median, spreadOf } from './statistics';

export const MODEL = {
    sessions: 10,
    cards: 3,
    trendSessions: 5,
    trendEvents: 3,
    /** The share of players with no trend who are told of one. */
    trendChance: 0.04,
    unusualChance: 0.01,
    unusualShare: 0.03,
    fadeChance: 0.01,
    fadeShare: 0.03,
    fadeEventsPerThird: 4,
    spreadEvents: 8,
    spreadSessions: 4,
    /** How far from the player's usual spread a session must be to be worth a card. */
    spreadFactor: 1.4,
    reserveShare: 0.15,
    smallestKmh: 0.5,
    smallestDeg: 1,
} as const;

type Fact =
    | { topic: 'trend'; fromKmh: number; toKmh: number }
    | { topic: 'unusual'; meanKmh: number; usualKmh: number }
    | { topic: 'fade'; earlyKmh: number; lateKmh: number; count: number }
    | { topic: 'best'; bestKmh: number; previousKmh: number }
    | { topic: 'speedSpread' | 'planeSpread'; spread: number; usual: number }
    | { topic: 'reserve'; meanKmh: number; bestKmh: number }
    | { topic: 'level'; trend: 'tooFewSessions' | 'unclear' | 'clipped' };

/** `basis` holds the sessions it rests on, newest first, starting with the one asked about. */
export type Finding = Fact & { basis: Aggregate[] };

/** Each takes comparable sessions, newest first. */
type Finder = (sessions: Aggregate[]) => Finding | null;

/** The sessions that qualify, or none if the one asked about does not. */
const those = (sessions: Aggregate[], qualifies: (session: Aggregate) => boolean) =>
    qualifies(sessions[0]) ? sessions.filter(qualifies) : [];

const trendBasis = (sessions: Aggregate[]) => those(sessions, ({ clipped, speed }) => !clipped && speed.count >= MODEL.trendEvents);

// Tested on session means: swings within a session share its conditions, so counting each would overstate the evidence.
const trend: Finder = (sessions) => {
    const basis = trendBasis(sessions);
    if (basis.length < MODEL.trendSessions) return null;
    const { from, to, chance } = fitLine(basis.map(({ speed }) => speed.mean).reverse());
    return chance < MODEL.trendChance && Math.abs(to - from) >= MODEL.smallestKmh
        ? { topic: 'trend', fromKmh: from, toKmh: to, basis }
        : null;
};

// One session far from the rest hardly tilts a line, yet it is what the player most needs to hear of.
const unusual: Finder = (sessions) => {
    const basis = trendBasis(sessions);
    const [meanKmh, ...earlier] = basis.map(({ speed }) => speed.mean);
    const usual = spreadOf(earlier);
    if (!usual || basis.length < MODEL.trendSessions) return null;
    return Math.abs(meanKmh / usual.mean - 1) >= MODEL.unusualShare && chanceOfNext(meanKmh, usual) < MODEL.unusualChance
        ? { topic: 'unusual', meanKmh, usualKmh: usual.mean, basis }
        : null;
};

const fade: Finder = ([latest]) => {
    const { firstThird: early, lastThird: late, clipped } = latest;
    if (clipped || !early || !late || early.count < MODEL.fadeEventsPerThird) return null;
    if (late.mean > early.mean * (1 - MODEL.fadeShare) || chanceOfGap(early, late) >= MODEL.fadeChance) return null;
    return { topic: 'fade', earlyKmh: early.mean, lateKmh: late.mean, count: early.count, basis: [latest] };
};

const best: Finder = (sessions) => {
    const [{ bestKmh }, ...earlier] = sessions;
    if (!earlier.length || sessions.some(({ clipped }) => clipped)) return null;
    const previousKmh = Math.max(...earlier.map((session) => session.bestKmh));
    return bestKmh - previousKmh >= MODEL.smallestKmh ? { topic: 'best', bestKmh, previousKmh, basis: sessions } : null;
};

/** A spread is reported only when it is the tightest or the widest of them all, and well away from the usual. */
function unusualSpread(
    topic: 'speedSpread' | 'planeSpread',
    basis: Aggregate[],
    spreads: number[],
    smallest: number
): Finding | null {
    if (basis.length < MODEL.spreadSessions) return null;
    const [spread, ...earlier] = spreads;
    const usual = median(earlier);
    const tightest = spread < Math.min(...earlier) && spread * MODEL.spreadFactor < usual;
    const widest = spread > Math.max(...earlier) && spread > usual * MODEL.spreadFactor;
    return (tightest || widest) && Math.abs(spread - usual) >= smallest ? { topic, spread, usual, basis } : null;
}

const spreadBasis = (sessions: Aggregate[]) =>
    those(sessions, ({ clipped, speed }) => !clipped && speed.count >= MODEL.spreadEvents);

const speedSpread: Finder = (sessions) => {
    const basis = spreadBasis(sessions);
    return unusualSpread(
        'speedSpread',
        basis,
        basis.map(({ speed }) => speed.sd),
        MODEL.smallestKmh
    );
};

const planeSpread: Finder = (sessions) => {
    const basis = those(sessions, ({ plane }) => plane !== null && plane.count >= MODEL.spreadEvents);
    return unusualSpread(
        'planeSpread',
        basis,
        basis.flatMap(({ plane }) => plane?.sd ?? []),
        MODEL.smallestDeg
    );
};

/** Most sessions have such a gap, so it stands in only until there is a usual spread to compare with. */
const reserve: Finder = (sessions) => {
    const basis = spreadBasis(sessions);
    if (!basis.length || basis.length >= MODEL.spreadSessions) return null;
    const [latest] = basis;
    const { speed, bestKmh } = latest;
    if (bestKmh <= speed.mean * (1 + MODEL.reserveShare)) return null;
    return { topic: 'reserve', meanKmh: speed.mean, bestKmh, basis: [latest] };
};

/** Stands in for a trend, so that the player is always told where they are and why no more is claimed. */
function level(sessions: Aggregate[]): Finding {
    const [latest] = sessions;
    if (latest.clipped) return { topic: 'level', trend: 'clipped', basis: [latest] };
    const basis = trendBasis(sessions);
    return basis.length < MODEL.trendSessions
        ? { topic: 'level', trend: 'tooFewSessions', basis: [latest] }
        : { topic: 'level', trend: 'unclear', basis };
}

/** What the player's recent sessions (newest first) support saying about the newest, most useful first. */
export function findingsFor(recent: Aggregate[]): Finding[] {
    const [latest] = recent;
    const alike = recent.slice(0, MODEL.sessions).filter(({ type, mount }) => type === latest.type && mount === latest.mount);
    const others = [fade, best, speedSpread, planeSpread, reserve].flatMap((finder) => finder(alike) ?? []);
    return [trend(alike) ?? unusual(alike) ?? level(alike), ...others].slice(0, MODEL.cards);
}
