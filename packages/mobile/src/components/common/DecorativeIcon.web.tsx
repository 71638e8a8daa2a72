import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, type TextStyle } from 'react-native';
import { LightText } from './Light';
import type { IconProps } from './lightProps';

const GLYPHS: Partial<Record<string, number | string>> = MaterialCommunityIcons.glyphMap;

const styles = new Map<string, TextStyle>();

/** A class for each look, which a list's rows draw faster than a style of their own. */
function styleOf(size: number, color?: string): TextStyle | undefined {
    const look = `${size} ${color}`;
    if (!styles.has(look)) {
        const icon = { color, fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: size, lineHeight: size };
        styles.set(look, StyleSheet.create({ icon }).icon);
    }
    return styles.get(look);
}

/** The icon set's own component searches the page's style sheet for its font each time that it is drawn. */
export function DecorativeIcon({ name, color, size }: IconProps) {
    return (
        <LightText testID="icon" aria-hidden selectable={false} style={styleOf(size, color)}>
            {GLYPHS[name] ? String.fromCodePoint(Number(GLYPHS[name])) : '?'}
        </LightText>
    );
}
