import { MOTION_CHARACTERISTIC_UUID, SENSOR_SERVICE_UUID } from '@cricket/shared/sensor';
import { toByteArray } from 'base64-js';
import { ConnectionPriority, fullUUID, type BleManager, type Subscription } from 'react-native-ble-plx';
import { NO_READINGS, type Connection, type ConnectionListener, type Readings } from '../transport';
import type { AttemptQueue } from './attemptQueue';

// Left alone, iOS waits for ever and Android for 30 s. This is under the period of retries.
const CONNECT_TIMEOUT_MS = 4500;
const BATTERY = { service: fullUUID('180f'), characteristic: fullUUID('2a19') };
const FIRMWARE = { service: fullUUID('180a'), characteristic: fullUUID('2a26') };

const orNull = () => null;

function bytesOf(base64: string | null): Uint8Array {
    try {
        return toByteArray(base64 ?? '');
    } catch {
        return new Uint8Array();
    }
}

/** One attempt to connect, and the link that comes of it. Never reused, so late callbacks cannot reach a newer link. */
export class BleConnection implements Connection {
    /** Settles once the native side has let go of the device, and another attempt may begin. */
    released: Promise<unknown>;

    private readonly subscriptions: Subscription[] = [];
    private connecting: Promise<unknown> | null = null;
    private streaming = false;
    private closed = false;
    private firmware: string | null = null;
    private reading: Promise<Readings> | null = null;

    constructor(
        private readonly manager: BleManager,
        private readonly id: string,
        private readonly listener: ConnectionListener,
        private readonly attempts: AttemptQueue | null,
        previousReleased: Promise<unknown>
    ) {
        this.released = previousReleased;
        previousReleased.then(() => this.open()).catch(() => this.fail());
    }

    read(): Promise<Readings> {
        if (!this.streaming || this.closed) return Promise.resolve(NO_READINGS);
        this.reading ??= this.readInTurn().finally(() => (this.reading = null));
        return this.reading;
    }

    close(): void {
        if (this.closed) return;
        this.closed = true;
        for (const subscription of this.subscriptions) subscription.remove();
        if (this.connecting) this.released = this.cancel();
    }

    private async open(): Promise<void> {
        const { manager, id } = this;
        if (this.closed) return;
        this.connecting = manager.connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
        await this.connecting.finally(this.attempts?.join(() => this.fail()));
        if (this.closed) return;

        // Only now, since failed attempts and the previous link's cancel raise the same event.
        this.subscriptions.push(manager.onDeviceDisconnected(id, () => this.fail()));
        await manager.discoverAllServicesAndCharacteristicsForDevice(id);
        if (this.closed) return;
        await manager.requestConnectionPriorityForDevice(id, ConnectionPriority.High).catch(orNull);
        if (this.closed) return;

        this.streaming = true;
        this.subscriptions.push(
            manager.monitorCharacteristicForDevice(id, SENSOR_SERVICE_UUID, MOTION_CHARACTERISTIC_UUID, (error, characteristic) => {
                if (error) this.fail();
                else if (!this.closed) this.listener.onPacket(bytesOf(characteristic?.value ?? null));
            })
        );
    }

    /** Cancelling rejects when there is no link, and on iOS even when it does stop an attempt. */
    private async cancel(): Promise<void> {
        await this.manager.cancelDeviceConnection(this.id).catch(orNull);
        if (this.streaming) return;
        // On Android the library checks the device before it connects, so the attempt can begin after the cancel.
        if (await this.connecting?.catch(orNull)) await this.manager.cancelDeviceConnection(this.id).catch(orNull);
    }

    private fail(): void {
        if (this.closed) return;
        this.close();
        this.listener.onClosed();
    }

    private async readInTurn(): Promise<Readings> {
        const level = (await this.readBytes(BATTERY))?.[0];
        if (this.firmware === null) {
            const text = String.fromCharCode(...((await this.readBytes(FIRMWARE)) ?? []));
            this.firmware = text.replaceAll('\0', '').trim();
        }
        const device = await this.manager.readRSSIForDevice(this.id).catch(orNull);
        return {
            battery: level !== undefined && level <= 100 ? level : null,
            firmware: this.firmware || null,
            rssi: device?.rssi ?? null,
        };
    }

    private readBytes({ service, characteristic }: typeof BATTERY): Promise<Uint8Array | null> {
        return this.manager
            .readCharacteristicForDevice(this.id, service, characteristic)
            .then(({ value }) => bytesOf(value), orNull);
    }
}
