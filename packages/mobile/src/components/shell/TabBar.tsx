import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { layout, useAppTheme } from '../../styles/theme';
import { BrandMark } from '../common';
import { TabButton } from './TabButton';
import { HEADER_HEIGHT, TABS } from './tabs';
import type { TabBarShape } from './useTabBarShape';

/** The navigator's own bar redraws two icons for every tab, several times in each move. This one redraws the two tabs that change. */
export function TabBar({ state, navigation, insets, shape }: BottomTabBarProps & { shape: TabBarShape }) {
    const { colors, header } = useAppTheme();
    const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
    const buttons = TABS.filter((tab) => state.routeNames.includes(tab.name)).map((tab) => (
        <TabButton
            key={tab.name}
            tab={tab}
            shape={shape}
            selected={tab.name === state.routes[state.index].name}
            onOpen={navigation.navigate}
        />
    ));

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
