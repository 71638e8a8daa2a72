import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit';
import { Text } from 'react-native-svg';
import { fonts, useAppTheme } from '../../styles/theme';
import type { Axis } from './chartAxis';

// chart-kit starts its plot 16 down, and gives it three quarters of the chart's height.
const PLOT_TOP = 16;
const PLOT_SHARE = 0.75;
const AXIS_WIDTH = 36;
const LABEL_WIDTH = 60;

export interface ChartPlot {
    slotWidth: number;
    /** The middle of a slot. */
    x(slot: number): number;
    y(value: number): number;
}

interface Props {
    testID: string;
    label: string;
    height: number;
    axis: Axis;
    /** A name for each slot, left to right. Those that fit are shown. */
    slots: string[];
    /** A short cut for the finger. Whatever it opens must also be in a list. */
    onPressSlot?(slot: number): void;
    children(plot: ChartPlot): ReactNode;
}

/** chart-kit's axis and grid, in the app's colours and at the measured width, under the caller's own marks. */
export function ChartFrame({ testID, label, height, axis, slots, onPressSlot, children }: Props) {
    const { colors } = useAppTheme();
    const [width, setWidth] = useState(0);
    const frame = useRef<View>(null);
    // Measured before the first paint too, since onLayout comes a frame late.
    useLayoutEffect(() => setWidth(frame.current?.getBoundingClientRect().width ?? 0), []);

    const { low, high, steps, decimals } = axis;
    const slotWidth = (width - AXIS_WIDTH) / slots.length;
    const plot: ChartPlot = {
        slotWidth,
        x: (slot) => AXIS_WIDTH + (slot + 0.5) * slotWidth,
        y: (value) => PLOT_TOP + (PLOT_SHARE * height * (high - value)) / (high - low),
    };
    const type = { fontFamily: fonts.regular, fontSize: 12 };
    const named = Math.ceil(LABEL_WIDTH / slotWidth);
    const marks = () => (
        <>
            {slots.map(
                (name, slot) =>
                    slot % named === 0 &&
                    plot.x(slot) < width - LABEL_WIDTH / 3 && (
                        <Text
                            key={slot}
                            x={plot.x(slot)}
                            y={height - 6}
                            textAnchor="middle"
                            fill={colors.onSurfaceVariant}
                            {...type}
                        >
                            {name}
                        </Text>
                    )
            )}
            {children(plot)}
        </>
    );
    const slotAt = (pageX: number) => {
        const x = pageX - (frame.current?.getBoundingClientRect().left ?? 0);
        return Math.max(0, Math.min(slots.length - 1, Math.floor((x - AXIS_WIDTH) / slotWidth)));
    };

    // A browser gives a covered screen no width, and the chart is kept for the way back.
    return (
        <View ref={frame} style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
            {width > 0 && (
                <Pressable
                    testID={testID}
                    role="img"
                    aria-label={label}
                    tabIndex={-1}
                    onPress={onPressSlot && (({ nativeEvent }) => onPressSlot(slotAt(nativeEvent.pageX)))}
                    style={({ pressed }) => pressed && onPressSlot && styles.pressed}
                >
                    <LineChart
                        data={{ labels: [], datasets: [{ data: [low, high] }] }}
                        width={width}
                        height={height}
                        segments={steps}
                        chartConfig={{
                            color: () => 'transparent',
                            labelColor: () => colors.onSurfaceVariant,
                            decimalPlaces: decimals,
                            propsForLabels: type,
                            propsForBackgroundLines: { stroke: colors.outlineVariant, strokeDasharray: '' },
                        }}
                        style={frameStyle}
                        yLabelsOffset={6}
                        transparent
                        withDots={false}
                        withShadow={false}
                        withVerticalLines={false}
                        withVerticalLabels={false}
                        decorator={marks}
                    />
                </Pressable>
            )}
        </View>
    );
}

// chart-kit reads the width of its axis from this padding.
const frameStyle = { paddingRight: AXIS_WIDTH };

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
