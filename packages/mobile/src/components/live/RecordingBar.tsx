import { router, usePathname } from 'expo-router';
import { useMemo } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLiveAll, useRecorder } from '../../hooks/useRecording';
import type { RecorderState } from '../../services/recorder/recorder';
import { fonts, scoreboard } from '../../styles/theme';
import { DecorativeIcon } from '../common';
import { countOf } from '../history/sessionText';
import { netClock } from '../nets/netLayout';
import { Elapsed } from './Elapsed';
import { BOARD_PATH, LIVE_PATH } from './liveRoutes';
import { STATUS_WORDS } from './liveText';

const PADDING = 14;

/** Shown under every other screen while a session or a net is running, and leads back to it. */
export function RecordingBar() {
    const pathname = usePathname();
    const { recordings, net } = useRecorder();
    const hidden = recordings.length === 0 || pathname === LIVE_PATH || pathname === BOARD_PATH;
    return hidden ? null : <Bar recordings={recordings} net={net} pathname={pathname} />;
}

function Bar({ recordings, net, pathname }: Pick<RecorderState, 'recordings' | 'net'> & { pathname: string }) {
    const { bottom, left, right } = useSafeAreaInsets();
    const saveFailed = useLiveAll(recordings, (all) => all.some((live) => live.saveFailed));
    const status = useLiveAll(recordings, (all) => (all.find((live) => live.status === 'recording') ?? all[0]).status);
    const count = useLiveAll(recordings, ([{ details, totals }, ...others]) =>
        net ? `${others.length + 1} in the net` : countOf(details.type, totals.eventCount)
    );
    const clock = useMemo(() => (net ? netClock(net) : recordings[0]), [net, recordings]);

    const recording = status === 'recording';
    const summary = `${saveFailed ? 'Could not save' : STATUS_WORDS[status]} · ${count}`;
    const clearance = { paddingBottom: PADDING + bottom, paddingLeft: PADDING + left, paddingRight: PADDING + right };
    return (
        <Pressable
            testID="recording-bar"
            role="button"
            aria-label={`${summary}. Back to the session`}
            // Devices may have been opened on top of Live. Anywhere else, Live goes on top of what is there.
            onPress={() => (pathname === '/devices' ? router.dismissTo(LIVE_PATH) : router.navigate(LIVE_PATH))}
            style={({ pressed }) => [styles.bar, clearance, pressed && styles.pressed]}
        >
            <DecorativeIcon
                name={saveFailed ? 'alert' : recording ? 'record' : 'pause'}
                size={20}
                color={recording || saveFailed ? scoreboard.bad : scoreboard.amber}
            />
            <Text style={styles.summary}>{summary}</Text>
            <Elapsed of={clock} style={styles.elapsed} />
            <DecorativeIcon name="chevron-up" size={22} color={scoreboard.chalk} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: PADDING, backgroundColor: scoreboard.ground },
    pressed: { backgroundColor: scoreboard.border },
    summary: { flex: 1, color: scoreboard.chalk, fontFamily: fonts.semibold, fontSize: 15 },
    elapsed: { color: scoreboard.chalk, fontSize: 16 },
});
