import { memo } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from '../common';
import { MAX_TEXT_SCALE, type Tab } from './tabs';
import type { TabBarShape } from './useTabBarShape';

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
    const filled = selected && shape !== 'bar';
    const selectedInk = filled ? colors.onPrimaryContainer : colors.primary;
    const color = selected ? selectedInk : colors.onSurfaceVariant;
    return (
        <Pressable
            role={ROLE}
            aria-label={title}
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => onOpen(name)}
            style={({ pressed }) => [
                styles[shape],
                filled && { backgroundColor: colors.primaryContainer },
                pressed && { backgroundColor: colors.surfaceVariant },
            ]}
        >
            <DecorativeIcon name={icon} size={24} color={color} />
            <Text
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                style={{ color, fontFamily: selected ? fonts.bold : fonts.regular, fontSize: shape === 'fullRail' ? 16 : 12 }}
            >
                {title}
            </Text>
        </Pressable>
    );
});

const styles = StyleSheet.create({
    bar: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
    slimRail: { height: 64, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: 16 },
    fullRail: { height: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, borderRadius: 28 },
});
