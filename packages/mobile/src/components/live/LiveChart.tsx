import { START_THRESHOLD_DPS } from '@cricket/shared/motion';
import { memo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, Text, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useObserved } from '../../hooks/useObserved';
import { useOnScreen } from '../../hooks/useOnScreen';
import { useLive, useLiveLater } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import type { Traces } from '../../services/recorder/traces';
import type { LiveSensor } from '../../services/recorder/types';
import { pocketLocked } from '../../state/recording/boardSwitches';
import { fonts } from '../../styles/theme';
import { ChartGrid, PLOT_SHARE, PLOT_TOP } from '../common';
import { sensorTitle } from '../devices/labels';
import { boardSheet, captionIn, MAX_TEXT_SCALE, panelIn, useBoardColours } from './boardStyles';
import { LiveTraces } from './LiveTraces';
import { type Plot, plotY } from './plot';
import { TILES_IN_WINDOW } from './tracePath';

const AXIS_WIDTH = 42;
const MARGIN = 10;
const ROOM_FOR_LABELS = 48;
const LEAST_CEILING_DPS = 1800;
const CEILING_STEP_DPS = 900;

interface PlotProps {
    size: LayoutRectangle;
    ceilingDps: number;
    traces: Traces;
    sensors: readonly LiveSensor[];
}

/** chart-kit takes several frames to draw 500 points, so it draws only the axis and the grid, once. */
const PlotArea = memo(function PlotArea({ size, ceilingDps, traces, sensors }: PlotProps) {
    const styles = useStyles();
    const colours = useBoardColours();
    const locked = useObserved(pocketLocked);
    const watched = useOnScreen() && !locked;
    // Whole points for each tile, so that no seam shows between them.
    const width = Math.floor((size.width - AXIS_WIDTH - MARGIN) / TILES_IN_WINDOW) * TILES_IN_WINDOW;
    const plot: Plot = { width, top: PLOT_TOP, height: size.height - PLOT_TOP - MARGIN, ceilingDps };
    if (width <= 0 || plot.height <= 0) return null;
    const threshold = plotY(plot, START_THRESHOLD_DPS);
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <ChartGrid
                width={AXIS_WIDTH + width}
                height={plot.height / PLOT_SHARE}
                axis={{ low: 0, high: ceilingDps, steps: 3, decimals: 0 }}
                axisWidth={AXIS_WIDTH}
                ink={plot.height >= ROOM_FOR_LABELS ? colours.dim : undefined}
                rule={colours.border}
            />
            <View style={[styles.window, { width }]}>
                <Svg width={width} height={threshold + 1} style={StyleSheet.absoluteFill}>
                    <Line x1={0} x2={width} y1={threshold} y2={threshold} stroke={colours.dim} strokeDasharray="4 4" />
                </Svg>
                {watched ? <LiveTraces traces={traces} plot={plot} sensors={sensors} colours={colours.traces} /> : null}
            </View>
        </View>
    );
});

export function LiveChart({ recording }: { recording: Recording }) {
    const styles = useStyles();
    const { traces: inks } = useBoardColours();
    const sensors = useLive(recording, (live) => live.sensors);
    const [size, setSize] = useState<LayoutRectangle | null>(null);
    const neededDps = useLiveLater(recording, ({ lastCounted }) => {
        const peakDps = Math.max(LEAST_CEILING_DPS, lastCounted?.peakAngularSpeedDps ?? 0);
        return Math.ceil(peakDps / CEILING_STEP_DPS) * CEILING_STEP_DPS;
    });
    // The scale only ever grows, so that one swing can be compared with the next by eye.
    const [ceilingDps, setCeilingDps] = useState(neededDps);
    if (neededDps > ceilingDps) setCeilingDps(neededDps);

    return (
        <View testID="live-chart" accessible role="img" aria-label="Angular speed over the last 5 seconds" style={styles.chart}>
            <View style={styles.heading}>
                <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} numberOfLines={1} style={styles.title}>
                    Angular speed · °/s{sensors.length > 1 ? '' : ' · last 5 s'}
                </Text>
                {sensors.length > 1 &&
                    sensors.map((sensor, position) => (
                        <Text
                            key={sensor.sensorId}
                            maxFontSizeMultiplier={MAX_TEXT_SCALE}
                            style={[styles.key, { color: inks[position % inks.length] }]}
                        >
                            {sensorTitle(sensor)}
                        </Text>
                    ))}
            </View>
            <View style={styles.canvas} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
                {size ? <PlotArea traces={recording.traces} size={size} ceilingDps={ceilingDps} sensors={sensors} /> : null}
            </View>
        </View>
    );
}

const useStyles = boardSheet((colours) => ({
    // It takes what room is left, so that large text and a notice never make the board scroll.
    chart: { ...panelIn(colours), flex: 1, overflow: 'hidden' },
    heading: { flexDirection: 'row', gap: 8, paddingHorizontal: MARGIN, paddingTop: 6 },
    title: { ...captionIn(colours), flex: 1 },
    key: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
    canvas: { flex: 1 },
    window: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH, overflow: 'hidden' },
}));
