import {
    accelerationG,
    angularSpeedDps,
    COUNTS_PER_DPS,
    COUNTS_PER_G,
    isClipped,
    MAX_GAP_MS,
    type Sample,
    SAMPLE_INTERVAL_MS,
} from '../sensor/sample';
import { inverse, length, NO_ROTATION, RADIANS_PER_DEGREE, rotate, turn, type Vector } from './geometry';

/** Over this long, a hand's own accelerations cancel and gravity remains. */
const SMOOTHING_S = 3;
const LEAST_GRAVITY_G = 0.1;

const REST_SMOOTHING_S = 0.5;
const REST_WOBBLE_DPS = 2;
const REST_WOBBLE_G = 0.05;
const REST_AFTER_S = 1.5;
const MAX_BIAS_DPS = 5;
const BIAS_MEMORY_S = 10;

const CALM_DPS = 100;
const CALM_G = 0.15;
const CALM_AFTER_S = 0.1;

/** A low-pass filter on three axes. It works in place, because a vector made for each step is slow without a JIT. */
class Average {
    x = 0;
    y = 0;
    z = 0;

    /** A share of 1 starts afresh. */
    take(x: number, y: number, z: number, share: number): void {
        this.x += share * (x - this.x);
        this.y += share * (y - this.y);
        this.z += share * (z - this.z);
    }

    isWithin(distance: number, x: number, y: number, z: number): boolean {
        const dx = x - this.x;
        const dy = y - this.y;
        const dz = z - this.z;
        return dx * dx + dy * dy + dz * dz < distance * distance;
    }
}

/**
 * Tracks which way is up, after the idea of Laidig and Seel's VQF (2023). The gyro carries each acceleration into a frame
 * that barely moves, where a low-pass filter leaves gravity.
 */
export class VerticalTracker {
    private lastT = -Infinity;
    private orientation = NO_ROTATION;
    private readonly gravity = new Average();
    private readonly gravityRate = new Average();
    private averagedS = 0;
    private frameSlipped = false;
    private calmS = 0;

    // In the sensor's counts.
    private readonly bias = new Average();
    private readonly usualGyro = new Average();
    private readonly usualAcceleration = new Average();
    private biasLearntS = 0;
    private restS = 0;

    update(sample: Sample): void {
        const { t, ax, ay, az, gx, gy, gz } = sample;
        const broken = t - this.lastT > MAX_GAP_MS;
        const dt = (broken ? SAMPLE_INTERVAL_MS : t - this.lastT) / 1000;
        this.lastT = t;

        if (broken) this.averagedS = this.restS = 0;
        this.learnBias(sample, dt, broken);
        const { bias } = this;
        const radians = (dt * RADIANS_PER_DEGREE) / COUNTS_PER_DPS;
        this.orientation = turn(this.orientation, [(gx - bias.x) * radians, (gy - bias.y) * radians, (gz - bias.z) * radians]);

        // Rotation that was clipped or never received is lost for good, so start afresh at the next calm moment.
        if (broken || isClipped(sample)) this.frameSlipped = true;
        const calm = angularSpeedDps(sample) < CALM_DPS && Math.abs(accelerationG(sample) - 1) < CALM_G;
        this.calmS = calm && !broken ? this.calmS + dt : 0;
        if (this.frameSlipped && this.calmS >= CALM_AFTER_S) {
            this.frameSlipped = false;
            this.averagedS = 0;
        }
        this.smooth(rotate(this.orientation, [ax, ay, az]), dt);
    }

    /** Up in the sensor's axes, or null when the accelerometer shows no gravity. */
    get up(): Vector | null {
        const gravity: Vector = [this.gravity.x, this.gravity.y, this.gravity.z];
        return length(gravity) < LEAST_GRAVITY_G * COUNTS_PER_G ? null : rotate(inverse(this.orientation), gravity);
    }

    /** A plain mean until there is enough history, then a second-order Butterworth filter. */
    private smooth(acceleration: Vector, dt: number): void {
        const { gravity, gravityRate: rate } = this;
        if (this.averagedS < SMOOTHING_S) {
            this.averagedS += dt;
            gravity.take(acceleration[0], acceleration[1], acceleration[2], dt / this.averagedS);
            rate.take(0, 0, 0, 1);
            return;
        }
        const step = dt / SMOOTHING_S;
        rate.take(acceleration[0] - gravity.x, acceleration[1] - gravity.y, acceleration[2] - gravity.z, 2 * step);
        gravity.x += step * rate.x;
        gravity.y += step * rate.y;
        gravity.z += step * rate.z;
    }

    private learnBias({ ax, ay, az, gx, gy, gz }: Sample, dt: number, afresh: boolean): void {
        const { usualGyro, usualAcceleration } = this;
        const share = afresh ? 1 : dt / REST_SMOOTHING_S;
        usualGyro.take(gx, gy, gz, share);
        usualAcceleration.take(ax, ay, az, share);
        const still =
            usualGyro.isWithin(MAX_BIAS_DPS * COUNTS_PER_DPS, 0, 0, 0) &&
            usualGyro.isWithin(REST_WOBBLE_DPS * COUNTS_PER_DPS, gx, gy, gz) &&
            usualAcceleration.isWithin(REST_WOBBLE_G * COUNTS_PER_G, ax, ay, az);
        this.restS = still ? this.restS + dt : 0;
        if (this.restS < REST_AFTER_S) return;
        this.biasLearntS = Math.min(BIAS_MEMORY_S, this.biasLearntS + dt);
        this.bias.take(usualGyro.x, usualGyro.y, usualGyro.z, dt / this.biasLearntS);
    }
}
