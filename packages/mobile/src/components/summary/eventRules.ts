import type { EventStatus, MotionEvent, Session, SetAsideReason } from '@cricket/shared/contract';

export interface NumberedEvent {
    event: MotionEvent;
    /** Its place among the counted events, or null when it does not count. */
    number: number | null;
}

interface EventBar {
    label: string;
    value: number;
    /** The place of the value that it shows, or else of its first. */
    index: number;
}

export function numberEvents(events: readonly MotionEvent[]): NumberedEvent[] {
    let counted = 0;
    return events.map((event) => ({ event, number: event.status === 'counted' ? ++counted : null }));
}

export function swingTitle({ type, eventCount }: Pick<Session, 'type' | 'eventCount'>, { event, number }: NumberedEvent): string {
    if (number) return `${type === 'batting' ? 'Shot' : 'Ball'} ${number} of ${eventCount}`;
    return event.status === 'soft' ? 'Soft shot' : 'Set aside';
}

/** What one tap makes of an event. A soft shot comes back soft; anything else comes back counted. */
export function toggledStatus({ status, detectedStatus }: Pick<MotionEvent, 'status' | 'detectedStatus'>): EventStatus {
    if (status !== 'setAside') return 'setAside';
    return detectedStatus === 'soft' ? 'soft' : 'counted';
}

const REASON_WORDS: Record<SetAsideReason, string> = { running: 'Running', knocks: 'Among knocks', noSwing: 'Too little swing' };

/** Why the detector set an event aside. Null when the user did, or when no reason was stored. */
export const detectorsReason = ({ setAsideReason }: Pick<MotionEvent, 'setAsideReason'>): string | null =>
    setAsideReason ? REASON_WORDS[setAsideReason] : null;

/** Joins neighbours so that a long session fits the chart. Each bar is labelled with the number of its first event. */
export function toBars(values: readonly (number | null)[], mostBars: number, combine: (group: number[]) => number) {
    const perBar = Math.max(1, Math.ceil(values.length / mostBars));
    const bars: EventBar[] = [];
    for (let start = 0; start < values.length; start += perBar) {
        const group = values.slice(start, start + perBar);
        const known = group.filter((value) => value !== null);
        if (!known.length) continue;
        const value = combine(known);
        bars.push({ label: String(start + 1), value, index: start + Math.max(0, group.indexOf(value)) });
    }
    return { bars, perBar };
}
