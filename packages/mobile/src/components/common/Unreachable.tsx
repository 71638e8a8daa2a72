import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps screen readers and the Tab key out of what is drawn but covered. Browsers read `inert`, and the phones the other two. */
export function Unreachable({ when, children }: { when: boolean; children: ReactNode }) {
    return (
        <View
            {...{ inert: when }}
            accessibilityElementsHidden={when}
            importantForAccessibility={when ? 'no-hide-descendants' : 'auto'}
            collapsable={false}
            style={styles.fill}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
