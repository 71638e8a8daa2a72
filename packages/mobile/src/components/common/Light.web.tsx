// The parts that a screen draws by the dozen, as bare elements. In a browser each View, Text and Pressable has a dozen hooks and
// a paint layer of its own. Unlike those, these shrink to fit, and hold an absolute child only if they say `position: 'relative'`.
import { useState } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import type { LightButtonProps, LightTextProps, LightViewProps } from './lightProps';

export const LightView = ({ accessible: _, style, ...props }: LightViewProps) =>
    createElement('div', { ...props, style: [styles.view, style] });

export function LightText({ maxFontSizeMultiplier: _, numberOfLines, selectable, style, ...props }: LightTextProps) {
    const clamp = numberOfLines === 1 ? styles.oneLine : numberOfLines && [styles.clamped, { WebkitLineClamp: numberOfLines }];
    return createElement('span', {
        ...props,
        style: [styles.text, clamp, selectable ? styles.passage : selectable === false && styles.unselectable, style],
    });
}

export function LightButton({ testID, label, chosen, style, pressedStyle, onPress, children }: LightButtonProps) {
    const [pressed, setPressed] = useState(false);
    const release = () => setPressed(false);
    return createElement('button', {
        testID,
        'aria-label': label,
        'aria-current': chosen,
        style: [styles.view, styles.button, style, pressed && pressedStyle],
        onClick: () => onPress(),
        onPointerDown: () => setPressed(true),
        onPointerUp: release,
        onPointerLeave: release,
        children,
    });
}

const styles = StyleSheet.create({
    view: { display: 'flex', flexDirection: 'column', boxSizing: 'border-box', minWidth: 0, borderStyle: 'solid', borderWidth: 0 },
    button: {
        appearance: 'none',
        padding: 0,
        margin: 0,
        backgroundColor: 'transparent',
        textAlign: 'left',
        cursor: 'pointer',
        touchAction: 'manipulation',
    } as ViewStyle,
    text: {
        boxSizing: 'border-box',
        margin: 0,
        fontSize: 14,
        textAlign: 'left',
        whiteSpace: 'pre-wrap',
        wordWrap: 'break-word',
    } as TextStyle,
    oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' } as object,
    clamped: { display: '-webkit-box', overflow: 'hidden', WebkitBoxOrient: 'vertical' } as object,
    // What a user wrote may run from right to left, which costs too much to look for in every label.
    passage: { unicodeBidi: 'plaintext' } as object,
    unselectable: { userSelect: 'none' },
});
