import { type Features, inputsOf, isInRun, type StrokeModel, type View, viewOf, VIEWS, type Weights } from '@cricket/shared/motion';
import type { Candidate } from './candidates';

/** Strong enough that no feature can rest on one person's habits. */
const RIDGE = 0.004;
/** More than a runner's arm feels. */
const FIRM_STROKE_G = 3.5;
/** Strokes up to this speed show what a soft one is like. */
const GENTLE_DPS = 900;
const STEPS = 1500;
const STEP_SIZE = 1;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const hiding = (features: Features, view: View): Features => ({
    ...features,
    leadIn: view === 'withLeadIn' || view === 'whole' ? features.leadIn : null,
    leadOut: view === 'withLeadOut' || view === 'whole' ? features.leadOut : null,
});

/** Strokes and other movement weigh the same in all, and a large set by the square root of its size. */
function sharesOf(candidates: Candidate[]): number[] {
    const kindOf = ({ set, isStroke, features }: Candidate) => `${set} ${isStroke} ${features.triggered}`;
    const sizes = new Map<string, number>();
    for (const kind of candidates.map(kindOf)) sizes.set(kind, (sizes.get(kind) ?? 0) + 1);
    const shares = candidates.map((candidate) => (sizes.get(kindOf(candidate)) ?? 1) ** -0.5);
    const totals = [false, true].map((label) => sum(shares.filter((_, i) => candidates[i].isStroke === label)));
    return shares.map((share, i) => share / 2 / totals[+candidates[i].isStroke]);
}

/** Weighted ridge logistic regression, by gradient descent on standardised inputs. */
function fitView(all: Candidate[], view: View): Weights {
    const candidates = all.filter(({ features }) => viewOf(hiding(features, view)) === view);
    if (new Set(candidates.map(({ isStroke }) => isStroke)).size < 2)
        throw new Error('The recordings need both strokes and other movement, with a second or more around them.');
    const rows = candidates.map(({ features }) => inputsOf(hiding(features, view)));
    const columns = rows[0].map(([name], j) => {
        const values = rows.map((row) => row[j][1]);
        const mean = sum(values) / values.length;
        return { name, mean, spread: Math.max(0.01, Math.sqrt(sum(values.map((value) => (value - mean) ** 2)) / values.length)) };
    });
    const inputs = rows.map((row) => [1, ...columns.map(({ mean, spread }, j) => (row[j][1] - mean) / spread)]);
    const shares = sharesOf(candidates);

    const weights = inputs[0].map(() => 0);
    for (let step = 0; step < STEPS; step++) {
        const slope = weights.map((weight, j) => (j ? RIDGE * weight : 0));
        inputs.forEach((input, i) => {
            const score = input.reduce((total, value, j) => total + value * weights[j], 0);
            const miss = shares[i] * (1 / (1 + Math.exp(-score)) - +candidates[i].isStroke);
            for (let j = 0; j < input.length; j++) slope[j] += miss * input[j];
        });
        slope.forEach((value, j) => (weights[j] -= STEP_SIZE * value));
        // More swing is never against a stroke, nor are calmer surroundings. Left free, the fit learns each set's quirks.
        columns.forEach(({ name }, j) => (weights[j + 1] = (name.startsWith('lead') ? Math.min : Math.max)(0, weights[j + 1])));
    }

    const rounded = (value: number) => Number(value.toFixed(3));
    const slopes = columns.map(({ spread }, j) => weights[j + 1] / spread);
    return {
        bias: rounded(weights[0] - sum(columns.map(({ mean }, j) => mean * slopes[j]))),
        ...Object.fromEntries(columns.map(({ name }, j) => [name, rounded(slopes[j])])),
    };
}

const fitViews = (candidates: Candidate[]) =>
    Object.fromEntries(VIEWS.map((view) => [view, fitView(candidates, view)])) as Record<View, Weights>;

/** Bowlers run in and batters run off, and few recordings show it. So firm strokes are also put among a runner's footfalls. */
function inRuns(fast: Candidate[]): Candidate[] {
    const runs = fast.filter(({ isStroke, features }) => !isStroke && isInRun(features) && viewOf(features) === 'whole');
    if (runs.length === 0) return [];
    return fast
        .filter(({ isStroke, features }) => isStroke && features.swing.heldG >= FIRM_STROKE_G)
        .map((stroke, i) => {
            const { leadIn, leadOut } = runs[i % runs.length].features;
            return { ...stroke, set: 'in a run', features: { ...stroke.features, leadIn, leadOut } };
        });
}

export function fitModel(candidates: Candidate[]): StrokeModel {
    const fast = candidates.filter(({ features }) => features.triggered);
    const softStrokes = candidates.filter(({ isStroke, features }) => isStroke && !features.triggered);
    const gentle = candidates.filter(({ isStroke, peakDps, features }) => (isStroke ? peakDps < GENTLE_DPS : !features.triggered));
    return { fast: fitViews([...fast, ...softStrokes, ...inRuns(fast)]), soft: fitViews(gentle) };
}
