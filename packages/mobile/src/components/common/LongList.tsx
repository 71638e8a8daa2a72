import { LegendList } from '@legendapp/list/react-native';
import { StyleSheet } from 'react-native';
import type { LongListProps } from './longListProps';

/** A list of any length, of which only the rows near the screen exist. */
export function LongList<Item>(props: LongListProps<Item>) {
    return (
        <LegendList
            recycleItems
            showImmediately
            extraData={props.renderItem}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            style={styles.list}
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { padding: 16 } });
