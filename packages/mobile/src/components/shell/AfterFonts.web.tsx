import { type ReactNode, useEffect, useState } from 'react';
import { FONT_FILES } from './fontFiles';

/** A font whose download has stalled takes its place when it comes. */
const LONGEST_WAIT_MS = 3000;

// expo-font polls for each font in turn with the page's styles, which a launch can feel.
const loading = Promise.allSettled(
    Object.entries(FONT_FILES).map(([family, url]) => {
        const face = new FontFace(family, `url("${url}")`, { display: 'swap' });
        document.fonts.add(face);
        return face.load();
    })
);

export function AfterFonts({ children }: { children: ReactNode }) {
    const [settled, setSettled] = useState(false);
    useEffect(() => {
        const timer = setTimeout(setSettled, LONGEST_WAIT_MS, true);
        void loading.then(() => setSettled(true));
        return () => clearTimeout(timer);
    }, []);
    return settled && children;
}
