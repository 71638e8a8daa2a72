/** The API serves the web app. Only under the development bundler can they be apart. */
export const serverUrl: string = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
