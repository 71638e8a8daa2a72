import { Text, type TextProps } from 'react-native';
import { fonts, themedSheet } from '../../styles/theme';

/** Muted supporting text. */
export function Caption({ style, ...props }: TextProps) {
    return <Text {...props} style={[useStyles().caption, style]} />;
}

const useStyles = themedSheet(({ colors }) => ({
    caption: { color: colors.onSurfaceVariant, fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
}));
