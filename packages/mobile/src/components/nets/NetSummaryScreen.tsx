import type { SessionType } from '@cricket/shared/contract';
import { formatSpeed, shortOvers, UNIT_LABEL } from '@cricket/shared/training';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { LocalSession } from '../../db/sessionTypes';
import { useTodaysRoster } from '../../hooks/useTodaysRoster';
import { openSummary } from '../../hooks/openOnceRead';
import { selectUnits } from '../../state/account/accountSlice';
import { useSessionsByIdQuery } from '../../state/sessions/sessionQueries';
import { useAppSelector } from '../../state/store';
import { fonts, useAppTheme } from '../../styles/theme';
import { ActionButton, Caption, EmptyState, Hint, ReadFailure, Reading, Screen, Section, Text } from '../common';
import { TYPE_WORDS, whenText } from '../history/sessionText';
import { distinctName } from '../players/playerNames';
import { leftText } from '../workload/loadText';

const TYPES: SessionType[] = ['bowling', 'batting'];

/** The end of a net: its sessions side by side, bowlers and batters apart, since their speeds do not compare. */
export function NetSummaryScreen() {
    const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
    const sessionIds = useMemo(() => ids.split(','), [ids]);
    const { currentData: found, isError, refetch } = useSessionsByIdQuery(sessionIds);

    const content = () => {
        if (!found) return isError ? <ReadFailure onRetry={refetch} /> : <Reading label="Loading sessions" />;
        if (found.length === 0) {
            return <EmptyState icon="file-question-outline" title="No sessions" message="They are no longer on this phone." />;
        }
        const sessions = [...found].sort((a, b) => a.startedAt.localeCompare(b.startedAt));
        return (
            <>
                <Hint>{[sessions[0].label, whenText(sessions[0])].filter(Boolean).join(' · ')}</Hint>
                {TYPES.map((type) => (
                    <Table key={type} type={type} sessions={sessions.filter((session) => session.type === type)} />
                ))}
            </>
        );
    };

    return (
        <Screen title="Nets summary" footer={<ActionButton onPress={() => router.dismissTo('/')}>Done</ActionButton>}>
            {content()}
        </Screen>
    );
}

function Table({ type, sessions }: { type: SessionType; sessions: LocalSession[] }) {
    const { colors, tones } = useAppTheme();
    const units = useAppSelector(selectUnits);
    const { data: roster = [] } = useTodaysRoster();
    if (sessions.length === 0) return null;

    const bowling = type === 'bowling';
    const headings = [bowling ? 'Overs' : 'Shots', 'Average', 'Best'];
    const fastest = Math.max(...sessions.map(({ bestPeakSpeedKmh }) => bestPeakSpeedKmh ?? 0));
    return (
        <Section title={TYPE_WORDS[type].name} action={<Caption>{`${TYPE_WORDS[type].speed}, ${UNIT_LABEL[units]}`}</Caption>}>
            <View>
                <View aria-hidden style={styles.columns}>
                    <View style={styles.name} />
                    {headings.map((heading) => (
                        <Text key={heading} variant="labelMedium" style={[styles.cell, { color: colors.onSurfaceVariant }]}>
                            {heading}
                        </Text>
                    ))}
                </View>
                {sessions.map((session) => {
                    const { id, eventCount, missedDeliveries, bestPeakSpeedKmh } = session;
                    const player = roster.find((row) => row.id === session.playerId);
                    const name = player ? distinctName(player, roster) : session.playerName;
                    const left =
                        bowling && player?.loadIsCurrent && player.leftReason !== 'sessionCap'
                            ? { balls: player.ballsLeftToday, reason: player.leftReason }
                            : null;
                    const leftWords = left && `${leftText(left)}${left.balls ? ' left' : ''}`;
                    const figures = [
                        bowling ? shortOvers(eventCount + missedDeliveries) : String(eventCount),
                        formatSpeed(session.avgPeakSpeedKmh, units, session.clippedCount > 0),
                        formatSpeed(bestPeakSpeedKmh, units, session.bestClipped),
                    ];
                    const spoken = [name, ...figures.map((figure, at) => `${headings[at]} ${figure}`), leftWords];
                    return (
                        <Pressable
                            key={id}
                            testID="net-result"
                            role="button"
                            aria-label={spoken.filter(Boolean).join(', ')}
                            onPress={() => openSummary(id)}
                            style={({ pressed }) => [styles.row, { borderColor: colors.outlineVariant }, pressed && styles.pressed]}
                        >
                            <View style={styles.columns}>
                                <View style={styles.name}>
                                    <Text variant="titleSmall">{name}</Text>
                                    {left ? (
                                        <Text
                                            variant="bodySmall"
                                            style={{ color: left.balls ? colors.onSurfaceVariant : tones.warning.text }}
                                        >
                                            {leftWords}
                                        </Text>
                                    ) : null}
                                </View>
                                {figures.map((figure, at) => (
                                    <Text key={headings[at]} maxFontSizeMultiplier={1.2} style={[styles.cell, styles.figure]}>
                                        {figure}
                                    </Text>
                                ))}
                            </View>
                            {bestPeakSpeedKmh && sessions.length > 1 ? (
                                <View
                                    style={[
                                        styles.bar,
                                        { width: `${(100 * bestPeakSpeedKmh) / fastest}%`, backgroundColor: colors.primary },
                                    ]}
                                />
                            ) : null}
                        </Pressable>
                    );
                })}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 52, justifyContent: 'center', gap: 4, paddingVertical: 8, borderTopWidth: 1 },
    pressed: { opacity: 0.6 },
    columns: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingBottom: 2 },
    name: { flex: 2.1 },
    cell: { flex: 1, textAlign: 'right' },
    figure: { fontFamily: fonts.bold, fontSize: 16, fontVariant: ['tabular-nums'] },
    bar: { height: 4, borderRadius: 2 },
});
