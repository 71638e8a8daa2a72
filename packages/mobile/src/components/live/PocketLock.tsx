import { useEffect, useRef, useState } from 'react';
import { BackHandler, type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useObserved } from '../../hooks/useObserved';
import { useRecorder } from '../../hooks/useRecording';
import { recordsInBackground } from '../../services/background/instance';
import { countIn, type LiveSession } from '../../services/recorder/types';
import { pocketLocked } from '../../state/recording/boardSwitches';
import { fonts, scoreboard } from '../../styles/theme';
import { DecorativeIcon } from '../common';
import { useCoverScreens } from '../common/DialogHost';
import { countOf } from '../history/sessionText';
import { STATUS_WORDS } from './liveText';
import { BoardText, Words } from './Readings';

const TRACK = 280;
const KNOB = 64;
const TRAVEL = TRACK - KNOB;

const unlock = () => pocketLocked.set(false);

const progressText = (live: LiveSession) =>
    `${live.saveFailed ? 'Could not save' : STATUS_WORDS[live.status]} · ${countOf(live.details.type, countIn(live))}`;

/** Cloth taps and presses, but seldom draws one finger along a track and lets go at its end. */
function SlideToUnlock() {
    const start = useRef<{ pageX: number; pageY: number } | null>(null);
    const [slid, setSlid] = useState(0);
    const travelOf = ({ nativeEvent: { pageX, pageY, touches } }: GestureResponderEvent) => {
        if (!start.current || touches.length > 1 || Math.abs(pageY - start.current.pageY) > KNOB) start.current = null;
        return start.current ? Math.max(0, Math.min(TRAVEL, pageX - start.current.pageX)) : 0;
    };
    return (
        <View style={styles.track}>
            <BoardText selectable={false} style={styles.prompt}>
                Slide to unlock
            </BoardText>
            <View
                accessible
                role="button"
                aria-label="Unlock"
                tabIndex={0}
                accessibilityActions={[{ name: 'activate' }]}
                onAccessibilityAction={unlock}
                // A browser's click has no count when it comes from a keyboard or a screen reader.
                {...(Platform.OS === 'web' && { onClick: ({ detail }: { detail: number }) => detail === 0 && unlock() })}
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={({ nativeEvent: { pageX, pageY } }) => void (start.current = { pageX, pageY })}
                onResponderMove={(event) => setSlid(travelOf(event))}
                onResponderRelease={(event) => (travelOf(event) === TRAVEL ? unlock() : setSlid(0))}
                onResponderTerminate={() => setSlid(0)}
                style={[styles.knob, { transform: [{ translateX: slid }] }]}
            >
                <DecorativeIcon name="chevron-double-right" size={28} color={scoreboard.ground} />
            </View>
        </View>
    );
}

function Cover() {
    const { recordings } = useRecorder();
    useCoverScreens();
    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
        return () => subscription.remove();
    }, []);

    return (
        <Portal>
            <SafeAreaView role="dialog" aria-label="Pocket lock" style={[styles.cover, NO_GESTURES]}>
                <View style={styles.middle}>
                    <DecorativeIcon name="lock-outline" size={40} color={scoreboard.dim} />
                    {recordings.length === 1 ? (
                        <Words of={recordings[0]} read={progressText} style={styles.progress} />
                    ) : (
                        <BoardText style={styles.progress}>
                            {recordings.length ? `${recordings.length} players in the net` : 'The session has ended'}
                        </BoardText>
                    )}
                    {recordings.length ? (
                        <BoardText style={styles.advice}>
                            {recordsInBackground
                                ? 'Touches are ignored. You can also switch the screen off.'
                                : 'Touches are ignored. Leave the screen on, since a browser cannot record without it.'}
                        </BoardText>
                    ) : null}
                </View>
                <SlideToUnlock />
            </SafeAreaView>
        </Portal>
    );
}

/** Covers the whole app until it is slid open, even once the session has ended. */
export function PocketLock() {
    return useObserved(pocketLocked) ? <Cover /> : null;
}

/** A browser would take a stray drag for a reload or a zoom. */
const NO_GESTURES: object = Platform.select({ web: { touchAction: 'none', userSelect: 'none' }, default: {} });

const styles = StyleSheet.create({
    cover: { flex: 1, alignItems: 'center', padding: 24, backgroundColor: scoreboard.ground },
    middle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
    progress: { color: scoreboard.chalk, fontFamily: fonts.bold, fontSize: 24, textAlign: 'center' },
    advice: { color: scoreboard.dim, fontFamily: fonts.regular, fontSize: 15, textAlign: 'center' },
    track: {
        width: TRACK,
        height: KNOB,
        justifyContent: 'center',
        marginBottom: 24,
        borderRadius: KNOB / 2,
        backgroundColor: scoreboard.panel,
    },
    prompt: { paddingLeft: KNOB / 2, color: scoreboard.dim, fontFamily: fonts.semibold, fontSize: 16, textAlign: 'center' },
    knob: {
        position: 'absolute',
        width: KNOB,
        height: KNOB,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: KNOB / 2,
        backgroundColor: scoreboard.chalk,
    },
});
