// The parts that a screen draws by the dozen. On a phone they are the ordinary ones.
import { Pressable, Text, View } from 'react-native';
import type { LightButtonProps } from './lightProps';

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
