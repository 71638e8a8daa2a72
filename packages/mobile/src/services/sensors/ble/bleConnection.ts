import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { ConnectionPriority, type BleManager, type Subscription } from 'react-native-ble-plx';
import type { Clock } from '../../clock';
import type { Characteristic, Connection, ConnectionListener, Gatt } from '../transport';
import type { AttemptQueue } from './attemptQueue';
import { hasBluetoothPermission } from './permissions';

// Android would wait for 30 s, and this is under the period of retries. iOS is left to wait, since the pending
// connection is what wakes a suspended app when its sensor returns.
const CONNECT_OPTIONS = Platform.OS === 'android' ? { timeout: 4500 } : {};
// The library does not say when notifications are on, and the reply to a command written before then would be lost.
const SUBSCRIBE_MS = 100;

const orNull = () => null;

function bytesOf(base64: string | null): Uint8Array {
    try {
        return toByteArray(base64 ?? '');
    } catch {
        return new Uint8Array();
    }
}

/** One attempt to connect, and the link that comes of it. Never reused, so late callbacks cannot reach a newer link. */
export class BleConnection implements Connection, Gatt {
    /** Settles once the native side has let go of the device, and another attempt may begin. */
    released: Promise<unknown>;

    private readonly subscriptions: Subscription[] = [];
    private connecting: Promise<unknown> | null = null;
    private opened = false;
    private closed = false;

    constructor(
        private readonly manager: BleManager,
        private readonly id: string,
        private readonly listener: ConnectionListener,
        private readonly clock: Clock,
        private readonly attempts: AttemptQueue | null,
        previousReleased: Promise<unknown>
    ) {
        this.released = previousReleased;
        previousReleased.then(() => this.open()).catch(() => this.fail());
    }

    async services(): Promise<string[]> {
        return (await this.link.servicesForDevice(this.id)).map(({ uuid }) => uuid);
    }

    async requestMtu(bytes: number): Promise<void> {
        await this.link.requestMTUForDevice(this.id, bytes);
    }

    async subscribe({ service, uuid }: Characteristic, onValue: (bytes: Uint8Array) => void): Promise<void> {
        this.subscriptions.push(
            this.link.monitorCharacteristicForDevice(this.id, service, uuid, (error, characteristic) => {
                if (error) this.fail();
                else if (!this.closed) onValue(bytesOf(characteristic?.value ?? null));
            })
        );
        await new Promise<void>((resolve) => this.clock.after(SUBSCRIBE_MS, resolve));
    }

    async write({ service, uuid }: Characteristic, bytes: Uint8Array): Promise<void> {
        await this.link.writeCharacteristicWithResponseForDevice(this.id, service, uuid, fromByteArray(bytes));
    }

    async read({ service, uuid }: Characteristic): Promise<Uint8Array> {
        return bytesOf((await this.link.readCharacteristicForDevice(this.id, service, uuid)).value);
    }

    async rssi(): Promise<number | null> {
        return (await this.link.readRSSIForDevice(this.id)).rssi;
    }

    close(): void {
        if (this.closed) return;
        this.closed = true;
        for (const subscription of this.subscriptions) subscription.remove();
        if (this.connecting) this.released = this.cancel();
    }

    /** The library goes by the device's id, so an operation left over from this link would land on the next. */
    private get link(): BleManager {
        if (this.closed) throw new Error('The link has closed');
        return this.manager;
    }

    private async open(): Promise<void> {
        const { id } = this;
        // From Android 12, ending an attempt that was made without the permission crashes the app.
        if (!(await hasBluetoothPermission(false))) return this.fail();
        const attempt = () => (this.connecting = this.link.connectToDevice(id, CONNECT_OPTIONS));
        await (this.attempts?.run(attempt, () => this.fail()) ?? attempt());

        // Only now, since failed attempts and the previous link's cancel raise the same event.
        this.subscriptions.push(this.link.onDeviceDisconnected(id, () => this.fail()));
        await this.link.discoverAllServicesAndCharacteristicsForDevice(id);
        await this.link.requestConnectionPriorityForDevice(id, ConnectionPriority.High).catch(orNull);
        if (this.closed) return;

        this.opened = true;
        this.listener.onOpen(this);
    }

    /** Cancelling rejects when there is no link, and on iOS even when it does stop an attempt. */
    private async cancel(): Promise<void> {
        await this.manager.cancelDeviceConnection(this.id).catch(orNull);
        if (this.opened) return;
        // On Android the library checks the device before it connects, so the attempt can begin after the cancel.
        if (await this.connecting?.catch(orNull)) await this.manager.cancelDeviceConnection(this.id).catch(orNull);
    }

    private fail(): void {
        if (this.closed) return;
        this.close();
        this.listener.onClosed();
    }
}
