import { router } from 'expo-router';
import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, themedSheet } from '../../styles/theme';
import { IconTarget } from './IconTarget';
import { Text } from './Text';
import { usePane } from './TwoPanes';
import { useRefresh } from './useRefresh';

interface Props {
    /** Gives the screen a header with a back arrow. Tabs have their own header. */
    title?: string;
    action?: ReactNode;
    footer?: ReactNode;
    scroll?: boolean;
    /** For settings and forms, which read badly across a tablet. */
    narrow?: boolean;
    onRefresh?: () => unknown;
    children: ReactNode;
}

/** The height of a tab's header, for the screens under it. */
export const HeaderAbove = createContext(0);

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function Screen({ title, action, footer, scroll = true, narrow, onRefresh, children }: Props) {
    const styles = useStyles();
    const safeArea = useSafeAreaInsets();
    const pane = usePane();
    // A pane's tab has already cleared the status bar and the home indicator.
    const insets = pane ? { ...safeArea, top: 0, bottom: 0 } : safeArea;
    const refresh = useRefresh(onRefresh);
    // The keyboard's place is measured in the window, and this view's from under a tab's header.
    const tabHeaderHeight = use(HeaderAbove);
    const sides = { paddingLeft: insets.left, paddingRight: insets.right };
    const column = [styles.column, { maxWidth: narrow ? layout.narrowPage : layout.page }];
    const bottom = title && !footer ? insets.bottom : 0;

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={tabHeaderHeight} style={[styles.page, sides]}>
            {title ? (
                <View style={[styles.header, styles.bar, { paddingTop: insets.top }]}>
                    <IconTarget
                        icon={pane?.besideList ? 'close' : 'arrow-left'}
                        label={pane?.besideList ? 'Close' : 'Back'}
                        onPress={pane?.close ?? goBack}
                        style={styles.back}
                    />
                    <Text variant="titleLarge" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
                        {title}
                    </Text>
                    <View style={styles.action}>{action}</View>
                </View>
            ) : null}
            {scroll ? (
                <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[column, styles.content, { paddingBottom: 16 + bottom }]}
                    refreshControl={onRefresh && <RefreshControl {...refresh} />}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={[column, styles.fill, { paddingBottom: bottom }]}>{children}</View>
            )}
            {footer ? (
                <View style={[styles.footer, styles.bar, { paddingBottom: 12 + (title ? insets.bottom : 0) }]}>
                    <View style={[column, styles.footerContent]}>{footer}</View>
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
}

const useStyles = themedSheet(({ colors }) => ({
    fill: { flex: 1 },
    page: { flex: 1, backgroundColor: colors.background },
    bar: { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, borderBottomWidth: 1 },
    back: { marginVertical: 4 },
    title: { flex: 1, textAlign: 'center' },
    action: { minWidth: 48, alignItems: 'flex-end' },
    column: { width: '100%', alignSelf: 'center' },
    content: { flexGrow: 1, padding: 16, gap: 12 },
    footer: { paddingTop: 12, borderTopWidth: 1 },
    footerContent: { paddingHorizontal: 16, gap: 10 },
}));
