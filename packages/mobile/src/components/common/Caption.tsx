import { type AppTheme, fonts, themedSheet } from '../../styles/theme';
import { LightText } from './Light';
import type { LightTextProps } from './lightProps';

/** For the rows of a list, which keep all their styles in one sheet. */
export const captionStyle = (colors: AppTheme['colors']) => ({
    color: colors.onSurfaceVariant,
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 18,
});

/** Muted supporting text. */
export function Caption({ style, ...props }: LightTextProps) {
    return <LightText {...props} style={[useStyles().caption, style]} />;
}

const useStyles = themedSheet(({ colors }) => ({ caption: captionStyle(colors) }));
