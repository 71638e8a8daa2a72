import { formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import type { LocalSession } from '../../db/sessionTypes';
import { selectUnits } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { fonts, useAppTheme } from '../../styles/theme';
import { Tag } from '../common';
import { Caption } from './Caption';
import { countText, durationText, titleOf, whenText } from './sessionText';
import { SyncBadge } from './SyncBadge';

export const SessionRow = memo(function SessionRow({ session, withPlayer }: { session: LocalSession; withPlayer: boolean }) {
    const { colors } = useAppTheme();
    const units = useAppSelector(selectUnits);
    return (
        <TouchableRipple
            testID="session-row"
            role="button"
            borderless
            onPress={() => router.push(`/session/${session.id}`)}
            style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
        >
            <View style={styles.row}>
                <View style={styles.text}>
                    <View style={styles.heading}>
                        <Text variant="titleSmall" style={styles.title}>
                            {withPlayer ? `${session.playerName} · ${titleOf(session)}` : titleOf(session)}
                        </Text>
                        <SyncBadge session={session} />
                        {session.hasUnreadNote && (
                            <Tag tone="info" icon="message-text-outline">
                                New note
                            </Tag>
                        )}
                    </View>
                    <Caption>{whenText(session)}</Caption>
                    {!withPlayer && !!session.recordedByName && <Caption>{`Recorded by ${session.recordedByName}`}</Caption>}
                    <Caption>{`${countText(session)} · ${durationText(session.durationSec)}`}</Caption>
                </View>
                <View style={styles.result}>
                    <Text style={styles.speed}>{formatSpeed(session.avgPeakSpeedKmh, units, session.clippedCount > 0)}</Text>
                    <Caption>{`avg ${UNIT_LABEL[units]}`}</Caption>
                </View>
            </View>
        </TouchableRipple>
    );
});

const styles = StyleSheet.create({
    card: { borderRadius: 12, borderWidth: 1, marginBottom: 8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
    text: { flex: 1, gap: 2 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
    title: { flexShrink: 1 },
    result: { alignItems: 'flex-end' },
    speed: { fontFamily: fonts.bold, fontSize: 20, fontVariant: ['tabular-nums'] },
});
