import type { MotionEvent, SessionType } from '@cricket/shared/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { Caption } from '../history/Caption';
import { TYPE_WORDS } from '../history/sessionText';

/** The top of the card that the event rows continue. */
export function EventListHeading({ type, events }: { type: SessionType; events: MotionEvent[] }) {
    const { colors } = useAppTheme();
    const { heading, many } = TYPE_WORDS[type];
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
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { padding: 16, gap: 2, borderWidth: 1, borderTopLeftRadius: 12, borderTopRightRadius: 12 },
    alone: { borderRadius: 12 },
});
