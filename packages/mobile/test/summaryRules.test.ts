import type { Insight } from '@cricket/shared/contract';
import { rowsBetween } from '../src/components/common/rowRange';
import { clockText, countText, playedAt } from '../src/components/history/sessionText';
import { insightOfTheDay } from '../src/components/home/insightOfTheDay';
import { detectorsReason, toBars, toggledStatus } from '../src/components/summary/eventRules';

describe('correcting an event', () => {
    it('sets aside counted and soft events', () => {
        expect(toggledStatus({ status: 'counted' })).toBe('setAside');
        expect(toggledStatus({ status: 'soft' })).toBe('setAside');
    });

    it('restores a soft shot as soft, and a running arm as counted', () => {
        expect(toggledStatus({ status: 'setAside', detectedStatus: 'soft' })).toBe('soft');
        expect(toggledStatus({ status: 'setAside' })).toBe('counted');
    });

    it("tells the detector's reason from the player's", () => {
        expect(detectorsReason({ setAsideReason: 'knocks' })).toBe('Among knocks');
        expect(detectorsReason({})).toBeNull();
    });
});

describe('the event chart', () => {
    const highest = (values: number[]) => Math.max(...values);

    it('fits a long session without losing its best swing', () => {
        const speeds = Array.from({ length: 1500 }, (_, index) => (index === 777 ? 90 : 50));
        const { bars } = toBars(speeds, 48, highest);
        expect(bars.length).toBeLessThanOrEqual(48);
        expect(bars.filter((bar) => bar.value === 90)).toMatchObject([{ index: 777 }]);
    });

    it('keeps the numbering when a value is missing', () => {
        expect(toBars([10, null, 30], 48, highest).bars.map((bar) => bar.label)).toEqual(['1', '3']);
    });
});

describe('session text', () => {
    it('dates a session where it was played', () => {
        expect(playedAt({ startedAt: '2027-01-03T19:00:00Z', utcOffsetMin: 330 }).format('ddd D MMM HH:mm')).toBe(
            'Mon 4 Jan 00:30'
        );
    });

    it('shows soft shots and missed deliveries beside the count', () => {
        expect(countText({ type: 'batting', eventCount: 24, softCount: 9, missedDeliveries: 0 })).toBe('24 shots + 9 soft');
        expect(countText({ type: 'bowling', eventCount: 1, softCount: 0, missedDeliveries: 2 })).toBe('1 delivery + 2 missed');
    });
});

describe('the insight of the day', () => {
    const card = (id: string, sessionId: string) => ({ id, sessionIds: [sessionId], superseded: sessionId === 'old' }) as Insight;
    const cards = [card('a', 'new'), card('b', 'new'), card('c', 'old')];

    it('is a current risk when there is one', () => {
        expect(insightOfTheDay([card('risk', 'new')], cards, '2027-01-06')?.id).toBe('risk');
    });

    it('otherwise rotates through the newest cards', () => {
        const days = ['2027-01-06', '2027-01-07', '2027-01-08'];
        expect(days.map((day) => insightOfTheDay([], cards, day)?.id)).toEqual(['a', 'b', 'a']);
    });

    it('is never a card that a later session has overtaken', () => {
        expect(insightOfTheDay([], [card('c', 'old')], '2027-01-06')).toBeUndefined();
    });

    it('is absent without cards', () => {
        expect(insightOfTheDay([], [], '2027-01-06')).toBeUndefined();
    });
});

test('a session clock shows hours only after the first', () => {
    expect([0, 331_999, 3_599_999, 3_931_000].map(clockText)).toEqual(['00:00', '05:31', '59:59', '1:05:31']);
});

describe('the rows of a long list that are drawn', () => {
    it('go by measured heights, and by the guess after them', () => {
        expect(rowsBetween(130, 260, 10, [100, 20, 30], 50)).toEqual({ first: 2, end: 6, above: 120 });
    });

    it('are none while the list is below the screen, and the last once it has shrunk above it', () => {
        expect(rowsBetween(-900, -100, 10, [], 50)).toEqual({ first: 0, end: 0, above: 0 });
        expect(rowsBetween(5000, 6000, 3, [], 50)).toEqual({ first: 2, end: 3, above: 100 });
    });
});
