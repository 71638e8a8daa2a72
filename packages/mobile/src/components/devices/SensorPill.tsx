import { StyleSheet, View } from 'react-native';
import type { Sensor } from '../../services/sensors/sensorFeed';
import { fonts, useAppTheme } from '../../styles/theme';
import { Text } from '../common';
import { MAX_TEXT_SCALE, useBoardColours } from '../live/boardStyles';
import { isLowBattery, MOUNT_LABELS, STATUS_LABELS } from './labels';

const TONES = { available: 'neutral', connecting: 'warning', connected: 'success', lost: 'error' } as const;
const BOARD_COLOURS = { available: 'dim', connecting: 'amber', connected: 'good', lost: 'bad' } as const;

/** A sensor's status. On the scoreboard it stands alone, so it also has a title, and shows the battery while all is well. */
export function SensorPill({ sensor, boardTitle }: { sensor: Sensor; boardTitle?: string }) {
    const board = useBoardColours();
    const { tones } = useAppTheme();
    const { status, battery, mount } = sensor;
    const color = boardTitle
        ? status === 'connected' && isLowBattery(battery)
            ? board.amber
            : board[BOARD_COLOURS[status]]
        : tones[TONES[status]].text;
    const detail =
        status === 'connected' && battery !== null ? `${battery}%` : status === 'available' ? 'Off' : STATUS_LABELS[status];
    return (
        <View
            testID="sensor-pill"
            accessible
            role="group"
            aria-label={`${boardTitle ?? MOUNT_LABELS[mount]} sensor ${status}`}
            style={[styles.pill, { borderColor: color }]}
        >
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text maxFontSizeMultiplier={boardTitle ? MAX_TEXT_SCALE : undefined} style={[styles.text, { color }]}>
                {boardTitle ? `${boardTitle} · ${detail}` : STATUS_LABELS[status]}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        borderWidth: 1,
        borderRadius: 12,
        paddingHorizontal: 7,
        paddingVertical: 3,
    },
    dot: { width: 7, height: 7, borderRadius: 4 },
    text: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
});
