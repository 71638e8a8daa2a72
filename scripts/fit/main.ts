// Fits the stroke score to labelled recordings, and reports how each set fares when it is left out of the fit.
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { statusOf, type StrokeModel } from '@cricket/shared/motion';
import { type LabelledSet, readSets } from './candidates';
import { clippingErrors } from './clippingTrial';
import { fitModel } from './regression';

const WEIGHTS_FILE = 'packages/shared/src/motion/strokeWeights.json';

function figuresOf({ name, types, minutes, candidates }: LabelledSet, model: StrokeModel) {
    return types.map((type) => {
        const judged = candidates
            .filter(({ features }) => features.triggered || type === 'batting')
            .map(({ isStroke, features }) => ({ isStroke, status: statusOf(features, type, model) }));
        const strokes = judged.filter(({ isStroke }) => isStroke);
        const others = judged.filter(({ isStroke }) => !isStroke);
        const having = (among: typeof judged, wanted: string | null) => among.filter(({ status }) => status === wanted).length;
        return {
            set: name,
            type,
            minutes: Number(minutes.toFixed(1)),
            strokes: strokes.length,
            'set aside': having(strokes, 'setAside'),
            'soft missed': having(strokes, null),
            'false counted': having(others, 'counted'),
            'false soft': having(others, 'soft'),
        };
    });
}

const { values, positionals } = parseArgs({ options: { write: { type: 'boolean' } }, allowPositionals: true });
if (positionals.length !== 1) {
    console.error('Usage: npm run fit -- [--write] FOLDER');
    process.exit(2);
}
const sets = await readSets(resolve(process.env.INIT_CWD ?? '.', positionals[0]));
const fitTo = (among: LabelledSet[]) => fitModel(among.flatMap(({ candidates }) => candidates));
// Sets from one source may hold the same people.
const isRelated = (a: LabelledSet, b: LabelledSet) => a === b || a.credits.some((credit) => b.credits.includes(credit));

console.log('Each set, judged by a fit to the sets from other sources:');
console.table(sets.flatMap((set) => figuresOf(set, fitTo(sets.filter((other) => !isRelated(set, other))))));
const model = fitTo(sets);
console.log('Judged by the fit to all of them:');
console.table(sets.flatMap((set) => figuresOf(set, model)));
console.log('Error in peak speed, in %, of strokes clipped on purpose:');
console.table(clippingErrors(sets));
if (values.write) writeFileSync(WEIGHTS_FILE, `${JSON.stringify(model, null, 4)}\n`);
