import type { Units } from '@cricket/shared/contract';
import { View } from 'react-native';
import { Path, Polyline, Text } from 'react-native-svg';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { fonts, useAppTheme } from '../../styles/theme';
import { axisFor, ChartFrame, type ChartPlot } from '../common';
import { scaleOf, type TrendKey, type TrendPoint } from './trend';

const HEIGHT = 168;
const LOWEST_WRITTEN_BELOW = HEIGHT - 36;
const CHARACTER_WIDTH = 6.5;

const dotAt = (x: number, y: number) => `M${x - 3} ${y}a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z`;

interface Props {
    points: TrendPoint[];
    measure: TrendKey;
    name: string;
    units: Units;
    onOpen(sessionId: string): void;
}

export function TrendChart({ points, measure, name, units, onOpen }: Props) {
    const { colors } = useAppTheme();
    if (!useAfterFirstPaint()) return <View style={{ height: HEIGHT }} />;
    const { unit, leastStep } = scaleOf(measure, units);
    const values = points.map(({ value }) => value);
    // Where the points are closer than this, only every other one has its value written.
    const valueWidth = CHARACTER_WIDTH * Math.max(...points.map(({ text }) => text.length));

    const drawLine = ({ x, y, slotWidth }: ChartPlot) => {
        const dots = (hollow: boolean) =>
            points.map(({ value, mark }, slot) => (!!mark === hollow ? dotAt(x(slot), y(value)) : '')).join('');
        return (
            <>
                <Polyline
                    points={values.map((value, slot) => `${x(slot)},${y(value)}`).join(' ')}
                    fill="none"
                    stroke={colors.primary}
                    strokeWidth={2}
                />
                <Path d={dots(false)} fill={colors.primary} stroke={colors.primary} strokeWidth={1.5} />
                <Path d={dots(true)} fill={colors.surface} stroke={colors.primary} strokeWidth={1.5} />
                {points.map(({ value, text }, slot) => {
                    const isWritten = (points.length - 1 - slot) % Math.ceil(valueWidth / slotWidth) === 0;
                    // On the side that the line bends away from, unless the dates are there.
                    const bend = (values[slot - 1] ?? value) + (values[slot + 1] ?? value) - 2 * value;
                    const isBelow = bend > 0 && y(value) < LOWEST_WRITTEN_BELOW;
                    return (
                        isWritten && (
                            <Text
                                key={slot}
                                x={Math.min(x(slot), x(points.length - 0.5) - valueWidth / 2)}
                                y={y(value) + (isBelow ? 16 : -10)}
                                textAnchor="middle"
                                fontFamily={fonts.medium}
                                fontSize={11}
                                fill={colors.onSurface}
                            >
                                {text}
                            </Text>
                        )
                    );
                })}
            </>
        );
    };

    return (
        <ChartFrame
            testID="trend-chart"
            label={`${name}, oldest first: ${points.map(({ text }) => text).join(', ')}${unit}`}
            height={HEIGHT}
            axis={axisFor(values, leastStep)}
            slots={points.map(({ when }) => when)}
            onPressSlot={(slot) => onOpen(points[slot].session.id)}
        >
            {drawLine}
        </ChartFrame>
    );
}
