import type { EventStatus, Mount, SessionType } from '../contract';
import { angularSpeedDps, isClipped, MAX_GAP_MS, type Sample } from '../sensor/sample';
import { couldBeFirstStride, isRunningArm, isSoftShot, isWristFlick, ranOn } from './classify';
import { describeLeadOut, describeMovement, type Features, LEAD_OUT_MS } from './features';
import { degreesBetweenLines, type Vector } from './geometry';
import { speedKmh } from './speed';
import { END_THRESHOLD_DPS, MIN_EVENT_MS, START_THRESHOLD_DPS } from './thresholds';
import type { Sighting, SightingListener } from './types';
import type { VerticalTracker } from './vertical';

const HISTORY_SAMPLES = 1000;

/** A spell at or above the end threshold. */
interface Movement {
    startedAt: number;
    /** When it first passed the start threshold. */
    triggeredAt: number | null;
    peak: Sample;
    peakDps: number;
    upAtPeak: Vector | null;
    clipped: boolean;
}

interface Source {
    sensorId: string;
    mount: Mount;
    type: SessionType;
    vertical: VerticalTracker;
}

const round = (value: number, decimals: number) => Number(value.toFixed(decimals));

function statusOf(features: Features, triggered: boolean, type: SessionType): EventStatus | null {
    if (triggered) return isRunningArm(features) || (type === 'bowling' && isWristFlick(features)) ? 'setAside' : 'counted';
    return isSoftShot(features) ? 'soft' : null;
}

/** Finds and measures the movements of one sensor. The gap between events is applied later, across all sensors. */
export class MovementDetector {
    private history: Sample[] = [];
    private movement: Movement | null = null;
    private readonly doubtful: Sighting[] = [];
    private lastT = -Infinity;

    constructor(
        private readonly source: Source,
        private readonly listener: SightingListener
    ) {}

    /** No later sighting will start before this time. */
    get settledUntil(): number {
        return this.movement?.startedAt ?? this.lastT;
    }

    push(sample: Sample): void {
        if (sample.t - this.lastT > MAX_GAP_MS) this.close();
        this.lastT = sample.t;
        this.history.push(sample);
        if (this.history.length > HISTORY_SAMPLES) this.history = this.history.slice(-HISTORY_SAMPLES / 2);
        this.reviewDoubtful();

        const dps = angularSpeedDps(sample);
        if (dps < END_THRESHOLD_DPS) return this.close();
        this.movement ??= { startedAt: sample.t, triggeredAt: null, peak: sample, peakDps: 0, upAtPeak: null, clipped: false };
        const { movement } = this;
        if (dps > START_THRESHOLD_DPS) movement.triggeredAt ??= sample.t;
        movement.clipped ||= isClipped(sample);
        if (dps > movement.peakDps) {
            movement.peak = sample;
            movement.peakDps = dps;
            movement.upAtPeak = this.source.vertical.up;
        }
    }

    /** The sensor is lost. A movement that has yet to count or to peak stays open, since the rest may still arrive. */
    closeIfMeasured(): void {
        const { movement, lastT } = this;
        if (movement && movement.peak.t < lastT && lastT - (movement.triggeredAt ?? lastT) >= MIN_EVENT_MS) this.close();
    }

    /** Ends any open movement at the last sample. */
    close(): void {
        const { movement } = this;
        if (!movement) return;
        this.movement = null;
        const t = movement.triggeredAt ?? movement.startedAt;
        const durationMs = this.lastT - t;
        const triggered = movement.triggeredAt !== null;
        if (durationMs < MIN_EVENT_MS || (!triggered && this.source.type !== 'batting')) return;
        const features = describeMovement(this.history, movement.peak.t, movement.peakDps);
        const status = statusOf(features, triggered, this.source.type);
        if (!status) return;

        const { sensorId, mount } = this.source;
        const { peak, peakDps, upAtPeak, clipped } = movement;
        const sighting: Sighting = {
            t,
            peakAtMs: peak.t,
            durationMs,
            peakAngularSpeedDps: round(peakDps, 1),
            // Left at four decimals, since rounding twice would show 56.549 as 56.6.
            peakSpeedKmh: round(speedKmh(peakDps, mount), 4),
            planeAngleDeg: upAtPeak && round(degreesBetweenLines([peak.gx, peak.gy, peak.gz], upAtPeak), 2),
            sensorId,
            mount,
            clipped,
            status,
        };
        if (status !== 'setAside' && couldBeFirstStride(features)) this.doubtful.push(sighting);
        this.listener.add(sighting);
    }

    private reviewDoubtful(): void {
        while (this.doubtful.length && this.lastT >= this.doubtful[0].peakAtMs + LEAD_OUT_MS) {
            const [sighting] = this.doubtful.splice(0, 1);
            if (ranOn(describeLeadOut(this.history, sighting.peakAtMs))) this.listener.wasStride(sighting);
        }
    }
}
