import { useState } from 'react';
import { selectSignOutReason } from '../../state/account/accountSlice';
import { useAppSelector } from '../../state/store';
import { Stack } from '../shell/Stack';
import { TypedEmailContext } from './typedEmail';

export function AuthStack() {
    const expired = useAppSelector(selectSignOutReason) === 'expired';
    const typedEmail = useState('');
    return (
        <TypedEmailContext value={typedEmail}>
            <Stack>
                {/* Someone whose sign-in has lapsed goes straight to Sign in. */}
                <Stack.Protected guard={!expired}>
                    <Stack.Screen name="welcome" />
                </Stack.Protected>
                <Stack.Screen name="sign-in" />
                <Stack.Screen name="sign-up" />
                <Stack.Screen name="reset" />
            </Stack>
        </TypedEmailContext>
    );
}
