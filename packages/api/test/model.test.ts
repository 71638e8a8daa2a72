import { randomUUID } from 'node:crypto';
import { LIMITS, type MotionEvent, SESSION_TYPES, UNITS } from '@cricket/shared/contract';
import fc from 'fast-check';
import { aggregate } from '../src/services/model/aggregate';
import { findingsFor } from '../src/services/model/findings';
import { chanceOf } from '../src/services/model/statistics';
import { whyNoCards, wordFinding } from '../src/services/model/wording';
import { eventsAt } from './support/uploads';

const TECHNIQUE = { backliftDeg: 90, downswingMs: 250, arcDeg: 150, planeDeg: 60, followThroughDeg: 120 };
const [EVENT] = eventsAt([0]);

const eventsOf = (speeds: number[], more: (index: number) => Partial<MotionEvent> = () => ({})) =>
    speeds.map((peakSpeedKmh, index) => ({ ...EVENT, index, t: 3000 * index, peakSpeedKmh, ...more(index) }));
const session = (...given: Parameters<typeof eventsOf>) => aggregate(eventsOf(...given));
const around = (kmh: number, by = 1) => Array.from({ length: 12 }, (_, index) => kmh + (index % 2 ? by : -by));
/** Oldest first, as a player would tell it. */
const averaging = (...speeds: number[]) => speeds.map((kmh) => session(around(kmh))).reverse();
const topics = (recent) => findingsFor(recent).map(({ topic }) => topic);
const settingOf = (recent, type = 'batting', units = 'kmh') => ({
    type,
    units,
    dayOf: (one) => `${20 - recent.indexOf(one)} Jan 2027`,
});
const cards = (recent) => findingsFor(recent).map((finding) => wordFinding(finding, settingOf(recent)));
const rising = averaging(50, 52, 54, 57, 58, 60);

function normalSource(seed: number): () => number {
    // Under Jest a global is slow to reach, and this runs millions of times.
    const { sqrt, log, cos, PI } = Math;
    const uniform = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
    return () => sqrt(-2 * log(uniform())) * cos(2 * PI * uniform());
}

describe('on simulated players', () => {
    const PLAYERS = 4000;
    const [DAY_SD, BALL_SD, BALLS] = [2, 5, 24];
    const SESSION_SD = Math.sqrt(DAY_SD ** 2 + BALL_SD ** 2 / BALLS);

    function simulate(riseInSd: number) {
        const normal = normalSource(20270106);
        function varied(technique, share: number) {
            const copy = { ...technique };
            for (const name in copy) copy[name] *= 1 + share * normal();
            return copy;
        }
        return Array.from({ length: PLAYERS }, () =>
            Array.from({ length: 10 }, (_, age) => {
                const form = 60 - (riseInSd * SESSION_SD * age) / 9 + DAY_SD * normal();
                const today = varied(TECHNIQUE, 0.06);
                const speeds = Array.from({ length: BALLS }, () => form + BALL_SD * normal());
                return session(speeds, () => (riseInSd ? {} : { technique: varied(today, 0.12) }));
            })
        );
    }

    it('tells at most 5% of those with no change of any change, in any measure', () => {
        const told = simulate(0).filter((recent) => topics(recent).some((topic) => topic !== 'best'));
        expect(told.length / PLAYERS).toBeLessThanOrEqual(0.05);
    });

    it('finds at least 80% of steady rises of 3.5 standard deviations', () => {
        const found = simulate(3.5)
            .map(findingsFor)
            .filter(([first]) => first?.topic === 'trend' && first.now > first.before);
        expect(found.length / PLAYERS).toBeGreaterThanOrEqual(0.8);
    });
});

it('quotes only figures that can be worked out from the sessions that it cites', () => {
    const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
    const sd = (values: number[]) =>
        Math.sqrt((mean(values.map((value) => (value - mean(values)) ** 2)) * values.length) / (values.length - 1));
    const middle = (values: number[]) =>
        mean(values.toSorted((a, b) => a - b).slice((values.length - 1) >> 1, (values.length >> 1) + 1));
    const seen = new Set();

    fc.assert(
        fc.property(
            fc.integer({ min: 1, max: 2 ** 30 }),
            fc.integer({ min: 1, max: 10 }),
            fc.constantFrom(...SESSION_TYPES),
            (seed, count, type) => {
                const normal = normalSource(seed);
                const [drift, arcDrift] = [normal(), 4 * normal()];
                const played = Array.from({ length: count }, (_, age) => {
                    const [form, scatter, fade] = [
                        60 + drift * age + (age ? 1 : 8) * normal(),
                        Math.exp(1 + (age ? 0.1 : 1.2) * normal()),
                        normal(),
                    ];
                    const speeds = Array.from({ length: 15 + (age % 3) * 6 }, (_, ball) =>
                        Math.abs(form + scatter * normal() + (age ? 0 : fade * ball))
                    );
                    const dropsOut = normal() > 1;
                    return eventsOf(speeds, (ball) => ({
                        mount: dropsOut && ball > 11 ? 'bat' : 'wrist',
                        status: ball === 1 ? 'setAside' : 'counted',
                        technique: { ...TECHNIQUE, arcDeg: 150 + arcDrift * age + normal(), planeDeg: 60 + scatter * normal() },
                    }));
                });
                const recent = played.map(aggregate);

                for (const finding of findingsFor(recent)) {
                    const { topic, measure, basis } = finding;
                    seen.add(topic);
                    const counted = basis.map((one) => played[recent.indexOf(one)].filter(({ status }) => status === 'counted'));
                    const valueOf = (event) => (measure === 'speedKmh' ? event.peakSpeedKmh : event.technique[measure]);
                    const values = counted.map((events) => events.filter(({ mount }) => mount === basis[0].mount).map(valueOf));
                    const [means, bests] = [values.map(mean), counted.map((events) => Math.max(...events.map(valueOf)))];
                    const [ends, third] = [Math.min(3, basis.length >> 1), Math.floor(values[0].length / 3)];
                    const figure = (value: number) => value.toFixed(measure === 'speedKmh' ? 1 : 0);
                    const earlier = basis.length > 2 ? [basis.length - 1] : [];
                    const expected = {
                        trend: () => [
                            basis.length,
                            ends,
                            figure(mean(means.slice(-ends))),
                            ends,
                            figure(mean(means.slice(0, ends))),
                        ],
                        unusual: () => [figure(means[0]), figure(mean(means.slice(1))), ...earlier],
                        fade: () => [figure(mean(values[0].slice(0, third))), third, figure(mean(values[0].slice(-third))), third],
                        spread: () => [...earlier, figure(sd(values[0])), figure(middle(values.slice(1).map(sd)))],
                        best: () => [figure(bests[0]), figure(Math.max(...bests.slice(1))), ...earlier],
                        reserve: () => [figure(bests[0]), figure(means[0])],
                    }[topic]();

                    const { text } = wordFinding(finding, settingOf(recent, type));
                    const [claim] = text.replace(/\d+ Jan 2027/g, '').split(/ Try | If that /);
                    expect(claim.match(/\d+(\.\d+)?/g)).toEqual(expected.map(String));
                    expect(text).toContain('20 Jan 2027');
                    expect(text.includes('Only')).toBe(
                        topic !== 'best' && counted.some((events, i) => events.length > values[i].length)
                    );
                    for (const units of UNITS)
                        expect(wordFinding(finding, settingOf(recent, type, units)).text.length).toBeLessThanOrEqual(
                            LIMITS.insightLength
                        );
                }
            }
        ),
        { seed: 20270110, numRuns: 400 }
    );
    expect(seen.size).toBe(6);
});

it.each([
    [12.706, 1],
    [2.306, 8],
    [2.042, 30],
])("gives Student's tabled 5%% point %f for %i degrees of freedom", (t, degrees) => {
    expect(chanceOf(t, 1, degrees)).toBeCloseTo(0.05, 3);
});

it('is given aggregates only, of one size however long the session', () => {
    const leaves = (value: unknown): unknown[] =>
        typeof value === 'object' && value ? Object.values(value).flatMap(leaves) : [value];
    const long = leaves(session(Array(900).fill(50), () => ({ id: randomUUID(), sensorId: 'ashas-bat' })));
    expect(long).toHaveLength(leaves(session(around(50))).length);
    expect(long.filter((leaf) => typeof leaf === 'string')).toEqual(['bat']);
});

it('gives a message, and no card, when there is too little to judge or no change', () => {
    const identical = Array.from({ length: 10 }, () => session(Array(12).fill(56.5)));
    expect([cards([session([50, 54, 58])]), cards(identical)]).toEqual([[], []]);
    expect(whyNoCards([session([50, 54, 58])], 'batting')).toContain('too little to judge');
    expect(whyNoCards(identical, 'batting')).toContain('across 10 comparable batting sessions there is no clear change');
});

it('quotes averages that were reached, with their period', () => {
    expect(cards(averaging(50, 50, 50, 64, 65, 66, 66, 66, 66, 66))[0].text).toBe(
        'Your bat speed has risen over 10 batting sessions from 11 Jan 2027 to 20 Jan 2027: the first 3 averaged 50.0 km/h and the last 3 averaged 66.0 km/h.'
    );
});

it('reports a fall with one thing to try', () => {
    expect(cards(rising.toReversed())[0]).toEqual({ kind: 'improvement', text: expect.stringMatching(/fallen.*Try/) });
});

it('names one session far from the usual, and does not call a slow one a strength', () => {
    expect(cards(averaging(70, 70, 70, 46))).toEqual([
        { kind: 'improvement', text: expect.stringMatching(/46\.0 km\/h.*below the 70\.0.*Try/) },
    ]);
    const usual = [74, 73, 75, 74, 73, 75, 74, 75, 73];
    expect(cards(averaging(...usual, 86))[0]).toEqual({ kind: 'strength', text: expect.stringContaining('above the 74.0') });
    expect(cards(averaging(...usual, 73))).toEqual([]);
});

it('compares one mount, and names no fastest shot but the one on the Summary', () => {
    expect(topics(rising)).toEqual(['trend', 'best']);
    expect(topics([{ ...rising[0], mount: 'wrist' }, ...rising.slice(1)])).toEqual([]);
    const droppedOut = session([...around(52), 79], (index) => (index === 12 ? { mount: 'wrist' } : {}));
    expect(topics([droppedOut, ...averaging(50)])).toEqual([]);
});

it('rests a claim on clipped swings only when it is far beyond the error of their estimates', () => {
    const clippedAt = (...estimates: number[]) =>
        estimates.map((estimatedSpeedKmh) => session(around(95), () => ({ clipped: true, estimatedSpeedKmh }))).reverse();
    expect(cards(clippedAt(100, 102, 104, 106, 108, 110))).toEqual([]);
    expect(cards(clippedAt(100, 106, 112, 118, 124, 130))).toEqual([
        { kind: 'strength', text: expect.stringMatching(/risen.*106\.0.*124\.0.*estimates/) },
    ]);
    expect(cards([session(around(93), () => ({ clipped: true })), ...rising])).toEqual([]);
});

it("finds a fade, and a change in the consistency of speed and of the downswing's plane", () => {
    expect(topics([session([...around(60), ...around(52)])])).toContain('fade');
    const planeWithin = (degrees: number) => (index: number) => ({
        technique: { ...TECHNIQUE, planeDeg: 60 + (index % 2 ? degrees : -degrees) },
    });
    const usual = Array.from({ length: 4 }, () => session(around(60, 4), planeWithin(3)));
    expect(cards([session(around(60), planeWithin(15)), ...usual])).toEqual([
        { kind: 'strength', text: expect.stringContaining('bat speed was steadier') },
        { kind: 'improvement', text: expect.stringContaining('downswing plane was more uneven') },
    ]);
    const noisyAtPeak = session(around(60, 4), (index) => ({ ...planeWithin(3)(index), planeAngleDeg: 7 * index }));
    expect(cards([noisyAtPeak, ...usual])).toEqual([]);
});

it('follows technique, and says that a wrist shows the hands', () => {
    const recent = [60, 68, 74, 82, 90, 96].map((backliftDeg) =>
        session(around(60), () => ({ mount: 'wrist', technique: { ...TECHNIQUE, backliftDeg } }))
    );
    expect(cards(recent)).toEqual([
        { kind: 'improvement', text: expect.stringMatching(/backlift has shortened.*89°.*67°.*hands.*Try/) },
    ]);
});

it('calls a session uneven by its fastest swing only until the usual spread is known', () => {
    const latest = session(around(60, 10));
    expect(topics([latest])).toEqual(['reserve']);
    expect(topics([latest, ...Array.from({ length: 3 }, () => session(around(60, 10)))])).toEqual([]);
});
