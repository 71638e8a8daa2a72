import { formatSpeed, UNIT_LABEL } from '@cricket/shared/training';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { selectUnits } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { fonts, useAppTheme } from '../../styles/theme';
import { Caption, useLargeText } from '../common';
import { countText, isTypedIn, lengthText, titleOf, whenText } from './sessionText';
import { NewNoteBadge, SyncBadge } from './SyncBadge';

export const SessionRow = memo(function SessionRow({ session, withPlayer }: { session: LocalSession; withPlayer?: boolean }) {
    const { colors } = useAppTheme();
    const units = useAppSelector(selectUnits);
    const stacked = useLargeText();
    const ink = { color: colors.onSurface };
    const lines = [
        whenText(session),
        `${countText(session)} · ${lengthText(session)}`,
        !withPlayer && session.recordedByName && `${isTypedIn(session) ? 'Added' : 'Recorded'} by ${session.recordedByName}`,
    ];
    return (
        <Pressable
            testID="session-row"
            role="button"
            onPress={() => router.navigate(`/session/${session.id}`)}
            style={({ pressed }) => [
                styles.card,
                !stacked && styles.columns,
                { backgroundColor: pressed ? colors.surfaceVariant : colors.surface, borderColor: colors.outlineVariant },
            ]}
        >
            <View style={[styles.text, !stacked && styles.fill]}>
                <View style={styles.heading}>
                    <Text style={[styles.title, ink]}>
                        {withPlayer ? `${session.playerName} · ${titleOf(session)}` : titleOf(session)}
                    </Text>
                    <SyncBadge session={session} />
                    <NewNoteBadge session={session} />
                </View>
                <Caption>{lines.filter(Boolean).join('\n')}</Caption>
            </View>
            {!isTypedIn(session) && (
                <View style={stacked ? styles.columns : styles.result}>
                    <Text style={[styles.speed, ink]}>{formatSpeed(session.avgPeakSpeedKmh, units, session.clippedCount > 0)}</Text>
                    <Caption>{`avg ${UNIT_LABEL[units]}`}</Caption>
                </View>
            )}
        </Pressable>
    );
});

const styles = StyleSheet.create({
    card: {
        paddingHorizontal: 16,
        paddingVertical: 10,
        marginBottom: 8,
        borderRadius: 12,
        borderWidth: 1,
    },
    columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    text: { gap: 2 },
    fill: { flex: 1 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
    title: { flexShrink: 1, fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
    result: { alignItems: 'flex-end' },
    speed: { fontFamily: fonts.bold, fontSize: 20, fontVariant: ['tabular-nums'] },
});
