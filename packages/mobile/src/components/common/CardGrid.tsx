import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/theme';

/** Sets cards side by side where there is room for two, and one under another where there is not. */
export function CardGrid({ children }: { children: ReactNode }) {
    return (
        <View style={styles.grid}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((card) => (
                    <View key={card.key} style={styles.cell}>
                        {card}
                    </View>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    cell: { flexBasis: layout.minCard, flexGrow: 1, flexShrink: 1 },
});
