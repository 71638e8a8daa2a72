import type { Corrections } from './sessionReplies';
import type { SessionEdit } from './sessions';

type Values = Pick<SessionEdit, 'label' | 'missedDeliveries' | 'eventStatus'>;

function toValues(entries: [string, unknown][]): Values {
    const { label, missedDeliveries, ...eventStatus } = Object.fromEntries(entries);
    return { label, missedDeliveries, eventStatus: Object.keys(eventStatus).length ? eventStatus : undefined } as Values;
}

/**
 * The part of an edit that takes effect, and the session's corrections after it.
 * A new edit always takes effect. One that carries `madeAt` is being sent again, and gives way to anything made since.
 */
export function applyCorrections(before: Corrections, edit: SessionEdit, now: number): Values & { corrections: Corrections } {
    const { label, missedDeliveries, eventStatus = {}, madeAt } = edit;
    const byEvent = Object.entries(eventStatus).map(([id, status]) => [id.toLowerCase(), status] as const);
    const corrections = { ...before };
    const applied: [string, unknown][] = [];
    for (const [field, value] of [['label', label], ['missedDeliveries', missedDeliveries], ...byEvent] as const) {
        const previous = Date.parse(before[field]?.at) || 0;
        const at = madeAt ? Math.min(Date.parse(madeAt), now) : Math.max(now, previous + 1);
        if (value === undefined || !(at > previous)) continue;
        corrections[field] = { value, at: new Date(at).toISOString() };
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
