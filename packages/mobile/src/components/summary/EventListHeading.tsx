import type { MotionEvent, SessionType, Units } from '@cricket/shared/contract';
import { UNIT_LABEL } from '@cricket/shared/training';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Caption, TARGET_SIZE, Text } from '../common';
import { TYPE_WORDS } from '../history/sessionText';
import { eventColumns } from './eventColumns';

const PADDING = 16;

interface Props {
    type: SessionType;
    events: MotionEvent[];
    units: Units;
    correctable: boolean;
}

/** The top of the card that the event rows continue. */
export function EventListHeading({ type, events, units, correctable }: Props) {
    const { colors } = useAppTheme();
    const { heading, one, many } = TYPE_WORDS[type];
    const aside = events.filter((event) => event.status === 'setAside').length;
    return (
        <View
            style={[
                styles.heading,
                !events.length && styles.alone,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
        >
            <Text variant="titleMedium" role="heading">
                {heading}
            </Text>
            {!events.length && <Caption>{`No ${many} were detected.`}</Caption>}
            {aside > 0 && <Caption>{`${aside} set aside, and left out of the totals.`}</Caption>}
            {events.length > 0 && (
                <Caption>{`Tap one to replay it${correctable ? `, or its minus if it was not a ${one}` : ''}.`}</Caption>
            )}
            {events.length > 0 && (
                <View aria-hidden style={[styles.columns, { marginRight: (correctable ? TARGET_SIZE : 0) - PADDING }]}>
                    <View style={eventColumns.row}>
                        <Caption style={eventColumns.number}>No.</Caption>
                        <Caption style={eventColumns.time}>Time</Caption>
                        <Caption style={eventColumns.speed}>{UNIT_LABEL[units]}</Caption>
                        <Caption style={eventColumns.plane}>Plane</Caption>
                    </View>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { padding: PADDING, gap: 2, borderWidth: 1, borderTopLeftRadius: 12, borderTopRightRadius: 12 },
    columns: { flexDirection: 'row', marginTop: 10, marginBottom: -8 },
    alone: { borderRadius: 12 },
});
