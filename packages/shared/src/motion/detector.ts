import type { EventStatus, Mount, SessionType } from '../contract';
import { isClipped, MAX_GAP_MS, type Sample } from '../sensor/sample';
import { describeMovement, type Features, LEAD_OUT_MS, withLeadOut } from './features';
import { degreesBetweenLines, type Vector } from './geometry';
import { between, eventStartOf, indexAt, type Movement, MovementFinder } from './movement';
import { speedKmh } from './speed';
import { isPlainStroke, reasonOf, statusOf } from './strokeScore';
import { measureSwing } from './swing';
import { SWING_BEFORE_MS } from './technique';
import { MIN_EVENT_MS } from './thresholds';
import type { Sighting, SightingListener } from './types';
import type { VerticalTracker } from './vertical';

/** Room for a swing's lead-in, the movement itself and its lead-out. */
const HISTORY_MS = SWING_BEFORE_MS + 3 * LEAD_OUT_MS;

interface Source {
    sensorId: string;
    mount: Mount;
    type: SessionType;
    vertical: VerticalTracker;
}

/** A movement that has ended, and waits for its lead-out. */
interface Candidate {
    movement: Movement;
    upAtPeak: Vector | null;
    features: Features;
    /** A plain stroke is counted at once. */
    counted: Sighting | null;
}

const round = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Finds and measures the movements of one sensor. The gap between events is applied later, across all sensors. */
export class MovementDetector {
    private history: Sample[] = [];
    private readonly finder = new MovementFinder();
    private upAtPeak: Vector | null = null;
    private readonly waiting: Candidate[] = [];
    private countedWhileOpen: Candidate | null = null;
    private lastT = -Infinity;
    private lastStrokeMs = -Infinity;

    constructor(
        private readonly source: Source,
        private readonly listener: SightingListener
    ) {}

    /** No later sighting or revision will start before this time. */
    get settledUntil(): number {
        return (this.waiting[0]?.movement ?? this.finder.open)?.startedAt ?? this.lastT;
    }

    push(sample: Sample): void {
        const { finder, waiting } = this;
        if (sample.t - this.lastT > MAX_GAP_MS) this.consider(finder.close());
        this.lastT = sample.t;
        this.history.push(sample);
        this.consider(finder.push(sample));
        if (finder.open?.peak === sample) this.upAtPeak = this.source.vertical.up;

        while (waiting.length && sample.t >= waiting[0].movement.peak.t + LEAD_OUT_MS) this.judge(waiting.splice(0, 1)[0]);
        if (sample.t - this.history[0].t > 2 * HISTORY_MS)
            this.history = this.history.slice(indexAt(this.history, sample.t - HISTORY_MS));
    }

    /** The sensor is lost. A plain stroke that has passed its peak counts now, but stays open, since the rest may still arrive. */
    countOpenStroke(): void {
        const { open: movement } = this.finder;
        if (!movement || this.countedWhileOpen?.movement === movement) return;
        if (movement.peak.t === this.lastT || this.lastT - (movement.triggeredAt ?? this.lastT) < MIN_EVENT_MS) return;
        this.countedWhileOpen = this.candidateOf(movement);
        this.countIfPlain(this.countedWhileOpen);
    }

    /** Ends any open movement at the last sample, and judges what waits by the samples so far. */
    finish(): void {
        this.consider(this.finder.close());
        for (const candidate of this.waiting.splice(0)) this.judge(candidate);
    }

    private consider(movement: Movement | null): void {
        const { type } = this.source;
        if (!movement) return;
        // A follow-through would only join its stroke's event, and waiting to judge it would hold that event's figures up.
        const followsStroke = this.waiting.some(({ counted }) => counted);
        if (movement.triggeredAt === null && (type !== 'batting' || followsStroke)) return;
        const candidate = this.candidateOf(movement);
        this.waiting.push(candidate);
        if (this.countedWhileOpen?.movement === movement) candidate.counted = this.countedWhileOpen.counted;
        this.countIfPlain(candidate);
    }

    private candidateOf(movement: Movement): Candidate {
        const features = describeMovement(this.history, movement, this.lastStrokeMs);
        return { movement, upAtPeak: this.upAtPeak, features, counted: null };
    }

    private countIfPlain(candidate: Candidate): void {
        const { movement, features, counted } = candidate;
        if (counted || movement.triggeredAt === null || !isPlainStroke(features, this.source.type)) return;
        candidate.counted = this.sightingOf(candidate, 'counted');
        this.listener.add(candidate.counted);
    }

    private judge(candidate: Candidate): void {
        const { history, source } = this;
        const { movement, upAtPeak, counted } = candidate;
        const features = withLeadOut(candidate.features, history, movement);
        const status = statusOf(features, source.type);
        if (!status) return;
        const seen = this.sightingOf({ ...candidate, features }, status);
        const sighting = { ...seen, ...measureSwing(history, seen, upAtPeak, source.type) };
        if (status === 'counted') this.lastStrokeMs = movement.endedAt;
        if (status === 'setAside') sighting.setAsideReason = reasonOf(features);
        if (counted) this.listener.revise(counted, sighting);
        else this.listener.add(sighting);
    }

    private sightingOf({ movement, upAtPeak, features }: Candidate, status: EventStatus): Sighting {
        const { sensorId, mount } = this.source;
        const { startedAt, endedAt, peak, peakDps } = movement;
        const t = eventStartOf(movement);
        return {
            t,
            peakAtMs: peak.t,
            durationMs: endedAt - t,
            peakAngularSpeedDps: round(peakDps, 1),
            // Left at four decimals, since rounding twice would show 56.549 as 56.6.
            peakSpeedKmh: round(speedKmh(peakDps, mount), 4),
            planeAngleDeg: upAtPeak && round(degreesBetweenLines([peak.gx, peak.gy, peak.gz], upAtPeak), 2),
            sensorId,
            mount,
            clipped: between(this.history, startedAt, endedAt).some(isClipped),
            status,
            heldG: features.swing.heldG,
        };
    }
}
