import type { ComponentProps } from 'react';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';

/** Muted supporting text. */
export function Caption({ style, ...props }: ComponentProps<typeof Text>) {
    const { colors } = useAppTheme();
    return <Text variant="bodySmall" {...props} style={[{ color: colors.onSurfaceVariant }, style]} />;
}
