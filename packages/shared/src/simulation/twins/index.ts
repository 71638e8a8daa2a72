import type { SensorKind } from '../../sensor/drivers';
import { MovesenseTwin } from './movesense';
import { PolarTwin } from './polar';
import { ReferenceTwin } from './reference';
import type { MotionSource, Twin } from './twin';
import { WitMotionTwin } from './witmotion';

export * from './captureTwin';
export { type MotionSource, type Twin, TWIN_BATTERY_PERCENT } from './twin';

const TWINS: Record<SensorKind, new (motion: MotionSource) => Twin> = {
    reference: ReferenceTwin,
    witmotion: WitMotionTwin,
    polar: PolarTwin,
    movesense: MovesenseTwin,
};

/** A sensor of this kind as it leaves the factory. */
export const createTwin = (kind: SensorKind, motion: MotionSource): Twin => new TWINS[kind](motion);
