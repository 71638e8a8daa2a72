import { START_THRESHOLD_DPS } from '@cricket/shared/motion';
import { memo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, Text, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit';
import Svg, { Line } from 'react-native-svg';
import { useLive } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import type { Traces } from '../../services/recorder/traces';
import type { LiveSensor } from '../../services/recorder/types';
import { fonts, scoreboard } from '../../styles/theme';
import { MOUNT_LABELS } from '../devices/labels';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';
import { LiveTraces } from './LiveTraces';
import { type Plot, plotY } from './plot';
import { TILES_IN_WINDOW } from './tracePath';

// chart-kit starts its plot 16 down, and gives it three quarters of the chart's height.
const FRAME_TOP = 16;
const FRAME_SHARE = 0.75;
const AXIS_WIDTH = 42;
const MARGIN = 10;
const ROOM_FOR_ALL_LABELS = 54;
const LEAST_CEILING_DPS = 1800;
const CEILING_STEP_DPS = 900;

const FRAME_CONFIG = {
    color: () => 'transparent',
    labelColor: () => scoreboard.dim,
    decimalPlaces: 0,
    propsForLabels: { fontFamily: fonts.regular, fontSize: 12 },
    propsForBackgroundLines: { stroke: scoreboard.border, strokeDasharray: '' },
};

interface PlotProps {
    size: LayoutRectangle;
    ceilingDps: number;
    traces: Traces;
    sensors: readonly LiveSensor[];
}

/** chart-kit takes several frames to draw 500 points, so it draws only the axis and the grid, once. */
const PlotArea = memo(function PlotArea({ size, ceilingDps, traces, sensors }: PlotProps) {
    // Whole points for each tile, so that no seam shows between them.
    const width = Math.floor((size.width - AXIS_WIDTH - MARGIN) / TILES_IN_WINDOW) * TILES_IN_WINDOW;
    const plot: Plot = { width, top: FRAME_TOP, height: size.height - FRAME_TOP - MARGIN, ceilingDps };
    if (width <= 0 || plot.height <= 0) return null;
    const threshold = plotY(plot, START_THRESHOLD_DPS);
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <LineChart
                data={{ labels: [], datasets: [{ data: [0, ceilingDps] }] }}
                width={AXIS_WIDTH + width}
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
            <View style={[styles.window, { width }]}>
                <Svg width={width} height={threshold + 1} style={StyleSheet.absoluteFill}>
                    <Line x1={0} x2={width} y1={threshold} y2={threshold} stroke={scoreboard.dim} strokeDasharray="4 4" />
                </Svg>
                <LiveTraces traces={traces} plot={plot} sensors={sensors} colours={scoreboard.traces} />
            </View>
        </View>
    );
});

export function LiveChart({ recording }: { recording: Recording }) {
    const sensors = useLive(recording, (live) => live.sensors);
    const [size, setSize] = useState<LayoutRectangle | null>(null);
    const neededDps = useLive(recording, ({ lastCounted }) => {
        const peakDps = Math.max(LEAST_CEILING_DPS, lastCounted?.peakAngularSpeedDps ?? 0);
        return Math.ceil(peakDps / CEILING_STEP_DPS) * CEILING_STEP_DPS;
    });
    // The scale only ever grows, so that one swing can be compared with the next by eye.
    const [ceilingDps, setCeilingDps] = useState(neededDps);
    if (neededDps > ceilingDps) setCeilingDps(neededDps);

    return (
        <View
            testID="live-chart"
            accessible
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
                            style={[styles.key, { color: scoreboard.traces[position % scoreboard.traces.length] }]}
                        >
                            {MOUNT_LABELS[mount]}
                        </Text>
                    ))}
            </View>
            <View style={styles.canvas} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
                {size ? <PlotArea traces={recording.traces} size={size} ceilingDps={ceilingDps} sensors={sensors} /> : null}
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
    window: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH, overflow: 'hidden' },
});
