import { oversText, type Workload } from '@cricket/shared/training';
import moment from 'moment';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Training } from '../../hooks/usePlayerInsights';
import { useAppTheme } from '../../styles/theme';
import { Caption, Section, Tag } from '../common';

const TALLEST_BAR = 56;
const EMPTY_BAR = 3;

function loadText({ acute, ratio, building }: Workload): string {
    if (!acute) return 'No deliveries in the last 7 days.';
    const total = `${acute} ${acute === 1 ? 'ball' : 'balls'} (${oversText(acute)}) in 7 days`;
    if (building) return `${total} · ${building === 'baseline' ? 'Building your baseline' : 'Building back up'}`;
    return ratio === null ? total : `${total} · ${ratio.toFixed(1)}× usual`;
}

/** Deliveries by day, or shots for a player who has been batting and not bowling. */
export const WorkloadCard = memo(function WorkloadCard({ workload, shots }: Training) {
    const { colors, chart } = useAppTheme();
    const { atRisk, spells } = workload;
    const shotCount = shots.reduce((sum, count) => sum + count, 0);
    const batting = shotCount > 0 && !spells.length;
    const days = workload.days.map(({ date, deliveries }, index) => ({ date, count: batting ? shots[index] : deliveries }));
    const most = Math.max(...days.map((day) => day.count));
    const spoken = days.map((day) => `${moment(day.date).format('dddd')} ${day.count}`).join(', ');

    return (
        <Section
            title="Weekly workload"
            action={
                atRisk && (
                    <Tag tone="error" icon="alert">
                        High load
                    </Tag>
                )
            }
        >
            <Caption>{batting ? `${shotCount} ${shotCount === 1 ? 'shot' : 'shots'} in 7 days` : loadText(workload)}</Caption>
            <View
                testID="workload"
                accessible
                role="img"
                aria-label={`${batting ? 'Shots' : 'Deliveries'} by day: ${spoken}`}
                style={styles.days}
            >
                {days.map(({ date, count }, index) => {
                    const filled = index === days.length - 1 ? colors.primary : chart.bar;
                    const height = count ? Math.max(EMPTY_BAR, (TALLEST_BAR * count) / most) : EMPTY_BAR;
                    return (
                        <View key={date} style={styles.day}>
                            {count > 0 && <Caption>{count}</Caption>}
                            <View style={[styles.bar, { height, backgroundColor: count ? filled : colors.outlineVariant }]} />
                            <Caption>{moment(date).format('dd')}</Caption>
                        </View>
                    );
                })}
            </View>
        </Section>
    );
});

const styles = StyleSheet.create({
    days: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    day: { flex: 1, alignItems: 'center', gap: 2 },
    bar: { width: '100%', maxWidth: 48, borderRadius: 4 },
});
