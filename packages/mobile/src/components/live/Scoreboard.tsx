import type { Units } from '@cricket/shared/contract';
import { formatAngle, formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { StyleSheet, Text, type TextProps, View } from 'react-native';
import type { LiveSession } from '../../services/recorder/types';
import { fonts, scoreboard } from '../../styles/theme';
import { TYPE_WORDS } from '../history/sessionText';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';
import { compareWithAverage, countCaption } from './liveText';

const OneLine = (props: TextProps) => (
    <Text numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />
);

function Tile({ value, caption, testID, wide }: { value: string; caption: string; testID: string; wide?: boolean }) {
    return (
        <View accessible style={[boardStyles.panel, styles.tile, wide && styles.wideTile]}>
            <OneLine testID={testID} style={[boardStyles.figure, styles.tileValue]}>
                {value}
            </OneLine>
            <OneLine style={boardStyles.caption}>{caption}</OneLine>
        </View>
    );
}

export function Scoreboard({ live, units, speedSize }: { live: LiveSession; units: Units; speedSize: number }) {
    const { details, lastCounted, totals } = live;
    const words = TYPE_WORDS[details.type];
    const comparison = compareWithAverage(live, units);
    return (
        <>
            <View accessible style={[boardStyles.panel, styles.speedPanel]}>
                <OneLine style={boardStyles.caption}>
                    {words.speed} · {UNIT_LABEL[units]}
                </OneLine>
                <OneLine
                    testID="live-speed"
                    allowFontScaling={false}
                    style={[boardStyles.figure, styles.speed, { fontSize: speedSize, lineHeight: speedSize * 1.1 }]}
                >
                    {formatSpeed(lastCounted?.peakSpeedKmh ?? null, units, lastCounted?.clipped)}
                </OneLine>
                <OneLine style={[styles.comparison, comparison.above && styles.above]}>{comparison.text}</OneLine>
            </View>
            <View style={styles.tiles}>
                <Tile wide testID="live-count" value={String(totals.eventCount)} caption={countCaption(live)} />
                <Tile testID="live-angle" value={formatAngle(lastCounted?.planeAngleDeg ?? null)} caption="Swing plane" />
                <Tile testID="live-best" value={formatSpeed(totals.bestPeakSpeedKmh, units, totals.bestClipped)} caption="Best" />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    speedPanel: {
        flexGrow: 1,
        justifyContent: 'center',
        alignItems: 'center',
        padding: 8,
        borderColor: scoreboard.amber,
        borderWidth: 1.5,
    },
    speed: { color: scoreboard.amber },
    comparison: { color: scoreboard.dim, fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
    above: { color: scoreboard.good },
    tiles: { flexDirection: 'row', gap: 6 },
    tile: { flex: 1, alignItems: 'center', paddingVertical: 6, paddingHorizontal: 2 },
    wideTile: { flex: 1.35 },
    tileValue: { fontSize: 30, lineHeight: 36 },
});
