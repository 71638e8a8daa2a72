// Runs Crashlytics' own JavaScript, and looks at what reaches its native module.
import { AxiosError, AxiosHeaders } from 'axios';
import Constants from 'expo-constants';
import { TurboModuleRegistry } from 'react-native';
import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { openCrashlytics } from '../../src/services/crash/crashlytics';
import { CrashReporter } from '../../src/services/crash/crashReporter';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: { crashReports: true } } } }));

const PRIVATE = /Sample Player|player@example|secret-token|AA:BB|31337/;

const nativeCall = () => jest.fn(async (..._args) => null);
const native = { recordErrorPromise: nativeCall(), logPromise: nativeCall(), setAttribute: nativeCall(), setUserId: nativeCall() };
const nativeModules = {
    NativeRNFBTurboApp: {
        addListener() {},
        removeListeners() {},
        NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
    },
    NativeRNFBTurboCrashlytics: {
        ...native,
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    },
};
/** React Native's handler, which ends the app with a native exception that quotes the error. */
const endApp = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
let reporter: CrashReporter;

beforeAll(() => {
    const { get } = TurboModuleRegistry;
    jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => nativeModules[name] ?? get(name));
    Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
    ErrorUtils.setGlobalHandler(endApp);
    reporter = new CrashReporter(openCrashlytics());
});

async function reportAfter(fail: () => void) {
    const sent = new Promise<{ message: string; frames: { file: string }[] }>((resolve) =>
        native.recordErrorPromise.mockImplementationOnce(async (report) => resolve(report))
    );
    await fail();
    const report = await sent;
    expect(JSON.stringify(Object.values(native).map((call) => call.mock.calls))).not.toMatch(PRIVATE);
    return report;
}

const requestConfig = { headers: new AxiosHeaders({ Authorization: 'Bearer secret-token' }), data: '{"gx":31337}' };
const axiosError = new AxiosError('No reply for player@example.org', 'ERR_NETWORK', requestConfig);
const bleError = new BleError(
    { errorCode: BleErrorCode.DeviceDisconnected, deviceID: 'AA:BB:CC:DD:EE:FF' },
    {
        [BleErrorCode.DeviceDisconnected]: 'Device {deviceID} was disconnected',
    }
);

describe.each([
    ['sync', (error) => reporter.record('sync', error)],
    ['uncaught', (error) => ErrorUtils.getGlobalHandler()(error, true)],
    ['unhandled', (error) => enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, error)],
])('a report from "%s"', (area, fail) => {
    test.each([
        ['AxiosError ERR_NETWORK', axiosError],
        ['BleError 201', bleError],
        ['string thrown', 'player@example.org'],
    ])('says only "%s"', async (kind, error) => {
        expect(error.message ?? error).toMatch(PRIVATE);
        expect((await reportAfter(() => fail(error))).message).toBe(`${area}: ${kind}`);
    });

    test('keeps the stack, but no line of the message', async () => {
        const { frames } = await reportAfter(() => fail(new Error('Bad note\n    at nets with Sample Player:10:30')));
        expect(frames[0].file).toContain('crashReports.native.test.ts');
    });
});

test('an uncaught error still ends the app, without its message', async () => {
    await reportAfter(() => ErrorUtils.getGlobalHandler()(axiosError, true));
    const [error, isFatal] = endApp.mock.lastCall;
    expect(isFatal).toBe(true);
    expect(error.stack).not.toMatch(PRIVATE);
});

test('the user id is set, and blanked at sign-out', () => {
    reporter.identify('user-1');
    reporter.identify(null);
    expect(native.setUserId.mock.calls).toEqual([['user-1'], ['']]);
});

test('a build without Firebase leaves the handlers alone', () => {
    jest.replaceProperty(Constants.expoConfig.extra, 'crashReports', false);
    const handler = ErrorUtils.getGlobalHandler();
    expect(openCrashlytics()).toBeNull();
    expect(ErrorUtils.getGlobalHandler()).toBe(handler);
});
