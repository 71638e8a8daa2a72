import { StyleSheet } from 'react-native';
import { fonts, scoreboard } from '../../styles/theme';

/** The scoreboard's type is already large, and has to fit without scrolling. */
export const MAX_TEXT_SCALE = 1.2;

export const boardStyles = StyleSheet.create({
    panel: { backgroundColor: scoreboard.panel, borderColor: scoreboard.border, borderWidth: 1, borderRadius: 8 },
    caption: { color: scoreboard.dim, fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, textTransform: 'uppercase' },
    figure: { color: scoreboard.chalk, fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
    pressed: { opacity: 0.6 },
});
