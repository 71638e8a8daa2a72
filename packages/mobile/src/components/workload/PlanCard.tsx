import type { WeeklyTarget } from '@cricket/shared/contract';
import { mostInAWeek, oversText, type Plan, shortOvers, type Workload, WORKLOAD_RULE } from '@cricket/shared/training';
import { yupResolver } from '@hookform/resolvers/yup';
import moment from 'moment';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Player } from '../../hooks/useWorkload';
import { sync } from '../../services/sync/instance';
import { useAppTheme } from '../../styles/theme';
import { SubmitButton } from '../auth/SubmitButton';
import { ActionButton, Caption, Field, FormModal, Hint, Notice, Section, Text, useAttempt, useSubmit } from '../common';
import { readTarget, targetFormSchema } from './forms';
import { WeekBars } from './LoadBars';
import { amountText } from './loadText';
import { ProgressTag } from './WorkloadCard';

interface Props {
    player: Player;
    workload: Workload;
}

export function PlanCard({ player, workload, plan }: Props & { plan: Plan | null }) {
    const [editing, setEditing] = useState(false);
    return (
        <Section title="Building up" action={plan && <ProgressTag plan={plan} />}>
            {plan ? (
                <Weeks plan={plan} today={workload.today} asked={player.weeklyTarget?.deliveries} />
            ) : (
                <Hint>Set a weekly target, and the app lays out the quickest weeks to it that raise no flag.</Hint>
            )}
            <ActionButton kind={plan ? 'tonal' : 'filled'} onPress={() => setEditing(true)}>
                {plan ? 'Change target' : 'Set a weekly target'}
            </ActionButton>
            {editing ? <TargetModal player={player} workload={workload} onClose={() => setEditing(false)} /> : null}
        </Section>
    );
}

function Weeks({ plan, today, asked }: { plan: Plan; today: string; asked?: number }) {
    const { colors } = useAppTheme();
    const { deliveries, past, thisWeek, ahead } = plan;
    const last = ahead.at(-1);
    const from = (date: string) => moment(date).format('D MMM');
    const daysText = (days: Plan['thisWeek']['days']) =>
        days
            .map(({ date, deliveries: balls }) => `${date === today ? 'Today' : moment(date).format('ddd')} ${amountText(balls)}`)
            .join(' · ');

    return (
        <>
            <Text variant="bodyMedium">
                {last
                    ? `Reaches ${oversText(deliveries)} a week in the week of ${from(last.date)}.`
                    : `Holding ${oversText(deliveries)} a week.`}
            </Text>
            {asked === deliveries ? null : <Notice>{`The limits now allow at most ${oversText(deliveries)} a week.`}</Notice>}
            <WeekBars plan={plan} weeks={[...past, thisWeek]} testID="plan-chart" />
            <Caption>
                The last 8 weeks: bars are bowled, outlines planned. The weeks ahead follow from what is really bowled.
            </Caption>
            <View>
                {[thisWeek, ...ahead].map((week) => (
                    <View
                        key={week.date}
                        accessible
                        testID="plan-week"
                        style={[styles.week, { borderColor: colors.outlineVariant }]}
                    >
                        <View style={styles.weekHeading}>
                            <Text variant="titleSmall">
                                {week === thisWeek ? `This week, from ${from(week.date)}` : `From ${from(week.date)}`}
                            </Text>
                            <Text variant="titleSmall">{`${week === thisWeek ? `${shortOvers(week.bowled)} of ` : ''}${oversText(week.planned)}`}</Text>
                        </View>
                        <Caption>{daysText(week.days) || (week.bowled ? 'No more this week' : 'Rest')}</Caption>
                    </View>
                ))}
            </View>
            {[thisWeek, ...ahead].some((week) => week.days.some((day) => day.deliveries > WORKLOAD_RULE.sessionLimit)) ? (
                <Caption>Split a day of more than 10 overs into two sessions.</Caption>
            ) : null}
        </>
    );
}

function TargetModal({ player, workload: { limits, today }, onClose }: Props & { onClose: () => void }) {
    const current = player.weeklyTarget;
    const form = useForm({
        resolver: yupResolver(targetFormSchema(limits)),
        defaultValues: { overs: current ? shortOvers(current.deliveries) : '' },
    });
    const save = (weeklyTarget: WeeklyTarget | null) => sync.editProfile({ weeklyTarget }, player.id).then(onClose);
    const submission = useSubmit(form, async ({ overs }) => {
        const deliveries = readTarget(overs, limits).balls ?? 0;
        // Saving the same target again would start its weeks afresh.
        return deliveries === current?.deliveries ? onClose() : save({ deliveries, since: today });
    });
    const { attempt } = useAttempt('workload', { what: 'The target could not be removed.' });

    return (
        <FormModal visible title="Weekly target" onDismiss={onClose}>
            <Field
                control={form.control}
                name="overs"
                label="Overs a week"
                inputMode="decimal"
                autoFocus
                hint={`Up to ${oversText(mostInAWeek(limits))}, nets and matches together`}
                onSubmitEditing={submission.submit}
            />
            <SubmitButton submission={submission}>Save target</SubmitButton>
            {current ? (
                <ActionButton kind="tonal" onPress={() => void attempt(() => save(null))}>
                    Remove target
                </ActionButton>
            ) : null}
            <ActionButton kind="text" onPress={onClose}>
                Cancel
            </ActionButton>
        </FormModal>
    );
}

const styles = StyleSheet.create({
    week: { paddingVertical: 8, borderTopWidth: StyleSheet.hairlineWidth },
    weekHeading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
