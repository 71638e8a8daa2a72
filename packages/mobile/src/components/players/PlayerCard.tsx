import type { RosterPlayer } from '@cricket/shared/contract';
import { router } from 'expo-router';
import moment from 'moment';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Hint, Initials, PressableCard, Tag } from '../common';
import { TYPE_WORDS } from '../history/sessionText';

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

export const PlayerCard = memo(function PlayerCard({ player }: { player: RosterPlayer }) {
    const { displayName, atRisk, deliveriesLast7Days: balls } = player;
    return (
        <PressableCard testID="player-row" onPress={() => router.navigate(`/player/${player.id}`)}>
            <Initials name={displayName} tone={atRisk ? 'error' : 'primary'} />
            <View style={styles.words}>
                <Text variant="titleMedium">{displayName}</Text>
                <Hint>{lastSessionText(player)}</Hint>
                {atRisk || balls ? (
                    <View style={styles.tags}>
                        {atRisk ? (
                            <Tag tone="error" icon="alert">
                                Injury risk
                            </Tag>
                        ) : null}
                        {balls ? <Tag>{`${balls} ${balls === 1 ? 'ball' : 'balls'} in 7 days`}</Tag> : null}
                    </View>
                ) : null}
            </View>
            <View style={styles.chevron}>
                <Icon source="chevron-right" size={24} />
            </View>
        </PressableCard>
    );
});

const styles = StyleSheet.create({
    words: { flex: 1 },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 6 },
    chevron: { marginHorizontal: -10 },
});
