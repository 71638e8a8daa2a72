import { UUID } from './fields';
import type { Corrections } from './sessionReplies';
import type { MotionEvent, SessionEdit } from './sessions';

/** The events with their corrected statuses. It is the same array if none changes. */
export function withStatuses(events: MotionEvent[], eventStatus: SessionEdit['eventStatus']): MotionEvent[] {
    const corrected = events.map((event) => {
        const status = eventStatus?.[event.id] ?? event.status;
        return status === event.status ? event : { ...event, status, detectedStatus: event.detectedStatus ?? event.status };
    });
    return corrected.some((event, index) => event !== events[index]) ? corrected : events;
}

/** One edit with the effect of both. An edit that carries `madeAt` has a time of its own, and must not be merged. */
export function mergeEdits(older: SessionEdit, newer: SessionEdit): SessionEdit {
    const given = Object.fromEntries(Object.entries(newer).filter(([, value]) => value !== undefined));
    const eventStatus = older.eventStatus && { ...older.eventStatus, ...newer.eventStatus };
    return { ...older, ...given, ...(eventStatus && { eventStatus }) };
}

/** A session's end, once its start has been moved to `newStart`. */
export const movedEnd = ({ startedAt, endedAt }: Record<'startedAt' | 'endedAt', string | Date>, newStart: string): Date =>
    new Date(Date.parse(newStart) + +new Date(endedAt) - +new Date(startedAt));

const FIELDS = ['type', 'startedAt', 'label', 'missedDeliveries'] as const;

type Values = Pick<SessionEdit, (typeof FIELDS)[number] | 'eventStatus'>;

function toValues(entries: [string, unknown][]): Values {
    const byEvent = entries.filter(([key]) => UUID.test(key));
    const fields = Object.fromEntries(entries.filter(([key]) => !UUID.test(key)));
    return byEvent.length ? ({ ...fields, eventStatus: Object.fromEntries(byEvent) } as Values) : fields;
}

/**
 * The part of an edit that takes effect, and the session's corrections after it.
 * A new edit always takes effect. One that carries `madeAt` is being sent again, and gives way to anything made since.
 */
export function applyCorrections(before: Corrections, edit: SessionEdit, now: number): Values & { corrections: Corrections } {
    const { eventStatus = {}, madeAt } = edit;
    const byEvent = Object.entries(eventStatus).map(([id, status]) => [id.toLowerCase(), status] as const);
    const made = madeAt ? Math.min(Date.parse(madeAt), now) : now;
    const madeText = new Date(made).toISOString();
    const corrections = { ...before };
    const applied: [string, unknown][] = [];
    for (const [field, value] of [...FIELDS.map((name) => [name, edit[name]] as const), ...byEvent]) {
        const previous = before[field] ? Date.parse(before[field].at) : 0;
        const at = madeAt ? made : Math.max(made, previous + 1);
        if (value === undefined || !(at > previous)) continue;
        corrections[field] = { value, at: at === made ? madeText : new Date(at).toISOString() };
        applied.push([field, value]);
    }
    return { ...toValues(applied), corrections };
}

/** The edits that would give `theirs` the corrections that only `ours` has. */
export function missingCorrections(ours: Corrections, theirs: Corrections): SessionEdit[] {
    return Object.entries(ours)
        .filter(([field, { at }]) => at > (theirs[field]?.at ?? ''))
        .map(([field, { value, at }]) => ({ ...toValues([[field, value]]), madeAt: at }));
}
