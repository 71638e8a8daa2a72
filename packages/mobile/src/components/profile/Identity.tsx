import { StyleSheet, View } from 'react-native';
import { Hint, Initials, Text } from '../common';

/** Who someone is, at the top of their page. */
export function Identity({ name, lines }: { name: string; lines: string[] }) {
    return (
        <View style={styles.identity}>
            <Initials name={name} size={64} />
            <View style={styles.words}>
                <Text variant="titleLarge" maxFontSizeMultiplier={1.5}>
                    {name}
                </Text>
                {lines.map((line) => (
                    <Hint key={line}>{line}</Hint>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    identity: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
    words: { flex: 1 },
});
