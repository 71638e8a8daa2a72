import { Text, type TextProps } from 'react-native';
import { type AppTheme, fonts, themedSheet } from '../../styles/theme';

/** For the light rows of a list, which have their own text. */
export const captionStyle = (colors: AppTheme['colors']) => ({
    color: colors.onSurfaceVariant,
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 18,
});

/** Muted supporting text. */
export function Caption({ style, ...props }: TextProps) {
    return <Text {...props} style={[useStyles().caption, style]} />;
}

const useStyles = themedSheet(({ colors }) => ({ caption: captionStyle(colors) }));
