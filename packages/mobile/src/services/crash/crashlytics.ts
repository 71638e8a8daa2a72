import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { type CrashBackend, scrubbed } from './crashReporter';

declare const HermesInternal: {
    enablePromiseRejectionTracker(options: { allRejections: boolean; onUnhandled(id: number, reason: unknown): void }): void;
};

/** Starts Crashlytics, with every error scrubbed on its way there. Null in a build that sends no reports. */
export function openCrashlytics(): CrashBackend | null {
    if (!Constants.expoConfig?.extra?.crashReports) return null;
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a build without Firebase must not load it
    const sdk: typeof Crashlytics = require('@react-native-firebase/crashlytics');
    const crashlytics = sdk.getCrashlytics();
    // Off in development builds, where errors keep their messages for the developer.
    if (!crashlytics.isCrashlyticsCollectionEnabled) return null;

    // Crashlytics has just put in its own handler, which would send the message as thrown.
    const report = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => report(scrubbed('uncaught', error), isFatal));
    // Its rejection handler watches a Promise polyfill that Hermes does not use.
    HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (_, reason) => sdk.recordError(crashlytics, scrubbed('unhandled', reason)),
    });

    return {
        recordError: (error) => sdk.recordError(crashlytics, error),
        setUserId: (userId) => sdk.setUserId(crashlytics, userId),
    };
}
