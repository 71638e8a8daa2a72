import { formatOvers, type Workload } from '@cricket/shared/training';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Section, Tag } from '../common';
import { Caption } from '../history/Caption';

const TALLEST_BAR = 56;
const EMPTY_BAR = 3;

function loadText({ acute, ratio, buildingBaseline }: Workload): string {
    if (!acute) return 'No deliveries in the last 7 days.';
    const total = `${acute} ${acute === 1 ? 'ball' : 'balls'} (${formatOvers(acute)} overs) in 7 days`;
    if (buildingBaseline) return `${total} · Building your baseline`;
    return ratio === null ? total : `${total} · ${ratio.toFixed(1)}× usual`;
}

export function WorkloadCard({ workload }: { workload: Workload }) {
    const { colors, chart } = useAppTheme();
    const { days, acute, atRisk } = workload;
    const most = Math.max(1, ...days.map((day) => day.deliveries));
    const spoken = days.map((day) => `${moment(day.date).format('dddd')} ${day.deliveries}`).join(', ');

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
            <Caption>{loadText(workload)}</Caption>
            <View accessible role="img" aria-label={`Deliveries by day: ${spoken}`} style={styles.days}>
                {days.map(({ date, deliveries }, index) => {
                    const filled = index === days.length - 1 ? colors.primary : chart.bar;
                    const height = Math.max(EMPTY_BAR, (TALLEST_BAR * deliveries) / most);
                    return (
                        <View key={date} style={styles.day}>
                            {acute > 0 && <Caption>{deliveries || ''}</Caption>}
                            <View style={[styles.bar, { height, backgroundColor: deliveries ? filled : colors.outlineVariant }]} />
                            <Caption>{moment(date).format('dd')}</Caption>
                        </View>
                    );
                })}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    days: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    day: { flex: 1, alignItems: 'center', gap: 2 },
    bar: { alignSelf: 'stretch', borderRadius: 4 },
});
