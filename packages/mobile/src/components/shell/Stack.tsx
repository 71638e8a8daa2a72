import { Stack as RouterStack } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** Screens that open over one another, each with a header of its own. */
export function Stack({ children }: { children: ReactNode }) {
    return (
        // Measures the screens' own insets: while the recording bar shows, it is the bar that clears the home indicator.
        <SafeAreaProvider>
            <RouterStack screenOptions={{ headerShown: false }}>{children}</RouterStack>
        </SafeAreaProvider>
    );
}

Stack.Screen = RouterStack.Screen;
Stack.Protected = RouterStack.Protected;
