import type { Mount, SessionType } from '../contract';
import { EVENT_GAP_MS } from './thresholds';
import type { DetectedEvent, Sighting, SightingListener } from './types';

const SAME_SWING_MS = 300;
/** More events than the longest backlog of packets can hold. */
const REMEMBERED_EVENTS = 32;
const MOUNT_PREFERENCE: Record<SessionType, Mount[]> = {
    batting: ['bat', 'wrist', 'forearm'],
    bowling: ['wrist', 'forearm', 'bat'],
};

/** An event that may still be revised, with everything seen of it. */
interface OpenEvent {
    key: number;
    sightings: Sighting[];
    reported: DetectedEvent | null;
}

const endOf = ({ t, durationMs }: Sighting) => t + durationMs;
const isCounted = ({ status }: Sighting) => status === 'counted';
/** A twirl of the wrist can be faster than the stroke beside it, but it lacks the pull. */
const vigourOf = ({ peakAngularSpeedDps, heldG = 1 }: Sighting) => peakAngularSpeedDps * Math.max(1, heldG);
const strongest = (sightings: Sighting[]) => sightings.reduce((a, b) => (vigourOf(b) > vigourOf(a) ? b : a));
const separation = (a: Sighting, b: Sighting) => Math.max(a.t - endOf(b), b.t - endOf(a));
const isSameSwing = (a: Sighting, b: Sighting) =>
    a === b || (a.sensorId !== b.sensorId && (separation(a, b) <= 0 || Math.abs(a.peakAtMs - b.peakAtMs) <= SAME_SWING_MS));

/** The sighting that the gap runs from: the first counted one, or else the strongest. */
function anchorOf({ sightings }: OpenEvent): Sighting {
    const counted = sightings.filter(isCounted);
    return counted.length ? counted.reduce((a, b) => (b.t < a.t ? b : a)) : strongest(sightings);
}

/** Makes one event of each swing, however many sensors saw it, and keeps the gap between events. */
export class EventMerger implements SightingListener {
    private open: OpenEvent[] = [];
    private readonly settled: OpenEvent[];
    private nextKey = 0;

    constructor(
        private readonly type: SessionType,
        private readonly onEvent: (event: DetectedEvent, final: boolean) => void,
        earlier: readonly Sighting[] = []
    ) {
        this.settled = earlier
            .slice(-REMEMBERED_EVENTS)
            .map((seen) => ({ key: this.nextKey++, sightings: [seen], reported: null }));
    }

    get hasOpenEvents(): boolean {
        return this.open.length > 0;
    }

    add(sighting: Sighting): void {
        if (this.settled.some((event) => this.repeats(sighting, event))) return;

        const related = this.open.filter((event) => this.belongs(sighting, event));
        const event = related.find(({ reported }) => reported) ?? related[0] ?? this.begin();
        // A stroke takes in the backlift or stride that was waiting to be reported before it.
        const absorbed = related.filter((other) => other !== event && !other.reported);
        event.sightings.push(...absorbed.flatMap(({ sightings }) => sightings), sighting);
        this.open = this.open.filter((other) => !absorbed.includes(other));

        // Only a counted event shows at once: anything less may yet turn out to be part of one.
        if (event.sightings.some(isCounted)) this.report(event);
    }

    revise(earlier: Sighting, sighting: Sighting): void {
        const event = this.open.find(({ sightings }) => sightings.includes(earlier));
        if (!event) return;
        event.sightings = event.sightings.map((seen) => (seen === earlier ? sighting : seen));
        if (sighting.status !== earlier.status) this.report(event);
    }

    /** Finalises the events that nothing starting at or after `time` could change. */
    settle(time: number): void {
        while (this.open.length && time >= endOf(anchorOf(this.open[0])) + EVENT_GAP_MS) {
            const [event] = this.open.splice(0, 1);
            if (this.settled.push(event) > REMEMBERED_EVENTS) this.settled.shift();
            this.onEvent(this.figuresOf(event), true);
        }
    }

    private report(event: OpenEvent): void {
        const figures = this.figuresOf(event);
        if (JSON.stringify(figures) === JSON.stringify(event.reported)) return;
        event.reported = figures;
        this.onEvent(figures, false);
    }

    private begin(): OpenEvent {
        const event = { key: this.nextKey++, sightings: [], reported: null };
        this.open.push(event);
        return event;
    }

    /** A sensor that catches up late reports swings that are already final. Only counting one that was not is news. */
    private repeats(sighting: Sighting, settled: OpenEvent): boolean {
        return (!isCounted(sighting) || settled.sightings.some(isCounted)) && this.belongs(sighting, settled);
    }

    private belongs(sighting: Sighting, event: OpenEvent): boolean {
        if (event.sightings.some((seen) => isSameSwing(seen, sighting))) return true;
        const anchor = anchorOf(event);
        if (anchor.status === 'setAside' || (sighting.status === 'setAside' && !isCounted(anchor))) return false;
        return separation(anchor, sighting) < EVENT_GAP_MS;
    }

    private figuresOf({ key, sightings }: OpenEvent): DetectedEvent {
        const counted = sightings.filter(isCounted);
        const stroke = strongest(counted.length ? counted : sightings);
        const rank = ({ mount }: Sighting) => MOUNT_PREFERENCE[this.type].indexOf(mount);
        const views = sightings.filter((seen) => isSameSwing(seen, stroke));
        const bestRank = Math.min(...views.map(rank));
        const { heldG, setAsideReason, ...figures } = strongest(views.filter((seen) => rank(seen) === bestRank));
        return { ...figures, status: stroke.status, ...(stroke.setAsideReason && { setAsideReason: stroke.setAsideReason }), key };
    }
}
