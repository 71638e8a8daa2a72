import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { fonts, scoreboard as board, useAppTheme } from '../../styles/theme';
import { MAX_TEXT_SCALE } from '../live/boardStyles';
import { isLowBattery, MOUNT_LABELS, STATUS_LABELS } from './labels';

const TONES = { available: 'neutral', connecting: 'warning', connected: 'success', lost: 'error' } as const;
const BOARD_COLOURS = { available: board.dim, connecting: board.amber, connected: board.good, lost: board.bad };

/** A sensor's status. On the scoreboard it stands alone, so it also names the mount, and shows the battery while all is well. */
export function SensorPill({ sensor, scoreboard = false }: { sensor: Sensor; scoreboard?: boolean }) {
    const { tones } = useAppTheme();
    const { status, battery, mount } = sensor;
    const color = scoreboard
        ? status === 'connected' && isLowBattery(battery)
            ? board.amber
            : BOARD_COLOURS[status]
        : tones[TONES[status]].text;
    const detail = status === 'connected' && battery !== null ? `${battery}%` : STATUS_LABELS[status];
    return (
        <View
            testID="sensor-pill"
            accessible
            role="group"
            aria-label={`${MOUNT_LABELS[mount]} sensor ${status}`}
            style={[styles.pill, { borderColor: color }]}
        >
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text maxFontSizeMultiplier={scoreboard ? MAX_TEXT_SCALE : undefined} style={[styles.text, { color }]}>
                {scoreboard ? `${MOUNT_LABELS[mount]} · ${detail}` : STATUS_LABELS[status]}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        borderWidth: 1,
        borderRadius: 12,
        paddingHorizontal: 10,
        paddingVertical: 3,
    },
    dot: { width: 7, height: 7, borderRadius: 4 },
    text: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
});
