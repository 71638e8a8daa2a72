import { randomUUID } from 'node:crypto';
import { LIMITS, type MotionEvent, UNITS } from '@cricket/shared/contract';
import { type Aggregate, aggregate } from '../src/services/model/aggregate';
import { findingsFor } from '../src/services/model/findings';
import { studentTail } from '../src/services/model/statistics';
import { wordFinding } from '../src/services/model/wording';

const event = (peakSpeedKmh: number, index: number): MotionEvent => ({
    id: 'event',
    index,
    t: 3000 * index,
    peakAtMs: 3000 * index + 100,
    durationMs: 200,
    peakAngularSpeedDps: 1200,
    peakSpeedKmh,
    planeAngleDeg: 45,
    sensorId: 'bat',
    mount: 'bat',
    clipped: false,
    status: 'counted',
});

const session = (speeds: number[], more: (index: number) => Partial<MotionEvent> = () => ({})): Aggregate =>
    aggregate(
        'batting',
        speeds.map((speed, index) => ({ ...event(speed, index), ...more(index) }))
    )!;
const around = (kmh: number, by = 1) => Array.from({ length: 12 }, (_, index) => kmh + (index % 2 ? by : -by));
const topics = (recent: Aggregate[]) => findingsFor(recent).map(({ topic }) => topic);
const cards = (recent: Aggregate[]) => findingsFor(recent).map((finding) => wordFinding(finding, 'kmh'));
const rising = [60, 58, 57, 54, 52, 50].map((kmh) => session(around(kmh)));

function normalSource(seed: number): () => number {
    const uniform = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
    return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

describe('on simulated players', () => {
    const PLAYERS = 5000;
    const [DAY_SD, BALL_SD, BALLS] = [2, 5, 24];
    const SESSION_SD = Math.sqrt(DAY_SD ** 2 + BALL_SD ** 2 / BALLS);

    function simulate(riseInSd: number) {
        const normal = normalSource(20270106);
        return Array.from({ length: PLAYERS }, () => {
            const recent = Array.from({ length: 10 }, (_, age) => {
                const form = 60 - (riseInSd * SESSION_SD * age) / 9 + DAY_SD * normal();
                return session(Array.from({ length: BALLS }, () => form + BALL_SD * normal()));
            });
            return findingsFor(recent);
        });
    }

    it('tells at most 5% of those with no trend of one, and at most 1% of a fade or an unusual session', () => {
        const players = simulate(0);
        const share = (topic: string) =>
            players.filter((found) => found.some((finding) => finding.topic === topic)).length / PLAYERS;
        expect(share('trend')).toBeLessThanOrEqual(0.05);
        expect(share('fade')).toBeLessThanOrEqual(0.01);
        expect(share('unusual')).toBeLessThanOrEqual(0.01);
        expect(Math.max(...players.map((found) => found.length))).toBe(3);
        const texts = players.flat().flatMap((finding) => UNITS.map((units) => wordFinding(finding, units).text));
        expect(texts.filter((text) => text.length > LIMITS.insightLength || /NaN|undefined|safe/.test(text))).toEqual([]);
    });

    it('finds at least 80% of steady rises of 3.5 standard deviations', () => {
        const found = simulate(3.5).filter(([first]) => first.topic === 'trend' && first.toKmh > first.fromKmh);
        expect(found.length / PLAYERS).toBeGreaterThanOrEqual(0.8);
    });
});

it.each([
    [12.706, 1],
    [4.303, 2],
    [3.182, 3],
    [2.306, 8],
    [2.042, 30],
])("gives Student's tabled 5%% point %f for %i degrees of freedom", (t, degrees) => {
    expect(studentTail(t, degrees)).toBeCloseTo(0.05, 3);
});

it('is given aggregates only, of one size however long the session', () => {
    const leaves = (value: unknown): unknown[] =>
        typeof value === 'object' && value ? Object.values(value).flatMap(leaves) : [value];
    const long = leaves(session(Array(900).fill(50), () => ({ id: randomUUID(), sensorId: 'ashas-bat' })));
    expect(long).toHaveLength(leaves(session(around(50))).length);
    expect(long.filter((leaf) => typeof leaf === 'string')).toEqual(['batting', 'bat']);
});

it('gives a first session its own numbers, and says that it is too little for a trend', () => {
    expect(cards([session([50, 54, 58])])).toEqual([
        { kind: 'strength', text: expect.stringMatching(/54\.0 km\/h over 3 shots.*58\.0 km\/h.*too little/) },
    ]);
});

it('reports a fall with one thing to try', () => {
    expect(cards(rising.toReversed())[0]).toEqual({ kind: 'improvement', text: expect.stringMatching(/fallen.*Try/) });
});

it('names one session far from the usual, and does not call a slow one a strength', () => {
    const usual = [74, 73, 75, 74, 73, 75, 74, 75, 73].map((kmh) => session(around(kmh)));
    const cardsAt = (kmh: number) => cards([session(around(kmh)), ...usual]);
    expect(cardsAt(62)).toEqual([{ kind: 'improvement', text: expect.stringMatching(/62\.0 km\/h.*below your usual 74\.0.*Try/) }]);
    expect(cardsAt(86)[0]).toEqual({ kind: 'strength', text: expect.stringContaining('above your usual 74.0') });
    expect(cardsAt(73)[0].text).toContain('no clear trend');
});

it('sees nothing in identical sessions', () => {
    expect(topics(Array.from({ length: 10 }, () => session(Array(12).fill(56.5))))).toEqual(['level']);
});

it('compares one type and one mount', () => {
    expect(topics(rising)).toEqual(['trend', 'best']);
    expect(topics([{ ...rising[0], mount: 'wrist' }, ...rising.slice(1)])).toEqual(['level']);
    expect(topics([{ ...rising[0], type: 'bowling' }, ...rising.slice(1)])).toEqual(['level']);
});

it('claims no change from clipped speeds', () => {
    const clipped = session(around(93), () => ({ clipped: true }));
    expect(cards([clipped, ...rising])).toEqual([{ kind: 'strength', text: expect.stringMatching(/≥93\.0.*minimums/) }]);
});

it('finds a fade, and a change in consistency', () => {
    expect(topics([session([...around(60), ...around(52)])])).toContain('fade');
    const usual = Array.from({ length: 4 }, () => session(around(60, 4)));
    const steadyButWandering = session(around(60), (index) => ({ planeAngleDeg: index % 2 ? 30 : 60 }));
    expect(cards([steadyButWandering, ...usual]).slice(1)).toEqual([
        { kind: 'strength', text: expect.stringContaining('steadiest') },
        { kind: 'improvement', text: expect.stringContaining('least repeatable') },
    ]);
});

it('calls a session uneven by its fastest swing only until the usual spread is known', () => {
    const latest = session(around(60, 10));
    const usual = Array.from({ length: 3 }, () => session(around(60, 20)));
    expect(topics([latest])).toEqual(['level', 'reserve']);
    expect(cards([latest, ...usual]).slice(1)).toEqual([{ kind: 'strength', text: expect.stringContaining('steadiest') }]);
});
