import type { Session } from '@cricket/shared/contract';
import { formatAngle, formatSpeed, shortOvers, UNIT_LABEL } from '@cricket/shared/training';
import { selectUnits } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { Stat, StatRow } from '../common';
import { isTypedIn, TYPE_WORDS } from './sessionText';

export function SessionStats({ session, withPlane }: { session: Session; withPlane?: boolean }) {
    const units = useAppSelector(selectUnits);
    if (isTypedIn(session)) {
        return (
            <StatRow>
                <Stat value={shortOvers(session.missedDeliveries)} label="Overs" />
                <Stat value={String(session.missedDeliveries)} label="Deliveries" />
            </StatRow>
        );
    }
    return (
        <StatRow>
            <Stat value={String(session.eventCount)} label={TYPE_WORDS[session.type].heading} />
            <Stat
                value={formatSpeed(session.avgPeakSpeedKmh, units, session.clippedCount > 0)}
                label={`Avg ${UNIT_LABEL[units]}`}
            />
            <Stat value={formatSpeed(session.bestPeakSpeedKmh, units, session.bestClipped)} label={`Best ${UNIT_LABEL[units]}`} />
            {withPlane && <Stat value={formatAngle(session.avgPlaneAngleDeg)} label="Avg plane" />}
        </StatRow>
    );
}
