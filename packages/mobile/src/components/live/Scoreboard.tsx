import type { SessionType, Units } from '@cricket/shared/contract';
import { formatAngle, formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { StyleSheet, Text, type TextProps, View } from 'react-native';
import { announcer } from '../../services/recorder/instance';
import type { LiveSession } from '../../services/recorder/types';
import { selectProfile } from '../../state/account/accountSlice';
import { selectLive } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { fonts, scoreboard } from '../../styles/theme';
import { TYPE_WORDS } from '../history/sessionText';
import { boardStyles, MAX_TEXT_SCALE } from './boardStyles';
import { compareWithAverage, countCaption } from './liveText';

/** From this size of figure, as on a tablet, the captions grow too. */
const LARGE_TILE = 42;
const FULL_SIZE_CHARACTERS = 5;

type Read = (live: LiveSession) => string;

const OneLine = (props: TextProps) => (
    <Text numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />
);

function useReading<T>(read: (live: LiveSession) => T): T | null {
    return useAppSelector((state) => {
        const live = selectLive(state);
        return live && read(live);
    });
}

/** Each reading follows the session by itself, so a swing redraws only the words that it changes. */
function Words({ read, ...props }: TextProps & { read: Read }) {
    return <OneLine {...props}>{useReading(read)}</OneLine>;
}

/** A long figure, such as "≥ 101.5", shrinks within the same line, so that nothing around it moves. */
function Figure({ read, size, style, ...props }: TextProps & { read: Read; size: number }) {
    const text = useReading(read) ?? '';
    const fontSize = size * Math.min(1, FULL_SIZE_CHARACTERS / text.length);
    return (
        <OneLine {...props} style={[boardStyles.figure, { fontSize, lineHeight: size * 1.15 }, style]}>
            {text}
        </OneLine>
    );
}

function Comparison({ units, style }: Pick<TextProps, 'style'> & { units: Units }) {
    const above = useReading((live) => compareWithAverage(live, units).above);
    return <Words read={(live) => compareWithAverage(live, units).text} style={[style, above && styles.above]} />;
}

interface TileProps {
    testID: string;
    value: Read;
    caption: Read;
    size: number;
    share?: number;
}

function Tile({ testID, value, caption, size, share = 1 }: TileProps) {
    return (
        <View accessible style={[boardStyles.panel, styles.tile, { flex: share }]}>
            <Figure testID={testID} read={value} size={size} />
            <Words read={caption} style={[boardStyles.caption, size >= LARGE_TILE && styles.largeCaption]} />
        </View>
    );
}

interface Props {
    type: SessionType;
    /** Nothing is being counted, which has to show from the far end of the net. */
    paused: boolean;
    speedSize: number;
    tileSize: number;
}

export function Scoreboard({ type, paused, speedSize, tileSize }: Props) {
    // The announcer still has the user's units if their sign-in expires mid-session.
    const units = useAppSelector((state) => selectProfile(state)?.units ?? announcer.units);
    const large = tileSize >= LARGE_TILE;
    const comparisonStyle = [styles.comparison, large && styles.largeComparison];
    return (
        <>
            <View accessible style={[boardStyles.panel, styles.speedPanel, paused && styles.pausedPanel]}>
                <OneLine style={[boardStyles.caption, large && styles.largeCaption]}>
                    {TYPE_WORDS[type].speed} · {UNIT_LABEL[units]}
                </OneLine>
                <Figure
                    testID="live-speed"
                    allowFontScaling={false}
                    read={({ lastCounted }) => formatSpeed(lastCounted?.peakSpeedKmh ?? null, units, lastCounted?.clipped)}
                    size={speedSize}
                    style={{ color: paused ? scoreboard.dim : scoreboard.amber }}
                />
                {paused ? (
                    <OneLine style={[comparisonStyle, styles.paused]}>Paused: {TYPE_WORDS[type].many} are not counted</OneLine>
                ) : (
                    <Comparison units={units} style={comparisonStyle} />
                )}
            </View>
            <View style={styles.tiles}>
                <Tile
                    testID="live-count"
                    size={tileSize}
                    share={1.2}
                    value={({ totals }) => String(totals.eventCount)}
                    caption={countCaption}
                />
                <Tile
                    testID="live-angle"
                    size={tileSize}
                    value={({ lastCounted }) => formatAngle(lastCounted?.planeAngleDeg ?? null)}
                    caption={() => 'Swing plane'}
                />
                <Tile
                    testID="live-best"
                    size={tileSize}
                    value={({ totals }) => formatSpeed(totals.bestPeakSpeedKmh, units, totals.bestClipped)}
                    caption={() => 'Best'}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    speedPanel: {
        flexGrow: 3,
        justifyContent: 'center',
        alignItems: 'center',
        padding: 8,
        borderColor: scoreboard.amber,
        borderWidth: 1.5,
    },
    pausedPanel: { borderColor: scoreboard.border },
    comparison: { color: scoreboard.dim, fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
    above: { color: scoreboard.good },
    paused: { color: scoreboard.amber },
    largeCaption: { fontSize: 17, lineHeight: 24 },
    largeComparison: { fontSize: 24, lineHeight: 34 },
    tiles: { flexGrow: 1, flexDirection: 'row', gap: 6 },
    tile: { justifyContent: 'center', alignItems: 'center', paddingVertical: 6, paddingHorizontal: 2 },
});
