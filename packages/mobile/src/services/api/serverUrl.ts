import Constants from 'expo-constants';
import { chooseServerUrl } from './chooseServerUrl';

export const serverUrl = chooseServerUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    isDevelopment: __DEV__,
    bundlerHost: Constants.expoConfig?.hostUri,
});
