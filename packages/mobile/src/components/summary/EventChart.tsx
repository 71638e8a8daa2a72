import type { MotionEvent, SessionType, Units } from '@cricket/shared/contract';
import { measureOf, speedIn, UNIT_LABEL } from '@cricket/shared/training';
import { memo, useState } from 'react';
import { Line, Path } from 'react-native-svg';
import { useAppTheme } from '../../styles/theme';
import { axisFor, Caption, ChartFrame, type ChartPlot, Choice, Section } from '../common';
import { TYPE_WORDS } from '../history/sessionText';
import { toBars } from './eventRules';

const MOST_BARS = 60;
const WIDEST_BAR = 28;
const LOWEST_BAR = 4;
const EDGE = 1.5;

const highest = (values: number[]) => Math.max(...values);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

interface Props {
    type: SessionType;
    events: MotionEvent[];
    best: MotionEvent | null;
    units: Units;
    onOpen(event: MotionEvent): void;
}

/** Bars rise and fall from the session's average, since from zero they would all look alike. */
export const EventChart = memo(function EventChart({ type, events, best, units, onOpen }: Props) {
    const { chart, colors } = useAppTheme();
    const [measure, setMeasure] = useState<'speed' | 'plane'>('speed');
    const counted = events.filter((event) => event.status === 'counted');
    if (!counted.length) return null;

    const { one, many, speed } = TYPE_WORDS[type];
    const bySpeed = measure === 'speed';
    const values = counted.map((event) => (bySpeed ? speedIn(units, measureOf(event, 'speedKmh') ?? 0) : event.planeAngleDeg));
    const { bars, perBar } = toBars(values, MOST_BARS, bySpeed ? highest : mean);
    const average = mean(values.filter((value) => value !== null));
    const bestBar = bySpeed && best ? Math.floor(counted.indexOf(best) / perBar) : -1;
    const each = perBar === 1 ? `${one} by ${one}` : `each bar the ${bySpeed ? 'best' : 'average'} of ${perBar} ${many}`;
    const caption = `${bySpeed ? `In ${UNIT_LABEL[units]}` : 'From 0° flat to 90° upright'}, ${each}, against the average`;
    const isClipped = (slot: number) => bySpeed && counted[bars[slot].index].clipped;

    const drawBars = ({ x, y, slotWidth }: ChartPlot) => {
        const width = Math.max(0.5, Math.min(0.75 * slotWidth, WIDEST_BAR) - EDGE);
        // One path for all the bars that look the same, since sixty shapes are slow to draw.
        const shapes = new Map<string, { d: string; fill: string; stroke: string }>();
        bars.forEach(({ value }, slot) => {
            const height = Math.max(LOWEST_BAR, Math.abs(y(value) - y(average))) - EDGE;
            const stroke = slot === bestBar ? chart.highlight : value >= average ? colors.primary : chart.bar;
            const fill = isClipped(slot) ? 'none' : stroke;
            const bar = `M${x(slot) - width / 2} ${(y(value) + y(average) - height) / 2}h${width}v${height}h${-width}z`;
            shapes.set(fill + stroke, { d: (shapes.get(fill + stroke)?.d ?? '') + bar, fill, stroke });
        });
        return (
            <>
                <Line x1={x(-0.5)} x2={x(bars.length - 0.5)} y1={y(average)} y2={y(average)} stroke={colors.outline} />
                {[...shapes].map(([look, shape]) => (
                    <Path key={look} {...shape} strokeWidth={EDGE} strokeLinejoin="round" />
                ))}
            </>
        );
    };

    return (
        <Section>
            <Choice
                label="Chart"
                hideLabel
                value={measure}
                onChange={setMeasure}
                options={[
                    { value: 'speed', label: speed },
                    { value: 'plane', label: 'Swing plane' },
                ]}
            />
            <Caption>{bars.length ? caption : 'The sensor could not tell which way was up in this session.'}</Caption>
            {bars.length > 0 && (
                <>
                    <ChartFrame
                        testID="event-chart"
                        label={`Chart of the ${many} listed below. ${caption}`}
                        height={160}
                        axis={axisFor([average, ...bars.map(({ value }) => value)], bySpeed ? 1 : 10)}
                        slots={bars.map(({ label }) => label)}
                        onPressSlot={(slot) => onOpen(counted[bars[slot].index])}
                    >
                        {drawBars}
                    </ChartFrame>
                    <Caption>
                        {`Tap a bar to replay it.${bars.some((_, slot) => isClipped(slot)) ? " A hollow bar passed the sensor's range, and is not exact." : ''}`}
                    </Caption>
                </>
            )}
        </Section>
    );
});
