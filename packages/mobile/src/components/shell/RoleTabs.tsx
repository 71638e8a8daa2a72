import { Tabs } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { fonts, useAppTheme } from '../../styles/theme';

const TABS = [
    { name: 'index', title: 'Home', icon: 'home' },
    { name: 'players', title: 'Players', icon: 'account-group', onlyFor: 'coach' },
    { name: 'history', title: 'History', icon: 'history' },
    { name: 'insights', title: 'Insights', icon: 'lightbulb-on-outline', onlyFor: 'player' },
    { name: 'settings', title: 'Settings', icon: 'cog' },
];

export function RoleTabs() {
    const role = useAppSelector(selectProfile)?.role;
    const { colors, header } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <Tabs
            screenOptions={{
                headerStyle: { backgroundColor: header.ground },
                headerShadowVisible: false,
                headerTitleAlign: 'left',
                headerTitleStyle: [styles.title, { color: header.text }],
                headerRight: () => (
                    <Text style={[styles.role, { color: header.text, backgroundColor: header.tag }]}>
                        {role === 'coach' ? 'Coach' : 'Player'}
                    </Text>
                ),
                sceneStyle: { backgroundColor: colors.background },
                tabBarStyle: { backgroundColor: colors.surface, borderColor: colors.outlineVariant, height: 60 + insets.bottom },
                tabBarActiveTintColor: colors.primary,
                tabBarInactiveTintColor: colors.onSurfaceVariant,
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
                            tabBarLabel: ({ color, focused }) => (
                                <Text style={[styles.label, { color, fontFamily: focused ? fonts.bold : fonts.regular }]}>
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
    label: { fontSize: 12, marginHorizontal: 4 },
});
