import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, useAppTheme } from '../../styles/theme';
import { BrandMark } from '../common';

const BAR_HEIGHT = 60;
const HEADER_HEIGHT = 64;
const SLIM_RAIL = 104;

/** A bar along the bottom of a phone, and a rail down the left of a tablet: a full one if two cards still fit beside it. */
export function useTabBarLayout(): BottomTabNavigationOptions {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const { colors, header } = useAppTheme();
    const headerHeight = HEADER_HEIGHT + insets.top;

    if (Math.min(width, height) < layout.tabletSide) {
        return {
            headerStyle: { backgroundColor: header.ground },
            tabBarLabelPosition: 'below-icon',
            tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        };
    }

    const full = width >= layout.rail + layout.page;
    const railWidth = (full ? layout.rail : SLIM_RAIL) + insets.left;
    return {
        headerStyle: { backgroundColor: header.ground, height: headerHeight },
        tabBarPosition: 'left',
        tabBarVariant: 'material',
        tabBarLabelPosition: full ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: colors.onPrimaryContainer,
        tabBarActiveBackgroundColor: colors.primaryContainer,
        tabBarStyle: { width: railWidth, minWidth: railWidth, paddingTop: headerHeight + 12, borderRightWidth: 0 },
        // The header's colour runs on over the rail, so that the status bar has one ground.
        tabBarBackground: () => (
            <>
                <View
                    style={[
                        full ? styles.fullTop : styles.slimTop,
                        { height: headerHeight, paddingTop: insets.top, backgroundColor: header.ground },
                    ]}
                >
                    <BrandMark named={full} />
                </View>
                <View style={[styles.rail, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]} />
            </>
        ),
    };
}

const styles = StyleSheet.create({
    rail: { flex: 1, borderRightWidth: 1 },
    fullTop: { justifyContent: 'center', paddingLeft: 20 },
    slimTop: { justifyContent: 'center', alignItems: 'center' },
});
