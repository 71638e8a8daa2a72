import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './firebaseFiles';

const NAVY = '#0B1F3A';
const APP_ID = process.env.APP_ID ?? 'app.cricketsensor.analytics';

// Firebase's plugins stop a build that lacks its files, and crash reports are optional.
const firebasePlugins = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const androidPermissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
    name: 'Cricket Sensor',
    slug: 'cricket-sensor-analytics',
    scheme: 'cricketsensor',
    version: '1.1.0',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        googleServicesFile: firebaseFiles?.ios,
        infoPlist: {
            NSLocalNetworkUsageDescription: 'Your club’s server may be on this network.',
            // For speech on a locked phone. Bluetooth's mode comes from its plugin.
            UIBackgroundModes: ['audio'],
        },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: { foregroundImage: './assets/emblem.png', backgroundColor: NAVY },
        permissions: androidPermissions(
            'FOREGROUND_SERVICE_CONNECTED_DEVICE',
            // From Android 14 that service crashes the app unless it holds this or Bluetooth's permission, which users can withdraw.
            'CHANGE_NETWORK_STATE',
            'POST_NOTIFICATIONS',
            'WAKE_LOCK'
        ),
        blockedPermissions: androidPermissions('READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'),
        googleServicesFile: firebaseFiles?.android,
    },
    web: { output: 'single' },
    extra: { crashReports: firebaseFiles !== null },
    plugins: [
        // With lazy routes, a screen not yet visited is blank offline.
        ['expo-router', { asyncRoutes: false, sitemap: false }],
        ['expo-splash-screen', { image: './assets/emblem.png', imageWidth: 220, backgroundColor: NAVY }],
        ['expo-secure-store', { faceIDPermission: false }],
        'expo-sqlite',
        // Built with Xcode 27, an app without scenes crashes at launch.
        ['expo-build-properties', { ios: { enableSceneSupport: true, ...(firebaseFiles && { useFrameworks: 'dynamic' }) } }],
        './plugins/withRecordingService',
        './plugins/withConnectTimeout',
        [
            'react-native-ble-plx',
            {
                neverForLocation: true,
                modes: ['central'],
                bluetoothAlwaysPermission: 'Bluetooth connects the app to your motion sensors.',
            },
        ],
        ...(firebaseFiles ? firebasePlugins : []),
    ],
};

export default config;
