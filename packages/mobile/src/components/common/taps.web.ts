import { useEffect } from 'react';

const CONTROLS = 'button, a, [role="button"], [role="link"], [role="radio"], [role="checkbox"], [role="switch"]';

export const quickTaps = { dataSet: { quickTaps: true } };

/** A browser sends the click after the touch has ended, so a cover put up any sooner would take that click itself. */
export function useTaps(onTap: (x: number, y: number) => void) {
    useEffect(() => {
        const onClick = ({ target, detail, clientX, clientY }: MouseEvent) => {
            const element = target as Element;
            const byKeyboard = detail === 0;
            if (!byKeyboard && element.closest(CONTROLS) && !element.closest('[data-quick-taps]')) onTap(clientX, clientY);
        };
        document.addEventListener('click', onClick, { capture: true });
        return () => document.removeEventListener('click', onClick, { capture: true });
    }, [onTap]);
    return {};
}
