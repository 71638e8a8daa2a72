import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { statusOf } from '@cricket/shared/motion';
import { AXES } from '@cricket/shared/sensor';
import { simulate } from '../../packages/shared/test/support/rig';
import { readSets } from './candidates';
import { fitModel } from './regression';

test('a fit to two simulated players tells the strokes of a third from their running and fidgeting', async () => {
    const root = mkdtempSync(join(tmpdir(), 'cricket-fit-'));
    for (const seed of [1, 2, 3]) {
        const strokes = [
            { peakDps: 900 + 150 * seed, durationMs: 200 },
            { peakDps: 450 + 30 * seed, durationMs: 400 },
        ];
        const script = [4000, strokes[0], 4000, strokes[1], 4000, { peakDps: 280, durationMs: 400 }, 4000, 'runUp', 2000];
        const rows = simulate(script, seed).map((reading, i) => [10 * i, ...AXES.map((axis) => reading[axis])].join());
        mkdirSync(join(root, `${seed}`));
        writeFileSync(join(root, `${seed}/nets.csv`), [`t_ms,${AXES}`, ...rows].join('\n'));
        const labels = { sessionTypes: ['batting'], strokesAtMs: { 'nets.csv': [4120, 8520] } };
        writeFileSync(join(root, `${seed}/truth.json`), JSON.stringify(labels));
    }
    const [first, second, third] = await readSets(root);
    rmSync(root, { recursive: true });

    const model = fitModel([...first.candidates, ...third.candidates]);
    const statuses = second.candidates.map(({ features }) => statusOf(features, 'batting', model));
    expect(statuses.slice(0, 3)).toEqual(['counted', 'soft', null]);
    expect(new Set(statuses.slice(3))).toEqual(new Set(['setAside', null]));
});
