import type { MotionEvent, SessionType, Units } from '@cricket/shared/contract';
import { formatAngle, formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';
import { Caption, IconTarget, Tag } from '../common';
import { eventClockText, TYPE_WORDS } from '../history/sessionText';
import { eventColumns } from './eventColumns';
import { detectorsReason, type NumberedEvent } from './eventRules';

export const EVENT_ROW_HEIGHT = 52;

interface Props extends NumberedEvent {
    type: SessionType;
    units: Units;
    isBest: boolean;
    isLast: boolean;
    onOpen(event: MotionEvent): void;
    /** Absent for a reader who may not correct the session. */
    onToggle?(event: MotionEvent): void;
}

export const EventRow = memo(function EventRow({ event, number, type, units, isBest, isLast, onOpen, onToggle }: Props) {
    const { colors } = useAppTheme();
    const isAside = event.status === 'setAside';
    const time = eventClockText(event);
    const speed = formatSpeed(event.peakSpeedKmh, units, event.clipped);
    const plane = formatAngle(event.planeAngleDeg);
    const reason = detectorsReason(event) ?? TYPE_WORDS[type].reject;
    const remark = { counted: isBest && 'Best', soft: 'Soft', setAside: reason }[event.status];
    const estimate = event.estimatedSpeedKmh === undefined ? null : `est. ${formatSpeed(event.estimatedSpeedKmh, units)}`;
    const spoken = [number, `at ${time}`, `${speed} ${UNIT_LABEL[units]}`, estimate, `plane ${plane}`, remark]
        .filter(Boolean)
        .join(', ');

    return (
        <View
            testID="event-row"
            style={[styles.row, isLast && styles.last, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
        >
            <Pressable
                role="button"
                aria-label={spoken}
                onPress={() => onOpen(event)}
                style={({ pressed }) => [eventColumns.row, styles.target, pressed && styles.pressed]}
            >
                <Caption style={eventColumns.number}>{number ?? '–'}</Caption>
                <Caption style={eventColumns.time}>{time}</Caption>
                <Text style={[eventColumns.speed, styles.speed, { color: number ? colors.onSurface : colors.onSurfaceVariant }]}>
                    {speed}
                </Text>
                <Caption style={eventColumns.plane}>{plane}</Caption>
                {remark && <Tag tone={isBest ? 'warning' : 'neutral'}>{remark}</Tag>}
                {estimate && <Caption style={styles.estimate}>{estimate}</Caption>}
            </Pressable>
            {onToggle && (
                <IconTarget
                    icon={isAside ? 'restore' : 'minus-circle-outline'}
                    label={`${isAside ? 'Restore' : 'Set aside'}, ${time}`}
                    onPress={() => onToggle(event)}
                />
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: EVENT_ROW_HEIGHT,
        paddingLeft: 16,
        borderWidth: 1,
        borderTopWidth: 0,
    },
    target: { minHeight: EVENT_ROW_HEIGHT - 1, alignContent: 'center' },
    pressed: { opacity: 0.5 },
    estimate: { width: '100%', paddingLeft: '34%' },
    last: { borderBottomLeftRadius: 12, borderBottomRightRadius: 12 },
    speed: { fontFamily: fonts.semibold, fontSize: 15, fontVariant: ['tabular-nums'] },
});
