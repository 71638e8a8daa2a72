import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type { CrashBackend } from './crashReporter';

/** Installs Crashlytics' crash handlers. Null in a build made without Firebase's files, where loading it throws. */
export function openCrashlytics(): CrashBackend | null {
    try {
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would throw outside this try
        const sdk: typeof Crashlytics = require('@react-native-firebase/crashlytics');
        const crashlytics = sdk.getCrashlytics();
        return {
            recordError: (error) => sdk.recordError(crashlytics, error),
            setUserId: (userId) => sdk.setUserId(crashlytics, userId),
        };
    } catch {
        return null;
    }
}
