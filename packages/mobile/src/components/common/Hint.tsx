import type { ReactNode } from 'react';
import { useAppTheme } from '../../styles/theme';
import { Text } from './Text';

export function Hint({ children }: { children: ReactNode }) {
    return (
        <Text variant="bodyMedium" style={{ color: useAppTheme().colors.onSurfaceVariant }}>
            {children}
        </Text>
    );
}
