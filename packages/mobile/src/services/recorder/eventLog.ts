import { type EventStatus, LIMITS, type MotionEvent } from '@cricket/shared/contract';
import type { DetectedEvent } from '@cricket/shared/motion';
import { Tally } from '@cricket/shared/training';
import type { LiveSession } from './types';

interface Entry {
    /** The detector's key, for as long as it may revise the figures. */
    key: number | null;
    event: MotionEvent;
    correction?: EventStatus;
}

const isCorrectable = (event: MotionEvent) => event.detectedStatus !== 'setAside';

/** A session's events: the detector's figures, with the user's corrections on top. It holds only those that can still change. */
export class EventLog {
    /** Newest first. */
    private recent: Entry[];
    private readonly tally = new Tally();
    private lastTalliedCounted: MotionEvent | null = null;
    private nextIndex: number;
    private readonly changed = new Set<Entry>();

    constructor(
        stored: readonly MotionEvent[],
        private readonly newId: () => string
    ) {
        this.recent = stored.map((event) => ({ key: null, event })).reverse();
        this.nextIndex = stored.length;
        this.tallyFinalEvents();
    }

    /** Adds or revises an event. Returns null for one that falls outside the session's limits. */
    record({ key, ...figures }: DetectedEvent, final: boolean): { event: MotionEvent; newlyCounted: boolean } | null {
        let entry = this.recent.find((candidate) => candidate.key === key);
        const before = entry?.event;
        const index = before?.index ?? this.nextIndex;
        if (index >= LIMITS.sessionEvents || figures.peakAtMs >= LIMITS.sessionMs) return null;
        const event: MotionEvent = {
            ...figures,
            id: before?.id ?? this.newId(),
            index,
            status: entry?.correction ?? figures.status,
            detectedStatus: figures.status,
        };
        if (!entry) {
            this.recent.unshift((entry = { key, event }));
            this.nextIndex++;
        }
        entry.event = event;
        this.changed.add(entry);
        if (final) {
            entry.key = null;
            this.tallyFinalEvents();
        }
        return { event, newlyCounted: event.status === 'counted' && before?.status !== 'counted' };
    }

    correct(eventId: string, status: EventStatus): void {
        const entry = this.recent.find(({ event }) => event.id === eventId);
        if (!entry) return;
        entry.correction = status;
        entry.event = { ...entry.event, status };
        this.changed.add(entry);
    }

    summary(): Pick<LiveSession, 'totals' | 'lastCounted' | 'correctable'> {
        const events = this.recent.map(({ event }) => event);
        return {
            totals: this.tally.totalsWith(events),
            lastCounted: events.reduce(laterCounted, this.lastTalliedCounted),
            correctable: events.find(isCorrectable) ?? null,
        };
    }

    takeChanged(): MotionEvent[] {
        const events = [...this.changed].map(({ event }) => event);
        this.changed.clear();
        return events;
    }

    /** Tallies and forgets every final event but the newest, which the user may yet correct. */
    private tallyFinalEvents(): void {
        const newest = this.recent.find(({ key, event }) => key === null && isCorrectable(event));
        const canChange = (entry: Entry) => entry.key !== null || entry === newest;
        for (const { event } of this.recent.filter((entry) => !canChange(entry))) {
            this.tally.add(event);
            this.lastTalliedCounted = laterCounted(this.lastTalliedCounted, event);
        }
        this.recent = this.recent.filter(canChange);
    }
}

function laterCounted(latest: MotionEvent | null, event: MotionEvent): MotionEvent | null {
    return event.status === 'counted' && (!latest || event.index > latest.index) ? event : latest;
}
