import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { shadows, useAppTheme } from '../../styles/theme';

/** A card that opens something, with its content in a row. */
export function PressableCard({ children, ...target }: { testID?: string; onPress: () => void; children: ReactNode }) {
    const { colors } = useAppTheme();
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [styles.card, { backgroundColor: pressed ? colors.surfaceVariant : colors.surface }]}
            {...target}
        >
            {children}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 16,
        borderRadius: 12,
        boxShadow: shadows.card,
    },
});
