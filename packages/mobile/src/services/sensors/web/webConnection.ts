import type { Characteristic, Connection, ConnectionListener, Gatt } from '../transport';

interface Owner {
    isLatest(): boolean;
    /** Chrome drops a device that it has not heard for some minutes, and only its chooser finds it again. */
    onForgotten(): void;
}

const bytesOf = ({ buffer, byteOffset, byteLength }: DataView) => new Uint8Array(buffer, byteOffset, byteLength);

/** One attempt to connect, and the link that comes of it. A browser's services and characteristics die with the link. */
export class WebConnection implements Connection, Gatt {
    private readonly closing = new AbortController();
    private readonly found = new Map<string, BluetoothRemoteGATTCharacteristic>();

    constructor(
        private readonly device: BluetoothDevice | undefined,
        private readonly listener: ConnectionListener,
        private readonly owner: Owner
    ) {
        this.open().catch((error) => {
            if (/no longer in range/i.test(String(error))) owner.onForgotten();
            this.fail();
        });
    }

    async services(): Promise<string[]> {
        try {
            return (await this.server.getPrimaryServices()).map(({ uuid }) => uuid);
        } catch (error) {
            if ((error as Error).name === 'NotFoundError') return [];
            throw error;
        }
    }

    async requestMtu(): Promise<void> {}

    async subscribe(characteristic: Characteristic, onValue: (bytes: Uint8Array) => void): Promise<void> {
        const target = await this.find(characteristic);
        this.listen(target, 'characteristicvaluechanged', () => target.value && onValue(bytesOf(target.value)));
        await target.startNotifications();
    }

    async write(characteristic: Characteristic, bytes: Uint8Array): Promise<void> {
        await (await this.find(characteristic)).writeValueWithResponse(bytes.slice());
    }

    async read(characteristic: Characteristic): Promise<Uint8Array> {
        return bytesOf(await (await this.find(characteristic)).readValue());
    }

    async rssi(): Promise<null> {
        return null;
    }

    close(): void {
        if (this.closing.signal.aborted) return;
        this.closing.abort();
        this.device?.gatt?.disconnect();
    }

    /** Every link to a device shares one server, so an operation left over from this link would land on the next. */
    private get server(): BluetoothRemoteGATTServer {
        if (this.closing.signal.aborted || !this.device?.gatt) throw new Error('The link has closed');
        return this.device.gatt;
    }

    private async open(): Promise<void> {
        const server = await this.server.connect();
        if (this.closing.signal.aborted) {
            // Older browsers let a cancelled attempt finish. A newer attempt may be using the link by now.
            if (this.owner.isLatest()) server.disconnect();
            return;
        }
        this.listen(server.device, 'gattserverdisconnected', () => this.fail());
        this.listener.onOpen(this);
    }

    private async find({ service, uuid }: Characteristic): Promise<BluetoothRemoteGATTCharacteristic> {
        const { server } = this;
        const characteristic = this.found.get(uuid) ?? (await (await server.getPrimaryService(service)).getCharacteristic(uuid));
        this.found.set(uuid, characteristic);
        return characteristic;
    }

    private listen(target: EventTarget, event: string, listener: () => void): void {
        target.addEventListener(event, listener, { signal: this.closing.signal });
    }

    private fail(): void {
        if (this.closing.signal.aborted) return;
        this.close();
        this.listener.onClosed();
    }
}
