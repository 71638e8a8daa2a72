import type { MotionEvent, Units } from '@cricket/shared/contract';
import { averageOf, formatAngle, formatMeasure, formatSpeed, oversText, UNIT_LABEL } from '@cricket/shared/training';
import { memo } from 'react';
import type { LocalSession } from '../../db/sessionTypes';
import { Caption, Section } from '../common';
import { SessionStats } from '../history/SessionStats';
import { countText, eventClockText, isTypedIn, lengthText, titleOf, TYPE_WORDS, whenText } from '../history/sessionText';
import { SyncBadge } from '../history/SyncBadge';
import { SessionNotices } from './SessionNotices';

interface Props {
    session: LocalSession;
    best: MotionEvent | null;
    units: Units;
    isOwn: boolean;
}

export const Overview = memo(function Overview({ session, best, units, isOwn }: Props) {
    const { name, one } = TYPE_WORDS[session.type];
    const details = [!isOwn && session.playerName, session.label && name, whenText(session), lengthText(session)];
    const estimate = averageOf(session, 'speedKmh');
    const deliveries = session.eventCount + session.missedDeliveries;

    return (
        <>
            <Section title={titleOf(session)} action={<SyncBadge session={session} />}>
                <Caption>{details.filter(Boolean).join(' · ')}</Caption>
                <SessionStats session={session} withPlane />
                {isTypedIn(session) && <Caption>Counts towards workload, and stays out of speeds and trends.</Caption>}
                {session.type === 'bowling' && deliveries > 0 && !isTypedIn(session) && (
                    <Caption>{`${countText(session)} · ${oversText(deliveries)}`}</Caption>
                )}
                {session.softCount > 0 && (
                    <Caption>
                        {session.type === 'batting'
                            ? `${countText(session)}. Soft shots stay out of the averages.`
                            : 'Swings marked Soft are not counted as deliveries.'}
                    </Caption>
                )}
                {best && (
                    <Caption>
                        {`Best ${one}: ${formatSpeed(best.peakSpeedKmh, units, best.clipped)} ${UNIT_LABEL[units]} at ${eventClockText(best)}, plane ${formatAngle(best.planeAngleDeg)}`}
                    </Caption>
                )}
                {session.clippedCount > 0 && (
                    <Caption>
                        {`≥ marks a swing faster than the sensor can measure.${estimate === null ? '' : ` The average is estimated at ${formatMeasure(estimate, 'speedKmh', units)}.`}`}
                    </Caption>
                )}
                {isOwn && !!session.recordedByName && (
                    <Caption>{`${isTypedIn(session) ? 'Added' : 'Recorded'} by ${session.recordedByName}`}</Caption>
                )}
            </Section>
            <SessionNotices session={session} />
        </>
    );
});
