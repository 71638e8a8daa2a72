import type { Units } from '@cricket/shared/contract';
import { oversText, UNIT_LABEL } from '@cricket/shared/training';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, type TextProps, View } from 'react-native';
import type { RosterRow } from '../../db/roster';
import { useLive, useLiveLater } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import { countIn, type LiveSession } from '../../services/recorder/types';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { type BoardColours, fonts } from '../../styles/theme';
import { DecorativeIcon, quickTaps } from '../common';
import { isLowBattery, MOUNT_LABELS, STATUS_LABELS } from '../devices/labels';
import { countOf } from '../history/sessionText';
import { boardSheet, boardStyles, panelIn, useBoardColours } from '../live/boardStyles';
import { BOARD_PATH } from '../live/liveRoutes';
import { bestText, isAtLimit, leftTodayText, speedText } from '../live/liveText';
import { BoardText, Figure, Words } from '../live/Readings';
import { useBallsLeft } from '../live/useBallsLeft';
import { useSessionSensors } from '../live/useSessionSensors';

interface Props {
    recording: Recording;
    name: string;
    /** Their row of the roster, which knows what is left today. */
    player: RosterRow | undefined;
    units: Units;
    /** A card has its speed under the name, and a row has it beside. */
    shape: 'card' | 'row';
    speedSize: number;
    onOptions: (recording: Recording) => void;
}

const Line = (props: TextProps) => <BoardText numberOfLines={1} {...props} />;

/** The sensor that most needs attention speaks for the player's others. */
function sensorLine(sensors: Sensor[], colours: BoardColours): { words: string; color: string } {
    if (sensors.length === 0) return { words: 'No sensor', color: colours.dim };
    const down = sensors.find(({ status }) => status !== 'connected');
    if (down) {
        const state = down.status === 'available' ? 'disconnected' : STATUS_LABELS[down.status].toLowerCase();
        return { words: `${MOUNT_LABELS[down.mount]} ${state}`, color: colours.bad };
    }
    const words = sensors
        .map(({ mount, battery }) => `${MOUNT_LABELS[mount]}${battery === null ? '' : ` ${battery}%`}`)
        .join(' · ');
    return { words, color: sensors.some(({ battery }) => isLowBattery(battery)) ? colours.amber : colours.dim };
}

function SensorStatus({ of, style }: Pick<TextProps, 'style'> & { of: Recording }) {
    const colours = useBoardColours();
    const { words, color } = sensorLine(useSessionSensors(of), colours);
    const paused = useLive(of, ({ status }) => status === 'paused');
    return (
        <Line testID="tile-sensor" style={[style, { color: paused ? colours.amber : color }]}>
            {paused ? 'Paused' : words}
        </Line>
    );
}

/** One player in a net. Tapping it opens their full board. */
export const NetTile = memo(function NetTile({ recording, name, player, units, shape, speedSize, onOptions }: Props) {
    const styles = useStyles();
    const colours = useBoardColours();
    const { type } = recording.details;
    const card = shape === 'card';
    const left = useBallsLeft(recording, player);
    const atLimit = useLiveLater(recording, (live) => isAtLimit(live, left));
    const counting = useLive(recording, ({ status }) => status === 'recording');

    const readCount = (live: LiveSession) => (type === 'bowling' ? oversText(countIn(live)) : countOf(type, countIn(live)));
    const readBest = (live: LiveSession) => (live.totals.eventCount ? `best ${bestText(live, units)}` : '');
    const readLeft = (live: LiveSession) => (left ? leftTodayText(live, left) : readBest(live));

    const small = card ? styles.cardWords : styles.rowWords;
    const heading = <Line style={[styles.name, card && styles.cardName]}>{name}</Line>;
    const speed = (
        <Figure
            of={recording}
            testID="tile-speed"
            read={(live) => speedText(live, units)}
            size={speedSize}
            style={{ color: counting ? colours.amber : colours.dim }}
        />
    );
    const count = (
        <Words
            numberOfLines={1}
            testID="tile-count"
            of={recording}
            read={readCount}
            style={[small, styles.strong, !card && styles.rowCount]}
        />
    );
    const remaining = (
        <Words
            later
            numberOfLines={1}
            testID="tile-left"
            of={recording}
            read={readLeft}
            style={[small, styles.strong, atLimit && styles.limit]}
        />
    );
    const sensor = <SensorStatus of={recording} style={small} />;

    return (
        <View testID="net-tile" style={[styles.tile, atLimit && styles.limitEdge]}>
            <Pressable
                role="button"
                accessibilityHint={`Opens their board. Speeds are in ${UNIT_LABEL[units]}.`}
                onPress={() => router.navigate(`${BOARD_PATH}?id=${recording.id}`)}
                style={({ pressed }) => [card ? styles.card : styles.row, pressed && boardStyles.pressed]}
            >
                {card ? (
                    <>
                        <View>
                            {heading}
                            {sensor}
                        </View>
                        {speed}
                        <View>
                            {count}
                            {remaining}
                        </View>
                    </>
                ) : (
                    <>
                        <View style={styles.fill}>
                            {heading}
                            {remaining}
                            {sensor}
                        </View>
                        <View style={styles.figures}>
                            {speed}
                            {count}
                        </View>
                    </>
                )}
            </Pressable>
            <View style={card ? styles.cardButtons : styles.rowButtons}>
                {type === 'bowling' ? (
                    <Pressable
                        {...quickTaps}
                        role="button"
                        aria-label={`+1 ball for ${name}`}
                        onPress={() => recording.addBalls(1)}
                        style={({ pressed }) => [
                            styles.button,
                            styles.plus,
                            card && styles.cardPlus,
                            pressed && boardStyles.pressed,
                        ]}
                    >
                        <Line selectable={false} style={styles.plusLabel}>
                            +1
                        </Line>
                    </Pressable>
                ) : (
                    <View style={styles.button} />
                )}
                <Pressable
                    role="button"
                    aria-label={`Options for ${name}`}
                    onPress={() => onOptions(recording)}
                    style={({ pressed }) => [styles.button, pressed && boardStyles.pressed]}
                >
                    <DecorativeIcon name="dots-vertical" size={24} color={colours.chalk} />
                </Pressable>
            </View>
        </View>
    );
});

const useStyles = boardSheet((colours) => ({
    tile: { ...panelIn(colours), flex: 1, flexDirection: 'row' },
    limitEdge: { borderColor: colours.bad },
    card: { flex: 1, justifyContent: 'space-between', padding: 14, paddingRight: 0 },
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 10, paddingRight: 8, paddingVertical: 3 },
    fill: { flex: 1 },
    figures: { alignItems: 'flex-end' },
    // Wide enough for "1000 shots".
    rowCount: { minWidth: 74, alignSelf: 'stretch', textAlign: 'right' },
    name: { color: colours.chalk, fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
    cardName: { fontSize: 22, lineHeight: 28 },
    rowWords: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
    cardWords: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24, minHeight: 24 },
    strong: { color: colours.chalk, fontFamily: fonts.semibold },
    limit: { color: colours.bad },
    rowButtons: { flexDirection: 'row', alignItems: 'center' },
    cardButtons: {
        flexDirection: 'column-reverse',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        padding: 10,
        paddingLeft: 0,
    },
    button: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
    plus: { borderRadius: 20, backgroundColor: colours.border },
    cardPlus: { width: 64, height: 64 },
    plusLabel: { color: colours.chalk, fontFamily: fonts.bold, fontSize: 18 },
}));
