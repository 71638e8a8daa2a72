import { StyleSheet, View } from 'react-native';
import { Hint, Text } from '../common';

/** Labels and their values, one to a line. */
export function Facts({ facts }: { facts: Record<string, string> }) {
    return (
        <View style={styles.facts}>
            {Object.entries(facts).map(([label, value]) => (
                <View key={label} accessible style={styles.fact}>
                    <Hint>{label}</Hint>
                    <Text variant="bodyMedium" style={styles.value}>
                        {value}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    facts: { gap: 4 },
    fact: { flexDirection: 'row', columnGap: 16 },
    value: { flex: 1, textAlign: 'right' },
});
