import { Pressable, StyleSheet, View } from 'react-native';
import { sync } from '../../services/sync/instance';
import { type Standing, standingOf, type SyncStatus } from '../../services/sync/syncStatus';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { fonts, type Tone, useAppTheme } from '../../styles/theme';
import { Text } from '../common';

function describe(status: SyncStatus): [Tone, string] {
    const { pending, failed } = status;
    const words: Record<Standing, [Tone, string]> = {
        offline: ['neutral', pending ? `Offline · ${pending} waiting` : 'Offline'],
        failed: ['error', `${failed} failed · Retry`],
        sending: ['warning', `Syncing ${pending}`],
        waiting: ['warning', `${pending} waiting`],
        outOfTouch: ['warning', 'Not up to date'],
        checking: ['neutral', 'Syncing'],
        synced: ['success', 'Synced'],
    };
    return words[standingOf(status)];
}

export function SyncPill() {
    const { tones } = useAppTheme();
    const [tone, text] = describe(useAppSelector(selectSync));
    return (
        <Pressable
            accessibilityRole="button"
            accessibilityLabel={text}
            accessibilityHint="Syncs now"
            onPress={() => void sync.retry()}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
            <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
                <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />
                <Text maxFontSizeMultiplier={1.3} style={[styles.text, { color: tones[tone].text }]}>
                    {text}
                </Text>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: 48, justifyContent: 'center', alignSelf: 'flex-start' },
    pressed: { opacity: 0.6 },
    pill: { flexDirection: 'row', alignItems: 'center', gap: 6, borderRadius: 16, paddingHorizontal: 12, paddingVertical: 6 },
    dot: { width: 8, height: 8, borderRadius: 4 },
    text: { fontFamily: fonts.semibold, fontSize: 12 },
});
