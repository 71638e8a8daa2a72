// The parts of a long list's rows, as bare elements. In a browser each View, Text and Pressable has a dozen hooks and a paint
// layer of its own, which is too slow for a row every other frame.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useState } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import type { LightButtonProps, LightIconProps, LightProps, LightTextProps } from './lightProps';

export const LightView = ({ testID, style, children }: LightProps<ViewStyle>) =>
    createElement('div', { testID, style: [styles.view, style], children });

export const LightText = ({ style, children }: LightTextProps) => createElement('span', { style: [styles.text, style], children });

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

export function LightIcon({ name, style }: LightIconProps) {
    const glyphs: Record<string, number | string> = MaterialCommunityIcons.glyphMap;
    return createElement('span', {
        'aria-hidden': true,
        style: [styles.icon, style],
        children: String.fromCodePoint(Number(glyphs[name])),
    });
}

const styles = StyleSheet.create({
    view: { display: 'flex', flexDirection: 'column', boxSizing: 'border-box', minWidth: 0, borderStyle: 'solid', borderWidth: 0 },
    button: {
        padding: 0,
        margin: 0,
        backgroundColor: 'transparent',
        textAlign: 'left',
        cursor: 'pointer',
        touchAction: 'manipulation',
    } as ViewStyle,
    text: { boxSizing: 'border-box', minWidth: 0, whiteSpace: 'pre-wrap', wordWrap: 'break-word' } as TextStyle,
    icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: 24, lineHeight: 24 },
});
