import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, type Tone, useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from './DecorativeIcon';
import { LightView } from './Light';
import { Text } from './Text';

export function Tag({ tone = 'neutral', icon, children }: { tone?: Tone; icon?: string; children: ReactNode }) {
    const { text, tint } = useAppTheme().tones[tone];
    return (
        <LightView style={[styles.tag, { backgroundColor: tint }]}>
            {icon ? <DecorativeIcon name={icon} size={14} color={text} /> : null}
            <Text style={[styles.text, { color: text }]}>{children}</Text>
        </LightView>
    );
}

const styles = StyleSheet.create({
    tag: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        borderRadius: 8,
        paddingHorizontal: 8,
        paddingVertical: 4,
    },
    text: { flexShrink: 1, fontFamily: fonts.semibold, fontSize: 12 },
});
