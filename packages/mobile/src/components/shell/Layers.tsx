import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

export interface LayerProps {
    shown: boolean;
    children: ReactNode;
}

const [DETACHED, ON_TOP] = [0, 2] as const;

export const Layers = ({ children }: { children: ReactNode }) => (
    <ScreenContainer hasTwoStates style={styles.fill}>
        {children}
    </ScreenContainer>
);

/** A covered one leaves the window, out of reach of touch, a keyboard and a screen reader, and keeps its state. */
export const Layer = ({ shown, children }: LayerProps) => (
    <Screen activityState={shown ? ON_TOP : DETACHED} aria-hidden={!shown} style={StyleSheet.absoluteFill}>
        {children}
    </Screen>
);

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
