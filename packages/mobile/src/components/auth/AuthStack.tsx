import { Stack } from 'expo-router';
import { selectSignOutReason } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';

export function AuthStack() {
    const expired = useAppSelector(selectSignOutReason) === 'expired';
    return (
        <Stack screenOptions={{ headerShown: false }}>
            {/* Someone whose sign-in has lapsed goes straight to Sign in. */}
            <Stack.Protected guard={!expired}>
                <Stack.Screen name="welcome" />
            </Stack.Protected>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-up" />
            <Stack.Screen name="reset" />
        </Stack>
    );
}
