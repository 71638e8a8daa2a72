import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { Unreachable } from './Unreachable';

const CoverContext = createContext<() => (() => void) | undefined>(() => undefined);
const CoveredContext = createContext(false);

/** Keeps screen readers and the keyboard out of the screens for as long as the caller is mounted. */
export function useCoverScreens(): void {
    const cover = use(CoverContext);
    useEffect(cover, [cover]);
}

export function DialogCounter({ children }: { children: ReactNode }) {
    const [openDialogs, setOpenDialogs] = useState(0);
    const cover = useCallback(() => {
        setOpenDialogs((count) => count + 1);
        return () => setOpenDialogs((count) => count - 1);
    }, []);
    return (
        <CoverContext value={cover}>
            <CoveredContext value={openDialogs > 0}>{children}</CoveredContext>
        </CoverContext>
    );
}

/** Draws forms over the screens. They can use the providers around this, and none within it. */
export function DialogHost({ children }: { children: ReactNode }) {
    const covered = use(CoveredContext);
    return (
        <Portal.Host>
            <Unreachable when={covered}>{children}</Unreachable>
        </Portal.Host>
    );
}
