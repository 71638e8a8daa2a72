/** One reading, in the sensor's raw counts. `t` is in ms: the sensor's counter in a packet, session time once placed. */
export interface Sample {
    t: number;
    ax: number;
    ay: number;
    az: number;
    gx: number;
    gy: number;
    gz: number;
}

export type Reading = Omit<Sample, 't'>;

export const AXES = ['ax', 'ay', 'az', 'gx', 'gy', 'gz'] as const;
export const SAMPLE_INTERVAL_MS = 10;
export const COUNTS_PER_G = 2048;
export const COUNTS_PER_DPS = 16.4;
export const STANDARD_GRAVITY = 9.80665;
export const MIN_COUNT = -32768;
export const MAX_COUNT = 32767;
/** A longer silence breaks a movement in two. */
export const MAX_GAP_MS = 100;
export const LOST_AFTER_MS = 3000;

// Real gyros level off a little short of full scale.
export const CLIPPED_COUNT = 32700;

/** Room for this long of any sensor's samples. Drivers give about 100 a second, and none gives 200. */
export const samplesIn = (ms: number): number => Math.ceil((2 * ms) / SAMPLE_INTERVAL_MS);

export const angularSpeedDps = ({ gx, gy, gz }: Pick<Sample, 'gx' | 'gy' | 'gz'>): number =>
    Math.sqrt(gx * gx + gy * gy + gz * gz) / COUNTS_PER_DPS;

export const accelerationG = ({ ax, ay, az }: Reading): number => Math.sqrt(ax * ax + ay * ay + az * az) / COUNTS_PER_G;

export const isClipped = ({ gx, gy, gz }: Reading): boolean => Math.max(Math.abs(gx), Math.abs(gy), Math.abs(gz)) >= CLIPPED_COUNT;

/** The nearest value that the sensor could report. */
export const toCount = (value: number): number =>
    value >= MAX_COUNT ? MAX_COUNT : value <= MIN_COUNT ? MIN_COUNT : Math.round(value) | 0;
