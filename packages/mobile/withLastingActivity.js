const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SETTINGS = ['fontScale', 'fontWeightAdjustment', 'density', 'locale', 'layoutDirection', 'navigation'];

/** Android would remake the activity when one of these changes, and expo-speech never restarts the voice that it shuts down then. */
module.exports = (config) =>
    withAndroidManifest(config, (mod) => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
        activity['android:configChanges'] = [...new Set([...activity['android:configChanges'].split('|'), ...SETTINGS])].join('|');
        return mod;
    });
