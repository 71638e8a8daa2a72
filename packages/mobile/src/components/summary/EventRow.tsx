import type { MotionEvent, SessionType, Units } from '@cricket/shared/contract';
import { formatAngle, formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { memo } from 'react';
import { fonts, themedSheet, useAppTheme } from '../../styles/theme';
import { captionStyle, DecorativeIcon, LightButton, LightText, LightView, Tag, TARGET_SIZE } from '../common';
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
    const styles = useStyles();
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
        <LightView testID="event-row" style={[styles.row, isLast && styles.last]}>
            <LightButton
                label={spoken}
                onPress={() => onOpen(event)}
                style={[eventColumns.row, styles.replay]}
                pressedStyle={styles.pressed}
            >
                <LightText style={[eventColumns.number, styles.caption]}>{number ?? '–'}</LightText>
                <LightText style={[eventColumns.time, styles.caption]}>{time}</LightText>
                <LightText style={[eventColumns.speed, styles.speed, !number && styles.muted]}>{speed}</LightText>
                <LightText style={[eventColumns.plane, styles.caption]}>{plane}</LightText>
                {remark && <Tag tone={isBest ? 'warning' : 'neutral'}>{remark}</Tag>}
                {estimate && <LightText style={[styles.estimate, styles.caption]}>{estimate}</LightText>}
            </LightButton>
            {onToggle && (
                <LightButton
                    label={`${isAside ? 'Restore' : 'Set aside'}, ${time}`}
                    onPress={() => onToggle(event)}
                    style={styles.toggle}
                    pressedStyle={styles.pressed}
                >
                    <DecorativeIcon name={isAside ? 'restore' : 'minus-circle-outline'} size={24} color={colors.onSurfaceVariant} />
                </LightButton>
            )}
        </LightView>
    );
});

const useStyles = themedSheet(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 16,
        borderWidth: 1,
        borderTopWidth: 0,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    last: { borderBottomLeftRadius: 12, borderBottomRightRadius: 12 },
    replay: { minHeight: EVENT_ROW_HEIGHT - 1, alignContent: 'center' },
    toggle: { width: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
    pressed: { opacity: 0.5 },
    caption: captionStyle(colors),
    speed: { color: colors.onSurface, fontFamily: fonts.semibold, fontSize: 15, fontVariant: ['tabular-nums'] },
    muted: { color: colors.onSurfaceVariant },
    estimate: { width: '100%', paddingLeft: '34%' },
}));
