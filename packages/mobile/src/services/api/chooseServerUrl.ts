const DEVELOPMENT_PORT = 3000;

interface Build {
    configuredUrl: string | undefined;
    isDevelopment: boolean;
    /** Where a development build loaded its bundle from, as `host:port`. */
    bundlerHost?: string;
}

/** The server's address for a phone build. Passwords cross it, so a release accepts only HTTPS. */
export function chooseServerUrl({ configuredUrl, isDevelopment, bundlerHost = 'localhost' }: Build): string {
    const url = configuredUrl?.trim().replace(/\/+$/, '');
    if (isDevelopment) return url || `http://${bundlerHost.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}`;
    if (!url || !/^https:\/\/./i.test(url))
        throw new Error('A release build needs EXPO_PUBLIC_API_URL set to an https:// address.');
    return url;
}
