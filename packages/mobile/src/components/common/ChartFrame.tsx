import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { fonts, useAppTheme } from '../../styles/theme';

interface Props {
    height: number;
    children(frame: { width: number; height: number; theme: CartesianChartTheme }): ReactNode;
}

/** Gives a chart its measured size and the app's colours and font. */
export function ChartFrame({ height, children }: Props) {
    const { colors } = useAppTheme();
    const [width, setWidth] = useState(0);
    const frame = useRef<View>(null);
    // Measured before the first paint too, since onLayout comes a frame late.
    useLayoutEffect(() => setWidth(frame.current?.getBoundingClientRect().width ?? 0), []);
    const theme: CartesianChartTheme = {
        background: colors.surface,
        plotBackground: colors.surface,
        grid: colors.outlineVariant,
        axis: colors.outlineVariant,
        text: colors.onSurface,
        mutedText: colors.onSurfaceVariant,
        typography: { fontFamily: fonts.regular, axisLabelSize: 12, legendLabelSize: 12 },
    };
    // A browser gives a covered screen no width, and the chart is kept for the way back.
    return (
        <View ref={frame} style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
            {width > 0 && children({ width, height, theme })}
        </View>
    );
}
