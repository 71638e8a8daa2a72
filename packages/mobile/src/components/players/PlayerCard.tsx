import type { LeftReason, RosterPlayer } from '@cricket/shared/contract';
import { isJunior, limitsWereChanged } from '@cricket/shared/training';
import { router } from 'expo-router';
import moment from 'moment';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { RosterRow } from '../../db/roster';
import { fonts, useAppTheme } from '../../styles/theme';
import { Caption, Hint, PressableCard, Tag } from '../common';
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
}

export const PlayerCard = memo(function PlayerCard({ player, name = player.displayName, showsWeek }: Props) {
    const { tones } = useAppTheme();
    const { atRisk, deliveriesLast7Days: balls, ballsLeftToday, leftReason } = player;
    const changed = bowls(player) && limitsWereChanged(player, player.today);
    return (
        <PressableCard testID="player-row" onPress={() => router.navigate(`/player/${player.id}`)}>
            <View style={styles.words}>
                <View style={styles.top}>
                    <View style={styles.name}>
                        <Text variant="titleMedium">{name}</Text>
                        <Hint>
                            {[isJunior(player.ageGroup) && player.ageGroup, lastSessionText(player)].filter(Boolean).join(' · ')}
                        </Hint>
                    </View>
                    {bowls(player) && player.loadIsCurrent ? (
                        <View style={styles.left}>
                            <Text style={[styles.figure, !ballsLeftToday && { color: tones.warning.text, fontSize: 16 }]}>
                                {leftText({ balls: ballsLeftToday, reason: leftReason })}
                            </Text>
                            <Caption>{ballsLeftToday ? 'left today' : 'none left today'}</Caption>
                            {ballsLeftToday && LEFT_CAPTIONS[leftReason] ? <Caption>{LEFT_CAPTIONS[leftReason]}</Caption> : null}
                        </View>
                    ) : null}
                </View>
                {showsWeek && balls ? <WeekStrip player={player} /> : null}
                {atRisk || balls || changed ? (
                    <View style={styles.tags}>
                        {atRisk ? (
                            <Tag tone="error" icon="alert">
                                {riskText(player)}
                            </Tag>
                        ) : null}
                        {balls ? <Tag>{`${ballsText(balls)} in 7 days`}</Tag> : null}
                        {changed ? <Tag tone="warning">Limits changed</Tag> : null}
                    </View>
                ) : null}
            </View>
        </PressableCard>
    );
});

const styles = StyleSheet.create({
    words: { flex: 1, gap: 8 },
    top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
    name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
    left: { alignItems: 'flex-end' },
    figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 24, fontVariant: ['tabular-nums'] },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
