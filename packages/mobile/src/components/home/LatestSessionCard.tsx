import type { UserProfile } from '@cricket/shared/contract';
import { Pressable, StyleSheet, View } from 'react-native';
import { openSummary } from '../../hooks/openOnceRead';
import { ownSessions, useSessionsQuery } from '../../state/sessions/sessionQueries';
import { Caption, ReadFailure, Reading, Section, Tag } from '../common';
import { SessionStats } from '../history/SessionStats';
import { lengthText, TYPE_WORDS, whenText } from '../history/sessionText';
import { NewNoteBadge, SyncBadge } from '../history/SyncBadge';
import { AfterFirstPull } from '../sync/AfterFirstPull';

export const useLatestSession = (profile: UserProfile) => useSessionsQuery({ ...ownSessions(profile), limit: 1 });

export function LatestSessionCard({ profile }: { profile: UserProfile }) {
    const isCoach = profile.role === 'coach';
    const query = useLatestSession(profile);
    if (query.isError) return <ReadFailure onRetry={query.refetch} />;
    if (!query.data) return <Reading label="Loading sessions" />;

    const [session] = query.data;
    if (!session) {
        return (
            // The wrapper stops the spinner from taking the page's spare height, which would move the cards under it.
            <View>
                <AfterFirstPull what="sessions">
                    <Section title="No sessions yet">
                        <Caption>
                            {isCoach
                                ? 'The last net that you recorded for a player appears here.'
                                : 'Put a sensor on your bat, wrist or forearm, and record your first net.'}
                        </Caption>
                    </Section>
                </AfterFirstPull>
            </View>
        );
    }

    const details = [isCoach && session.playerName, session.label, whenText(session), lengthText(session)];
    return (
        <Pressable
            testID="latest-session"
            role="button"
            onPress={() => openSummary(session.id)}
            style={({ pressed }) => pressed && styles.pressed}
        >
            <Section
                title="Latest session"
                action={
                    <View style={styles.tags}>
                        <SyncBadge session={session} />
                        <NewNoteBadge session={session} />
                        <Tag tone="primary">{TYPE_WORDS[session.type].name}</Tag>
                    </View>
                }
            >
                <Caption>{details.filter(Boolean).join(' · ')}</Caption>
                <SessionStats session={session} />
            </Section>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    tags: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end', gap: 4 },
});
