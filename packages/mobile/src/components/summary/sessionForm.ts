import { type Session, type SessionEdit, sessionEditSchema, type SessionType } from '@cricket/shared/contract';
import { DAY_MS, dayOfDate, localDay, shortOvers } from '@cricket/shared/training';
import { isTypedIn } from '../history/sessionText';
import { dayField, readSpell, spellField } from '../overs/sheet';

export interface SessionValues {
    type?: SessionType;
    label?: string;
    day: string;
    /** Only of a spell that was typed in. */
    overs?: string;
}

export const sessionFormSchema = (today: string) =>
    sessionEditSchema.pick(['type', 'label']).shape({
        day: dayField(today),
        overs: spellField().test(
            'some',
            'Enter the overs, or delete the spell',
            (typed) => typed === undefined || readSpell(typed).balls !== 0
        ),
    });

export const toSessionForm = (session: Session): SessionValues => ({
    type: session.type,
    label: session.label,
    day: localDay(session.startedAt, session.utcOffsetMin),
    overs: isTypedIn(session) ? shortOvers(session.missedDeliveries) : undefined,
});

/** The day that the session had before a clock was judged wrong, if it could be the true one. */
export function dayBeforeMove({ movedFrom, utcOffsetMin }: Session, nowMs: number): string | null {
    return movedFrom && Date.parse(movedFrom) <= nowMs ? localDay(movedFrom, utcOffsetMin) : null;
}

/** It keeps its time of day, or gets back the one that it was first sent with. */
function startOn(day: string, session: Session, nowMs: number): string {
    const from = (day === dayBeforeMove(session, nowMs) && session.movedFrom) || session.startedAt;
    const days = dayOfDate(day) - dayOfDate(localDay(from, session.utcOffsetMin));
    return new Date(Math.min(Date.parse(from) + days * DAY_MS, nowMs)).toISOString();
}

/** Only what the user changed, so that changes made on another phone stand. */
export function toSessionEdit({ type, label, day, overs }: SessionValues, session: Session, nowMs: number): SessionEdit {
    const before = toSessionForm(session);
    return {
        ...(type !== before.type && { type }),
        ...(label !== before.label && { label }),
        ...(day !== before.day && { startedAt: startOn(day, session, nowMs) }),
        ...(overs !== before.overs && { missedDeliveries: readSpell(overs).balls }),
    };
}
