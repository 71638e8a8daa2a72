import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12 = 31;

/** iOS reports a refusal through the adapter's state. Android never does, so it is asked directly. */
export async function hasBluetoothPermission(ask: boolean): Promise<boolean> {
    if (Platform.OS !== 'android') return true;
    const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    const needed = Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
    const held = await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)));
    if (held.every(Boolean)) return true;
    if (!ask) return false;
    const answers = await PermissionsAndroid.requestMultiple(needed);
    return needed.every((permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED);
}
