import { COUNTS_PER_DPS, COUNTS_PER_G, isClipped, MAX_GAP_MS, type Sample, SAMPLE_INTERVAL_MS } from '../sensor/sample';
import {
    addScaled,
    distance,
    inverse,
    length,
    mix,
    NO_ROTATION,
    RADIANS_PER_DEGREE,
    rotate,
    scale,
    turn,
    type Vector,
    ZERO,
} from './geometry';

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

/**
 * Tracks which way is up, after the idea of Laidig and Seel's VQF (2023). The gyro carries each acceleration into a frame
 * that barely moves, where a low-pass filter leaves gravity.
 */
export class VerticalTracker {
    private lastT = -Infinity;
    private orientation = NO_ROTATION;
    private gravity = ZERO;
    private gravityRate = ZERO;
    private averagedS = 0;
    private frameSlipped = false;
    private calmS = 0;

    private bias = ZERO;
    private biasLearntS = 0;
    private restS = 0;
    private usualGyro = ZERO;
    private usualAcceleration = ZERO;

    update(sample: Sample): void {
        const broken = sample.t - this.lastT > MAX_GAP_MS;
        const dt = (broken ? SAMPLE_INTERVAL_MS : sample.t - this.lastT) / 1000;
        this.lastT = sample.t;
        const gyro = scale([sample.gx, sample.gy, sample.gz], 1 / COUNTS_PER_DPS);
        const acceleration = scale([sample.ax, sample.ay, sample.az], 1 / COUNTS_PER_G);

        if (broken) {
            this.averagedS = this.restS = 0;
            this.usualGyro = gyro;
            this.usualAcceleration = acceleration;
        }
        this.learnBias(gyro, acceleration, dt);
        this.orientation = turn(this.orientation, scale(addScaled(gyro, this.bias, -1), dt * RADIANS_PER_DEGREE));

        // Rotation that was clipped or never received is lost for good, so start afresh at the next calm moment.
        if (broken || isClipped(sample)) this.frameSlipped = true;
        const calm = length(gyro) < CALM_DPS && Math.abs(length(acceleration) - 1) < CALM_G;
        this.calmS = calm && !broken ? this.calmS + dt : 0;
        if (this.frameSlipped && this.calmS >= CALM_AFTER_S) {
            this.frameSlipped = false;
            this.averagedS = 0;
        }
        this.smooth(rotate(this.orientation, acceleration), dt);
    }

    /** Up in the sensor's axes, or null when the accelerometer shows no gravity. */
    get up(): Vector | null {
        return length(this.gravity) < LEAST_GRAVITY_G ? null : rotate(inverse(this.orientation), this.gravity);
    }

    /** A plain mean until there is enough history, then a second-order Butterworth filter. */
    private smooth(acceleration: Vector, dt: number): void {
        if (this.averagedS < SMOOTHING_S) {
            this.averagedS += dt;
            this.gravity = mix(this.gravity, acceleration, dt / this.averagedS);
            this.gravityRate = ZERO;
            return;
        }
        const error = addScaled(acceleration, this.gravity, -1);
        this.gravityRate = mix(this.gravityRate, scale(error, 1 / SMOOTHING_S), (2 * dt) / SMOOTHING_S);
        this.gravity = addScaled(this.gravity, this.gravityRate, dt);
    }

    private learnBias(gyro: Vector, acceleration: Vector, dt: number): void {
        this.usualGyro = mix(this.usualGyro, gyro, dt / REST_SMOOTHING_S);
        this.usualAcceleration = mix(this.usualAcceleration, acceleration, dt / REST_SMOOTHING_S);
        const still =
            length(this.usualGyro) < MAX_BIAS_DPS &&
            distance(gyro, this.usualGyro) < REST_WOBBLE_DPS &&
            distance(acceleration, this.usualAcceleration) < REST_WOBBLE_G;
        this.restS = still ? this.restS + dt : 0;
        if (this.restS < REST_AFTER_S) return;
        this.biasLearntS = Math.min(BIAS_MEMORY_S, this.biasLearntS + dt);
        this.bias = mix(this.bias, this.usualGyro, dt / this.biasLearntS);
    }
}
