import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Unreachable } from '../common';
import type { LayerProps } from './Layers';

export const Layers = ({ children }: { children: ReactNode }) => <View style={styles.fill}>{children}</View>;

export const Layer = ({ shown, children }: LayerProps) => (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.covered]}>
        <Unreachable when={!shown}>{children}</Unreachable>
    </View>
);

const styles = StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    // A browser keeps the layout of hidden content, and skips it until it is shown again.
    covered: { opacity: 0, pointerEvents: 'none', zIndex: -1, contentVisibility: 'hidden' } as ViewStyle,
});
