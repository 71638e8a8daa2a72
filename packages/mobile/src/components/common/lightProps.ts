import type { ReactNode } from 'react';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

export interface LightProps<Style> {
    testID?: string;
    style?: StyleProp<Style>;
    children?: ReactNode;
}

export type LightTextProps = LightProps<TextStyle> & { maxFontSizeMultiplier?: number };

export interface LightButtonProps extends LightProps<ViewStyle> {
    /** In place of its words, for a screen reader. */
    label?: string;
    /** Its detail is showing beside the list. */
    chosen?: boolean;
    pressedStyle: ViewStyle;
    onPress(): void;
}

export interface LightIconProps {
    name: string;
    /** Gives its colour. */
    style: TextStyle;
}
