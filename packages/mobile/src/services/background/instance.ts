import { Platform } from 'react-native';
import { systemClock } from '../clock';
import { crashReporter } from '../crash/instance';
import { recorder } from '../recorder/instance';
import { sensors } from '../sensors/instance';
import { followApp } from './followApp';
import { keepRunning } from './foregroundService';
import { HiddenTime } from './hiddenTime';

/** A phone records with its screen off. A browser needs the page in front. */
export const recordsInBackground = Platform.OS !== 'web';

export const hiddenTime = new HiddenTime(sensors, systemClock);

export function startFollowingApp(): void {
    followApp({
        recorder,
        sensors,
        hiddenTime: recordsInBackground ? null : hiddenTime,
        keepRunning,
        clock: systemClock,
        onError: (error) => crashReporter.record('recorder', error),
    });
}
