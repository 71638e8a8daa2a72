import { useState } from 'react';

/** Props for pull to refresh, whose spinner stays until `reload` has finished. */
export function useRefresh(reload?: () => unknown) {
    const [refreshing, setRefreshing] = useState(false);
    const onRefresh = async () => {
        setRefreshing(true);
        try {
            await reload?.();
        } finally {
            setRefreshing(false);
        }
    };
    return { refreshing, onRefresh };
}
