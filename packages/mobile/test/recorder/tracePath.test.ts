import { expect, it } from '@jest/globals';
import { tracePath } from '../../src/components/live/tracePath';
import { Trace } from '../../src/services/recorder/traces';

const plot = { width: 500, top: 0, height: 100, ceilingDps: 1000 };

it('draws the oldest tile of the window and joins it to its neighbours, after the ring has turned', () => {
    const trace = new Trace();
    for (let t = 5; t <= 60_000; t += 10) trace.push(t, 500);
    const path = tracePath(trace, 54_500, plot);
    expect(path).toMatch(/^M-0.5 50L0.5 50.*L49.5 50L50.5 50$/);
    expect(path.split('L')).toHaveLength(52);
});

it('breaks the line at a gap, and stays inside the plot', () => {
    const trace = new Trace();
    for (const t of [0, 10, 200, 210]) trace.push(t, 10 * t);
    expect(tracePath(trace, 0, plot)).toBe('M0 100L1 90M20 0L21 0');
});
