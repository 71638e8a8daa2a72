import type { MotionEvent, SessionType, Units } from '@cricket/shared/contract';
import { formatAngle, formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { ActionButton, Tag } from '../common';
import { Caption } from '../history/Caption';
import { clockText, TYPE_WORDS } from '../history/sessionText';
import { type NumberedEvent, wasRunning } from './eventRules';

interface Props extends NumberedEvent {
    type: SessionType;
    units: Units;
    isBest: boolean;
    isLast: boolean;
    /** Absent for a reader who may not correct the session. */
    onToggle?(event: MotionEvent): void;
}

export const EventRow = memo(function EventRow({ event, number, type, units, isBest, isLast, onToggle }: Props) {
    const { colors } = useAppTheme();
    const isAside = event.status === 'setAside';
    const action = isAside ? 'Restore' : 'Set aside';
    const time = clockText(event.t);

    return (
        <View
            testID="event-row"
            style={[styles.row, isLast && styles.last, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
        >
            <Caption style={styles.number}>{number ?? '–'}</Caption>
            <View style={styles.figures}>
                <View style={styles.speed}>
                    <Text variant="titleSmall" style={number === null && { color: colors.onSurfaceVariant }}>
                        {`${formatSpeed(event.peakSpeedKmh, units, event.clipped)} ${UNIT_LABEL[units]}`}
                    </Text>
                    {isBest && <Tag tone="warning">Best</Tag>}
                    {event.status === 'soft' && <Tag tone="neutral">Soft</Tag>}
                    {isAside && <Tag tone="neutral">{wasRunning(event) ? 'Running' : TYPE_WORDS[type].reject}</Tag>}
                </View>
                <Caption>{`${time} · plane ${formatAngle(event.planeAngleDeg)}`}</Caption>
            </View>
            {onToggle && (
                <ActionButton kind="text" accessibilityLabel={`${action}, ${time}`} onPress={() => onToggle(event)}>
                    {action}
                </ActionButton>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: 60,
        paddingLeft: 16,
        paddingRight: 4,
        borderWidth: 1,
        borderTopWidth: 0,
    },
    last: { borderBottomLeftRadius: 12, borderBottomRightRadius: 12 },
    number: { minWidth: 28 },
    figures: { flex: 1, paddingVertical: 6 },
    speed: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
