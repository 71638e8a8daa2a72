import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../styles/theme';

interface Props {
    /** Gives the screen a header with a back arrow. Tabs have their own header. */
    title?: string;
    action?: ReactNode;
    footer?: ReactNode;
    scroll?: boolean;
    onRefresh?: () => unknown;
    children: ReactNode;
}

const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function Screen({ title, action, footer, scroll = true, onRefresh, children }: Props) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const [refreshing, setRefreshing] = useState(false);
    const bar = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
    const bottom = title && !footer ? insets.bottom : 0;

    const refresh = async () => {
        setRefreshing(true);
        try {
            await onRefresh?.();
        } finally {
            setRefreshing(false);
        }
    };

    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
            {title ? (
                <View style={[styles.header, bar, { paddingTop: insets.top }]}>
                    <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={goBack} style={styles.back} />
                    <Text variant="titleLarge" role="heading" numberOfLines={1} style={styles.title}>
                        {title}
                    </Text>
                    <View style={styles.action}>{action}</View>
                </View>
            ) : null}
            {scroll ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.column, styles.content, { paddingBottom: 16 + bottom }]}
                    refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={[styles.column, styles.fill, { paddingBottom: bottom }]}>{children}</View>
            )}
            {footer ? (
                <View style={[styles.footer, bar, { paddingBottom: 12 + (title ? insets.bottom : 0) }]}>
                    <View style={[styles.column, styles.footerContent]}>{footer}</View>
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, borderBottomWidth: 1 },
    back: { width: 48, height: 48, marginHorizontal: 0, marginVertical: 4 },
    title: { flex: 1, textAlign: 'center' },
    action: { minWidth: 48, alignItems: 'flex-end' },
    column: { width: '100%', maxWidth: 680, alignSelf: 'center' },
    content: { flexGrow: 1, padding: 16, gap: 12 },
    footer: { paddingTop: 12, borderTopWidth: 1 },
    footerContent: { paddingHorizontal: 16, gap: 10 },
});
