import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, useAppTheme } from '../../styles/theme';
import { BrandMark } from '../common';
import { TabButton } from './TabButton';
import { HEADER_HEIGHT, type Tab, type TabBarShape } from './tabs';

interface Props {
    tabs: Tab[];
    open?: Tab;
    shape: TabBarShape;
    onOpen(name: string): void;
}

export function TabBar({ tabs, open, shape, onOpen }: Props) {
    const insets = useSafeAreaInsets();
    const { colors, header } = useAppTheme();
    const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
    const buttons = tabs.map((tab) => <TabButton key={tab.name} tab={tab} shape={shape} selected={tab === open} onOpen={onOpen} />);

    if (shape === 'bar') {
        const clearance = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
        return (
            <View role="tablist" style={[styles.bar, surface, clearance]}>
                {buttons}
            </View>
        );
    }

    const brandFrame = { height: HEADER_HEIGHT + insets.top, paddingTop: insets.top, paddingLeft: insets.left };
    return (
        <View style={{ width: layout.rail + insets.left }}>
            {/* The header's colour runs on over the rail, so that the status bar has one ground. */}
            <View style={[styles.brand, brandFrame, { backgroundColor: header.ground }]}>
                <BrandMark named={false} />
            </View>
            <View role="tablist" style={[styles.rail, surface, { paddingLeft: insets.left }]}>
                {buttons}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1 },
    brand: { alignItems: 'center', justifyContent: 'center' },
    rail: { flex: 1, gap: 4, paddingVertical: 12, borderRightWidth: 1 },
});
