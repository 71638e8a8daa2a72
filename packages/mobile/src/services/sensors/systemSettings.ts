import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import type { RadioProblem } from './transport';

const ANDROID_PAGES: Partial<Record<RadioProblem, string>> = {
    off: 'android.settings.BLUETOOTH_SETTINGS',
    locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Opens the page where the problem is fixed. iOS only lets an app open its own page. */
export async function openSettingsFor(problem: RadioProblem): Promise<void> {
    const page = Platform.OS === 'android' ? ANDROID_PAGES[problem] : undefined;
    await (page ? sendIntent(page).catch(() => openSettings()) : openSettings());
}
