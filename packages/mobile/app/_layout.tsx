import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { EmptyState } from '../src/components/common';
import { AppShell } from '../src/components/shell/AppShell';
import { RootNavigator } from '../src/components/shell/RootNavigator';
import { crashReporter } from '../src/services/crash/instance';
import { connectServices } from '../src/state/connectServices';

connectServices();

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
    useEffect(() => crashReporter.record('screen', error), [error]);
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
