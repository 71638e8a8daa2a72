import { expect, it } from '@jest/globals';
import { tracePath } from '../../src/components/live/tracePath';
import { Trace } from '../../src/services/recorder/traces';

const plot = { left: 0, top: 0, width: 500, height: 100, ceilingDps: 1000 };

it('draws only the last five seconds, after the ring has turned', () => {
    const trace = new Trace();
    for (let t = 0; t <= 60_000; t += 10) trace.push(t, 500);
    const path = tracePath(trace, 60_000, plot);
    expect(path).toMatch(/^M0 50L1 50.*L500 50$/);
    expect(path.split('L')).toHaveLength(501);
});

it('breaks the line at a gap, and stays inside the plot', () => {
    const trace = new Trace();
    for (const t of [0, 10, 2000, 2010]) trace.push(t, t);
    expect(tracePath(trace, 5000, plot)).toBe('M0 100L1 99M200 0L201 0');
});
