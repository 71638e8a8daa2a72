import { formatOvers } from '@cricket/shared/training';
import { countIn, type LiveSession, type LiveStatus } from '../recorder/types';

/** What the phone's notification says of the recordings. */
export interface Notice {
    title: string;
    text: string;
}

/** In a net, the first of these that holds for anyone. */
const TITLES: [LiveStatus, string][] = [
    ['recording', 'Recording'],
    ['waiting', 'Paused until a sensor is back'],
    ['paused', 'Paused'],
    ['stopped', 'Ended. Open the app to finish'],
];

function countOf(live: LiveSession): string {
    const count = countIn(live);
    const plural = count === 1 ? '' : 's';
    return live.details.type === 'bowling' ? `${count} ball${plural} (${formatOvers(count)} ov)` : `${count} shot${plural}`;
}

export function noticeOf(sessions: readonly LiveSession[]): Notice | null {
    const title = TITLES.find(([status]) => sessions.some((live) => live.status === status))?.[1];
    if (!title) return null;
    return {
        title: sessions.some((live) => live.saveFailed) ? 'Not being saved. Open the app' : title,
        text: sessions
            .map((live) => (live.details.net ? `${live.details.playerName}: ${countOf(live)}` : countOf(live)))
            .join(' · '),
    };
}
