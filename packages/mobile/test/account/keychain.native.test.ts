// The app's own account service and expo-secure-store, over a fake of the iOS keychain.
import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { account } from '../../src/services/account/instance';
import { secretStore } from '../../src/services/account/secretStore';

// The values of SecureStoreAccessible in the library's Swift source.
const READABLE_WHILE_LOCKED = [0, 1, 2, 4];
const WHEN_UNLOCKED = 5;

const mockKeychain = {
    locked: false,
    items: new Map<string, { value: string; access: number }>(),
    set: (value: string, key: string, access = WHEN_UNLOCKED) => void mockKeychain.items.set(key, { value, access }),
    get(key: string) {
        const item = this.items.get(key);
        if (item && this.locked && !READABLE_WHILE_LOCKED.includes(item.access)) throw new Error('The keychain is locked');
        return item?.value ?? null;
    },
};

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    setValueWithKeyAsync: async (value: string, key: string, options: { keychainAccessible?: number }) =>
        mockKeychain.set(value, key, options.keychainAccessible),
    getValueWithKeyAsync: async (key: string) => mockKeychain.get(key),
    deleteValueWithKeyAsync: async (key: string) => void mockKeychain.items.delete(key),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-sqlite', () => jest.requireActual('../sync/sqlite'));
jest.mock('../../src/services/crash/instance', () => ({
    crashReporter: { record: (_: string, error: unknown) => mockErrors.push(error) },
}));
jest.mock('../../src/services/api/authApi', () => ({
    createAuthApi: () => ({
        signUp: async () => ({ userId: 'batter', role: 'player', accessToken: 'secret-access', refreshToken: 'secret-refresh' }),
        signOut: async () => undefined,
    }),
}));

const mockErrors: unknown[] = [];

test('tokens live in the keychain alone, can be read on a locked phone, and leave at sign-out', async () => {
    await account.restore();
    await account.signUp({ email: 'batter@example.com', password: 'cover drive 44', role: 'player' });
    const inTheClear = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(inTheClear).toContain('batter');
    expect(inTheClear).not.toMatch(/secret|cover drive/);

    mockKeychain.locked = true;
    expect(await secretStore.getItem('account.tokens')).toMatch(/secret-access.*secret-refresh/);
    mockKeychain.locked = false;

    await account.signOut();
    await account.catchUp();
    expect([[...mockKeychain.items], mockErrors]).toEqual([[], []]);
});
