import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { SyncService } from './syncService';

// Only an explicit false is offline: the state can be unknown, and reachability is wrong on a club's closed Wi-Fi.
const isOnline = ({ isConnected }: NetworkState) => isConnected !== false;

function onForeground(task: () => void): void {
    AppState.addEventListener('change', (state) => state === 'active' && task());
}

/** Runs `task` on reconnecting and on coming to the foreground, for as long as the app lives. */
export function onChanceToSync(sync: Pick<SyncService, 'status'>, task: () => void): void {
    // Android repeats "connected" at every change of signal strength, so only a change counts.
    let wasOnline = sync.status.get().online;
    sync.status.subscribe(({ online }) => {
        const reconnected = online && !wasOnline;
        wasOnline = online;
        if (reconnected) task();
    });
    onForeground(task);
}

/** Tells sync of the network, and of whether the app is on the screen. The listeners last as long as the app. */
export function startSyncTriggers(sync: Pick<SyncService, 'setOnline' | 'setForeground'>): void {
    const apply = (state: NetworkState) => sync.setOnline(isOnline(state));
    const check = () => getNetworkStateAsync().then(apply, () => sync.setOnline(true));

    addNetworkStateListener(apply);
    AppState.addEventListener('change', (state) => {
        // Android reports offline while the app is in the background, and may not say when that ends.
        if (state === 'active') void check();
        // An "inactive" app on iOS is still on the screen, as under the control centre.
        if (state !== 'inactive') sync.setForeground(state === 'active');
    });
    void check();
    sync.setForeground(AppState.currentState !== 'background');
}
