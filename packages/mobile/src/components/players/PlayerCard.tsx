import type { LeftReason, RosterPlayer } from '@cricket/shared/contract';
import { isJunior, limitsWereChanged } from '@cricket/shared/training';
import { router } from 'expo-router';
import moment from 'moment';
import { memo } from 'react';
import type { RosterRow } from '../../db/roster';
import { fonts, shadows, themedSheet } from '../../styles/theme';
import { captionStyle, LightButton, LightText, LightView, Tag, useLargeText } from '../common';
import { TYPE_WORDS } from '../history/sessionText';
import { ballsText, leftText } from '../workload/loadText';
import { bowls, riskText } from './weekDays';
import { WeekStrip } from './WeekGrid';

const DAY_NAMES = {
    sameDay: '[today]',
    lastDay: '[yesterday]',
    lastWeek: 'ddd D MMM',
    nextDay: 'ddd D MMM',
    sameElse: 'D MMM YYYY',
};

const lastSessionText = ({ lastSessionAt, lastSessionType }: RosterPlayer): string =>
    lastSessionAt && lastSessionType
        ? `${TYPE_WORDS[lastSessionType].name} · ${moment(lastSessionAt).calendar(null, DAY_NAMES)}`
        : 'No sessions yet';

const LEFT_CAPTIONS: Partial<Record<LeftReason, string>> = { dayLimit: 'by the day’s limit', ratio: 'by recent weeks' };

interface Props {
    player: RosterRow;
    name?: string;
    showsWeek?: boolean;
    chosen?: boolean;
    onOpen?(id: string): void;
}

export const openPlayer = (id: string) => router.navigate(`/player/${id}`);

export const PlayerCard = memo(function PlayerCard({
    player,
    name = player.displayName,
    showsWeek,
    chosen,
    onOpen = openPlayer,
}: Props) {
    const styles = useStyles();
    const stacked = useLargeText();
    const { atRisk, deliveriesLast7Days: balls, ballsLeftToday, leftReason } = player;
    const changed = bowls(player) && limitsWereChanged(player, player.today);
    return (
        <LightButton
            testID="player-row"
            chosen={chosen}
            onPress={() => onOpen(player.id)}
            style={[styles.card, chosen && styles.chosen]}
            pressedStyle={styles.pressed}
        >
            <LightView style={stacked ? styles.stack : styles.top}>
                <LightView style={!stacked && styles.who}>
                    <LightText style={styles.name}>{name}</LightText>
                    <LightText style={styles.facts}>
                        {[isJunior(player.ageGroup) && player.ageGroup, lastSessionText(player)].filter(Boolean).join(' · ')}
                    </LightText>
                </LightView>
                {bowls(player) && player.loadIsCurrent ? (
                    <LightView style={!stacked && styles.left}>
                        <LightText style={[styles.figure, !ballsLeftToday && styles.noneLeft]}>
                            {leftText({ balls: ballsLeftToday, reason: leftReason })}
                        </LightText>
                        <LightText style={styles.caption}>{ballsLeftToday ? 'left today' : 'none left today'}</LightText>
                        {ballsLeftToday && LEFT_CAPTIONS[leftReason] ? (
                            <LightText style={styles.caption}>{LEFT_CAPTIONS[leftReason]}</LightText>
                        ) : null}
                    </LightView>
                ) : null}
            </LightView>
            {showsWeek && balls ? <WeekStrip player={player} /> : null}
            {atRisk || balls || changed ? (
                <LightView style={styles.tags}>
                    {atRisk ? (
                        <Tag tone="error" icon="alert">
                            {riskText(player)}
                        </Tag>
                    ) : null}
                    {balls ? <Tag>{`${ballsText(balls)} in 7 days`}</Tag> : null}
                    {changed ? <Tag tone="warning">Limits changed</Tag> : null}
                </LightView>
            ) : null}
        </LightButton>
    );
});

const useStyles = themedSheet(({ colors, tones }) => ({
    card: { flexGrow: 1, gap: 8, padding: 16, borderRadius: 12, backgroundColor: colors.surface, boxShadow: shadows.card },
    chosen: { borderLeftWidth: 5, paddingLeft: 11, borderColor: colors.primary, backgroundColor: tones.info.tint },
    pressed: { backgroundColor: colors.surfaceVariant },
    top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
    stack: { gap: 4 },
    who: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
    name: { color: colors.onSurface, fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
    facts: { color: colors.onSurfaceVariant, fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    caption: captionStyle(colors),
    left: { marginLeft: 'auto', alignItems: 'flex-end' },
    figure: { color: colors.onSurface, fontFamily: fonts.bold, fontSize: 20, lineHeight: 24, fontVariant: ['tabular-nums'] },
    noneLeft: { color: tones.warning.text, fontSize: 16 },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
}));
