import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, useAppTheme } from '../../styles/theme';
import { SyncPill } from '../sync/SyncPill';
import { HEADER_HEIGHT, MAX_TEXT_SCALE } from './tabs';

export function TabHeader({ title, isCoach }: { title?: string; isCoach: boolean }) {
    const { header } = useAppTheme();
    const { top, left, right } = useSafeAreaInsets();
    const frame = { height: HEADER_HEIGHT + top, paddingTop: top, paddingLeft: 16 + left, paddingRight: 16 + right };
    return (
        <View style={[styles.header, frame, { backgroundColor: header.ground }]}>
            <Text role="heading" aria-level={1} allowFontScaling={false} style={[styles.title, { color: header.text }]}>
                {title}
            </Text>
            <View style={styles.pill}>{title === 'Home' ? <SyncPill /> : null}</View>
            <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.role, { color: header.text, backgroundColor: header.tag }]}>
                {isCoach ? 'Coach' : 'Player'}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    pill: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
    title: { fontFamily: fonts.semibold, fontSize: 20 },
    role: { fontFamily: fonts.semibold, fontSize: 12, borderRadius: 6, paddingHorizontal: 8, paddingVertical: 4 },
});
