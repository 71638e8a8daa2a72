import { type ReactNode, useEffect, useState } from 'react';
import { FONT_FILES } from './fontFiles';

// expo-font polls for each font in turn with the page's styles, which a launch can feel.
const loading = Promise.allSettled(
    Object.entries(FONT_FILES).map(([family, url]) => {
        const face = new FontFace(family, `url("${url}")`);
        document.fonts.add(face);
        return face.load();
    })
);

export function AfterFonts({ children }: { children: ReactNode }) {
    const [settled, setSettled] = useState(false);
    useEffect(() => void loading.then(() => setSettled(true)), []);
    return settled && children;
}
