import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { store } from '../../state/store';
import { type AppTheme, darkTheme, lightTheme } from '../../styles/theme';
import { ConfirmProvider, DecorativeIcon, DialogCounter, DialogHost, TapGuard, ToastProvider } from '../common';
import { UpdateToast } from './UpdateToast';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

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
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    return (
        <View testID="app" style={[styles.fill, { backgroundColor: theme.colors.background }]}>
            <TapGuard>
                <Provider store={store}>
                    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                        <ThemeProvider value={navigation}>
                            <DialogCounter>
                                <ConfirmProvider>
                                    <ToastProvider>
                                        <DialogHost>{fontsLoaded || fontError ? children : null}</DialogHost>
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
