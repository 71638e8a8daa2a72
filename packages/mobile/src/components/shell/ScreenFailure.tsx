import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { crashReporter } from '../../services/crash/instance';
import { ActionButton, EmptyState, goBack, Screen } from '../common';

/** Reports an error in drawing, and offers to draw again. */
export function Failure({ error, retry }: ErrorBoundaryProps) {
    useEffect(() => crashReporter.record('screen', error), [error]);
    return (
        <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Your sessions are saved, and a recording in progress carries on."
            action={{ label: 'Try again', onPress: retry }}
        />
    );
}

/** Takes the place of one screen that threw. It may throw every time, so there is also a way out. */
export function ScreenFailure(props: ErrorBoundaryProps) {
    const { bottom } = useSafeAreaInsets();
    return (
        <Screen narrow>
            <Failure {...props} />
            <ActionButton kind="tonal" onPress={goBack} style={{ marginBottom: bottom }}>
                Go back
            </ActionButton>
        </Screen>
    );
}
