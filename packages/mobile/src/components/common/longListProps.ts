import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface LongListProps<Item> {
    testID?: string;
    data: readonly Item[];
    keyExtractor(item: Item): string;
    /** Rows are reused on a phone, so they must keep no state. They are drawn again when this function changes. */
    renderItem(row: { item: Item }): ReactElement;
    /** Guesses, for what has not been drawn yet. */
    estimatedItemSize: number;
    estimatedHeaderSize: number;
    ListHeaderComponent: ReactElement;
    ListEmptyComponent?: ReactElement | null;
    /** In place of the page's padding. */
    contentContainerStyle?: StyleProp<ViewStyle>;
    onEndReached?(): void;
    /** Pull to refresh, which a browser does not have. */
    refreshing?: boolean;
    onRefresh?(): void;
}
