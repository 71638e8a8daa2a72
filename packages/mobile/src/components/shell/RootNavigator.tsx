import { Stack, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { database } from '../../db/instance';
import { selectAccount } from '../../state/account/accountSlice';
import { selectIsRecording } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { useAppTheme } from '../../styles/theme';
import { EmptyState, Loading } from '../common';
import { InterruptedPrompt } from '../live/InterruptedPrompt';
import { RecordingBar } from '../live/RecordingBar';
import { SyncToasts } from '../sync/SyncToasts';

const SIGNED_IN_ROUTES = ['(tabs)', 'devices', 'session/setup', 'session/[id]', 'player/[id]', 'profile', 'change-password'];

export function RootNavigator() {
    const { phase } = useAppSelector(selectAccount);
    const recording = useAppSelector(selectIsRecording);
    const theme = useAppTheme();
    const segments: string[] = useSegments();
    const [storageFailed, setStorageFailed] = useState(false);

    useEffect(() => void database.ready.catch(() => setStorageFailed(true)), []);

    if (storageFailed) {
        return (
            <EmptyState
                icon="database-alert-outline"
                title="Your sessions could not be opened"
                message="If the app is open in another tab, close that one and reload. Otherwise free some storage and open the app again."
            />
        );
    }
    if (phase === 'restoring') return <Loading label="Opening your account" />;

    const darkHeader = theme.dark || segments[0] === '(tabs)' || segments[1] === 'live';
    return (
        <>
            <StatusBar style={darkHeader ? 'light' : 'dark'} />
            <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.colors.background } }}>
                <Stack.Protected guard={phase === 'ready'}>
                    {SIGNED_IN_ROUTES.map((name) => (
                        <Stack.Screen key={name} name={name} />
                    ))}
                </Stack.Protected>
                <Stack.Protected guard={phase === 'signedOut'}>
                    <Stack.Screen name="(auth)" />
                </Stack.Protected>
                <Stack.Protected guard={phase === 'needsProfile'}>
                    <Stack.Screen name="profile-setup" />
                </Stack.Protected>
                {/* A recording goes on to its End even if the server ends the sign-in. */}
                <Stack.Protected guard={phase === 'ready' || recording}>
                    <Stack.Screen name="session/live" options={{ gestureEnabled: false }} />
                </Stack.Protected>
            </Stack>
            <RecordingBar />
            <InterruptedPrompt />
            <SyncToasts />
        </>
    );
}
