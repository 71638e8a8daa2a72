import type { ReactNode } from 'react';
import { shadows, themedSheet } from '../../styles/theme';
import { LightView } from './Light';
import { Text } from './Text';

export function Section({ title, action, children }: { title?: string; action?: ReactNode; children?: ReactNode }) {
    const styles = useStyles();
    return (
        <LightView style={styles.card}>
            {title || action ? (
                <LightView style={styles.heading}>
                    <Text variant="titleMedium" role="heading" style={styles.title}>
                        {title}
                    </Text>
                    {action}
                </LightView>
            ) : null}
            {children}
        </LightView>
    );
}

const useStyles = themedSheet(({ colors }) => ({
    card: { borderRadius: 12, padding: 16, gap: 10, backgroundColor: colors.surface, boxShadow: shadows.card },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
    title: { flexGrow: 1, flexShrink: 1 },
}));
