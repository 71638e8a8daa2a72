import { AppState } from 'react-native';
import type { Clock } from '../clock';
import { ObservableValue, type Unsubscribe } from '../observable';
import type { Recorder } from '../recorder/recorder';
import type { SensorHub } from '../sensors/sensorHub';
import type { KeepRunning } from './foregroundService';
import type { HiddenTime } from './hiddenTime';
import { type Notice, noticeOf } from './notice';
import { appVisible } from './visibility';

interface Parts {
    recorder: Recorder;
    sensors: SensorHub;
    /** Null on a phone, where a hidden app goes on recording. */
    hiddenTime: HiddenTime | null;
    keepRunning: KeepRunning;
    clock: Clock;
    onError(error: unknown): void;
}

/** Keeps recordings and their sensors going while the app is off the screen, and lets the sensors rest when none is running. */
export function followApp({ recorder, sensors, hiddenTime, keepRunning, clock, onError }: Parts): void {
    const notice = new ObservableValue<Notice | null>(null);
    keepRunning(notice, clock, onError);

    const report = () => {
        const use = { visible: appVisible.get(), recording: recorder.state.get().recordings.length > 0 };
        sensors.follow(use);
        hiddenTime?.follow(use);
    };
    let subscriptions: Unsubscribe[] = [];
    recorder.state.subscribe(({ recordings }) => {
        const refresh = () => notice.set(noticeOf(recordings.map(({ state }) => state.get())));
        for (const unsubscribe of subscriptions) unsubscribe();
        subscriptions = recordings.map(({ state }) => state.subscribe(refresh));
        refresh();
        report();
    });
    appVisible.subscribe(report);
    report();

    AppState.addEventListener('change', (state) => recorder.setInBackground(state !== 'active'));
}
