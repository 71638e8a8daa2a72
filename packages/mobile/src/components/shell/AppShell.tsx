import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { store } from '../../state/store';
import { darkTheme, lightTheme } from '../../styles/theme';
import { ConfirmProvider, ToastProvider } from '../common';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

export function AppShell({ children }: { children: ReactNode }) {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    return (
        <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.background }]}>
            <Provider store={store}>
                <PaperProvider theme={theme}>
                    <ConfirmProvider>
                        <ToastProvider>{fontsLoaded || fontError ? children : null}</ToastProvider>
                    </ConfirmProvider>
                </PaperProvider>
            </Provider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
