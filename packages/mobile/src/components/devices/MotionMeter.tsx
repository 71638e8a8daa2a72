import { angularSpeedDps } from '@cricket/shared/sensor';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppVisible } from '../../hooks/useOnScreen';
import { sensors } from '../../services/sensors/instance';
import { useAppTheme } from '../../styles/theme';
import { Text } from '../common';

// A shake of the hand should fill most of the bar.
const FULL_DPS = 700;
const REDRAW_MS = 50;
const DECAY = 0.85;

/** Shows how fast a sensor is turning, so that shaking one tells which row is its own. */
export function MotionMeter({ sensorId, active }: { sensorId: string; active: boolean }) {
    const { colors } = useAppTheme();
    const [percent, setPercent] = useState(0);
    const running = useAppVisible() && active;

    useEffect(() => {
        if (!running) return;
        let peakDps = 0;
        const unsubscribe = sensors.onSample((id, sample) => {
            if (id === sensorId) peakDps = Math.max(peakDps, angularSpeedDps(sample));
        });
        const timer = setInterval(() => {
            setPercent(Math.min(100, Math.floor((100 * peakDps) / FULL_DPS)));
            peakDps *= DECAY;
        }, REDRAW_MS);
        return () => {
            unsubscribe();
            clearInterval(timer);
        };
    }, [sensorId, running]);

    const shown = active ? percent : 0;
    return (
        <View style={styles.meter}>
            <Text variant="bodyMedium" aria-hidden style={{ color: colors.onSurfaceVariant }}>
                Motion
            </Text>
            <View
                role="progressbar"
                aria-label="Motion"
                aria-valuenow={shown}
                style={[styles.track, { backgroundColor: colors.outlineVariant }]}
            >
                <View style={[styles.level, { width: `${shown}%`, backgroundColor: colors.primary }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { flexGrow: 1, minWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 8 },
    track: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden' },
    level: { height: 6, minWidth: 6, borderRadius: 3 },
});
