import { speedIn, UNIT_LABEL } from '@cricket/shared/training';
import { memo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import type { LocalSession } from '../../db/sessionTypes';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { selectUnits } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { useAppTheme } from '../../styles/theme';
import { Caption, ChartFrame, Section } from '../common';
import { playedAt, TYPE_WORDS } from './sessionText';

/** `sessions` are of one type, oldest first, and all have speeds. */
export const TrendCard = memo(function TrendCard({ sessions }: { sessions: LocalSession[] }) {
    const { colors, chart } = useAppTheme();
    const units = useAppSelector(selectUnits);
    const { name, speed } = TYPE_WORDS[sessions[0].type];
    const painted = useAfterFirstPaint();
    const title = `${speed} trend`;

    if (sessions.length < 2) {
        return (
            <Section title={title}>
                <Caption>{`The trend starts with the second ${name.toLowerCase()} session.`}</Caption>
            </Section>
        );
    }

    const points = sessions.map((session, index) => ({
        position: String(index),
        average: speedIn(units, session.avgPeakSpeedKmh ?? 0),
        best: speedIn(units, session.bestPeakSpeedKmh ?? 0),
    }));
    const averages = points.map((point) => point.average.toFixed(1)).join(', ');

    return (
        <Section title={title}>
            <Caption>{`Last ${sessions.length} ${name.toLowerCase()} sessions, in ${UNIT_LABEL[units]}`}</Caption>
            <ChartFrame height={168}>
                {(frame) =>
                    painted && (
                        <LineChart
                            {...frame}
                            testID="trend-chart"
                            accessibilityLabel={`Average ${speed.toLowerCase()}, oldest first: ${averages} ${UNIT_LABEL[units]}`}
                            data={points}
                            xKey="position"
                            series={[
                                { yKey: 'average', label: 'Average', color: colors.primary, strokeWidth: 2.5, dot: true },
                                {
                                    yKey: 'best',
                                    label: 'Best',
                                    color: chart.best,
                                    strokeWidth: 2,
                                    strokeDasharray: [5, 4],
                                    dot: false,
                                },
                            ]}
                            yDomain={{ min: 'dataMin', max: 'dataMax', nice: true }}
                            legend={{ position: 'bottom', marker: 'line' }}
                            labelStrategy="skip"
                            formatXLabel={(position) => playedAt(sessions[Number(position)]).format('D MMM')}
                        />
                    )
                }
            </ChartFrame>
            {sessions.some((session) => session.clippedCount > 0) && (
                <Caption>Some swings were faster than the sensor can measure, so those points are minimums.</Caption>
            )}
            {new Set(sessions.map((session) => session.mainMount)).size > 1 && (
                <Caption>The sensor was not always in the same place, which also moves the line.</Caption>
            )}
        </Section>
    );
});
