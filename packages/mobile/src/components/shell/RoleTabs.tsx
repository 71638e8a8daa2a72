import { Navigator, Stack, TabRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { HeaderAbove, useIsTablet } from '../common';
import { ReadAhead } from './ReadAhead';
import { NavigatorBody, Scenes } from './Scenes';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';
import { HEADER_HEIGHT, TABS } from './tabs';

export function RoleTabs() {
    const profile = useAppSelector(selectProfile);
    const role = profile?.role;
    return (
        <Navigator router={TabRouter}>
            {TABS.map(({ name, onlyFor = role }) => (
                <Stack.Protected key={name} guard={onlyFor === role}>
                    <Navigator.Screen name={name} />
                </Stack.Protected>
            ))}
            <NavigatorBody>
                <TabFrame isCoach={role === 'coach'} />
            </NavigatorBody>
            {profile && <ReadAhead profile={profile} />}
        </Navigator>
    );
}

/** A bar along the bottom of a phone, and a rail down the left of a tablet. */
function TabFrame({ isCoach }: { isCoach: boolean }) {
    const { state, navigation } = Navigator.useContext();
    const { top, bottom } = useSafeAreaInsets();
    const shape = useIsTablet() ? 'rail' : 'bar';
    const tabs = TABS.filter(({ name }) => state.routeNames.includes(name));
    const open = tabs.find(({ name }) => name === state.routes[state.index].name);
    const bar = <TabBar tabs={tabs} open={open} shape={shape} onOpen={navigation.navigate} />;
    return (
        <View style={styles.frame}>
            {shape === 'rail' && bar}
            {/* With a rail there is no bar to clear the home indicator. */}
            <View style={[styles.fill, shape === 'rail' && { paddingBottom: bottom }]}>
                <TabHeader title={open?.title} isCoach={isCoach} />
                <HeaderAbove value={HEADER_HEIGHT + top}>
                    <Scenes />
                </HeaderAbove>
                {shape === 'bar' && bar}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, fill: { flex: 1 } });
