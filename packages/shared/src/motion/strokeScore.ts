// Tells strokes from other movement, by a logistic regression on the logarithms of a movement's features.
import type { EventStatus, SessionType, SetAsideReason } from '../contract';
import type { Features, LeadInFeatures, LeadOutFeatures, SwingFeatures } from './features';
import fitted from './strokeWeights.json';

export type FeatureName = keyof (SwingFeatures & LeadInFeatures & LeadOutFeatures);
export type Weights = { bias: number } & Partial<Record<FeatureName, number>>;

/** Each view has its own weights, so that a missing lead-in or lead-out is evidence of nothing. */
export const VIEWS = ['swing', 'withLeadIn', 'withLeadOut', 'whole'] as const;
export type View = (typeof VIEWS)[number];
/** A fast stroke is told from a runner's arm, and a soft one from everyday movement, so each has its own weights too. */
export type StrokeModel = Record<'fast' | 'soft', Record<View, Weights>>;

/** Smaller values count as this, so that noise and a walker's footfalls weigh nothing. */
const FLOORS: Record<FeatureName, number> = {
    travelDeg: 0,
    pullG: 0.1,
    heldG: 0.1,
    topG: 1,
    leadInKnockG: 1,
    leadInFootfallG: 0.3,
    leadOutJoltG: 1.5,
    leadOutFootfallG: 0.2,
};

/** The log-odds that an event needs. A missed delivery hides workload, so in doubt it counts. */
const COUNTS_FROM: Record<SessionType, number> = { batting: -0.7, bowling: -1 };
const SOFT_FROM = 1.5;
/** Before its lead-out is known, an event needs this much more, so that the count is seldom taken back. */
const EARLY_MARGIN = 1.5;
/** And this much more beside a run. A real stroke that comes out of one is never gentle; a batter may run off after any. */
const RUNNING_MARGIN = { before: 3, after: 1.5 };
const RUNNING_FOOTFALL_G = 0.45;
const KNOCK_G = 3;

export const viewOf = ({ leadIn, leadOut }: Features): View => VIEWS[(leadIn ? 1 : 0) + (leadOut ? 2 : 0)];

export const inputsOf = ({ swing, leadIn, leadOut }: Features): [FeatureName, number][] =>
    (Object.entries({ ...swing, ...leadIn, ...leadOut }) as [FeatureName, number][]).map(([name, value]) => [
        name,
        Math.log(Math.max(value, FLOORS[name])),
    ]);

function strokeScore(features: Features, model: StrokeModel = fitted): number {
    const weights = model[features.triggered ? 'fast' : 'soft'][viewOf(features)];
    return inputsOf(features).reduce((score, [name, input]) => score + (weights[name] ?? 0) * input, weights.bias);
}

const ranBefore = ({ leadIn }: Features) => (leadIn?.leadInFootfallG ?? 0) > RUNNING_FOOTFALL_G;
const ranAfter = ({ leadOut }: Features) => (leadOut?.leadOutFootfallG ?? 0) > RUNNING_FOOTFALL_G;
export const isInRun = (features: Features): boolean => ranBefore(features) || ranAfter(features);

function scoreNeeded(features: Features, type: SessionType): number {
    const margin = ranBefore(features) ? RUNNING_MARGIN.before : ranAfter(features) ? RUNNING_MARGIN.after : 0;
    return (features.triggered ? COUNTS_FROM[type] : SOFT_FROM) + margin;
}

/** Whether a movement that passed the threshold rule can be counted as it ends, without waiting for what follows. */
export const isPlainStroke = (features: Features, type: SessionType): boolean =>
    features.restsBefore || strokeScore(features) >= scoreNeeded(features, type) + EARLY_MARGIN;

/** Null for a movement under the start threshold that is no soft shot. A clean burst from rest always counts. */
export function statusOf(features: Features, type: SessionType, model?: StrokeModel): EventStatus | null {
    const isStroke = strokeScore(features, model) >= scoreNeeded(features, type);
    if (!features.triggered) return isStroke ? 'soft' : null;
    return isStroke || (features.restsBefore && features.restsAfter) ? 'counted' : 'setAside';
}

export function reasonOf(features: Features): SetAsideReason {
    if (isInRun(features)) return 'running';
    return Math.max(features.leadIn?.leadInKnockG ?? 0, features.leadOut?.leadOutJoltG ?? 0) > KNOCK_G ? 'knocks' : 'noSwing';
}
