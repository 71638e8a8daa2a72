import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { brand, layout, shadows, useAppTheme } from '../../styles/theme';
import { Ground } from './Ground';

/** The screens before Home: `top` on the splash screen's navy, then a panel. */
export function AuthPage({ top, children }: { top: ReactNode; children: ReactNode }) {
    const { colors } = useAppTheme();
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <Ground />
            <SafeAreaView style={styles.fill}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                    {top}
                    <View style={[styles.panel, { backgroundColor: colors.surface }]}>{children}</View>
                </ScrollView>
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: brand.ground },
    fill: { flex: 1 },
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: 12,
        padding: 16,
        width: '100%',
        maxWidth: layout.panel + 32,
        alignSelf: 'center',
    },
    panel: { borderRadius: 12, padding: 20, paddingBottom: 12, gap: 14, boxShadow: shadows.raised },
});
