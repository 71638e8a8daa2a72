import type { MotionEvent, Session, SessionType } from '@cricket/shared/contract';
import { oversText } from '@cricket/shared/training';
import moment from 'moment';

export const TYPE_WORDS = {
    batting: { name: 'Batting', one: 'shot', many: 'shots', heading: 'Shots', speed: 'Bat speed', reject: 'Not a shot' },
    bowling: {
        name: 'Bowling',
        one: 'delivery',
        many: 'deliveries',
        heading: 'Deliveries',
        speed: 'Arm speed',
        reject: 'Not a ball',
    },
} satisfies Record<SessionType, Record<string, string>>;

type Dated = Pick<Session, 'startedAt' | 'utcOffsetMin'>;

/** The clock where the session was played, whatever zone the reader is in. */
export const playedAt = ({ startedAt, utcOffsetMin }: Dated) => moment.utc(Date.parse(startedAt) + utcOffsetMin * 60_000);

/** A spell with no sensor. It has a day and a number of balls, and no time, length or speed. */
export const isTypedIn = ({ source }: Pick<Session, 'source'>): boolean => source === 'manual';

export function whenText(session: Dated & Pick<Session, 'source'>): string {
    const start = playedAt(session);
    return start.format(
        `${start.year() === new Date().getFullYear() ? 'ddd D MMM' : 'D MMM YYYY'}${isTypedIn(session) ? '' : ', HH:mm'}`
    );
}

/** "42 s", "1 min 23 s", and whole minutes once the seconds no longer matter. */
export function durationText(seconds: number): string {
    if (seconds >= 600) return `${Math.round(seconds / 60)}\u00a0min`;
    const [minutes, rest] = [Math.floor(seconds / 60), seconds % 60];
    return [minutes && `${minutes}\u00a0min`, (rest || !minutes) && `${rest}\u00a0s`].filter(Boolean).join('\u00a0');
}

export const lengthText = (session: Pick<Session, 'source' | 'durationSec'>): string =>
    isTypedIn(session) ? 'Typed in' : durationText(session.durationSec);

export const titleOf = (session: Pick<Session, 'label' | 'type' | 'source'>): string =>
    session.label || `${TYPE_WORDS[session.type].name} ${isTypedIn(session) ? 'spell' : 'session'}`;

export const noun = (type: SessionType, count: number): string => TYPE_WORDS[type][count === 1 ? 'one' : 'many'];

export const countOf = (type: SessionType, count: number): string => `${count} ${noun(type, count)}`;

/** "24 shots + 9 soft", "40 deliveries + 2 missed", or "4.2 overs". */
export function countText(session: Pick<Session, 'type' | 'source' | 'eventCount' | 'softCount' | 'missedDeliveries'>): string {
    if (isTypedIn(session)) return oversText(session.missedDeliveries);
    return [
        countOf(session.type, session.eventCount),
        session.type === 'batting' && session.softCount && `${session.softCount} soft`,
        session.missedDeliveries && `${session.missedDeliveries} missed`,
    ]
        .filter(Boolean)
        .join(' + ');
}

/** Session time as "05:31", or "1:05:31" after the first hour. */
export function clockText(ms: number): string {
    const [hours, ...rest] = [ms / 3_600_000, (ms / 60_000) % 60, (ms / 1000) % 60].map(Math.floor);
    return (hours ? `${hours}:` : '') + rest.map((part) => String(part).padStart(2, '0')).join(':');
}

/** What Live's clock read at an event. That clock stands still while nothing is recorded. */
export const eventClockText = ({ t, clockMs = t }: Pick<MotionEvent, 't' | 'clockMs'>): string => clockText(clockMs);
