import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './accountStorage';

/** A browser has no keychain, so the tokens live in this origin's localStorage. */
export const secretStore: KeyValueStore = AsyncStorage;
