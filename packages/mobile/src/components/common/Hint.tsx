import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../../styles/theme';

export function Hint({ children }: { children: ReactNode }) {
    return (
        <Text variant="bodyMedium" style={{ color: useAppTheme().colors.onSurfaceVariant }}>
            {children}
        </Text>
    );
}
