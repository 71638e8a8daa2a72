import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';
import { LightText } from './Light';
import type { IconProps } from './lightProps';

const GLYPHS: Partial<Record<string, number | string>> = MaterialCommunityIcons.glyphMap;

/** The icon set's own component searches the page's style sheet for its font each time that it is drawn. */
export function DecorativeIcon({ name, color, size }: IconProps) {
    return (
        <LightText testID="icon" aria-hidden selectable={false} style={[styles.icon, { color, fontSize: size, lineHeight: size }]}>
            {GLYPHS[name] ? String.fromCodePoint(Number(GLYPHS[name])) : '?'}
        </LightText>
    );
}

const styles = StyleSheet.create({ icon: { fontFamily: MaterialCommunityIcons.getFontFamily() } });
