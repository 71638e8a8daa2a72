import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { Unreachable } from '../common';
import { ReadAhead } from './ReadAhead';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';
import { TABS } from './tabs';
import { useTabBarShape } from './useTabBarShape';

/** A browser keeps the other tabs in the page, under the one that shows. */
const TabScene = ({ children }: { children: ReactNode }) => <Unreachable when={!useIsFocused()}>{children}</Unreachable>;

export function RoleTabs() {
    const profile = useAppSelector(selectProfile);
    const role = profile?.role;
    const shape = useTabBarShape();
    const { bottom } = useSafeAreaInsets();
    return (
        <>
            <Tabs
                tabBar={(bar) => <TabBar {...bar} shape={shape} />}
                screenLayout={({ children }) => <TabScene>{children}</TabScene>}
                screenOptions={{
                    header: ({ options }) => <TabHeader title={options.title} isCoach={role === 'coach'} />,
                    // With a rail there is no bar to clear the home indicator.
                    sceneStyle: shape === 'bar' ? undefined : { paddingBottom: bottom },
                    tabBarPosition: shape === 'bar' ? 'bottom' : 'left',
                }}
            >
                {TABS.map(({ name, title, onlyFor = role }) => (
                    <Tabs.Protected key={name} guard={onlyFor === role}>
                        <Tabs.Screen name={name} options={{ title }} />
                    </Tabs.Protected>
                ))}
            </Tabs>
            {profile && <ReadAhead profile={profile} />}
        </>
    );
}
