import { DAY_MS, type WorkloadInput, type WorkloadSession } from '../../src/training';

// The rule as the user's guide words it, with no thought for speed and nothing shared with the code under test.

const NOW = Date.parse('2027-01-06T12:00:00Z');

/** `day` counts from today, so yesterday is -1. */
export interface Bowled {
    day: number;
    balls: number;
    typedIn?: boolean;
}

/** Overs a spell, overs a day, days in 7 and days in a row. */
type Limits = [number, number, number, number];

export interface Player {
    usual: number | null;
    age: number | null;
    spin: boolean;
    edits: (number | null)[];
}

function plainLimits({ age, spin, edits }: Player): Limits {
    let table = [Infinity, Infinity, Infinity, Infinity];
    if (age !== null && !spin) {
        if (age < 19) table = [7, 18, 4, 2];
        if (age < 17) table = [6, 16, 3, 2];
        if (age < 15) table = [5, 12, 3, 2];
        if (age < 13) table = [4, 8, 3, 2];
        if (age < 11) table = [2, 4, 3, 2];
    }
    return table.map((limit, index) => edits[index] ?? limit) as Limits;
}

const range = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

const between = (history: Bowled[], first: number, last: number) =>
    history.filter(({ day }) => day >= first && day <= last).reduce((sum, { balls }) => sum + balls, 0);

function ratioCard(all: Bowled[], { usual }: Player, today: number): boolean {
    const history = all.filter(({ day }) => day <= today);
    if (!history.length) return false;
    const first = Math.min(...history.map(({ day }) => day));
    const week = between(history, today - 6, today);
    const month = between(history, today - 27, today);
    const daysBefore = range(today - 27, today).filter((day) => day < first).length;
    const isOver = (figure: number, limit: number) => figure > limit + 1e-9;
    if (!isOver(week, (1.5 * (month + (daysBefore * (usual ?? 0)) / 7)) / 4)) return false;

    const onRecord = today - first + 1;
    if (usual === null && onRecord < 28 && week <= 120 && !isOver(week, (1.5 * 7 * month) / Math.max(7, onRecord))) return false;
    const cameBack = history.some(
        ({ day }) => day > today - 28 && (day === first ? usual === 0 : between(history, day - 21, day - 1) === 0)
    );
    return !(cameBack && week <= 36);
}

/** The limits on days that bowling on `day` passed. */
function passedOn(history: Bowled[], player: Player, day: number): string[] {
    const [, oversADay, daysInSeven, daysInARow] = plainLimits(player);
    const bowledOn = (other: number) => between(history, other, other) > 0;
    if (!bowledOn(day)) return [];
    return [
        between(history, day, day) > oversADay * 6 && 'oversADay',
        range(day - 6, day).filter(bowledOn).length > daysInSeven && 'daysInSeven',
        daysInARow < Infinity && range(day - daysInARow, day).every(bowledOn) && 'daysInARow',
    ].filter((flag) => flag !== false);
}

export function flagsOn(history: Bowled[], player: Player, today: number): string[] {
    const week = history.filter(({ day }) => day <= today && day > today - 7);
    const flags = [
        ratioCard(history, player, today) && 'ratio',
        week.some(({ balls }) => balls > 60) && 'longSession',
        week.some(({ balls, typedIn }) => typedIn && balls > plainLimits(player)[0] * 6) && 'oversASpell',
        ...range(today - 6, today).flatMap((day) => passedOn(history, player, day)),
    ];
    return [...new Set(flags.filter((flag) => flag !== false))].sort();
}

/** What bowling `balls` more today would break. */
export function brokenBy(history: Bowled[], player: Player, balls: number): string[] {
    const after = [...history, { day: 0, balls }];
    return [...passedOn(after, player, 0), ...(range(0, 6).some((day) => ratioCard(after, player, day)) ? ['ratio'] : [])];
}

const toSession = ({ day, balls, typedIn }: Bowled, index: number): WorkloadSession => ({
    id: `session-${index}`,
    type: 'bowling',
    startedAt: new Date(NOW + day * DAY_MS).toISOString(),
    utcOffsetMin: 0,
    eventCount: typedIn ? 0 : balls,
    missedDeliveries: typedIn ? balls : 0,
    source: typedIn ? 'manual' : 'sensor',
});

export function toInput(history: Bowled[], { usual, age, spin, edits }: Player, today = 0): WorkloadInput {
    const [oversASpell = null, oversADay = null, daysInSeven = null, daysInARow = null] = edits;
    return {
        sessions: history.map(toSession),
        usualWeeklyDeliveries: usual,
        birthMonth: age === null ? null : `${2026 - age}-03`,
        bowlingStyle: spin ? 'spin' : 'pace',
        bowlingLimits: { oversASpell, oversADay, daysInSeven, daysInARow },
        now: NOW + today * DAY_MS,
        utcOffsetMin: 0,
    };
}
