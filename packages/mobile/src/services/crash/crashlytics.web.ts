import type { CrashBackend } from './crashReporter';

/** Crashlytics has no browser SDK. */
export const openCrashlytics = (): CrashBackend | null => null;
