import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { SyncService } from './syncService';

/** Syncs on reconnecting and on coming to the foreground. The listeners last as long as the app. */
export function startSyncTriggers(sync: Pick<SyncService, 'setOnline' | 'refresh'>): void {
    // Only an explicit false is offline: the state can be unknown, and reachability is wrong on a club's closed Wi-Fi.
    const apply = ({ isConnected }: NetworkState) => sync.setOnline(isConnected !== false);
    const check = () => getNetworkStateAsync().then(apply, () => sync.setOnline(true));

    addNetworkStateListener(apply);
    AppState.addEventListener('change', (state) => {
        if (state !== 'active') return;
        // Android reports offline while the app is in the background, and may not say when that ends.
        void check();
        void sync.refresh();
    });
    void check();
}
