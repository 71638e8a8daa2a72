import type { MotionEvent, Units } from '@cricket/shared/contract';
import { bestEvent, formatSpeed } from '@cricket/shared/training';
import { skipToken } from '@reduxjs/toolkit/query';
import type { LocalSession } from '../../db/sessionTypes';
import { useSessionDetailQuery } from '../../state/sessions/sessionQueries';
import { useAppSelector } from '../../state/store';
import { selectGhostChoice } from '../../state/swings/ghostSlice';
import { useFastestSessionIdQuery } from '../../state/swings/swingQueries';
import { selectSync } from '../../state/sync/syncSlice';
import { playedAt } from '../history/sessionText';
import { useReplay } from './useReplay';

/** The swing to draw behind `event`, and what to call it. */
export function useGhost(session: LocalSession, events: MotionEvent[], event: MotionEvent, units: Units, isWanted: boolean) {
    const { playerId, type } = session;
    const wanted = useAppSelector(selectGhostChoice);
    const online = useAppSelector((state) => selectSync(state).online);
    const choice = typeof wanted === 'object' && (wanted.playerId !== playerId || wanted.type !== type) ? 'best' : wanted;
    const kept = typeof choice === 'object' ? choice : undefined;

    const fastest = useFastestSessionIdQuery(isWanted && choice === 'best' ? { playerId, type, mount: event.mount } : skipToken);
    const fastestId = fastest.currentData === null ? session.id : fastest.currentData;
    const sessionId = choice === 'sessionBest' ? session.id : (kept?.sessionId ?? fastestId);
    const { currentData: other } = useSessionDetailQuery(sessionId && sessionId !== session.id ? sessionId : skipToken);
    const source = sessionId === session.id ? { session, events } : other;

    const candidates = source?.events?.filter(({ id, mount }) => (kept ? id === kept.eventId : mount === event.mount));
    const ghost = (kept ? candidates?.[0] : bestEvent(candidates ?? [])) ?? undefined;
    const { frames, lack } = useReplay(sessionId, ghost?.id === event.id ? undefined : ghost);

    const label = () => {
        if (ghost?.id === event.id) return kept ? 'This is the ghost' : 'Ghost: this is the best';
        if (lack || (source && !source.events && !online)) return 'Ghost: not on this phone';
        if (!ghost || !source) return choice === 'none' || source === null || source?.events ? 'No ghost' : 'Ghost';
        const when = source.session === session ? '' : `, ${playedAt(source.session).format('D MMM')}`;
        return `Ghost: ${kept ? '' : 'best '}${formatSpeed(ghost.peakSpeedKmh, units, ghost.clipped)}${when}`;
    };
    return { choice, frames, label: label() };
}
