import { Avatar } from 'react-native-paper';
import { fonts, useAppTheme } from '../../styles/theme';

export function Initials({ name, size = 44 }: { name: string; size?: number }) {
    const { text, tint } = useAppTheme().tones.primary;
    const initials = name
        .trim()
        .split(/\s+/, 2)
        .map(([first]) => first)
        .join('');
    return (
        <Avatar.Text
            label={initials.toUpperCase()}
            size={size}
            color={text}
            style={{ backgroundColor: tint }}
            labelStyle={{ fontFamily: fonts.semibold, fontSize: size * 0.38 }}
        />
    );
}
