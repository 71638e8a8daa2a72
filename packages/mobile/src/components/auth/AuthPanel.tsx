import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Surface, Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import icon from '../../../assets/icon.png';
import { fonts, useAppTheme } from '../../styles/theme';
import { Screen } from '../common';

interface Props {
    title: string;
    subtitle: string;
    showsIcon?: boolean;
    /** Ways to the other screens, under the form. */
    links?: ReactNode;
    children: ReactNode;
}

export function AuthPanel({ title, subtitle, showsIcon, links, children }: Props) {
    const { colors } = useAppTheme();
    return (
        <Screen>
            <SafeAreaView style={styles.page}>
                <Surface elevation={2} style={styles.panel}>
                    {showsIcon ? <Image source={icon} aria-hidden style={styles.icon} /> : null}
                    <View style={styles.heading}>
                        <Text role="heading" style={styles.title}>
                            {title}
                        </Text>
                        <Text variant="bodyMedium" style={[styles.subtitle, { color: colors.onSurfaceVariant }]}>
                            {subtitle}
                        </Text>
                    </View>
                    {children}
                    {links ? <View>{links}</View> : null}
                </Surface>
            </SafeAreaView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, justifyContent: 'center', width: '100%', maxWidth: 440, alignSelf: 'center' },
    panel: { borderRadius: 12, padding: 24, gap: 16 },
    icon: { width: 88, height: 88, borderRadius: 20, alignSelf: 'center' },
    heading: { gap: 6, marginBottom: 4 },
    title: { fontFamily: fonts.bold, fontSize: 28, textAlign: 'center' },
    subtitle: { textAlign: 'center' },
});
