import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { fonts, useAppTheme } from '../../styles/theme';
import { Unreachable } from '../common';
import { useTabBarLayout } from './useTabBarLayout';

const TABS = [
    { name: 'index', title: 'Home', icon: 'home' },
    { name: 'players', title: 'Players', icon: 'account-group', onlyFor: 'coach' },
    { name: 'history', title: 'History', icon: 'history' },
    { name: 'insights', title: 'Insights', icon: 'lightbulb-on-outline', onlyFor: 'player' },
    { name: 'settings', title: 'Settings', icon: 'cog' },
];

// The bars have a fixed height, and four labels share one row.
const MAX_TEXT_SCALE = 1.3;

/** A browser keeps the other tabs in the page, under the one that shows. */
const TabScene = ({ children }: { children: ReactNode }) => <Unreachable when={!useIsFocused()}>{children}</Unreachable>;

export function RoleTabs() {
    const role = useAppSelector(selectProfile)?.role;
    const { colors, header } = useAppTheme();
    const tabBarLayout = useTabBarLayout();
    return (
        <Tabs
            screenLayout={({ children }) => <TabScene>{children}</TabScene>}
            screenOptions={{
                headerTitleAllowFontScaling: false,
                headerShadowVisible: false,
                headerTitleAlign: 'left',
                headerTitleStyle: [styles.title, { color: header.text }],
                headerRight: () => (
                    <Text
                        maxFontSizeMultiplier={MAX_TEXT_SCALE}
                        style={[styles.role, { color: header.text, backgroundColor: header.tag }]}
                    >
                        {role === 'coach' ? 'Coach' : 'Player'}
                    </Text>
                ),
                tabBarActiveTintColor: colors.primary,
                tabBarInactiveTintColor: colors.onSurfaceVariant,
                ...tabBarLayout,
            }}
        >
            {TABS.map(({ name, title, icon, onlyFor = role }) => (
                <Tabs.Protected key={name} guard={onlyFor === role}>
                    <Tabs.Screen
                        name={name}
                        options={{
                            title,
                            tabBarAccessibilityLabel: title,
                            tabBarIcon: ({ color }) => <Icon source={icon} size={24} color={String(color)} />,
                            tabBarLabel: ({ color, focused, position }) => (
                                <Text
                                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                                    style={[styles[position], { color, fontFamily: focused ? fonts.bold : fonts.regular }]}
                                >
                                    {title}
                                </Text>
                            ),
                        }}
                    />
                </Tabs.Protected>
            ))}
        </Tabs>
    );
}

const styles = StyleSheet.create({
    title: { fontFamily: fonts.semibold, fontWeight: 'normal', fontSize: 20 },
    role: { fontFamily: fonts.semibold, fontSize: 12, borderRadius: 6, paddingHorizontal: 8, paddingVertical: 4, marginRight: 16 },
    'below-icon': { fontSize: 12 },
    'beside-icon': { fontSize: 16, marginLeft: 12 },
});
