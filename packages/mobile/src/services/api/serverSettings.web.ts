import type { ServerSettings } from './serverAddress';

/** The API serves the web app. Only under the development bundler can they be apart. */
export const serverSettings: ServerSettings = {
    presetServer: (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin,
};

export const canChooseServer = false;
