import { type EventStatus, LIMITS, type MotionEvent } from '@cricket/shared/contract';
import type { DetectedEvent } from '@cricket/shared/motion';
import { sessionTotals } from '@cricket/shared/training';
import type { LiveSession } from './types';

/** A session's events: the detector's figures, with the user's corrections on top. */
export class EventLog {
    private readonly events: MotionEvent[];
    private readonly indexByKey = new Map<number, number>();
    private readonly corrections = new Map<number, EventStatus>();
    private readonly changed = new Set<number>();

    constructor(
        stored: readonly MotionEvent[],
        private readonly newId: () => string
    ) {
        this.events = [...stored];
    }

    /** Adds or revises an event. Returns null for one that falls outside the session's limits. */
    record({ key, ...figures }: DetectedEvent): { event: MotionEvent; newlyCounted: boolean } | null {
        const index = this.indexByKey.get(key) ?? this.events.length;
        if (index >= LIMITS.sessionEvents || figures.peakAtMs >= LIMITS.sessionMs) return null;
        const before: MotionEvent | undefined = this.events[index];
        const event: MotionEvent = {
            ...figures,
            id: before?.id ?? this.newId(),
            index,
            status: this.corrections.get(index) ?? figures.status,
            detectedStatus: figures.status,
        };
        this.indexByKey.set(key, index);
        this.events[index] = event;
        this.changed.add(index);
        return { event, newlyCounted: event.status === 'counted' && before?.status !== 'counted' };
    }

    correct(eventId: string, status: EventStatus): void {
        const index = this.events.findIndex((event) => event.id === eventId);
        if (index < 0) return;
        this.corrections.set(index, status);
        this.events[index] = { ...this.events[index], status };
        this.changed.add(index);
    }

    summary(): Pick<LiveSession, 'totals' | 'lastCounted' | 'correctable'> {
        const newestFirst = [...this.events].reverse();
        return {
            totals: sessionTotals(this.events),
            lastCounted: newestFirst.find((event) => event.status === 'counted') ?? null,
            correctable: newestFirst.find((event) => event.detectedStatus !== 'setAside') ?? null,
        };
    }

    takeChanged(): MotionEvent[] {
        const events = [...this.changed].map((index) => this.events[index]);
        this.changed.clear();
        return events;
    }
}
