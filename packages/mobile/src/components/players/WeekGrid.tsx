// The parts of the squad's week. They use React Native's own Text, since a screen draws hundreds and Paper's is slower.
import { limitsWereChanged, WORKLOAD_RULE } from '@cricket/shared/training';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { RosterRow } from '../../db/roster';
import { type AppTheme, fonts, useAppTheme } from '../../styles/theme';
import { ballsText, leftText } from '../workload/loadText';
import { bowls, riskText, type WeekDay, weekdayOf, weekEnding, weekOf } from './weekDays';

export const ROW_HEIGHT = 48;

const TODAY = WORKLOAD_RULE.acuteDays - 1;

const dayName = (day: number, index: number) => (index === TODAY ? 'Today' : weekdayOf(day));

function ballsCell({ day, balls, overLimit }: WeekDay, index: number, { tones, colors }: AppTheme) {
    const { text, tint } = tones[overLimit ? 'error' : 'primary'];
    const look = balls ? { color: text, backgroundColor: tint } : { color: colors.onSurfaceVariant };
    return (
        <Text
            key={day}
            maxFontSizeMultiplier={1.3}
            style={[styles.day, index === TODAY && styles.today, styles.balls, look, overLimit && styles.overLimit]}
        >
            {balls === null ? '' : balls || '·'}
        </Text>
    );
}

function dayNames(today: string, color: string) {
    return weekEnding(today).map((day, index) => (
        <Text
            key={day}
            maxFontSizeMultiplier={1.1}
            style={[styles.day, index === TODAY && styles.today, styles.heading, { color }]}
        >
            {dayName(day, index)}
        </Text>
    ));
}

export function WeekHeading({ today }: { today: string }) {
    const { onSurfaceVariant: color, outlineVariant } = useAppTheme().colors;
    return (
        <View aria-hidden style={[styles.row, styles.headingRow, { borderColor: outlineVariant }]}>
            <Text style={[styles.name, styles.caption, { color }]}>Balls a day, worst first</Text>
            {dayNames(today, color)}
            <Text style={[styles.total, styles.heading, { color }]}>7 days</Text>
            <Text style={[styles.left, styles.heading, { color }]}>Left today</Text>
        </View>
    );
}

export const WeekRow = memo(function WeekRow({ player, name, today }: { player: RosterRow; name: string; today: string }) {
    const theme = useAppTheme();
    const { colors, tones } = theme;
    const { id, ageGroup, atRisk, deliveriesLast7Days, ballsLeftToday, leftReason } = player;
    const week = weekOf(player, today);
    const left = bowls(player) && player.loadIsCurrent ? leftText({ balls: ballsLeftToday, reason: leftReason }) : null;
    const leftTone = tones[ballsLeftToday ? 'neutral' : 'warning'];
    const group = ageGroup === 'senior' ? 'Senior' : ageGroup;
    const flag = atRisk ? riskText(player) : bowls(player) && limitsWereChanged(player, player.today) && 'Limits changed';
    const spoken = [
        name,
        group,
        flag,
        ...week.map(({ day, balls }, index) => balls && `${dayName(day, index)} ${balls}`),
        `${ballsText(deliveriesLast7Days)} in 7 days`,
        left && (ballsLeftToday ? `${left} left today` : left),
    ];
    return (
        <Pressable
            role="button"
            testID="player-row"
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => router.navigate(`/player/${id}`)}
            style={({ pressed }) => [
                styles.row,
                { borderColor: colors.outlineVariant },
                pressed && { backgroundColor: colors.surfaceVariant },
            ]}
        >
            <View style={styles.name}>
                <Text numberOfLines={2} style={[styles.strong, { color: colors.onSurface }]}>
                    {name}
                    {group && name === player.displayName ? (
                        <Text style={[styles.caption, { color: colors.onSurfaceVariant }]}>{`  ${group}`}</Text>
                    ) : null}
                </Text>
                {flag ? <Text style={[styles.caption, { color: tones[atRisk ? 'error' : 'warning'].text }]}>{flag}</Text> : null}
            </View>
            {week.map((day, index) => ballsCell(day, index, theme))}
            <Text style={[styles.total, styles.strong, { color: colors.onSurface }]}>{deliveriesLast7Days}</Text>
            <Text style={[styles.left, styles.tag, left !== null && { color: leftTone.text, backgroundColor: leftTone.tint }]}>
                {left}
            </Text>
        </Pressable>
    );
});

/** One player's days, for their card. */
export function WeekStrip({ player }: { player: RosterRow }) {
    const theme = useAppTheme();
    return (
        <View style={styles.strip}>
            {weekOf(player, player.today).map((day, index) => (
                <View key={day.day} style={styles.stripDay}>
                    <Text maxFontSizeMultiplier={1.1} style={[styles.heading, { color: theme.colors.onSurfaceVariant }]}>
                        {dayName(day.day, index)}
                    </Text>
                    <View style={styles.strip}>{ballsCell(day, index, theme)}</View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 10, borderBottomWidth: 1 },
    headingRow: { minHeight: 24 },
    name: { flex: 5, minWidth: 0 },
    day: { flex: 1, minWidth: 26, textAlign: 'center' },
    today: { minWidth: 36 },
    balls: {
        fontFamily: fonts.regular,
        fontSize: 14,
        fontVariant: ['tabular-nums'],
        paddingVertical: 4,
        borderRadius: 6,
        overflow: 'hidden',
    },
    overLimit: { fontFamily: fonts.bold, textDecorationLine: 'underline' },
    total: { width: 42, textAlign: 'center' },
    left: { width: 92, textAlign: 'center' },
    tag: { fontFamily: fonts.semibold, fontSize: 12, paddingVertical: 5, borderRadius: 8, overflow: 'hidden' },
    heading: { fontFamily: fonts.regular, fontSize: 12, textAlign: 'center' },
    caption: { fontFamily: fonts.regular, fontSize: 12 },
    strong: { fontFamily: fonts.semibold, fontSize: 14, fontVariant: ['tabular-nums'] },
    strip: { flexDirection: 'row', gap: 4 },
    stripDay: { flex: 1, gap: 2 },
});
