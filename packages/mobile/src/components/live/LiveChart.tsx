import { START_THRESHOLD_DPS } from '@cricket/shared/motion';
import { useIsFocused } from 'expo-router';
import { memo, useEffect, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, Text, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit';
import Svg, { Line, Path } from 'react-native-svg';
import { recorder } from '../../services/recorder/instance';
import type { LiveSensor } from '../../services/recorder/types';
import { fonts, scoreboard } from '../../styles/theme';
import { MOUNT_LABELS } from '../devices/labels';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';
import { type Plot, plotY, tracePath } from './tracePath';

// chart-kit starts its plot 16 down, and gives it three quarters of the chart's height.
const FRAME_TOP = 16;
const FRAME_SHARE = 0.75;
const AXIS_WIDTH = 44;
const MARGIN = 10;
const ROOM_FOR_ALL_LABELS = 54;

const FRAME_CONFIG = {
    color: () => 'transparent',
    labelColor: () => scoreboard.dim,
    decimalPlaces: 0,
    propsForLabels: { fontFamily: fonts.regular, fontSize: 12 },
    propsForBackgroundLines: { stroke: scoreboard.border, strokeDasharray: '' },
};

const colourOf = (position: number) => scoreboard.traces[position % scoreboard.traces.length];

/** chart-kit takes several frames to draw 500 points, so it draws only the axis and the grid, once. */
const Frame = memo(function Frame({ plot }: { plot: Plot }) {
    return (
        <LineChart
            data={{ labels: [], datasets: [{ data: [0, plot.ceilingDps] }] }}
            width={plot.left + plot.width}
            height={plot.height / FRAME_SHARE}
            segments={plot.height < ROOM_FOR_ALL_LABELS ? 2 : 3}
            chartConfig={FRAME_CONFIG}
            style={frameStyle}
            yLabelsOffset={6}
            transparent
            withDots={false}
            withShadow={false}
            withVerticalLines={false}
            withVerticalLabels={false}
        />
    );
});

/** Redraws on every frame that has new samples, straight from the recorder's ring buffer. */
function Lines({ plot, sensors }: { plot: Plot; sensors: LiveSensor[] }) {
    const { traces } = recorder;
    const focused = useIsFocused();
    const [, setRevision] = useState(traces.revision);

    useEffect(() => {
        if (!focused) return;
        let frame = requestAnimationFrame(function draw() {
            setRevision(traces.revision);
            frame = requestAnimationFrame(draw);
        });
        return () => cancelAnimationFrame(frame);
    }, [focused, traces]);

    const right = plot.left + plot.width;
    const threshold = plotY(plot, START_THRESHOLD_DPS);
    return (
        <Svg width={right} height={plot.top + plot.height + MARGIN} style={StyleSheet.absoluteFill}>
            <Line x1={plot.left} x2={right} y1={threshold} y2={threshold} stroke={scoreboard.dim} strokeDasharray="4 4" />
            {sensors.map(({ sensorId }, position) => {
                const trace = traces.bySensor.get(sensorId);
                return trace ? (
                    <Path
                        key={sensorId}
                        testID="live-trace"
                        d={tracePath(trace, traces.latestMs, plot)}
                        fill="none"
                        stroke={colourOf(position)}
                        strokeWidth={position ? 1.5 : 2}
                        strokeLinejoin="bevel"
                    />
                ) : null;
            })}
        </Svg>
    );
}

export function LiveChart({ sensors, lastPeakDps }: { sensors: LiveSensor[]; lastPeakDps: number }) {
    const [size, setSize] = useState<LayoutRectangle | null>(null);
    // The scale only ever grows, so that one swing can be compared with the next by eye.
    const [ceilingDps, setCeilingDps] = useState(1800);
    if (lastPeakDps > ceilingDps) setCeilingDps(Math.ceil(lastPeakDps / 900) * 900);

    const plot = useMemo((): Plot | null => {
        if (!size) return null;
        const [width, height] = [size.width - AXIS_WIDTH - MARGIN, size.height - FRAME_TOP - MARGIN];
        return width > 0 && height > 0 ? { left: AXIS_WIDTH, top: FRAME_TOP, width, height, ceilingDps } : null;
    }, [size, ceilingDps]);

    return (
        <View
            testID="live-chart"
            role="img"
            aria-label="Angular speed over the last 5 seconds"
            style={[boardStyles.panel, styles.chart]}
        >
            <View style={styles.heading}>
                <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} numberOfLines={1} style={[boardStyles.caption, styles.title]}>
                    Angular speed · °/s{sensors.length > 1 ? '' : ' · last 5 s'}
                </Text>
                {sensors.length > 1 &&
                    sensors.map(({ sensorId, mount }, position) => (
                        <Text
                            key={sensorId}
                            maxFontSizeMultiplier={MAX_TEXT_SCALE}
                            style={[styles.key, { color: colourOf(position) }]}
                        >
                            {MOUNT_LABELS[mount]}
                        </Text>
                    ))}
            </View>
            <View style={styles.canvas} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
                {plot ? (
                    <View style={StyleSheet.absoluteFill}>
                        <Frame plot={plot} />
                        <Lines plot={plot} sensors={sensors} />
                    </View>
                ) : null}
            </View>
        </View>
    );
}

// chart-kit reads the width of its axis from this padding.
const frameStyle = { paddingRight: AXIS_WIDTH };

const styles = StyleSheet.create({
    chart: { flex: 1, minHeight: 84, overflow: 'hidden' },
    heading: { flexDirection: 'row', gap: 8, paddingHorizontal: MARGIN, paddingTop: 6 },
    title: { flex: 1, textTransform: 'none' },
    key: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
    canvas: { flex: 1 },
});
