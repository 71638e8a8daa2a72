import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** A touch that moves further is a drag. */
const TAP_SLOP = 16;

/** Props for a view whose taps `TapGuard` must leave alone. */
export const quickTaps: ViewProps = { onTouchEnd: (event) => event.stopPropagation() };

/** Props for the root view, which hear every tap but those in a text field, where two select a word. */
export function useTaps(onTap: (x: number, y: number) => void): ViewProps {
    const start = useRef({ pageX: 0, pageY: 0 });
    return {
        onTouchStart: ({ nativeEvent: { pageX, pageY } }) => void (start.current = { pageX, pageY }),
        onTouchEnd({ target, nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
            const dragged = Math.hypot(pageX - start.current.pageX, pageY - start.current.pageY) > TAP_SLOP;
            if (!dragged && !target.tagName.includes('TextInput')) onTap(pageX, pageY);
        },
    };
}
