import type { Units } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Circle, G, Polyline, Text } from 'react-native-svg';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { fonts, useAppTheme } from '../../styles/theme';
import { axisFor, ChartFrame, type ChartPlot } from '../common';
import { scaleOf, type TrendKey, type TrendPoint } from './trend';

const HEIGHT = 168;
/** Values that are closer than this stand above and below the line by turns. */
const VALUE_WIDTH = 38;

interface Props {
    points: TrendPoint[];
    measure: TrendKey;
    name: string;
    units: Units;
}

export function TrendChart({ points, measure, name, units }: Props) {
    const { colors } = useAppTheme();
    if (!useAfterFirstPaint()) return <View style={{ height: HEIGHT }} />;
    const { unit, leastStep } = scaleOf(measure, units);
    const values = points.map(({ value }) => value);

    const drawLine = ({ x, y, slotWidth }: ChartPlot) => (
        <>
            <Polyline
                points={values.map((value, slot) => `${x(slot)},${y(value)}`).join(' ')}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2}
            />
            {points.map(({ value, text, mark }, slot) => {
                const isBelow = slotWidth < VALUE_WIDTH && (points.length - slot) % 2 === 0;
                const isLast = slot === points.length - 1;
                return (
                    <G key={slot}>
                        <Circle
                            cx={x(slot)}
                            cy={y(value)}
                            r={3}
                            fill={mark ? colors.surface : colors.primary}
                            stroke={colors.primary}
                            strokeWidth={1.5}
                        />
                        <Text
                            x={isLast ? x(slot) + Math.min(slotWidth, VALUE_WIDTH) / 2 : x(slot)}
                            y={y(value) + (isBelow ? 17 : -9)}
                            textAnchor={isLast ? 'end' : 'middle'}
                            fontFamily={fonts.medium}
                            fontSize={11}
                            fill={colors.onSurface}
                        >
                            {text}
                        </Text>
                    </G>
                );
            })}
        </>
    );

    return (
        <ChartFrame
            testID="trend-chart"
            label={`${name}, oldest first: ${points.map(({ text }) => text).join(', ')}${unit}`}
            height={HEIGHT}
            axis={axisFor(values, leastStep)}
            slots={points.map(({ when }) => when)}
            onPressSlot={(slot) => router.navigate(`/session/${points[slot].session.id}`)}
        >
            {drawLine}
        </ChartFrame>
    );
}
