import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface, Text } from 'react-native-paper';

export function Section({ title, action, children }: { title?: string; action?: ReactNode; children?: ReactNode }) {
    return (
        <Surface elevation={1} style={styles.card}>
            {title || action ? (
                <View style={styles.heading}>
                    <Text variant="titleMedium" role="heading" style={styles.title}>
                        {title}
                    </Text>
                    {action}
                </View>
            ) : null}
            {children}
        </Surface>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: 12, padding: 16, gap: 10 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    title: { flex: 1 },
});
