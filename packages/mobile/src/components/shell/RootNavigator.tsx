import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { database } from '../../db/instance';
import { selectAccount } from '../../state/account/accountSlice';
import { selectIsRecording } from '../../state/recording/recordingSlice';
import { useAppSelector } from '../../state/store';
import { Reading } from '../common';
import { DraftExpiry } from '../devices/DraftExpiry';
import { SyncToasts } from '../sync/SyncToasts';
import { RecordingLayers } from './RecordingLayers';
import { RouteStatusBar } from './RouteStatusBar';
import { Stack } from './Stack';
import { StorageFailure } from './StorageFailure';

const SIGNED_IN_ROUTES = [
    '(tabs)',
    'devices',
    'which-sensor',
    'import',
    'nets/index',
    'nets/summary',
    'session/setup',
    'session/[id]',
    'swing/[id]',
    'player/[id]',
    'add-player',
    'add-players',
    'edit-player/[id]',
    'workload/[id]',
    'overs/[id]',
    'overs/match',
    'profile',
    'edit-profile',
    'change-email',
    'change-password',
];

export function RootNavigator() {
    const { phase } = useAppSelector(selectAccount);
    const recording = useAppSelector(selectIsRecording);
    const [storageError, setStorageError] = useState<unknown>(null);

    useEffect(() => void database.ready.catch(setStorageError), []);

    const opened = storageError !== null || phase !== 'restoring';
    useEffect(() => {
        if (opened) hideSplash();
    }, [opened]);

    if (storageError) return <StorageFailure error={storageError} />;
    if (phase === 'restoring') return <Reading label="Opening your account" />;

    return (
        <>
            <RouteStatusBar />
            <Stack>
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
                    <Stack.Screen name="nets/board" />
                </Stack.Protected>
            </Stack>
            <DraftExpiry />
            <RecordingLayers />
            <SyncToasts />
        </>
    );
}
