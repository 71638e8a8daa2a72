import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { EmptyState } from '../src/components/common';
import { AppShell } from '../src/components/shell/AppShell';
import { RootNavigator } from '../src/components/shell/RootNavigator';
import { crashReporter } from '../src/services/crash/instance';
import { connectServices } from '../src/state/connectServices';

// Left alone, the splash would give way to a blank screen while the fonts and the account load.
void preventAutoHideAsync();
connectServices();

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
    useEffect(() => {
        hideSplash();
        crashReporter.record('screen', error);
    }, [error]);
    return (
        <AppShell>
            <EmptyState
                icon="alert-circle-outline"
                title="Something went wrong"
                message="Your sessions are saved, and a recording in progress carries on."
                action={{ label: 'Try again', onPress: retry }}
            />
        </AppShell>
    );
}

export default function RootLayout() {
    return (
        <AppShell>
            <RootNavigator />
        </AppShell>
    );
}
