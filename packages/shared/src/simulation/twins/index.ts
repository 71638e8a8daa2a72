import type { SensorKind } from '../../sensor/drivers';
import { ReferenceTwin } from './reference';
import type { MotionSource, Twin } from './twin';

export { type MotionSource, type Twin, TWIN_BATTERY_PERCENT, type TwinService } from './twin';

const TWINS: Record<SensorKind, new (motion: MotionSource) => Twin> = { reference: ReferenceTwin };

/** A sensor of this kind as it leaves the factory. */
export const createTwin = (kind: SensorKind, motion: MotionSource): Twin => new TWINS[kind](motion);
