import type { Units } from '@cricket/shared/contract';
import { formatAngle, formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { StyleSheet, Text, type TextProps, View } from 'react-native';
import { useLive } from '../../hooks/useRecording';
import { announcer } from '../../services/recorder/instance';
import type { Recording } from '../../services/recorder/recording';
import type { LiveSession } from '../../services/recorder/types';
import { selectProfile } from '../../state/account/accountSlice';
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

/** Each reading follows the session by itself, so a swing redraws only the words that it changes. */
function Words({ of, read, ...props }: TextProps & { of: Recording; read: Read }) {
    return <OneLine {...props}>{useLive(of, read)}</OneLine>;
}

/** A long figure, such as "≥ 101.5", shrinks within the same line, so that nothing around it moves. */
function Figure({ of, read, size, style, ...props }: TextProps & { of: Recording; read: Read; size: number }) {
    const text = useLive(of, read);
    const fontSize = size * Math.min(1, FULL_SIZE_CHARACTERS / text.length);
    return (
        <OneLine {...props} style={[boardStyles.figure, { fontSize, lineHeight: size * 1.15 }, style]}>
            {text}
        </OneLine>
    );
}

function Comparison({ of, units, style }: Pick<TextProps, 'style'> & { of: Recording; units: Units }) {
    const above = useLive(of, (live) => compareWithAverage(live, units).above);
    return <Words of={of} read={(live) => compareWithAverage(live, units).text} style={[style, above && styles.above]} />;
}

interface TileProps {
    of: Recording;
    testID: string;
    value: Read;
    caption: Read;
    size: number;
    share?: number;
}

function Tile({ of, testID, value, caption, size, share = 1 }: TileProps) {
    return (
        <View accessible style={[boardStyles.panel, styles.tile, { flex: share }]}>
            <Figure of={of} testID={testID} read={value} size={size} />
            <Words of={of} read={caption} style={[boardStyles.caption, size >= LARGE_TILE && styles.largeCaption]} />
        </View>
    );
}

interface Props {
    recording: Recording;
    /** Nothing is being counted, which has to show from the far end of the net. */
    paused: boolean;
    speedSize: number;
    tileSize: number;
}

export function Scoreboard({ recording, paused, speedSize, tileSize }: Props) {
    const { type } = recording.details;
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
                    of={recording}
                    testID="live-speed"
                    allowFontScaling={false}
                    read={({ lastCounted }) => formatSpeed(lastCounted?.peakSpeedKmh ?? null, units, lastCounted?.clipped)}
                    size={speedSize}
                    style={{ color: paused ? scoreboard.dim : scoreboard.amber }}
                />
                {paused ? (
                    <OneLine style={[comparisonStyle, styles.paused]}>Paused: {TYPE_WORDS[type].many} are not counted</OneLine>
                ) : (
                    <Comparison of={recording} units={units} style={comparisonStyle} />
                )}
            </View>
            <View style={styles.tiles}>
                <Tile
                    of={recording}
                    testID="live-count"
                    size={tileSize}
                    share={1.2}
                    value={({ totals }) => String(totals.eventCount)}
                    caption={countCaption}
                />
                <Tile
                    of={recording}
                    testID="live-angle"
                    size={tileSize}
                    value={({ lastCounted }) => formatAngle(lastCounted?.planeAngleDeg ?? null)}
                    caption={() => 'Swing plane'}
                />
                <Tile
                    of={recording}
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
