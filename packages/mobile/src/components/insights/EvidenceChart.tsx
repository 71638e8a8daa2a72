import type { Insight, Units } from '@cricket/shared/contract';
import { formatMeasure } from '@cricket/shared/training';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useAppTheme } from '../../styles/theme';
import { Caption } from '../common';

const HEIGHT = 56;
const DOT = 4;

/** The values that a card compares, with the first and the last written out. */
export function EvidenceChart({ evidence, units }: { evidence: NonNullable<Insight['evidence']>; units: Units }) {
    const { colors, chart } = useAppTheme();
    const { title, measure, values } = evidence;
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const points = values.map((value, i) => ({
        x: `${6 + (88 * i) / (values.length - 1)}%`,
        y: 2 * DOT + (HEIGHT - 4 * DOT) * (high > low ? (high - value) / (high - low) : 0.5),
    }));
    const labels = values.map((value) => formatMeasure(value, measure, units));

    return (
        <View accessible role="img" aria-label={`${title}: ${labels.join(', ')}`} testID="evidence-chart">
            <Caption>{title}</Caption>
            <View style={styles.row}>
                <Caption>{labels[0]}</Caption>
                <View style={styles.plot}>
                    <Svg width="100%" height={HEIGHT}>
                        {points.slice(1).map(({ x, y }, i) => (
                            <Line key={i} x1={points[i].x} y1={points[i].y} x2={x} y2={y} stroke={chart.bar} strokeWidth={2} />
                        ))}
                        {points.map(({ x, y }, i) => (
                            <Circle
                                key={i}
                                cx={x}
                                cy={y}
                                r={DOT}
                                fill={i === points.length - 1 ? chart.highlight : colors.primary}
                            />
                        ))}
                    </Svg>
                </View>
                <Caption>{labels[labels.length - 1]}</Caption>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    plot: { flex: 1 },
});
