import { Navigator, Stack as RouterStack } from 'expo-router';
import type { ReactNode } from 'react';
import { NavigatorBody, Scenes } from './Scenes';

/** The router's own stack measures the page for each screen's header, and these screens draw their own. */
export function Stack({ children }: { children: ReactNode }) {
    return (
        <Navigator>
            {children}
            <NavigatorBody>
                <Scenes />
            </NavigatorBody>
        </Navigator>
    );
}

Stack.Screen = Navigator.Screen;
Stack.Protected = RouterStack.Protected;
