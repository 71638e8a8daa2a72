import { router, usePathname } from 'expo-router';
import { Pressable, StyleSheet, Text } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLive, useRecorder } from '../../hooks/useRecording';
import type { Recording } from '../../services/recorder/recording';
import { fonts, scoreboard } from '../../styles/theme';
import { countOf } from '../history/sessionText';
import { Elapsed } from './Elapsed';
import { STATUS_WORDS } from './liveText';

const LIVE_PATH = '/session/live';
const PADDING = 14;

/** Shown under every other screen while a session is running, and leads back to it. */
export function RecordingBar() {
    const pathname = usePathname();
    const [first] = useRecorder().recordings;
    return first && pathname !== LIVE_PATH ? <Bar of={first} pathname={pathname} /> : null;
}

function Bar({ of, pathname }: { of: Recording; pathname: string }) {
    const live = useLive(of, (all) => all);
    const { bottom, left, right } = useSafeAreaInsets();

    const recording = live.status === 'recording';
    const summary = `${live.saveFailed ? 'Could not save' : STATUS_WORDS[live.status]} · ${countOf(live.details.type, live.totals.eventCount)}`;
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
            <Icon
                source={live.saveFailed ? 'alert' : recording ? 'record' : 'pause'}
                size={20}
                color={recording || live.saveFailed ? scoreboard.bad : scoreboard.amber}
            />
            <Text style={styles.summary}>{summary}</Text>
            <Elapsed of={of} style={styles.elapsed} />
            <Icon source="chevron-up" size={22} color={scoreboard.chalk} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: PADDING, backgroundColor: scoreboard.ground },
    pressed: { backgroundColor: scoreboard.border },
    summary: { flex: 1, color: scoreboard.chalk, fontFamily: fonts.semibold, fontSize: 15 },
    elapsed: { fontSize: 16 },
});
