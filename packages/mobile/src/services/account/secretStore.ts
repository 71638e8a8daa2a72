import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from './accountStorage';

// The default is unreadable while the phone is locked, when an upload may still be running.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: KeyValueStore = {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
