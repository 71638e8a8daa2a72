import type { Session, SessionType, UserProfile } from '@cricket/shared/contract';
import { formatOvers, formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { useSessionsQuery } from '../../state/sessions/sessionQueries';
import { Section, Stat, StatRow } from '../common';

function careerIn(type: SessionType, sessions: Session[]) {
    const ofType = sessions.filter((session) => session.type === type);
    const best = ofType.reduce<Session | undefined>(
        (leader, session) => ((session.bestPeakSpeedKmh ?? 0) > (leader?.bestPeakSpeedKmh ?? 0) ? session : leader),
        undefined
    );
    return { count: ofType.reduce((sum, session) => sum + session.eventCount + session.missedDeliveries, 0), best };
}

export function CareerCard({ profile: { id, units } }: { profile: UserProfile }) {
    const { data: sessions } = useSessionsQuery({ playerId: id, limit: Number.MAX_SAFE_INTEGER });
    if (!sessions?.length) return null;

    const batting = careerIn('batting', sessions);
    const bowling = careerIn('bowling', sessions);
    const speedOf = (best?: Session) => formatSpeed(best?.bestPeakSpeedKmh ?? null, units, best?.bestClipped);
    return (
        <Section title="Totals and personal bests">
            <StatRow>
                <Stat value={sessions.length} label="Sessions" />
                <Stat value={batting.count} label="Shots" />
                <Stat value={formatOvers(bowling.count)} label="Overs" />
            </StatRow>
            <StatRow>
                <Stat value={speedOf(batting.best)} label={`Best shot, ${UNIT_LABEL[units]}`} />
                <Stat value={speedOf(bowling.best)} label={`Best arm speed, ${UNIT_LABEL[units]}`} />
            </StatRow>
        </Section>
    );
}
