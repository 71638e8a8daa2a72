import { ObservableValue } from '../../observable';
import type {
    Advertisement,
    Chooser,
    ChooserFilter,
    Connection,
    ConnectionListener,
    RadioState,
    SensorTransport,
} from '../transport';
import { WebConnection } from './webConnection';

/** Bluetooth in a browser. A page can reach only the devices that the user has chosen since it loaded. */
export class WebTransport implements SensorTransport, Chooser {
    readonly radio = new ObservableValue<RadioState>('unknown');
    readonly chooser: Chooser = this;

    private readonly devices = new Map<string, BluetoothDevice>();
    private readonly connections = new Map<string, WebConnection>();

    constructor(private readonly bluetooth: Bluetooth) {}

    /** Chrome only says whether there is an adapter. Its chooser offers to switch on one that is off. */
    async checkRadio(): Promise<void> {
        this.radio.set((await this.bluetooth.getAvailability().catch(() => true)) ? 'ready' : 'off');
    }

    async choose(filter: ChooserFilter): Promise<Advertisement | null> {
        try {
            const device = await this.bluetooth.requestDevice(filter);
            this.devices.set(device.id, device);
            return { address: device.id, name: device.name ?? null, services: [], rssi: null };
        } catch (error) {
            // A refusal is a NotFoundError too, so only the words tell them apart.
            if (/cancel/i.test(String(error))) return null;
            throw error;
        }
    }

    holds(address: string): boolean {
        return this.devices.has(address);
    }

    connect(address: string, listener: ConnectionListener): Connection {
        this.connections.get(address)?.close();
        const connection: WebConnection = new WebConnection(this.devices.get(address), listener, {
            isLatest: () => this.connections.get(address) === connection,
            onForgotten: () => this.devices.delete(address),
        });
        this.connections.set(address, connection);
        return connection;
    }
}
