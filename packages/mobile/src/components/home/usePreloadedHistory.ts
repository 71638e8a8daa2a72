import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Long enough for Home to be drawn, and over before a thumb arrives. */
const PRELOAD_AFTER_MS = 600;

/** Builds the History tab while Home is being read, since its list and chart are slow the first time. */
export function usePreloadedHistory(): void {
    const preloaded = useRef(false);
    useFocusEffect(
        useCallback(() => {
            if (preloaded.current) return;
            const timer = setTimeout(() => {
                preloaded.current = true;
                router.prefetch('/history');
            }, PRELOAD_AFTER_MS);
            return () => clearTimeout(timer);
        }, [])
    );
}
