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

/** It is on the board, or was until the user set it aside. A soft shot never is. */
const isCorrectable = ({ event, correction }: Entry) =>
    event.status === 'counted' ||
    (event.status === 'setAside' && (event.detectedStatus === 'counted' || correction === 'setAside'));

const newestFirst = (a: MotionEvent, b: MotionEvent) => b.index - a.index;

/** A session's events: the detector's figures, with the user's corrections on top. It holds only those that can still change. */
export class EventLog {
    /** Newest first. */
    private recent: Entry[];
    private setAside: readonly MotionEvent[] = [];
    private readonly talliedSpeedsKmh: number[] = [];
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

    /** Adds or revises an event. Returns null for one that falls outside the session's limits. `gapsMs` went unrecorded so far. */
    record(
        { key, ...figures }: DetectedEvent,
        final: boolean,
        gapsMs: number
    ): { event: MotionEvent; newlyCounted: boolean } | null {
        let entry = this.recent.find((candidate) => candidate.key === key);
        const before = entry?.event;
        const index = before?.index ?? this.nextIndex;
        if (index >= LIMITS.sessionEvents || figures.peakAtMs >= LIMITS.sessionMs) return null;
        // A gap that opens before the figures are final comes after the event.
        const gapsBeforeMs = before ? before.t - (before.clockMs ?? before.t) : Math.round(gapsMs);
        const event: MotionEvent = {
            ...figures,
            ...(gapsBeforeMs > 0 && { clockMs: Math.max(0, figures.t - gapsBeforeMs) }),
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
        const entry = this.recent.find(({ event }) => event.id === eventId) ?? this.takeSetAside(eventId);
        if (!entry) return;
        entry.correction = status;
        entry.event = { ...entry.event, status };
        this.changed.add(entry);
        this.tallyFinalEvents();
    }

    summary(): Pick<LiveSession, 'totals' | 'lastCounted' | 'correctable' | 'setAside' | 'countedSpeedsKmh'> {
        const events = this.recent.map(({ event }) => event);
        return {
            totals: this.tally.totalsWith(events),
            lastCounted: events.reduce(laterCounted, this.lastTalliedCounted),
            correctable: this.recent.find(isCorrectable)?.event ?? null,
            setAside: this.setAside,
            countedSpeedsKmh: this.talliedSpeedsKmh.concat(
                events.flatMap(({ status, peakSpeedKmh }) => (status === 'counted' ? peakSpeedKmh : []))
            ),
        };
    }

    takeChanged(): MotionEvent[] {
        const events = [...this.changed].map(({ event }) => event);
        this.changed.clear();
        return events;
    }

    private takeSetAside(eventId: string): Entry | undefined {
        const event = this.setAside.find(({ id }) => id === eventId);
        if (!event) return undefined;
        const entry = { key: null, event };
        this.setAside = this.setAside.filter((other) => other !== event);
        this.recent = [...this.recent, entry].sort((a, b) => newestFirst(a.event, b.event));
        return entry;
    }

    /** Tallies and forgets every final event but those that the user may yet correct: the newest, and any set aside. */
    private tallyFinalEvents(): void {
        const newest = this.recent.find((entry) => entry.key === null && isCorrectable(entry));
        const canChange = (entry: Entry) => entry.key !== null || entry === newest;
        const done = this.recent.filter((entry) => !canChange(entry)).map(({ event }) => event);
        const setAside = done.filter(({ status }) => status === 'setAside');
        if (setAside.length) this.setAside = [...setAside, ...this.setAside].sort(newestFirst);
        for (const event of done) {
            this.tally.add(event);
            if (event.status === 'counted') this.talliedSpeedsKmh.push(event.peakSpeedKmh);
            this.lastTalliedCounted = laterCounted(this.lastTalliedCounted, event);
        }
        this.recent = this.recent.filter(canChange);
    }
}

function laterCounted(latest: MotionEvent | null, event: MotionEvent): MotionEvent | null {
    return event.status === 'counted' && (!latest || event.index > latest.index) ? event : latest;
}
