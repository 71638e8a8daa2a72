const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

// A cricket ball: a disc with its seam cut out. Android shows only an icon's outline.
const ICON = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFFFF"
        android:pathData="M9.5,2.32A10,10 0,0 0,9.5 21.68ZM14.5,2.32A10,10 0,0 1,14.5 21.68ZM11.2,2h1.6v20h-1.6Z" />
</vector>
`;

const withServiceType = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.service = [
            ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
            { $: { 'android:name': SERVICE, 'android:foregroundServiceType': 'connectedDevice', 'android:exported': 'false' } },
        ];
        return mod;
    });

const withIcon = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/drawable');
            await mkdir(folder, { recursive: true });
            await writeFile(path.join(folder, 'notification_ball.xml'), ICON);
            return mod;
        },
    ]);

/** What react-native-background-actions needs in the Android project, beside the permissions. It has no plugin of its own. */
module.exports = (config) => withIcon(withServiceType(config));
