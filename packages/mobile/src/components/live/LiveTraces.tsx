import { memo, useCallback, useSyncExternalStore } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TRACE_WINDOW_MS } from '../../services/recorder/traces';
import { onNewSamples, STROKE_WIDTH, type TracesProps } from './plot';
import { TILE_MS, TILES_IN_WINDOW, tracePath } from './tracePath';

/** `revision` is there to redraw it. The first sensor's line is drawn last, so that it lies on top. */
const Tile = memo(function Tile({ plot, traces, sensors, colours, startMs }: TracesProps & { startMs: number; revision: number }) {
    const lines = sensors.map(({ sensorId }, position) => {
        const trace = traces.bySensor.get(sensorId);
        const path = trace && tracePath(trace, startMs, plot);
        return path && <Path key={sensorId} d={path} stroke={colours[position % colours.length]} />;
    });
    return (
        <Svg
            width={plot.width / TILES_IN_WINDOW}
            height={plot.top + plot.height + STROKE_WIDTH}
            fill="none"
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="bevel"
        >
            {lines.filter(Boolean).reverse()}
        </Svg>
    );
});

/** Drawn straight from the recording's ring buffer. An external store renders within the frame; state would wait for the next. */
export function LiveTraces(props: TracesProps) {
    const { plot, traces } = props;
    const subscribe = useCallback((redraw: () => void) => onNewSamples(traces, redraw), [traces]);
    useSyncExternalStore(subscribe, () => traces.revision);
    const tileWidth = plot.width / TILES_IN_WINDOW;
    const intoTileMs = traces.latestMs % TILE_MS;
    const firstMs = traces.latestMs - intoTileMs - TRACE_WINDOW_MS;
    const translateX = PixelRatio.roundToNearestPixel((-tileWidth * intoTileMs) / TILE_MS);
    return (
        <View testID="live-traces" style={[styles.row, { width: plot.width + tileWidth, transform: [{ translateX }] }]}>
            {Array.from({ length: TILES_IN_WINDOW + 1 }, (_, index) => {
                const startMs = firstMs + index * TILE_MS;
                return <Tile key={startMs} {...props} startMs={startMs} revision={traces.revisionUpTo(startMs + TILE_MS)} />;
            })}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', pointerEvents: 'none' } });
