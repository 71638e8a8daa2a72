import { limitsWereChanged, WORKLOAD_RULE } from '@cricket/shared/training';
import { memo } from 'react';
import { View } from 'react-native';
import type { RosterRow } from '../../db/roster';
import { fonts, themedSheet } from '../../styles/theme';
import { LightButton, LightText, LightView } from '../common';
import { ballsText, leftText } from '../workload/loadText';
import { bowls, riskText, type WeekDay, weekdayOf, weekEnding, weekOf } from './weekDays';

export const ROW_HEIGHT = 48;
/** The least that holds a name and all the days. */
export const GRID_WIDTH = 560;

const TODAY = WORKLOAD_RULE.acuteDays - 1;

type Styles = ReturnType<typeof useStyles>;

const dayName = (day: number, index: number) => (index === TODAY ? 'Today' : weekdayOf(day));

function ballsCell({ day, balls, overLimit }: WeekDay, index: number, styles: Styles) {
    const look = overLimit ? styles.overLimit : balls ? styles.bowled : styles.muted;
    return (
        <LightText key={day} maxFontSizeMultiplier={1.3} style={[styles.day, index === TODAY && styles.today, styles.balls, look]}>
            {balls === null ? '' : balls || '·'}
        </LightText>
    );
}

interface Columns {
    today: string;
    /** False where a player's page leaves no room for them. */
    withDays: boolean;
}

export function WeekHeading({ today, withDays }: Columns) {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.row, styles.headingRow]}>
            <LightText style={[styles.name, styles.caption]}>{withDays ? 'Balls a day, worst first' : 'Worst first'}</LightText>
            {withDays &&
                weekEnding(today).map((day, index) => (
                    <LightText
                        key={day}
                        maxFontSizeMultiplier={1.1}
                        style={[styles.day, index === TODAY && styles.today, styles.caption]}
                    >
                        {dayName(day, index)}
                    </LightText>
                ))}
            <LightText style={[styles.total, styles.caption]}>7 days</LightText>
            <LightText style={[styles.left, styles.caption]}>Left today</LightText>
        </View>
    );
}

interface RowProps extends Columns {
    player: RosterRow;
    name: string;
    chosen: boolean;
    onOpen(id: string): void;
}

export const WeekRow = memo(function WeekRow({ player, name, today, withDays, chosen, onOpen }: RowProps) {
    const styles = useStyles();
    const { id, ageGroup, atRisk, deliveriesLast7Days, ballsLeftToday, leftReason } = player;
    const week = weekOf(player, today);
    const left = bowls(player) && player.loadIsCurrent ? leftText({ balls: ballsLeftToday, reason: leftReason }) : null;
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
        <LightButton
            testID="player-row"
            label={spoken.filter(Boolean).join(', ')}
            chosen={chosen}
            onPress={() => onOpen(id)}
            style={[styles.row, chosen && styles.chosen]}
            pressedStyle={styles.pressed}
        >
            <LightView style={styles.name}>
                <LightText style={styles.strong}>
                    {name}
                    {group && name === player.displayName ? <LightText style={styles.caption}>{`  ${group}`}</LightText> : null}
                </LightText>
                {flag ? <LightText style={[styles.caption, atRisk ? styles.risk : styles.changed]}>{flag}</LightText> : null}
            </LightView>
            {withDays && week.map((day, index) => ballsCell(day, index, styles))}
            <LightText style={[styles.total, styles.strong]}>{deliveriesLast7Days}</LightText>
            <LightText style={[styles.left, styles.tag, left !== null && (ballsLeftToday ? styles.someLeft : styles.noneLeft)]}>
                {left}
            </LightText>
        </LightButton>
    );
});

/** One player's days, for their card. */
export function WeekStrip({ player }: { player: RosterRow }) {
    const styles = useStyles();
    return (
        <LightView style={styles.strip}>
            {weekOf(player, player.today).map((day, index) => (
                <LightView key={day.day} style={styles.stripDay}>
                    <LightText maxFontSizeMultiplier={1.1} style={[styles.caption, styles.centred]}>
                        {dayName(day.day, index)}
                    </LightText>
                    <LightView style={styles.strip}>{ballsCell(day, index, styles)}</LightView>
                </LightView>
            ))}
        </LightView>
    );
}

const useStyles = themedSheet(({ colors, tones }) => ({
    row: {
        minHeight: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: 10,
        borderBottomWidth: 1,
        borderColor: colors.outlineVariant,
    },
    headingRow: { minHeight: 24 },
    chosen: { borderLeftWidth: 5, paddingLeft: 5, borderLeftColor: colors.primary, backgroundColor: tones.info.tint },
    pressed: { backgroundColor: colors.surfaceVariant },
    name: { flex: 5, minWidth: 0, paddingVertical: 4 },
    day: { flex: 1, minWidth: 28, textAlign: 'center' },
    today: { minWidth: 38 },
    centred: { textAlign: 'center' },
    balls: { fontFamily: fonts.regular, fontSize: 14, fontVariant: ['tabular-nums'], paddingVertical: 4, borderRadius: 6 },
    muted: { color: colors.onSurfaceVariant },
    bowled: { color: tones.primary.text, backgroundColor: tones.primary.tint },
    overLimit: {
        color: tones.error.text,
        backgroundColor: tones.error.tint,
        fontFamily: fonts.bold,
        textDecorationLine: 'underline',
    },
    total: { width: 46, textAlign: 'center' },
    left: { width: 92, textAlign: 'center' },
    tag: { fontFamily: fonts.semibold, fontSize: 12, paddingVertical: 5, borderRadius: 8 },
    someLeft: { color: tones.neutral.text, backgroundColor: tones.neutral.tint },
    noneLeft: { color: tones.warning.text, backgroundColor: tones.warning.tint },
    caption: { color: colors.onSurfaceVariant, fontFamily: fonts.regular, fontSize: 12 },
    risk: { color: tones.error.text },
    changed: { color: tones.warning.text },
    strong: { color: colors.onSurface, fontFamily: fonts.semibold, fontSize: 14 },
    strip: { flexDirection: 'row', gap: 4 },
    stripDay: { flex: 1, gap: 2 },
}));
