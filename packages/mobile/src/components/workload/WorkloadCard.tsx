import { oversText, type Plan, WEEKS_SHOWN, wordedFor, WORKLOAD_RULE } from '@cricket/shared/training';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { type Training, useReader } from '../../hooks/useWorkload';
import { ActionButton, Caption, LightView, Section, Tag } from '../common';
import { Headline, LeftToday } from './LeftToday';
import { DayBars, WeekBars } from './LoadBars';
import { amountText, weekText } from './loadText';

export const WORKLOAD_TITLE = 'Weekly workload';

const PROGRESS = {
    onPlan: { tone: 'success', text: 'On plan' },
    behind: { tone: 'neutral', text: 'Behind plan' },
    over: { tone: 'warning', text: 'Over plan' },
} as const;

export const ProgressTag = ({ plan }: { plan: Plan }) => (
    <Tag tone={PROGRESS[plan.progress].tone}>{PROGRESS[plan.progress].text}</Tag>
);

const HighLoadTag = () => (
    <Tag tone="error" icon="alert">
        High load
    </Tag>
);

/** The weeks to come take up to half of the chart, or more when nothing was bowled before. */
function weeksAround({ past, thisWeek, ahead }: Plan) {
    const firstUsed = past.findIndex((week) => week.bowled || week.planned);
    const room = WEEKS_SHOWN - 1;
    const coming = ahead.slice(0, Math.max(Math.floor(room / 2), firstUsed < 0 ? room : firstUsed));
    return [...past.slice(coming.length), thisWeek, ...coming];
}

function planText({ deliveries, thisWeek, ahead }: Plan, today: string): string {
    const due = thisWeek.days.find((day) => day.date === today);
    const aim = `${ahead.length ? 'Building to' : 'Holding'} ${oversText(deliveries)} a week`;
    return `${aim}\n${due ? `Planned today: ${amountText(due.deliveries)}` : 'Nothing planned today'}`;
}

/** What a bowler has left today and their week, or a batter's week in shots. */
export const WorkloadCard = memo(function WorkloadCard({ playerId, training }: { playerId: string; training: Training }) {
    const reader = useReader();
    const { workload, plan, shots, bowls, complete } = training;
    const addOvers = (
        <ActionButton kind="text" compact onPress={() => router.navigate(`/overs/${playerId}`)}>
            Add overs
        </ActionButton>
    );

    if (!complete) {
        return (
            <Section title={WORKLOAD_TITLE} action={workload.atRisk && <HighLoadTag />}>
                <Caption>{wordedFor(reader, 'This appears once your sessions have reached this phone.')}</Caption>
                <LightView style={styles.links}>{addOvers}</LightView>
            </Section>
        );
    }
    const shotCount = shots.reduce((sum, count) => sum + count, 0);
    const shotWord = shotCount === 1 ? 'shot' : 'shots';
    if (!bowls) {
        return (
            <Section title={WORKLOAD_TITLE}>
                <Headline figure={`${shotCount} ${shotWord}`}>{`in ${WORKLOAD_RULE.acuteDays} days`}</Headline>
                <DayBars workload={workload} shots={shots} />
                <LightView style={styles.links}>{addOvers}</LightView>
            </Section>
        );
    }
    const week = wordedFor(reader, weekText(workload));
    return (
        <Section title={WORKLOAD_TITLE} action={workload.atRisk ? <HighLoadTag /> : plan && <ProgressTag plan={plan} />}>
            <LeftToday workload={workload} />
            {plan ? <WeekBars plan={plan} weeks={weeksAround(plan)} /> : <DayBars workload={workload} />}
            {plan ? <Caption>{week}</Caption> : null}
            <LightView style={styles.foot}>
                <LightView style={styles.words}>
                    <Caption>{plan ? planText(plan, workload.today) : week}</Caption>
                    {shotCount ? <Caption>{`${shotCount} ${shotWord} in ${WORKLOAD_RULE.acuteDays} days`}</Caption> : null}
                </LightView>
                <LightView style={styles.links}>
                    <ActionButton
                        kind="text"
                        compact
                        accessibilityLabel="Plan and limits"
                        onPress={() => router.navigate(`/workload/${playerId}`)}
                    >
                        Plan
                    </ActionButton>
                    {addOvers}
                </LightView>
            </LightView>
        </Section>
    );
});

const styles = StyleSheet.create({
    foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 8 },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
    links: { flexDirection: 'row', justifyContent: 'flex-end', marginVertical: -8, marginRight: -8 },
});
