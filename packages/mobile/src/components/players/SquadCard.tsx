import { WORKLOAD_RULE } from '@cricket/shared/training';
import moment from 'moment';
import { useToday } from '../../hooks/useToday';
import { Section, Stat, StatRow } from '../common';
import { useRoster } from './useRoster';

/** The squad's last week at a glance. */
export function SquadCard() {
    const { roster } = useRoster();
    const weekStart = moment(useToday()).subtract(WORKLOAD_RULE.acuteDays - 1, 'days');
    if (!roster?.length) return null;

    const trained = roster.filter(({ lastSessionAt }) => lastSessionAt && weekStart.isSameOrBefore(lastSessionAt));
    return (
        <Section title={`Squad, last ${WORKLOAD_RULE.acuteDays} days`}>
            <StatRow>
                <Stat value={`${trained.length} of ${roster.length}`} label="Trained" />
                <Stat value={roster.reduce((sum, player) => sum + player.deliveriesLast7Days, 0)} label="Balls bowled" />
                <Stat value={roster.filter((player) => player.atRisk).length} label="At risk" />
            </StatRow>
        </Section>
    );
}
