import type { TextProps, ViewProps, ViewStyle } from 'react-native';

type Common = 'testID' | 'style' | 'children' | 'role' | 'aria-label' | 'aria-hidden' | 'aria-live';

export type LightViewProps = Pick<ViewProps, Common | 'accessible'>;

export type LightTextProps = Pick<TextProps, Common | 'maxFontSizeMultiplier' | 'numberOfLines' | 'selectable'>;

export interface LightButtonProps extends Pick<ViewProps, 'testID' | 'style' | 'children'> {
    /** In place of its words, for a screen reader. */
    label?: string;
    /** Its detail is showing beside the list. */
    chosen?: boolean;
    pressedStyle: ViewStyle;
    onPress(): void;
}

export interface IconProps {
    name: string;
    size: number;
    color?: string;
}
