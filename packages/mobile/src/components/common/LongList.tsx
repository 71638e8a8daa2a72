import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../styles/theme';

/** A page-wide list that reuses its rows, so they must keep no state. Rows are drawn again when `renderItem` changes. */
export function LongList<Item>(props: LegendListProps<Item>) {
    const { colors } = useAppTheme();
    return (
        <LegendList
            recycleItems
            showImmediately
            extraData={props.renderItem}
            keyboardShouldPersistTaps="handled"
            style={[styles.list, { backgroundColor: colors.background }]}
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { padding: 16 } });
