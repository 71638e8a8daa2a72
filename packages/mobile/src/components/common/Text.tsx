import type { TextStyle } from 'react-native';
import { type AppTheme, themedSheet } from '../../styles/theme';
import { LightText } from './Light';
import type { LightTextProps } from './lightProps';

type Variant = `${keyof AppTheme['fonts']}`;

/** Words in the theme's type scale. Paper's own sets the same styles on each element, which a browser draws slowly. */
export function Text({ variant = 'default', style, ...props }: LightTextProps & { variant?: Variant }) {
    return <LightText {...props} style={[useStyles()[variant], style]} />;
}

const useStyles = themedSheet(({ fonts, colors }) => {
    const styles = Object.entries(fonts).map(([variant, font]) => [
        variant,
        { ...font, color: colors.onSurface, textAlign: 'left' },
    ]);
    return Object.fromEntries(styles) as Record<Variant, TextStyle>;
});
