import type { LocalSession } from '../../db/sessionTypes';
import { usePlayer, useWorkload } from '../../hooks/useWorkload';
import { Notice } from '../common';
import { limitNotices, timeNotices } from './noticeText';

/** What Live said aloud or could not record: limits that were reached, gaps, and the two-hour end. */
export function SessionNotices({ session }: { session: LocalSession }) {
    const player = usePlayer(session.playerId);
    const { training } = useWorkload(session.type === 'bowling' ? player : undefined);
    return [...limitNotices(session, training?.complete ? training.workload.breaches : []), ...timeNotices(session)].map((text) => (
        <Notice key={text} tone="warning">
            {text}
        </Notice>
    ));
}
