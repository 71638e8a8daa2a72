import type { Units } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Circle, G, Polyline, Text } from 'react-native-svg';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { fonts, useAppTheme } from '../../styles/theme';
import { axisFor, ChartFrame, type ChartPlot } from '../common';
import { scaleOf, type TrendKey, type TrendPoint } from './trend';

const HEIGHT = 168;
const CHARACTER_WIDTH = 6.5;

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
    // Where the points are closer than this, only every other one has its value written.
    const valueWidth = CHARACTER_WIDTH * Math.max(...points.map(({ text }) => text.length));

    const drawLine = ({ x, y, slotWidth }: ChartPlot) => (
        <>
            <Polyline
                points={values.map((value, slot) => `${x(slot)},${y(value)}`).join(' ')}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2}
            />
            {points.map(({ value, text, mark }, slot) => {
                const isWritten = (points.length - 1 - slot) % Math.ceil(valueWidth / slotWidth) === 0;
                const isDip = value < Math.min(values[slot - 1] ?? -Infinity, values[slot + 1] ?? -Infinity);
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
                        {isWritten && (
                            <Text
                                x={Math.min(x(slot), x(points.length - 0.5) - valueWidth / 2)}
                                y={y(value) + (isDip ? 16 : -10)}
                                textAnchor="middle"
                                fontFamily={fonts.medium}
                                fontSize={11}
                                fill={colors.onSurface}
                            >
                                {text}
                            </Text>
                        )}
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
