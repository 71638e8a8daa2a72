import type { Units } from '@cricket/shared/contract';
import { BALLS_PER_OVER, type BallsLeft, formatOvers, UNIT_LABEL } from '@cricket/shared/training';
import { View } from 'react-native';
import { useLiveLater } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import { countIn } from '../../services/recorder/types';
import { fonts } from '../../styles/theme';
import { TYPE_WORDS } from '../history/sessionText';
import { boardSheet, captionIn, panelIn, useBoardColours } from './boardStyles';
import { bestText, compareWithAverage, isAtLimit, leftTodayText, planeText, shotsCaption, speedText, targetText } from './liveText';
import { BoardText, Figure, Words } from './Readings';

interface Props {
    recording: Recording;
    units: Units;
    /** Of the panel's main figure. */
    size: number;
    /** On a tablet the words grow too. */
    large: boolean;
}

/** `paused` has to show from the far end of the net. */
export function SpeedPanel({
    recording,
    units,
    size,
    large,
    paused,
    targetKmh,
}: Props & { paused: boolean; targetKmh: number | null }) {
    const styles = useStyles();
    const { good } = useBoardColours();
    const { speed, many } = TYPE_WORDS[recording.details.type];
    const line = [styles.line, styles.centred, large && styles.largeLine];
    // Its words change with every swing, and on one line they move nothing else.
    const remark = { of: recording, later: true, numberOfLines: 1, adjustsFontSizeToFit: true };
    return (
        <View accessible style={[styles.speedPanel, !paused && styles.counting]}>
            <BoardText style={[styles.caption, large && styles.largeCaption]}>
                {speed} · {UNIT_LABEL[units]}
            </BoardText>
            <Figure
                of={recording}
                testID="live-speed"
                read={(live) => speedText(live, units)}
                size={size}
                style={paused ? styles.dim : styles.amber}
            />
            {paused ? (
                <BoardText style={[line, styles.amber]}>Paused: {many} are not counted</BoardText>
            ) : targetKmh === null ? (
                <Words
                    {...remark}
                    read={(live) => compareWithAverage(live, units).text}
                    readColour={(live) => (compareWithAverage(live, units).above ? good : undefined)}
                    style={line}
                />
            ) : (
                <Words
                    {...remark}
                    testID="live-target"
                    read={(live) => targetText(live, targetKmh, units)}
                    style={[line, styles.chalk]}
                />
            )}
        </View>
    );
}

export function BattingTiles({ recording, units, size, large }: Props) {
    const styles = useStyles();
    const figure = { of: recording, size, style: styles.chalk };
    const caption = [styles.caption, large && styles.largeCaption];
    return (
        <View style={styles.tiles}>
            <View accessible style={[styles.tile, styles.countTile]}>
                <Figure {...figure} testID="live-count" read={(live) => String(countIn(live))} />
                <Words of={recording} read={shotsCaption} style={caption} />
            </View>
            <View accessible style={styles.tile}>
                <Figure later {...figure} testID="live-angle" read={planeText} />
                <BoardText style={caption}>Swing plane</BoardText>
            </View>
            <View accessible style={styles.tile}>
                <Figure later {...figure} testID="live-best" read={(live) => bestText(live, units)} />
                <BoardText style={caption}>Best</BoardText>
            </View>
        </View>
    );
}

/** A whole over stays filled until the next ball. */
function OverSoFar({ of, large }: { of: Recording; large: boolean }) {
    const styles = useStyles();
    const bowled = useLiveLater(of, (live) => ((countIn(live) - 1) % BALLS_PER_OVER) + 1);
    return (
        <View aria-hidden style={styles.over}>
            {Array.from({ length: BALLS_PER_OVER }, (_, ball) => (
                <View key={ball} style={[styles.ball, large && styles.largeBall, ball < bowled && styles.bowled]} />
            ))}
        </View>
    );
}

export function OversPanel({ recording, units, size, large, left }: Props & { left: BallsLeft | null }) {
    const styles = useStyles();
    const atLimit = useLiveLater(recording, (live) => isAtLimit(live, left));
    const measured = useLiveLater(recording, ({ sensors }) => sensors.length > 0);
    const line = [styles.line, large && styles.largeLine];
    return (
        <View accessible style={[styles.oversPanel, atLimit && styles.limitEdge]}>
            <View style={styles.oversRow}>
                <View style={styles.overs}>
                    <Figure
                        of={recording}
                        testID="live-overs"
                        read={(live) => formatOvers(countIn(live))}
                        size={size}
                        style={styles.chalk}
                    />
                    <BoardText style={line}>overs</BoardText>
                </View>
                <View style={styles.today}>
                    <OverSoFar of={recording} large={large} />
                    {left ? (
                        <Words
                            later
                            of={recording}
                            testID="live-left"
                            read={(live) => leftTodayText(live, left)}
                            style={[styles.left, large && styles.largeLine, atLimit && styles.bad]}
                        />
                    ) : null}
                </View>
            </View>
            <BoardText style={line}>
                <Words of={recording} testID="live-count" read={(live) => String(countIn(live))} />
                <Words of={recording} read={(live) => (countIn(live) === 1 ? ' ball' : ' balls')} />
                {measured ? (
                    <Words later of={recording} read={(live) => ` · plane ${planeText(live)} · best ${bestText(live, units)}`} />
                ) : null}
            </BoardText>
        </View>
    );
}

const useStyles = boardSheet((colours) => ({
    speedPanel: { ...panelIn(colours), flexGrow: 3, justifyContent: 'center', alignItems: 'center', padding: 6, borderWidth: 1.5 },
    counting: { borderColor: colours.amber },
    caption: { ...captionIn(colours), textTransform: 'uppercase', textAlign: 'center' },
    largeCaption: { fontSize: 17, lineHeight: 24 },
    line: { color: colours.dim, fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
    largeLine: { fontSize: 24, lineHeight: 34 },
    centred: { alignSelf: 'stretch', textAlign: 'center' },
    chalk: { color: colours.chalk },
    dim: { color: colours.dim },
    amber: { color: colours.amber },
    bad: { color: colours.bad },
    tiles: { flexGrow: 1, flexDirection: 'row', gap: 6 },
    tile: {
        ...panelIn(colours),
        flex: 1,
        justifyContent: 'center',
        alignItems: 'center',
        paddingVertical: 6,
        paddingHorizontal: 2,
    },
    countTile: { flex: 1.2 },
    oversPanel: { ...panelIn(colours), flexGrow: 2, justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 4 },
    limitEdge: { borderColor: colours.bad },
    oversRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', rowGap: 8 },
    overs: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
    today: { alignItems: 'flex-end', gap: 4 },
    left: { color: colours.amber, fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
    over: { flexDirection: 'row', gap: 4 },
    ball: { width: 16, height: 16, borderRadius: 14, borderWidth: 2, borderColor: colours.amber },
    largeBall: { width: 28, height: 28 },
    bowled: { backgroundColor: colours.amber },
}));
