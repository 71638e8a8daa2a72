import { memo } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from '../common';
import { MAX_TEXT_SCALE, type Tab, type TabBarShape } from './tabs';

interface Props {
    tab: Tab;
    shape: TabBarShape;
    selected: boolean;
    onOpen(name: string): void;
}

// iOS has no trait for a single tab, so VoiceOver would not say that it can be tapped.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabButton = memo(function TabButton({ tab: { name, title, icon }, shape, selected, onOpen }: Props) {
    const { colors } = useAppTheme();
    const color = selected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
    return (
        <Pressable
            role={ROLE}
            aria-label={title}
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => onOpen(name)}
            style={({ pressed }) => [styles.tab, styles[shape], pressed && { backgroundColor: colors.surfaceVariant }]}
        >
            <View style={[styles.pill, selected && { backgroundColor: colors.primaryContainer }]}>
                <DecorativeIcon name={icon} size={24} color={color} />
            </View>
            <Text
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                style={{ color, fontFamily: selected ? fonts.bold : fonts.regular, fontSize: 12 }}
            >
                {title}
            </Text>
        </Pressable>
    );
});

const styles = StyleSheet.create({
    tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
    bar: { flex: 1, height: 60 },
    rail: { height: 68 },
    pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15, overflow: 'hidden' },
});
