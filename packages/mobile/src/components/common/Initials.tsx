import { StyleSheet, Text, View } from 'react-native';
import { fonts, type Tone, useAppTheme } from '../../styles/theme';

export function Initials({ name, size = 44, tone = 'primary' }: { name: string; size?: number; tone?: Tone }) {
    const { text, tint } = useAppTheme().tones[tone];
    const initials = name
        .trim()
        .split(/\s+/, 2)
        .map(([first]) => first)
        .join('');
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: tint }]}>
            <Text maxFontSizeMultiplier={1} style={{ color: text, fontFamily: fonts.semibold, fontSize: size * 0.38 }}>
                {initials.toUpperCase()}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
