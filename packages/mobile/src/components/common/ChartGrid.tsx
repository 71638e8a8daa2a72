import type { ReactNode } from 'react';
import { LineChart } from 'react-native-chart-kit';
import { fonts } from '../../styles/theme';
import type { Axis } from './chartAxis';

// chart-kit starts its plot 16 down, and gives it three quarters of the chart's height.
export const PLOT_TOP = 16;
export const PLOT_SHARE = 0.75;

export const AXIS_TYPE = { fontFamily: fonts.regular, fontSize: 12 };

interface Props {
    width: number;
    height: number;
    axis: Axis;
    axisWidth: number;
    /** The colour of the axis's figures. Without one they are left out. */
    ink?: string;
    rule: string;
    children?: ReactNode;
}

/** chart-kit's axis and grid alone, under the caller's own marks. */
export const ChartGrid = ({ width, height, axis, axisWidth, ink, rule, children }: Props) => (
    <LineChart
        data={{ labels: [], datasets: [{ data: [axis.low, axis.high] }] }}
        width={width}
        height={height}
        segments={axis.steps}
        chartConfig={{
            color: () => 'transparent',
            labelColor: () => ink ?? rule,
            decimalPlaces: axis.decimals,
            propsForLabels: AXIS_TYPE,
            propsForBackgroundLines: { stroke: rule, strokeDasharray: '' },
        }}
        // chart-kit reads the width of its axis from this padding.
        style={{ paddingRight: axisWidth }}
        yLabelsOffset={6}
        transparent
        withDots={false}
        withShadow={false}
        withHorizontalLabels={!!ink}
        withVerticalLines={false}
        withVerticalLabels={false}
        decorator={() => children}
    />
);
