import { LIMITS } from '@cricket/shared/contract';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Caption, IconTarget, Section, Text } from '../common';

export function MissedDeliveries({ count, onChange }: { count: number; onChange(count: number): Promise<boolean> }) {
    const outline = { borderWidth: 1, borderColor: useAppTheme().colors.outline };
    // Taps can come faster than the saved count returns, so each builds on the one before.
    const asked = useRef<number | null>(null);
    if (asked.current === count) asked.current = null;

    const step = async (by: number) => {
        asked.current = Math.min(LIMITS.missedDeliveries, Math.max(0, (asked.current ?? count) + by));
        if (!(await onChange(asked.current))) asked.current = null;
    };

    return (
        <Section
            title="Missed deliveries"
            action={
                <View style={styles.stepper}>
                    <IconTarget
                        repeats
                        icon="minus"
                        label="Remove a missed delivery"
                        disabled={count === 0}
                        onPress={() => step(-1)}
                        style={outline}
                    />
                    <Text variant="titleMedium" testID="missed-deliveries" aria-live="polite" style={styles.count}>
                        {count}
                    </Text>
                    <IconTarget
                        repeats
                        icon="plus"
                        label="Add a missed delivery"
                        disabled={count >= LIMITS.missedDeliveries}
                        onPress={() => step(1)}
                        style={outline}
                    />
                </View>
            }
        >
            <Caption>Balls that the sensor did not see. They count towards workload, not speeds.</Caption>
        </Section>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    count: { minWidth: 40, textAlign: 'center' },
});
