import type { Mount } from '../contract';
import { RADIANS_PER_DEGREE } from './geometry';

const RADIUS_M: Record<Mount, number> = { bat: 0.75, wrist: 0.75, forearm: 0.65 };
const KMH_PER_METRE_PER_SECOND = 3.6;

export const speedKmh = (angularSpeedDps: number, mount: Mount): number =>
    angularSpeedDps * RADIANS_PER_DEGREE * RADIUS_M[mount] * KMH_PER_METRE_PER_SECOND;
