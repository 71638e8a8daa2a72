import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { FONT_FILES } from './fontFiles';

/** Holds its children back until the fonts have loaded, or failed to. */
export function AfterFonts({ children }: { children: ReactNode }) {
    const [loaded, error] = useFonts(FONT_FILES);
    return loaded || error ? children : null;
}
