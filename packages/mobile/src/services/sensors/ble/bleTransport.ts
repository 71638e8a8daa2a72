import { Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import type { Clock } from '../../clock';
import { ObservableValue, type Unsubscribe } from '../../observable';
import type { Advertisement, Connection, ConnectionListener, RadioState, SensorTransport } from '../transport';
import { AttemptQueue } from './attemptQueue';
import { BleConnection } from './bleConnection';
import { BleScanner } from './bleScanner';
import { hasBluetoothPermission } from './permissions';

const RADIO_STATES: Record<State, RadioState> = {
    [State.Unknown]: 'unknown',
    [State.Resetting]: 'unknown',
    [State.Unsupported]: 'unsupported',
    [State.Unauthorized]: 'denied',
    [State.PoweredOff]: 'off',
    [State.PoweredOn]: 'ready',
};

/** Bluetooth over react-native-ble-plx. */
export class BleTransport implements SensorTransport {
    readonly radio = new ObservableValue<RadioState>('unknown');
    readonly restsWhenIdle = () => true;

    private native: { manager: BleManager; scanner: BleScanner } | null = null;
    private readonly connections = new Map<string, Pick<BleConnection, 'close' | 'released'>>();
    /** Links that iOS kept up when it ended the app. Nothing listens to them, and their sensors are still streaming. */
    private leftOver: string[] = [];
    private readonly attempts: AttemptQueue | null;
    private adapter: RadioState = 'unknown';
    private permitted = false;
    private locationOff = false;
    private onFound: ((advertisement: Advertisement) => void) | null = null;
    private scanning = false;

    constructor(private readonly clock: Clock) {
        this.attempts = Platform.OS === 'android' ? new AttemptQueue(clock) : null;
    }

    async checkRadio({ ask }: { ask: boolean }): Promise<void> {
        this.permitted = await hasBluetoothPermission(ask).catch(() => false);
        try {
            this.start();
        } catch {
            // A build without the native module, such as Expo Go.
            this.adapter = 'unsupported';
        }
        this.refresh();
    }

    scan(onFound: (advertisement: Advertisement) => void): Unsubscribe {
        this.onFound = onFound;
        this.scanning = false;
        this.refreshScan();
        return () => {
            if (this.onFound !== onFound) return;
            this.onFound = null;
            this.refreshScan();
        };
    }

    connect(id: string, listener: ConnectionListener): Connection {
        const previous = this.connections.get(id);
        previous?.close();
        const released = previous?.released ?? Promise.resolve();
        const connection = new BleConnection(this.start().manager, id, listener, this.clock, this.attempts, released);
        this.connections.set(id, connection);
        return connection;
    }

    /** The manager is made on first use, because making it is what prompts for permission on iOS. */
    private start() {
        if (this.native) return this.native;
        // The identifier is there because iOS release builds have crashed on null arguments.
        const manager = new BleManager({
            restoreStateIdentifier: 'cricket-sensors',
            restoreStateFunction: (state) => (this.leftOver = state?.connectedPeripherals.map(({ id }) => id) ?? []),
        });
        const scanner = new BleScanner(manager, this.clock, (off) => {
            this.locationOff = off;
            this.refresh();
        });
        this.native = { manager, scanner };
        manager.onStateChange((state) => {
            this.adapter = RADIO_STATES[state];
            for (const id of state === State.PoweredOn ? this.leftOver.splice(0) : []) {
                if (!this.connections.has(id))
                    this.connections.set(id, { close() {}, released: manager.cancelDeviceConnection(id).catch(() => {}) });
            }
            this.refresh();
        }, true);
        return this.native;
    }

    private refresh(): void {
        this.refreshScan();
        if (this.adapter === 'unsupported') this.radio.set('unsupported');
        else if (!this.permitted) this.radio.set('denied');
        else this.radio.set(this.adapter === 'ready' && this.locationOff ? 'locationOff' : this.adapter);
    }

    private refreshScan(): void {
        const onFound = this.permitted && this.adapter === 'ready' ? this.onFound : null;
        if (!onFound) this.native?.scanner.stop();
        else if (!this.scanning) this.native?.scanner.start(onFound);
        this.scanning = onFound !== null;
    }
}
