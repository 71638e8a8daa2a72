import {
    BATTERY_LEVEL_UUID,
    BATTERY_SERVICE_UUID,
    CaptureLog,
    type Command,
    DEVICE_INFORMATION_SERVICE_UUID,
    DRIVERS,
    FIRMWARE_REVISION_UUID,
    recognise,
    type Sample,
    type SensorDriver,
    type SensorKind,
} from '@cricket/shared/sensor';
import { Mutex } from 'async-mutex';
import type { Clock } from '../clock';
import type { Connection, Gatt, SensorTransport } from './transport';

const BATTERY = { service: BATTERY_SERVICE_UUID, uuid: BATTERY_LEVEL_UUID };
const FIRMWARE = { service: DEVICE_INFORMATION_SERVICE_UUID, uuid: FIRMWARE_REVISION_UUID };

const orNull = () => null;

/** A value is missing or null when the sensor lacks it, or did not give it this time. */
export type Readings = Partial<Record<'battery' | 'rssi', number | null> & { firmware: string | null }>;

export interface StreamListener {
    /** The link is up, and set-up has begun. */
    onOpen(): void;
    onSample(sample: Sample, arrivedAtMs: number): void;
    onReadings(readings: Readings): void;
    /** The sensor answered but will not work. The stream has closed. */
    onProblem(problem: string): void;
    /** The attempt failed or the link went down. */
    onClosed(): void;
}

/** What is kept of a sensor's talk from one link to the next. */
export class StreamLog {
    readonly capture: CaptureLog;
    droppedFrames = 0;

    constructor(readonly kind: SensorKind) {
        this.capture = new CaptureLog(kind);
    }
}

export interface StreamSource {
    readonly address: string;
    /** Replaced when the sensor's services show it to be of another kind. */
    log: StreamLog;
}

/** One link to a sensor of any kind, over any transport: it runs the driver's set-up, and turns notifications into samples. */
export class SensorStream {
    private readonly connection: Connection;
    // Radios refuse an operation while another is under way.
    private readonly turns = new Mutex();
    private ready: { gatt: Gatt; driver: SensorDriver } | null = null;
    private onReply = () => {};
    private firmwareRead = false;
    private reading = false;
    private closed = false;

    constructor(
        transport: SensorTransport,
        private readonly source: StreamSource,
        private readonly clock: Clock,
        private readonly listener: StreamListener
    ) {
        this.connection = transport.connect(source.address, {
            onOpen: (gatt) => {
                listener.onOpen();
                this.setUp(gatt).catch(() => this.end());
            },
            onClosed: () => this.end(),
        });
    }

    /** Asks for battery, firmware and signal. */
    async refreshReadings(): Promise<void> {
        if (!this.ready || this.reading) return;
        const { gatt, driver } = this.ready;
        this.reading = true;
        const battery = await this.readBattery(gatt, driver).catch(orNull);
        const firmware = this.firmwareRead ? null : await this.readFirmware(gatt).catch(orNull);
        const rssi = await this.inTurn(() => gatt.rssi()).catch(orNull);
        this.reading = false;
        if (!this.closed) this.listener.onReadings({ battery, firmware, rssi });
    }

    /** The listener hears nothing more. */
    close(): void {
        this.closed = true;
        this.ready = null;
        this.connection.close();
    }

    private async setUp(gatt: Gatt): Promise<void> {
        const services = await this.inTurn(() => gatt.services());
        if (this.closed) return;
        const kind = recognise(null, services);
        if (!kind) return this.end(DRIVERS[this.source.log.kind].withoutService);
        if (kind !== this.source.log.kind) this.source.log = new StreamLog(kind);

        const driver: SensorDriver = DRIVERS[kind];
        const { mtu, service } = driver;
        // A refusal may still leave enough, and a driver says so if it does not.
        if (mtu !== null) await this.inTurn(() => gatt.requestMtu(mtu)).catch(orNull);
        const receive = this.decoding(driver, this.source.log);
        for (const uuid of driver.subscribe)
            await this.inTurn(() => gatt.subscribe({ service, uuid }, (bytes) => receive(uuid, bytes)));
        for (const command of driver.setUp) {
            // The reply can overtake the write's own response.
            const reply = command.awaitsReply && new Promise<void>((resolve) => (this.onReply = resolve));
            await this.write(gatt, driver, command);
            await reply;
            if (command.restMs) await new Promise<void>((resolve) => this.clock.after(command.restMs, resolve));
        }
        if (!this.closed) this.ready = { gatt, driver };
    }

    private decoding(driver: SensorDriver, log: StreamLog): (characteristic: string, bytes: Uint8Array) => void {
        let arrivedAtMs = 0;
        const decoder = driver.decoder({
            // Until it is set up, a sensor may send at another rate, or send something else.
            onSample: (sample) => this.ready && this.listener.onSample(sample, arrivedAtMs),
            onBattery: (battery) => this.closed || this.listener.onReadings({ battery }),
            onReply: () => this.onReply(),
            onDropped: () => log.droppedFrames++,
            onProblem: (problem) => this.end(problem),
        });
        return (characteristic, bytes) => {
            arrivedAtMs = this.clock.monotonic();
            log.capture.add(characteristic, bytes, arrivedAtMs);
            decoder.receive(characteristic, bytes, arrivedAtMs);
        };
    }

    /** Null too for a sensor that answers in its stream. */
    private async readBattery(gatt: Gatt, driver: SensorDriver): Promise<number | null> {
        if (driver.batteryQuery) return this.write(gatt, driver, driver.batteryQuery).then(orNull);
        const [level] = await this.inTurn(() => gatt.read(BATTERY));
        return level <= 100 ? level : null;
    }

    private async readFirmware(gatt: Gatt): Promise<string | null> {
        this.firmwareRead = true;
        const text = String.fromCharCode(...(await this.inTurn(() => gatt.read(FIRMWARE))));
        return text.replaceAll('\0', '').trim() || null;
    }

    private write(gatt: Gatt, { service }: SensorDriver, { characteristic: uuid, bytes }: Command): Promise<void> {
        return this.inTurn(() => gatt.write({ service, uuid }, bytes));
    }

    private inTurn<T>(operation: () => Promise<T>): Promise<T> {
        return this.turns.runExclusive(operation);
    }

    private end(problem?: string): void {
        if (this.closed) return;
        this.close();
        if (problem) this.listener.onProblem(problem);
        else this.listener.onClosed();
    }
}
