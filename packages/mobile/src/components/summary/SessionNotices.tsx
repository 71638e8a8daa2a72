import type { LocalSession } from '../../db/sessionTypes';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { usePlayer, useWorkload } from '../../hooks/useWorkload';
import { Notice } from '../common';
import { breachNotices, lengthNotices, timeNotices } from './noticeText';

const warnings = (texts: string[]) =>
    texts.map((text) => (
        <Notice key={text} tone="warning">
            {text}
        </Notice>
    ));

function Breaches({ session }: { session: LocalSession }) {
    const { training } = useWorkload(usePlayer(session.playerId));
    return training?.complete && warnings(breachNotices(session, training.workload.breaches));
}

/** What Live said aloud or could not record: limits that were reached, gaps, and the two-hour end. */
export function SessionNotices({ session }: { session: LocalSession }) {
    const painted = useAfterFirstPaint();
    return (
        <>
            {warnings(lengthNotices(session))}
            {painted && session.type === 'bowling' && <Breaches session={session} />}
            {warnings(timeNotices(session))}
        </>
    );
}
