import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from 'react-native-paper';
import { brand } from '../../styles/theme';
import { BrandMark, Hint, Text } from '../common';
import { AuthPage } from './AuthPage';

interface Props {
    title: string;
    subtitle: string;
    /** Ways to the other screens, under the form. */
    links: ReactNode;
    children: ReactNode;
}

export function AuthPanel({ title, subtitle, links, children }: Props) {
    const top = (
        <View style={styles.top}>
            {router.canGoBack() ? (
                <IconButton
                    icon="arrow-left"
                    iconColor={brand.text}
                    accessibilityLabel="Back"
                    onPress={() => router.back()}
                    style={styles.back}
                />
            ) : null}
            <BrandMark />
        </View>
    );
    return (
        <AuthPage top={top}>
            <View style={styles.heading}>
                <Text variant="headlineMedium" role="heading" maxFontSizeMultiplier={1.5}>
                    {title}
                </Text>
                <Hint>{subtitle}</Hint>
            </View>
            {children}
            <View style={styles.links}>{links}</View>
        </AuthPage>
    );
}

const styles = StyleSheet.create({
    top: { flexDirection: 'row', alignItems: 'center', minHeight: 48 },
    back: { width: 48, height: 48, margin: 0, marginLeft: -6 },
    heading: { gap: 2 },
    links: { marginTop: -6 },
});
