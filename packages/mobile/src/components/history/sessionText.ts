import type { Session, SessionType } from '@cricket/shared/contract';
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

export function whenText(session: Dated): string {
    const start = playedAt(session);
    return start.format(start.year() === moment().year() ? 'ddd D MMM, HH:mm' : 'D MMM YYYY, HH:mm');
}

export const durationText = (seconds: number): string =>
    seconds < 60 ? `${seconds}\u00a0s` : `${Math.round(seconds / 60)}\u00a0min`;

export const titleOf = ({ label, type }: Pick<Session, 'label' | 'type'>): string => label || `${TYPE_WORDS[type].name} session`;

export const noun = (type: SessionType, count: number): string => TYPE_WORDS[type][count === 1 ? 'one' : 'many'];

export const countOf = (type: SessionType, count: number): string => `${count} ${noun(type, count)}`;

/** "24 shots + 9 soft", or "40 deliveries + 2 missed". */
export function countText(session: Pick<Session, 'type' | 'eventCount' | 'softCount' | 'missedDeliveries'>): string {
    return [
        countOf(session.type, session.eventCount),
        session.softCount && `${session.softCount} soft`,
        session.missedDeliveries && `${session.missedDeliveries} missed`,
    ]
        .filter(Boolean)
        .join(' + ');
}

/** Session time as "05:31", or "1:05:31" after the first hour. */
export const clockText = (ms: number): string => moment.utc(ms).format(ms < 3_600_000 ? 'mm:ss' : 'H:mm:ss');
