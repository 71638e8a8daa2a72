import { StyleSheet, Text, View } from 'react-native';
import { fonts, type Tone, useAppTheme } from '../../styles/theme';
import { useLargeText } from './useLargeText';

/** An ornament beside a name, which gives up its room to large text. */
export function Initials({ name, size = 44, tone = 'primary' }: { name: string; size?: number; tone?: Tone }) {
    const { text, tint } = useAppTheme().tones[tone];
    if (useLargeText()) return null;

    const initials = name
        .trim()
        .split(/\s+/, 2)
        .map(([first]) => first)
        .join('');
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: tint }]}>
            <Text style={{ color: text, fontFamily: fonts.semibold, fontSize: size * 0.38 }}>{initials.toUpperCase()}</Text>
        </View>
    );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
