import { openCrashlytics } from './crashlytics';
import { CrashReporter } from './crashReporter';

export const crashReporter = new CrashReporter(openCrashlytics());
