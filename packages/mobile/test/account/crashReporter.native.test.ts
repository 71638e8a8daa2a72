import { inspect } from 'node:util';
import { AxiosError, AxiosHeaders } from 'axios';
import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { openCrashlytics } from '../../src/services/crash/crashlytics';
import { CrashReporter } from '../../src/services/crash/crashReporter';

const PRIVATE = /asha|secret-token|AA:BB|31337/i;

function reportOf(error: unknown): Error {
    const sent: Error[] = [];
    new CrashReporter({ recordError: (report) => sent.push(report), setUserId: async () => null }).record('sync', error);
    expect(inspect(sent, { depth: null, showHidden: true })).not.toMatch(PRIVATE);
    return sent[0];
}

test('an axios error loses its token and body', () => {
    const config = { headers: new AxiosHeaders({ Authorization: 'Bearer secret-token' }), data: '{"gx":31337}' };
    expect(reportOf(new AxiosError('No reply for asha@example.com', 'ERR_NETWORK', config)).message).toBe(
        'sync: AxiosError ERR_NETWORK'
    );
});

test('a Bluetooth error loses its device id', () => {
    const errorCode = BleErrorCode.DeviceDisconnected;
    const native = {
        errorCode,
        deviceID: 'AA:BB:CC:DD:EE:FF',
        attErrorCode: null,
        iosErrorCode: null,
        androidErrorCode: null,
        reason: null,
    };
    const error = new BleError(native, { [errorCode]: 'Device {deviceID} was disconnected' } as never);
    expect(error.message).toMatch(PRIVATE);
    expect(reportOf(error).message).toBe('sync: BleError 201');
});

test('the stack keeps its frames, but no line of the message', () => {
    expect(reportOf(new Error('Bad note\n    at nets with Asha:10:30')).stack).toContain('crashReporter.native.test.ts');
});

test('a thrown value that is not an error is not quoted', () => {
    expect(reportOf('asha@example.com').message).toBe('sync: string thrown');
});

test('a build without Firebase runs with no backend', () => {
    expect(openCrashlytics()).toBeNull();
});
