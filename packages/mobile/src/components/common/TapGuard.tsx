import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emitter } from '../../services/observable';
import { quickTaps, useTaps } from './taps';

const DOUBLE_TAP_MS = 500;
/** How far a gloved finger wanders between the two taps. */
const WANDER = 32;

const taps = new Emitter<{ x: number; y: number }>();
const onTap = (x: number, y: number) => taps.emit({ x, y });

/**
 * Covers the spot just tapped for half a second, so that a double tap cannot press whatever the first tap put there.
 * The rest of the screen stays live. A control meant for quick taps, such as "+1", opts out with `repeats` or `quickTaps`.
 */
export function TapGuard({ children }: { children: ReactNode }) {
    return (
        <View {...useTaps(onTap)} style={styles.fill}>
            {children}
            <Cover />
        </View>
    );
}

function Cover() {
    const [spot, setSpot] = useState<{ x: number; y: number } | null>(null);
    useEffect(() => taps.subscribe(setSpot), []);
    useEffect(() => {
        if (!spot) return;
        const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [spot]);

    if (!spot) return null;
    const place = { left: spot.x - WANDER, top: spot.y - WANDER };
    return <View {...quickTaps} testID="tap-cover" aria-hidden collapsable={false} style={[styles.cover, place]} />;
}

const styles = StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    cover: { position: 'absolute', width: 2 * WANDER, height: 2 * WANDER, userSelect: 'none' },
});
