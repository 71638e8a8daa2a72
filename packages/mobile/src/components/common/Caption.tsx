import { StyleSheet, Text, type TextProps } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';

/** Muted supporting text. */
export function Caption({ style, ...props }: TextProps) {
    const { colors } = useAppTheme();
    return <Text {...props} style={[styles.caption, { color: colors.onSurfaceVariant }, style]} />;
}

const styles = StyleSheet.create({ caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 } });
