import type { SensorKind } from '@cricket/shared/sensor';
import type { MotionSource } from '@cricket/shared/simulation';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FakeSystem, Os } from './fakeSystem';
import { Peripheral, wait } from './peripheral';

type Listener = (payload: unknown) => void;

const CODES = {
    cancelled: 2,
    timedOut: 3,
    off: 102,
    dropped: 201,
    busy: 203,
    notConnected: 205,
    noService: 302,
    undiscovered: 303,
    refused: 401,
};
const SCAN_CODES = { unauthorized: 101, throttled: 600, locationOff: 601 };
const LATE_MS = 15;

const errorText = (errorCode: number, androidErrorCode: number | null = null) =>
    JSON.stringify({ errorCode, androidErrorCode, attErrorCode: null, iosErrorCode: null, reason: null });
const failure = (code: number, androidCode?: number) => new Error(errorText(code, androidCode));

class BlePeripheral extends Peripheral {
    /** How many attempts to connect will fail with GATT error 133. */
    gattFailures = 0;
    discovered = false;
    abortAttempt: ((error: Error) => void) | null = null;
    readonly monitors = new Map<string, { characteristic: string; reject(error: Error): void }>();

    get native() {
        return { id: this.id, name: null, localName: this.name, serviceUUIDs: this.twin.advertisedServices, rssi: -58 };
    }
}

/** Stands in for the native half of react-native-ble-plx, with each system's known quirks. */
export class FakeBleModule {
    readonly ScanEvent = 'ScanEvent';
    readonly ReadEvent = 'ReadEvent';
    readonly StateChangeEvent = 'StateChangeEvent';
    readonly RestoreStateEvent = 'RestoreStateEvent';
    readonly DisconnectionEvent = 'DisconnectionEvent';

    readonly peripherals = ['A', 'B', 'C'].map((letter) => new BlePeripheral(`device-${letter}`, 'reference'));
    readonly listeners = new Map<string, Set<Listener>>();
    /** Calls that a real phone would punish. */
    readonly misuses: string[] = [];
    created = false;
    /** Links that iOS kept up when it ended the app. */
    restored: BlePeripheral[] = [];
    locationOn = true;
    scanning = false;

    private powered = true;
    private scanStarts: number[] = [];
    /** Android tries one device at a time, while the timeouts of those that wait are already running. */
    private readonly attempting = new Set<BlePeripheral>();

    private readonly os: Os;

    constructor(private readonly system: FakeSystem) {
        this.os = system.os;
        setInterval(() => this.advertise(), 100);
        // Packets come three at a time, as they do at a 30 ms connection interval.
        setInterval(() => this.stream(), 30);
    }

    add(kind: SensorKind, motion?: MotionSource): BlePeripheral {
        const peripheral = new BlePeripheral(`device-${this.peripherals.length}`, kind, motion);
        this.peripherals.push(peripheral);
        return peripheral;
    }

    addListener(event: string, listener: Listener) {
        const listeners = this.listeners.get(event) ?? new Set();
        this.listeners.set(event, listeners.add(listener));
        return { remove: () => listeners.delete(listener) };
    }

    setPowered(powered: boolean): void {
        this.powered = powered;
        this.scanning = false;
        for (const peripheral of powered ? [] : this.peripherals) {
            peripheral.abortAttempt?.(failure(CODES.off));
            this.dropLink(peripheral);
        }
        this.emit(this.StateChangeEvent, this.adapterState());
    }

    setPermitted(permitted: boolean): void {
        this.system.permitted = permitted;
        if (this.os === 'ios') this.emit(this.StateChangeEvent, this.adapterState());
    }

    dropLink(peripheral: BlePeripheral): void {
        if (!peripheral.connected) return;
        peripheral.connected = peripheral.discovered = false;
        peripheral.twin.disconnect();
        this.system.wake();
        for (const [transactionId, { reject }] of peripheral.monitors) {
            if (this.os === 'ios') this.emit(this.ReadEvent, [errorText(CODES.cancelled), null, transactionId]);
            reject(failure(CODES.dropped));
        }
        peripheral.monitors.clear();
        this.announceDisconnection(peripheral);
    }

    notify(peripheral: BlePeripheral, from: string, value: string | null): void {
        this.system.wake();
        for (const [transactionId, { characteristic }] of peripheral.monitors) {
            if (characteristic === from) this.emit(this.ReadEvent, [null, { value }, transactionId]);
        }
    }

    createClient(restoreIdentifier: string | null): void {
        this.created = true;
        this.refuseNull('createClient', restoreIdentifier);
        const connectedPeripherals = this.restored.map(({ native }) => native);
        if (this.os === 'ios')
            setTimeout(() => this.emit(this.RestoreStateEvent, connectedPeripherals.length ? { connectedPeripherals } : null));
    }

    async state() {
        if (this.os === 'android') return this.adapterState();
        setTimeout(() => this.emit(this.StateChangeEvent, this.adapterState()), LATE_MS);
        return 'Unknown';
    }

    async startDeviceScan(uuids: string[] | null, options: object | null) {
        this.refuseNull('startDeviceScan', uuids, options);
        if (uuids?.length) this.misuses.push('filtered the scan, which hides sensors that advertise no service');
        this.scanStarts = [...this.scanStarts.filter((at) => Date.now() - at < 30_000), Date.now()];
        const refusal = this.scanRefusal();
        if (refusal === SCAN_CODES.throttled) this.misuses.push('started too many scans');
        if (refusal) setTimeout(() => this.emit(this.ScanEvent, [errorText(refusal), null]), LATE_MS);
        this.scanning = !refusal;
    }

    async stopDeviceScan() {
        this.scanning = false;
    }

    async isDeviceConnected(id: string) {
        await wait(5);
        return this.find(id).connected;
    }

    async connectToDevice(id: string, options: { timeout?: number } | null) {
        this.refuseNull('connectToDevice', options);
        const peripheral = this.find(id);
        if (!this.system.holdsBluetooth) {
            // Android's library throws a SecurityException when such an attempt ends.
            if (this.os === 'android') this.misuses.push('connected without the permission');
            throw failure(SCAN_CODES.unauthorized);
        }
        if (!this.powered) throw failure(CODES.off);
        if (peripheral.connected || peripheral.abortAttempt) {
            this.misuses.push('overlapping attempts to connect');
            throw failure(CODES.busy);
        }
        peripheral.attempts++;
        this.attempting.add(peripheral);
        let poll: ReturnType<typeof setInterval> | undefined;
        const deadline = Date.now() + (options?.timeout ?? Infinity);
        try {
            await new Promise<void>((resolve, reject) => {
                peripheral.abortAttempt = reject;
                poll = setInterval(() => {
                    if (Date.now() >= deadline) reject(failure(this.os === 'ios' ? CODES.timedOut : CODES.cancelled));
                    else if (this.os === 'android' && [...this.attempting][0] !== peripheral) return;
                    else if (peripheral.gattFailures-- > 0) reject(failure(CODES.dropped, 133));
                    else if (peripheral.audible) resolve();
                }, 100);
            });
        } catch (error) {
            this.announceDisconnection(peripheral);
            throw error;
        } finally {
            clearInterval(poll);
            this.attempting.delete(peripheral);
            peripheral.abortAttempt = null;
        }
        peripheral.connected = true;
        this.system.wake();
        // iOS settles on the largest MTU by itself.
        peripheral.twin.connect(Date.now(), this.os === 'ios' ? 247 : 23);
        return peripheral.native;
    }

    async cancelDeviceConnection(id: string) {
        const peripheral = this.find(id);
        const { connected, abortAttempt } = peripheral;
        abortAttempt?.(failure(CODES.cancelled));
        if (!connected && (this.os === 'ios' || !abortAttempt)) throw failure(CODES.notConnected);
        await wait(LATE_MS);
        this.dropLink(peripheral);
        return peripheral.native;
    }

    async discoverAllServicesAndCharacteristicsForDevice(id: string) {
        await wait(80);
        const peripheral = this.linked(id);
        peripheral.discovered = true;
        return peripheral.native;
    }

    async servicesForDevice(id: string) {
        return this.linked(id).services;
    }

    async requestMTUForDevice(id: string, mtu: number) {
        await this.linked(id).roundTrip(this.misuses);
        if (this.os === 'android') this.linked(id).twin.setMtu(Math.min(mtu, 247));
        return this.linked(id).native;
    }

    async requestConnectionPriorityForDevice(id: string) {
        return this.linked(id).native;
    }

    async readRSSIForDevice(id: string) {
        return this.linked(id).native;
    }

    async readCharacteristicForDevice(id: string, service: string, characteristic: string) {
        await this.linked(id).roundTrip(this.misuses);
        const bytes = this.holding(id, service, characteristic).twin.read(characteristic);
        if (!bytes) throw failure(CODES.refused);
        // Firmware often ends its text with a zero.
        return { value: fromByteArray(Uint8Array.of(...bytes, 0)) };
    }

    async writeCharacteristicForDevice(id: string, service: string, characteristic: string, value: string) {
        await this.linked(id).roundTrip(this.misuses);
        if (!this.holding(id, service, characteristic).twin.write(characteristic, toByteArray(value))) throw failure(CODES.refused);
        // The reply can overtake the write's own response.
        this.stream();
        return {};
    }

    /** Takes effect late, and says nothing when it has. */
    async monitorCharacteristicForDevice(id: string, service: string, characteristic: string, transactionId: string) {
        const peripheral = this.holding(id, service, characteristic);
        setTimeout(() => peripheral.twin.subscribe(characteristic), 2 * LATE_MS);
        await new Promise((_resolve, reject) => peripheral.monitors.set(transactionId, { characteristic, reject }));
    }

    /** Takes effect late, so packets can still follow. */
    async cancelTransaction(transactionId: string) {
        await wait(3 * LATE_MS);
        for (const { monitors } of this.peripherals) {
            monitors.get(transactionId)?.reject(failure(CODES.cancelled));
            monitors.delete(transactionId);
        }
    }

    private scanRefusal(): number | null {
        if (!this.powered) return CODES.off;
        if (!this.system.holdsBluetooth) return SCAN_CODES.unauthorized;
        if (this.os === 'ios') return null;
        if (!this.locationOn) return SCAN_CODES.locationOff;
        return this.scanStarts.length > 5 ? SCAN_CODES.throttled : null;
    }

    private adapterState(): string {
        if (this.os === 'ios' && !this.system.permitted) return 'Unauthorized';
        return this.powered ? 'PoweredOn' : 'PoweredOff';
    }

    private advertise(): void {
        for (const { connected, audible, native } of this.scanning ? this.peripherals : []) {
            if (!connected && audible) this.emit(this.ScanEvent, [null, native]);
        }
    }

    private stream(): void {
        for (const peripheral of this.peripherals) {
            for (const { characteristic, bytes } of peripheral.twin.advance(Date.now())) {
                if (peripheral.audible) this.notify(peripheral, characteristic, fromByteArray(bytes));
            }
        }
    }

    private announceDisconnection({ native }: BlePeripheral): void {
        setTimeout(() => this.emit(this.DisconnectionEvent, [null, native]), LATE_MS);
    }

    private emit(event: string, payload: unknown): void {
        this.system.deliver(() => [...(this.listeners.get(event) ?? [])].forEach((listener) => listener(payload)));
    }

    private refuseNull(method: string, ...values: unknown[]): void {
        if (this.os === 'ios' && values.some((value) => value === null || value === undefined))
            this.misuses.push(`null passed to ${method}`);
    }

    private find(id: string): BlePeripheral {
        const peripheral = this.peripherals.find((candidate) => candidate.id === id);
        if (!peripheral) throw failure(204);
        return peripheral;
    }

    private holding(id: string, service: string, characteristic: string): BlePeripheral {
        const peripheral = this.linked(id);
        if (!peripheral.discovered) throw failure(CODES.undiscovered);
        if (!peripheral.has(service, characteristic)) throw failure(CODES.noService);
        return peripheral;
    }

    private linked(id: string): BlePeripheral {
        const peripheral = this.find(id);
        if (!peripheral.connected) throw failure(CODES.notConnected);
        return peripheral;
    }
}
