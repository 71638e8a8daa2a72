import { DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { store } from '../../state/store';
import { type AppTheme, darkTheme, lightTheme } from '../../styles/theme';
import { ConfirmProvider, DecorativeIcon, DialogCounter, DialogHost, TapGuard, ToastProvider } from '../common';
import { AfterFonts } from './AfterFonts';
import { UpdateToast } from './UpdateToast';

const PAPER_SETTINGS = { icon: DecorativeIcon };

const forNavigators = ({ dark, colors }: AppTheme) => ({
    ...DefaultTheme,
    dark,
    colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
    },
});

const THEMES = {
    light: { theme: lightTheme, navigation: forNavigators(lightTheme) },
    dark: { theme: darkTheme, navigation: forNavigators(darkTheme) },
};

export function AppShell({ children }: { children: ReactNode }) {
    const { theme, navigation } = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
    return (
        <View testID="app" style={[styles.fill, { backgroundColor: theme.colors.background }]}>
            <TapGuard>
                <Provider store={store}>
                    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                        <ThemeProvider value={navigation}>
                            <DialogCounter>
                                <ConfirmProvider>
                                    <ToastProvider>
                                        <DialogHost>
                                            <AfterFonts>{children}</AfterFonts>
                                        </DialogHost>
                                        <UpdateToast />
                                    </ToastProvider>
                                </ConfirmProvider>
                            </DialogCounter>
                        </ThemeProvider>
                    </PaperProvider>
                </Provider>
            </TapGuard>
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
