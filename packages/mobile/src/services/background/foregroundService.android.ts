import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { KeepRunning } from './foregroundService';
import { appVisible } from './visibility';

const ANDROID_13 = 33;
// Android drops updates that come faster than a few a second.
const UPDATE_EVERY_MS = 1000;

/**
 * Runs a foreground service while there is a notice to show. Without it Android stops timers as soon as the app leaves the
 * screen, and then freezes the app.
 */
export const keepRunning: KeepRunning = (notice, clock, onError) => {
    let phase: 'stopped' | 'starting' | 'running' = 'stopped';
    let shown = '';
    let asked = false;

    /** The library stops the service when this returns. Stopping one that has not begun its task would crash the app. */
    async function task(): Promise<void> {
        phase = 'running';
        void askToNotify().catch(onError);
        for (let next = notice.get(); next; next = notice.get()) {
            if (shown !== next.title + next.text) {
                shown = next.title + next.text;
                await BackgroundService.updateNotification({ taskTitle: next.title, taskDesc: next.text }).catch(onError);
            }
            await new Promise<void>((resolve) => clock.after(UPDATE_EVERY_MS, resolve));
        }
        phase = 'stopped';
    }

    /** A refusal hides the notification, and the service runs all the same. */
    async function askToNotify(): Promise<void> {
        if (asked || Number(Platform.Version) < ANDROID_13) return;
        asked = true;
        await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
        shown = '';
    }

    function start(): void {
        const first = notice.get();
        if (!first || !appVisible.get()) return;
        phase = 'starting';
        shown = '';
        BackgroundService.start(task, {
            taskName: 'recording',
            // The first title also names the notification's channel in Settings.
            taskTitle: 'Recording',
            taskDesc: first.text,
            taskIcon: { name: 'notification_ball', type: 'drawable' },
            foregroundServiceType: ['connectedDevice'],
        }).catch(onError);
    }

    notice.subscribe(() => phase === 'stopped' && start());
    // Android refuses, sometimes without a word, a service that starts as the app leaves the screen.
    appVisible.subscribe((visible) => {
        if (!visible || phase === 'running') return;
        phase = 'stopped';
        start();
    });
};
