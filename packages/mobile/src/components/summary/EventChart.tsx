import type { MotionEvent, SessionType, Units } from '@cricket/shared/contract';
import { speedIn, UNIT_LABEL } from '@cricket/shared/training';
import { memo, useState } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useAppTheme } from '../../styles/theme';
import { Caption, ChartFrame, Choice, Section } from '../common';
import { TYPE_WORDS } from '../history/sessionText';
import { toBars } from './eventRules';

const MOST_BARS = 60;
const WIDEST_BAR = 28;

const highest = (values: number[]) => Math.max(...values);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

interface Props {
    type: SessionType;
    events: MotionEvent[];
    units: Units;
}

export const EventChart = memo(function EventChart({ type, events, units }: Props) {
    const { chart } = useAppTheme();
    const [measure, setMeasure] = useState<'speed' | 'plane'>('speed');
    const counted = events.filter((event) => event.status === 'counted');
    if (!counted.length) return null;

    const { one, many, speed } = TYPE_WORDS[type];
    const bySpeed = measure === 'speed';
    const values = counted.map((event) => (bySpeed ? speedIn(units, event.peakSpeedKmh) : event.planeAngleDeg));
    const { bars, perBar } = toBars(values, MOST_BARS, bySpeed ? highest : mean);
    const heights = bars.map((bar) => bar.value);
    const best = bySpeed ? heights.indexOf(highest(heights)) : -1;
    const each = perBar === 1 ? `${one} by ${one}` : `each bar the ${bySpeed ? 'best' : 'average'} of ${perBar} ${many}`;
    const caption = bySpeed ? `In ${UNIT_LABEL[units]}, ${each}` : `From 0° flat to 90° upright, ${each}`;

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
                <ChartFrame height={160}>
                    {(frame) => (
                        <BarChart
                            {...frame}
                            testID="event-chart"
                            accessibilityLabel={`Chart of the ${many} listed below. ${caption}`}
                            data={bars.map((bar) => ({ ...bar }))}
                            xKey="label"
                            yKey="value"
                            yTickCount={3}
                            legend={false}
                            showHorizontalGridLines={false}
                            renderBar={({ bar }) => {
                                const width = Math.min(bar.width, WIDEST_BAR);
                                return (
                                    <Rect
                                        x={bar.x + (bar.width - width) / 2}
                                        y={bar.y}
                                        width={width}
                                        height={bar.height}
                                        rx={2}
                                        fill={bar.dataIndex === best ? chart.highlight : chart.bar}
                                    />
                                );
                            }}
                        />
                    )}
                </ChartFrame>
            )}
        </Section>
    );
});
