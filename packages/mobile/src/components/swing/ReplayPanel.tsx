import type { MotionEvent, Units } from '@cricket/shared/contract';
import { formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { fonts, scoreboard } from '../../styles/theme';
import { ActionButton, quickTaps, TARGET_SIZE } from '../common';
import { GhostPicker } from './GhostPicker';
import { Replay } from './Replay';
import { type Camera, CAMERAS } from './scene';
import { GHOST_COLOUR } from './SwingScene';
import { useGhost } from './useGhost';
import type { useReplay } from './useReplay';

const LACKS = {
    unreachable: 'The motion of this swing is not on this phone. Go online to replay it.',
    missing: 'There is no motion to replay. It may still be on its way from the phone that recorded it.',
    failed: "Couldn't read the motion of this swing.",
};

interface Props {
    session: LocalSession;
    events: MotionEvent[];
    event: MotionEvent;
    units: Units;
    replay: ReturnType<typeof useReplay>;
    /** False at first, so that the search for a ghost does not hold up the swing itself. */
    wantsGhost: boolean;
}

export function ReplayPanel({ session, events, event, units, replay, wantsGhost }: Props) {
    const { height } = useWindowDimensions();
    const [camera, setCamera] = useState<Camera>(CAMERAS.Side);
    const [playing, setPlaying] = useState(false);
    const [choosing, setChoosing] = useState(false);
    const { frames, lack, retry } = replay;
    const ghost = useGhost(session, events, event, units, wantsGhost);

    return (
        <View style={styles.panel}>
            <View style={styles.row}>
                <Text testID="swing-speed" maxFontSizeMultiplier={1.3} style={styles.speed}>
                    {formatSpeed(event.peakSpeedKmh, units, event.clipped)}
                    <Text style={styles.words}>{` ${UNIT_LABEL[units]}`}</Text>
                </Text>
                {frames && (
                    <View role="radiogroup" aria-label="View" style={styles.views}>
                        {Object.entries(CAMERAS).map(([name, view]) => (
                            <Pressable
                                {...quickTaps}
                                key={name}
                                role="radio"
                                aria-checked={view === camera}
                                onPress={() => setCamera(view)}
                                style={({ pressed }) => [styles.view, pressed && styles.pressed]}
                            >
                                <Text style={[styles.words, view === camera && styles.chosen]}>{name}</Text>
                            </Pressable>
                        ))}
                    </View>
                )}
            </View>
            <View style={{ height: Math.max(300, Math.min(460, 0.42 * height)) }}>
                {frames ? (
                    <Replay
                        key={event.id}
                        frames={frames}
                        ghost={ghost.frames}
                        isBat={event.mount === 'bat'}
                        clipped={event.clipped}
                        units={units}
                        camera={camera}
                        playing={playing}
                        onTurn={setCamera}
                        onStop={() => setPlaying(false)}
                    />
                ) : lack ? (
                    <View role="status" style={styles.waiting}>
                        <Text style={[styles.words, styles.centred]}>{LACKS[lack]}</Text>
                        <ActionButton kind="text" textColor={scoreboard.amber} onPress={retry}>
                            Try again
                        </ActionButton>
                    </View>
                ) : (
                    <ActivityIndicator aria-label="Loading the replay" color={scoreboard.dim} style={styles.waiting} />
                )}
            </View>
            <View style={styles.controls}>
                {frames && (
                    <>
                        <ActionButton
                            kind="text"
                            repeats
                            icon={playing ? 'pause' : 'play'}
                            textColor={scoreboard.chalk}
                            accessibilityLabel={playing ? 'Pause' : 'Play at ¼ speed'}
                            onPress={() => setPlaying(!playing)}
                        >
                            {playing ? 'Pause' : '¼ speed'}
                        </ActionButton>
                        <ActionButton
                            kind="text"
                            compact
                            textColor={GHOST_COLOUR}
                            accessibilityHint="Choose another"
                            style={styles.ghost}
                            onPress={() => setChoosing(true)}
                        >
                            {ghost.label}
                        </ActionButton>
                    </>
                )}
            </View>
            {choosing && <GhostPicker session={session} event={event} chosen={ghost.choice} onClose={() => setChoosing(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { borderRadius: 12, backgroundColor: scoreboard.ground, borderWidth: 1, borderColor: scoreboard.border },
    row: { minHeight: 52, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
    speed: { flexGrow: 1, color: scoreboard.amber, fontFamily: fonts.bold, fontSize: 32, fontVariant: ['tabular-nums'] },
    words: { color: scoreboard.dim, fontFamily: fonts.regular, fontSize: 14 },
    views: { flexDirection: 'row' },
    view: { minWidth: TARGET_SIZE, minHeight: TARGET_SIZE, paddingHorizontal: 4, alignItems: 'center', justifyContent: 'center' },
    chosen: { color: scoreboard.chalk, fontFamily: fonts.semibold, textDecorationLine: 'underline' },
    pressed: { opacity: 0.5 },
    waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 8 },
    centred: { textAlign: 'center' },
    controls: { minHeight: TARGET_SIZE, flexDirection: 'row', justifyContent: 'space-between', gap: 4, paddingRight: 8 },
    ghost: { flexShrink: 1 },
});
