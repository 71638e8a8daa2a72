import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Dimensions, Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-svg';
import { layout, useAppTheme } from '../../styles/theme';
import type { Axis } from './chartAxis';
import { AXIS_TYPE, ChartGrid, PLOT_SHARE, PLOT_TOP } from './ChartGrid';

const AXIS_WIDTH = 36;
const LABEL_WIDTH = 60;
const PAGE_AND_CARD_PADDING = 64;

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

/** A chart of evenly spaced slots, in the app's colours and at the measured width. */
export function ChartFrame({ testID, label, height, axis, slots, onPressSlot, children }: Props) {
    const { colors } = useAppTheme();
    // The guess is right on a phone, which spares drawing twice.
    const [width, setWidth] = useState(() => Math.min(Dimensions.get('window').width, layout.page) - PAGE_AND_CARD_PADDING);
    const frame = useRef<View>(null);
    // A browser gives a covered screen no width, and the chart is kept for the way back.
    const fitTo = (measured?: number) => void (measured && setWidth(Math.round(measured)));
    // Measured before the first paint too, since onLayout comes a frame late.
    useLayoutEffect(() => fitTo(frame.current?.getBoundingClientRect().width), []);

    const { low, high } = axis;
    const slotWidth = (width - AXIS_WIDTH) / slots.length;
    const plot: ChartPlot = {
        slotWidth,
        x: (slot) => AXIS_WIDTH + (slot + 0.5) * slotWidth,
        y: (value) => PLOT_TOP + (PLOT_SHARE * height * (high - value)) / (high - low),
    };
    const named = Math.ceil(LABEL_WIDTH / slotWidth);
    const marks = (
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
                            {...AXIS_TYPE}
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

    return (
        <View ref={frame} style={{ height }} onLayout={({ nativeEvent }) => fitTo(nativeEvent.layout.width)}>
            <Pressable
                testID={testID}
                role="img"
                aria-label={label}
                tabIndex={-1}
                onPress={onPressSlot && (({ nativeEvent }) => onPressSlot(slotAt(nativeEvent.pageX)))}
                style={({ pressed }) => pressed && onPressSlot && styles.pressed}
            >
                <ChartGrid
                    width={width}
                    height={height}
                    axis={axis}
                    axisWidth={AXIS_WIDTH}
                    ink={colors.onSurfaceVariant}
                    rule={colors.outlineVariant}
                >
                    {marks}
                </ChartGrid>
            </Pressable>
        </View>
    );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
