import type { UserProfile } from '@cricket/shared/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useAfterFirstPaint, useOnceReady } from '../../hooks/useAfterFirstPaint';
import { useNextSessionRoute } from '../../hooks/useNextSessionRoute';
import { useWorkload } from '../../hooks/useWorkload';
import { sync } from '../../services/sync/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { ActionButton, CardGrid, ReadFailure, Reading, Screen, Section } from '../common';
import { RosterList } from '../players/RosterList';
import { SquadCard } from '../players/SquadCard';
import { EarlierAccount } from '../sync/EarlierAccount';
import { Overlaps } from '../summary/Overlaps';
import { SyncNotices } from '../sync/SyncNotices';
import { WORKLOAD_TITLE, WorkloadCard } from '../workload/WorkloadCard';
import { BestsCard } from './BestsCard';
import { CoachInsight, DailyInsight } from './DailyInsight';
import { LatestSessionCard, useLatestSession } from './LatestSessionCard';
import { UnreadNotes } from './UnreadNotes';

const NO_INSIGHT = 'A card appears here when your latest session stands out from your others.';

export function HomeScreen() {
    const profile = useAppSelector(selectProfile);
    if (!profile) return null;
    return (
        <Screen onRefresh={() => sync.refresh()}>
            {profile.role === 'coach' ? <CoachHome profile={profile} /> : <PlayerHome profile={profile} />}
        </Screen>
    );
}

/** Most days there is none, so its reads wait until the rest is on screen. */
function News({ viewerId }: { viewerId: string }) {
    return (
        <>
            <SyncNotices />
            <Overlaps />
            <UnreadNotes viewerId={viewerId} />
            <EarlierAccount />
        </>
    );
}

function PlayerHome({ profile }: { profile: UserProfile }) {
    const { training, isRead, failed, reload } = useWorkload(profile);
    const topIsRead = !useLatestSession(profile).isLoading && isRead;
    // The rest is below the fold, and the bests take a read of the whole history.
    const topIsDrawn = useOnceReady(topIsRead);
    // Drawn once, with its figures: drawing it empty first would hold up the reads.
    if (!topIsDrawn && !topIsRead) return null;
    return (
        <>
            {topIsDrawn && <News viewerId={profile.id} />}
            {failed ? (
                <ReadFailure onRetry={reload} />
            ) : training ? (
                <WorkloadCard playerId={profile.id} training={training} />
            ) : (
                <Section title={WORKLOAD_TITLE}>
                    <View style={styles.waiting}>
                        <Reading label="Loading workload" />
                    </View>
                </Section>
            )}
            <Actions />
            <CardGrid>
                <LatestSessionCard profile={profile} />
                {/* Its place is kept, so that the card beside it does not shrink when it comes. */}
                <>{topIsDrawn && !failed && <DailyInsight player={profile} whenEmpty={NO_INSIGHT} />}</>
            </CardGrid>
            {topIsDrawn && <BestsCard profile={profile} />}
        </>
    );
}

function CoachHome({ profile }: { profile: UserProfile }) {
    const painted = useAfterFirstPaint();
    return (
        <>
            {painted && <News viewerId={profile.id} />}
            <SquadCard />
            <Actions />
            <RosterList />
            <LatestSessionCard profile={profile} />
            <CoachInsight />
        </>
    );
}

function Actions() {
    const startRoute = useNextSessionRoute();
    return (
        <>
            <ActionButton kind="filled" icon="play" onPress={() => router.navigate(startRoute)}>
                Start session
            </ActionButton>
            <View style={styles.shortcuts}>
                <ActionButton kind="tonal" icon="bluetooth" style={styles.shortcut} onPress={() => router.navigate('/devices')}>
                    Devices
                </ActionButton>
                <ActionButton kind="tonal" icon="history" style={styles.shortcut} onPress={() => router.navigate('/history')}>
                    History
                </ActionButton>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    // About the height of the figures, so that the buttons under them hardly move when they come.
    waiting: { height: 220 },
    shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    shortcut: { flex: 1, minWidth: 136 },
});
