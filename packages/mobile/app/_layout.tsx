import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppShell } from '../src/components/shell/AppShell';
import { RootNavigator } from '../src/components/shell/RootNavigator';
import { Failure, ScreenFailure } from '../src/components/shell/ScreenFailure';
import { connectServices } from '../src/state/connectServices';

// Left alone, the splash would give way to a blank screen while the fonts and the account load.
void preventAutoHideAsync();
connectServices();

export const unstable_settings = { screenErrorBoundary: ScreenFailure };

export function ErrorBoundary(props: ErrorBoundaryProps) {
    useEffect(() => hideSplash(), []);
    return (
        <AppShell>
            <Failure {...props} />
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
