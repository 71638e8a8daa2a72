import type { RosterPlayer } from '@cricket/shared/contract';
import { router } from 'expo-router';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';
import { Initials, Tag } from '../common';

const DAY_NAMES = { sameDay: '[Today]', lastDay: '[Yesterday]', lastWeek: 'ddd D MMM', sameElse: 'D MMM YYYY' };

function describeActivity({ lastSessionAt, lastSessionType, deliveriesLast7Days: balls }: RosterPlayer): string {
    if (!lastSessionAt) return 'No sessions yet';
    const load = balls ? `${balls} ${balls === 1 ? 'ball' : 'balls'} in 7 days` : lastSessionType;
    return `${moment(lastSessionAt).calendar(null, DAY_NAMES)} · ${load}`;
}

export function PlayerCard({ player }: { player: RosterPlayer }) {
    const { colors } = useAppTheme();
    return (
        <View testID="player-row">
            <Card onPress={() => router.push(`/player/${player.id}`)} contentStyle={styles.row}>
                <Initials name={player.displayName} />
                <View style={styles.words}>
                    <Text variant="titleMedium">{player.displayName}</Text>
                    <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                        {describeActivity(player)}
                    </Text>
                </View>
                {player.atRisk ? (
                    <Tag tone="error" icon="alert">
                        Injury risk
                    </Tag>
                ) : (
                    <Icon source="chevron-right" size={24} />
                )}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
    words: { flex: 1 },
});
