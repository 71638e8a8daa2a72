import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../styles/theme';
import { LightView } from './Light';

/** Sets cards side by side where there is room for two, and one under another where there is not. */
export function CardGrid({ children }: { children: ReactNode }) {
    return (
        <LightView style={styles.grid}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((card) => (
                    <LightView key={card.key} style={styles.cell}>
                        {card}
                    </LightView>
                ))}
        </LightView>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    cell: { flexBasis: layout.minCard, flexGrow: 1, flexShrink: 1 },
});
