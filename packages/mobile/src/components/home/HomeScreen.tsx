import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useNextSessionRoute } from '../../hooks/useNextSessionRoute';
import { sync } from '../../services/sync/instance';
import { selectProfile } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { fonts } from '../../styles/theme';
import { ActionButton, Screen } from '../common';
import { RosterList } from '../players/RosterList';
import { SyncNotices } from '../sync/SyncNotices';
import { SyncPill } from '../sync/SyncPill';
import { CoachInsight } from './CoachInsight';
import { LatestSessionCard } from './LatestSessionCard';
import { PlayerDashboard } from './PlayerDashboard';
import { usePreloadedHistory } from './usePreloadedHistory';

export function HomeScreen() {
    const profile = useAppSelector(selectProfile);
    const startRoute = useNextSessionRoute();
    usePreloadedHistory();
    if (!profile) return null;

    return (
        <Screen onRefresh={() => sync.refresh()}>
            <View style={styles.greeting}>
                <Text
                    variant="headlineSmall"
                    numberOfLines={2}
                    style={styles.name}
                >{`Hello, ${profile.displayName.split(' ')[0]}`}</Text>
                <SyncPill />
            </View>
            <SyncNotices />
            <ActionButton kind="filled" icon="play" onPress={() => router.navigate(startRoute)}>
                Start session
            </ActionButton>
            <View style={styles.shortcuts}>
                <View style={styles.shortcut}>
                    <ActionButton kind="tonal" icon="bluetooth" onPress={() => router.navigate('/devices')}>
                        Devices
                    </ActionButton>
                </View>
                <View style={styles.shortcut}>
                    <ActionButton kind="tonal" icon="history" onPress={() => router.navigate('/history')}>
                        History
                    </ActionButton>
                </View>
            </View>
            <LatestSessionCard profile={profile} />
            {profile.role === 'coach' ? (
                <>
                    <RosterList />
                    <CoachInsight />
                </>
            ) : (
                <PlayerDashboard profile={profile} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    greeting: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
    name: { flexGrow: 1, maxWidth: '100%', fontFamily: fonts.semibold },
    shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    shortcut: { flex: 1, minWidth: 136 },
});
