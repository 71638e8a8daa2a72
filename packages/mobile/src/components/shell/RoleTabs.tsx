import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { Unreachable } from '../common';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';
import { TABS } from './tabs';
import { useTabBarShape } from './useTabBarShape';

/** A browser keeps the other tabs in the page, under the one that shows. */
const TabScene = ({ children }: { children: ReactNode }) => <Unreachable when={!useIsFocused()}>{children}</Unreachable>;

export function RoleTabs() {
    const role = useAppSelector(selectProfile)?.role;
    const shape = useTabBarShape();
    return (
        <Tabs
            tabBar={(bar) => <TabBar {...bar} shape={shape} />}
            screenLayout={({ children }) => <TabScene>{children}</TabScene>}
            screenOptions={{
                header: ({ options }) => <TabHeader title={options.title} isCoach={role === 'coach'} />,
                tabBarPosition: shape === 'bar' ? 'bottom' : 'left',
            }}
        >
            {TABS.map(({ name, title, onlyFor = role }) => (
                <Tabs.Protected key={name} guard={onlyFor === role}>
                    <Tabs.Screen name={name} options={{ title }} />
                </Tabs.Protected>
            ))}
        </Tabs>
    );
}
