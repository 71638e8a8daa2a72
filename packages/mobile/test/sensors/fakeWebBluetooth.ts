import type { SensorMessage } from '@cricket/shared/sensor';
import type { ChooserFilter } from '../../src/services/sensors/transport';
import { type Peripheral, wait } from './peripheral';

const failure = (name: string, message: string) => Object.assign(new Error(message), { name });

/** A page's view of one device. Its services and characteristics last for one link. */
class FakeDevice extends EventTarget {
    readonly id: string;
    readonly name: string;
    readonly gatt = {
        device: this,
        connect: () => this.connect(),
        disconnect: () => this.dropLink(),
        getPrimaryServices: async () => {
            const services = await this.discover();
            if (!services.length) throw failure('NotFoundError', 'No Services found in device.');
            return services;
        },
        getPrimaryService: async (service: string) => {
            if (!this.allowed.includes(service)) throw failure('SecurityError', 'Origin is not allowed to access the service.');
            if (!(await this.discover()).some(({ uuid }) => uuid === service)) throw failure('NotFoundError', 'No such service.');
            return { getCharacteristic: async (uuid: string) => this.characteristic(service, uuid) };
        },
    };
    readonly notifying = new Map<string, EventTarget>();
    /** The browser has dropped it from its list of devices in range. */
    forgotten = false;

    private link = 0;
    private discovery: Promise<unknown> | null = null;

    constructor(
        readonly peripheral: Peripheral,
        private readonly allowed: string[],
        private readonly browser: FakeWebBluetooth
    ) {
        super();
        this.id = peripheral.id;
        this.name = peripheral.name;
    }

    dropLink(): void {
        this.link++;
        if (!this.peripheral.connected) return;
        this.peripheral.connected = false;
        this.peripheral.twin.disconnect();
        this.notifying.clear();
        this.discovery = null;
        this.dispatchEvent(new Event('gattserverdisconnected'));
    }

    /** A page cannot set a timeout. The system's own is about 30 s. */
    private async connect() {
        const { link, peripheral, browser } = this;
        const deadline = Date.now() + 30_000;
        peripheral.attempts++;
        do {
            await wait(100);
            if (this.forgotten) throw failure('NetworkError', 'Bluetooth Device is no longer in range.');
            if (!browser.powered || Date.now() > deadline) throw failure('NetworkError', 'Connection failed for unknown reason.');
            if (link !== this.link && browser.cancelsAttempts) throw failure('AbortError', 'The attempt was aborted.');
        } while (!peripheral.audible);
        if (!peripheral.connected) peripheral.twin.connect(browser.now());
        peripheral.connected = true;
        return this.gatt;
    }

    private async discover() {
        const { link } = this;
        await (this.discovery ??= wait(this.browser.discoveryMs));
        this.requireLink(link);
        return this.peripheral.services.filter(({ uuid }) => this.allowed.includes(uuid));
    }

    private characteristic(service: string, uuid: string) {
        const { link, peripheral } = this;
        if (!peripheral.has(service, uuid)) throw failure('NotFoundError', 'No such characteristic.');
        const operate = async <T>(operation: () => T | null | false): Promise<T> => {
            this.requireLink(link);
            await peripheral.roundTrip(this.browser.misuses);
            this.requireLink(link);
            const result = operation();
            if (!result) throw failure('NotSupportedError', 'GATT operation not permitted.');
            return result;
        };
        const target: EventTarget = Object.assign(new EventTarget(), {
            startNotifications: () =>
                operate(() => {
                    peripheral.twin.subscribe(uuid);
                    return this.notifying.set(uuid, target);
                }),
            writeValueWithResponse: (bytes: Uint8Array) => operate(() => peripheral.twin.write(uuid, bytes)),
            readValue: async () => new DataView((await operate(() => peripheral.twin.read(uuid))).slice().buffer),
        });
        return target;
    }

    private requireLink(link: number): void {
        if (link !== this.link || !this.peripheral.connected) throw failure('NetworkError', 'GATT Server is disconnected.');
    }
}

/** Stands in for `navigator.bluetooth`, with Chrome's known quirks. The browser tests use Chrome's own. */
export class FakeWebBluetooth {
    readonly devices = new Map<Peripheral, FakeDevice>();
    readonly misuses: string[] = [];
    /** What the user picks, if the chooser offers it. */
    pick: Peripheral | null = null;
    prompts = 0;
    powered = true;
    discoveryMs = 80;
    /** Older browsers let an attempt run on after `disconnect`. */
    cancelsAttempts = true;

    constructor(readonly now: () => number) {}

    async getAvailability() {
        return this.powered;
    }

    async requestDevice({ filters, optionalServices }: ChooserFilter) {
        this.prompts++;
        const { pick } = this;
        if (!this.powered) throw failure('NotFoundError', 'Bluetooth adapter not available.');
        const offered = filters.some((filter) =>
            'namePrefix' in filter
                ? pick?.name.startsWith(filter.namePrefix)
                : filter.services.every((uuid) => pick?.twin.advertisedServices.includes(uuid))
        );
        if (!pick || !offered) throw failure('NotFoundError', 'User cancelled the requestDevice() chooser.');
        const device = this.devices.get(pick) ?? new FakeDevice(pick, optionalServices, this);
        device.forgotten = false;
        this.devices.set(pick, device);
        return device;
    }

    /** Raises an event for each notification that is due. */
    deliver(onSend?: (message: SensorMessage, from: Peripheral) => void): void {
        for (const { peripheral, notifying } of this.devices.values()) {
            for (const message of peripheral.twin.advance(this.now())) {
                const target = notifying.get(message.characteristic);
                if (!target || !peripheral.audible) continue;
                onSend?.(message, peripheral);
                Object.assign(target, { value: new DataView(message.bytes.buffer) });
                target.dispatchEvent(new Event('characteristicvaluechanged'));
            }
        }
    }

    dropLinks(): void {
        for (const device of this.devices.values()) if (device.peripheral.connected) device.dropLink();
    }
}
