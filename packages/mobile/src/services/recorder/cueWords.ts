import type { Units } from '@cricket/shared/contract';
import { BALLS_PER_OVER, type BallsLeft, speedIn, WORKLOAD_RULE } from '@cricket/shared/training';
import { countIn, type Cue, type LiveSession } from './types';

/** What to say for a cue. A speed is a bare whole number, so that it is over before the next ball. */
export function cueWords(cue: Cue, units: Units): string | null {
    switch (cue.kind) {
        case 'counted':
        case 'added':
            return null;
        case 'measured': {
            const speed = speedIn(units, cue.event.peakSpeedKmh);
            return cue.event.clipped ? `At least ${Math.floor(speed)}` : `${Math.round(speed)}`;
        }
        case 'sensorLost':
            return `${cue.mount} sensor lost.${cue.noneLeft ? ' Recording paused.' : ''}`;
        case 'sensorBack':
            return `${cue.mount} sensor is back.`;
        case 'longSpell':
            return `That is more than ${cue.deliveries} deliveries. Think about a rest.`;
        case 'timeLimit':
            return 'Two hours are up. The session has ended.';
        case 'samplesGivenUp':
            return 'The phone is full. Counts and speeds are still saved.';
        case 'saveFailed':
            return 'The session is not being saved. Check the phone.';
    }
}

export const isAboutThePhone = ({ kind }: Cue): boolean => kind === 'saveFailed' || kind === 'samplesGivenUp';

/** What an umpire would call after this many balls. Past the limit, each over brings a reminder. */
function callsAfter(balls: number, left: BallsLeft | null): string[] {
    const over = balls % BALLS_PER_OVER === 0;
    const limit = left && left.reason !== 'sessionCap' ? left.balls : Infinity;
    const calls = over ? ['Over.'] : [];
    if (balls === limit) calls.push("That is today's limit.");
    else if (balls > limit && (over || balls === 1)) calls.push("Past today's limit.");
    else if (balls === WORKLOAD_RULE.sessionLimit) calls.push(`That is ${balls} deliveries.`);
    return calls;
}

/** All that is said for a cue. In a net it names the player, and speeds are left to the tiles. */
export function announcement(cue: Cue, live: LiveSession, units: Units, left: BallsLeft | null): string | null {
    const { type, net, playerName } = live.details;
    const isBall = type === 'bowling' && (cue.kind === 'measured' || cue.kind === 'added');
    const opening = net && cue.kind === 'measured' ? null : cueWords(cue, units);
    const words = [opening, isBall && callsAfter(countIn(live), left).join(' ')].filter(Boolean).join('. ');
    if (!words) return null;
    return net && !isAboutThePhone(cue) ? `${playerName}. ${words}` : words;
}
