import { Platform } from 'react-native';
import { simulator } from '../../services/sensors/instance';
import { openSettingsFor } from '../../services/sensors/systemSettings';
import type { RadioProblem, RadioState } from '../../services/sensors/transport';
import { type Action, EmptyState, Notice, useToast } from '../common';

const EXPLAINERS: Record<RadioProblem, { icon: string; title: string; message: string }> = {
    off: {
        icon: 'bluetooth-off',
        title: 'Bluetooth is off',
        message: Platform.select({
            ios: 'Your sensors talk to this phone over Bluetooth. In Settings, go back to the first page, choose Bluetooth and turn it on.',
            web: 'Your sensors talk to this device over Bluetooth. Turn it on in the device’s own settings, and come back here.',
            default: 'Your sensors talk to this phone over Bluetooth. Turn it on and they will appear here.',
        }),
    },
    denied: {
        icon: 'shield-lock-outline',
        title: 'Bluetooth permission needed',
        message: Platform.select({
            android: 'To find your sensors, allow Nearby devices (Location on Android 11 and older) in this app’s permissions.',
            default: 'To find your sensors, allow this app to use Bluetooth.',
        }),
    },
    locationOff: {
        icon: 'map-marker-off-outline',
        title: 'Location is off',
        message: 'This version of Android only finds Bluetooth sensors while Location is on. The app never reads where you are.',
    },
    unsupported: {
        icon: 'bluetooth-off',
        title: Platform.select({ web: 'This browser has no Bluetooth', default: 'No Bluetooth here' }),
        message: Platform.select({
            web: 'To record, open this address in Chrome or Edge on Android, Windows, a Mac or a Chromebook, or in Bluefy on an iPhone or iPad. Here you can still read your history and insights.',
            default: 'This device has no Bluetooth Low Energy, so it cannot record. You can still read your history and insights.',
        }),
    },
    insecure: {
        icon: 'lock-open-alert-outline',
        title: 'Bluetooth needs a secure address',
        message: 'A browser lets only an https:// address use Bluetooth. Ask whoever runs your club’s server for that one.',
    },
};

const isProblem = (radio: RadioState): radio is RadioProblem => radio in EXPLAINERS;

/** The Settings button, where the system's settings can mend the radio. */
export function useSettingsAction(radio: RadioState): Action | undefined {
    const toast = useToast();
    // A web page cannot open the system's settings. The simulator plays a phone, which can.
    const settingsHelp = Platform.OS === 'web' ? simulator !== null : radio !== 'unsupported';
    if (!isProblem(radio) || !settingsHelp) return undefined;
    const onPress = () =>
        openSettingsFor(radio).catch(() => toast.show({ tone: 'error', message: 'Open Settings from your home screen.' }));
    return { label: 'Settings', onPress };
}

export function RadioExplainer({ problem }: { problem: RadioProblem }) {
    return <EmptyState {...EXPLAINERS[problem]} action={useSettingsAction(problem)} />;
}

/** For a screen that needs a sensor and has none. It names the radio when that is the cause. */
export function NoSensorNotice({ radio }: { radio: RadioState }) {
    return (
        <Notice tone="warning" action={useSettingsAction(radio)}>
            {isProblem(radio) ? `${EXPLAINERS[radio].title}, so no sensor can connect.` : 'Connect a sensor on Devices to start.'}
        </Notice>
    );
}
