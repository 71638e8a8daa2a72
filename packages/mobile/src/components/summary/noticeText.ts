import { LIMITS, type LoadFlag, type Session } from '@cricket/shared/contract';
import { type Breach, daysText, oversText, WORKLOAD_RULE } from '@cricket/shared/training';
import { sensorTitle } from '../devices/labels';
import { durationText, isTypedIn } from '../history/sessionText';

/** Less than this is the rounding of two clocks, or a sensor's start. */
const LEAST_GAP_SEC = 3;

const BREACH_WORDS: Partial<Record<LoadFlag, (breach: Breach) => string>> = {
    oversASpell: ({ amount, limit }) => `A spell of ${oversText(amount)} is past the limit of ${oversText(limit)}.`,
    oversADay: ({ amount, limit }) => `The day came to ${oversText(amount)}, past its limit of ${oversText(limit)}.`,
    daysInSeven: ({ amount, limit }) => `This made ${daysText(amount)} of bowling in 7, past the limit of ${limit}.`,
    daysInARow: ({ amount, limit }) => `This made ${daysText(amount)} of bowling in a row, past the limit of ${limit}.`,
    ratio: () => 'With this session, the last 7 days are too sharp a rise on recent weeks.',
};

/** A breach is told on the last session that it rests on. */
export const breachNotices = (session: Session, breaches: readonly Breach[]): string[] =>
    breaches
        .filter(({ spells }) => spells[0]?.sessionId === session.id)
        .flatMap((breach) => BREACH_WORDS[breach.flag]?.(breach) ?? []);

export function lengthNotices(session: Session): string[] {
    const { sessionLimit } = WORKLOAD_RULE;
    const balls = session.type === 'bowling' ? session.eventCount + session.missedDeliveries : 0;
    if (balls < sessionLimit) return [];
    return [
        `${balls} deliveries is ${balls > sessionLimit ? `past the ${sessionLimit} that are ` : ''}the most advised for one session.`,
    ];
}

export function timeNotices(session: Session): string[] {
    const { startedAt, endedAt, durationSec, signalLoss, source = 'sensor' } = session;
    if (isTypedIn(session)) return [];
    const lengthMs = Date.parse(endedAt) - Date.parse(startedAt);
    const gapSec = Math.round(lengthMs / 1000) - durationSec;
    const losses = signalLoss.filter(({ lostSec }) => lostSec > 0);
    const notices = losses.map(
        (loss) =>
            `The ${sensorTitle(loss).toLowerCase()} sensor had no signal for ${durationText(loss.lostSec)}. Swings in that time may be missing.`
    );
    if (source !== 'sensor') return notices;
    if (gapSec >= LEAST_GAP_SEC) {
        notices.push(
            `${durationText(durationSec)} was recorded. For another ${durationText(gapSec)} the session was paused, had no signal or the app was not open.`
        );
    }
    if (lengthMs >= LIMITS.sessionMs) notices.push('The session ended by itself at the two-hour limit.');
    return notices;
}
