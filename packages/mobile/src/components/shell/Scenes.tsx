import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useHasBeen } from '../../hooks/useHasBeen';
import { Unreachable } from '../common';

/** Goes straight inside a `Navigator`, around its `Scenes`: the router's wrapper throws if it is ever drawn without the navigator. */
export function NavigatorBody({ children }: { children: ReactNode }) {
    const { NavigationContent } = Navigator.useContext();
    return <NavigationContent>{children}</NavigationContent>;
}

/** The screens of the navigator around it. Each is drawn when it is first shown, and then kept as it was while it is covered. */
export function Scenes() {
    const { state, descriptors } = Navigator.useContext();
    return (
        <View style={styles.fill}>
            {state.routes.map(({ key }, index) => (
                <Scene key={key} shown={index === state.index}>
                    {descriptors[key].render()}
                </Scene>
            ))}
        </View>
    );
}

function Scene({ shown, children }: { shown: boolean; children: ReactNode }) {
    if (!useHasBeen(shown)) return null;
    return (
        <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.covered]}>
            <Unreachable when={!shown}>{children}</Unreachable>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    // A browser keeps the layout of hidden content, and skips it until it is shown again.
    covered: { opacity: 0, pointerEvents: 'none', zIndex: -1, contentVisibility: 'hidden' } as ViewStyle,
});
