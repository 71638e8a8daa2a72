import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { sync } from '../../services/sync/instance';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { fonts, useAppTheme } from '../../styles/theme';

function describe({ online, pending, failed, syncing, firstPull, behind }: SyncStatus) {
    if (!online) return { tone: 'neutral', text: pending ? `Offline · ${pending} waiting` : 'Offline' } as const;
    if (failed) return { tone: 'error', text: `${failed} failed · Retry` } as const;
    if (pending) return { tone: 'warning', text: syncing ? `Syncing ${pending}` : `${pending} waiting` } as const;
    if (behind) return { tone: 'warning', text: 'Not up to date' } as const;
    if (firstPull === 'waiting') return { tone: 'warning', text: 'Syncing' } as const;
    return { tone: 'success', text: 'Synced' } as const;
}

export function SyncPill() {
    const { tones } = useAppTheme();
    const { tone, text } = describe(useAppSelector(selectSync));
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
