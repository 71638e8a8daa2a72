import type { Features } from './features';

/** Footfalls jolt the accelerometer by more than this on average; a stance, a walk or a backlift by less. */
const RUNNING_JOLT_G = 0.5;
/** Taking back a counted event needs firmer evidence. */
const RUNNING_ON_JOLT_G = 0.6;
const RESTING_DPS = 30;

// A pumping arm stays under all three. Passing any one makes a stroke, even at the end of a run.
const ARM_SWING_DPS = 1150;
const ARM_SWING_SWEEP_DEG = 160;
const ARM_SWING_PULL_G = 3.2;
// The first stride out of a stand is weaker still.
const FIRST_STRIDE_SWEEP_DEG = 125;
const FIRST_STRIDE_PULL_G = 2.5;

// No arm comes over with less pull than this.
const DELIVERY_PULL_G = 1.5;
const MOVING_JOLT_G = 0.2;

// A backlift lacks the pull, and a bat tap the sweep.
const SOFT_SWEEP_DEG = 65;
const SOFT_PULL_G = 1.7;

const isFromRest = ({ leadInDps }: Features) => leadInDps !== null && leadInDps < RESTING_DPS;
const isInRun = (features: Features) => features.leadInG > RUNNING_JOLT_G && !isFromRest(features);

export const isRunningArm = (features: Features): boolean =>
    isInRun(features) &&
    features.peakDps < ARM_SWING_DPS &&
    features.sweepDeg < ARM_SWING_SWEEP_DEG &&
    features.pullG < ARM_SWING_PULL_G;

/** A turn of the wrist while on the move, as when easing out of a run: fast enough for the threshold, with no swing behind it. */
export const isWristFlick = (features: Features): boolean =>
    !isFromRest(features) &&
    features.leadInG > MOVING_JOLT_G &&
    features.peakDps < ARM_SWING_DPS &&
    features.pullG < DELIVERY_PULL_G;

export const isSoftShot = (features: Features): boolean =>
    !isInRun(features) && features.sweepDeg > SOFT_SWEEP_DEG && features.pullG > SOFT_PULL_G;

/** A run's first stride has no footfalls before it, so only what follows can tell it from a weak stroke. */
export const couldBeFirstStride = (features: Features): boolean =>
    !isFromRest(features) &&
    features.peakDps < ARM_SWING_DPS &&
    features.sweepDeg < FIRST_STRIDE_SWEEP_DEG &&
    features.pullG < FIRST_STRIDE_PULL_G;

export const ranOn = (after: { joltG: number; dps: number | null }): boolean =>
    after.joltG > RUNNING_ON_JOLT_G && (after.dps ?? 0) >= RESTING_DPS;
