import { expect, it } from '@jest/globals';
import { noticeOf } from '../../src/services/background/notice';

const player = (playerName, type, eventCount, rest = {}) => ({
    details: { playerName, type, net: {} },
    status: 'recording',
    totals: { eventCount },
    addedBalls: 0,
    ...rest,
});

it('lists a net’s counts, balls added by hand included, and is recording while anyone is', () => {
    const net = [
        player('Sample Bowler', 'bowling', 6, { addedBalls: 2, status: 'waiting' }),
        player('Sample Batter', 'batting', 1),
    ];
    expect(noticeOf(net)).toEqual({ title: 'Recording', text: 'Sample Bowler: 8 balls (1.2 ov) · Sample Batter: 1 shot' });
});

it('leads with a failed save, and says nothing without a recording', () => {
    expect(noticeOf([player('Sample Batter', 'batting', 1, { saveFailed: true })]).title).toBe('Not being saved. Open the app');
    expect(noticeOf([])).toBeNull();
});
