import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { shadows, useAppTheme } from '../../styles/theme';

export function Section({ title, action, children }: { title?: string; action?: ReactNode; children?: ReactNode }) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
            {title || action ? (
                <View style={styles.heading}>
                    <Text variant="titleMedium" role="heading" style={styles.title}>
                        {title}
                    </Text>
                    {action}
                </View>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: 12, padding: 16, gap: 10, boxShadow: shadows.card },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
    title: { flexGrow: 1, flexShrink: 1 },
});
