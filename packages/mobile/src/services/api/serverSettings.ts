import Constants from 'expo-constants';
import { phoneSettings } from './serverAddress';

export const serverSettings = phoneSettings({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    isDevelopment: __DEV__,
    bundlerHost: Constants.expoConfig?.hostUri,
});

export const canChooseServer: boolean = true;
