// The parts of a long list's rows. On a phone they are the ordinary ones.
import { Pressable, Text, View } from 'react-native';
import { DecorativeIcon } from './DecorativeIcon';
import type { LightButtonProps, LightIconProps } from './lightProps';

export { Text as LightText, View as LightView };

export const LightButton = ({ label, chosen, style, pressedStyle, ...props }: LightButtonProps) => (
    <Pressable
        {...props}
        role="button"
        aria-label={label}
        aria-selected={chosen}
        style={({ pressed }) => [style, pressed && pressedStyle]}
    />
);

export const LightIcon = ({ name, style }: LightIconProps) => (
    <DecorativeIcon name={name} size={24} color={style.color as string} />
);
