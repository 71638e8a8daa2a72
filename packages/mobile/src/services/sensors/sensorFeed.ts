import type { Mount } from '@cricket/shared/contract';
import type { Observable, Unsubscribe } from '../observable';

export type SensorStatus = 'available' | 'connecting' | 'connected' | 'lost';

export interface Sensor {
    /** The Bluetooth id. It never leaves the phone. */
    id: string;
    name: string;
    mount: Mount;
    status: SensorStatus;
    /** A lost sensor that the app is still trying to reach. Once false, the user is offered Reconnect. */
    retrying: boolean;
    /** It has been connected or given a mount, and stays listed when out of range. */
    remembered: boolean;
    battery: number | null;
    rssi: number | null;
    firmware: string | null;
}

export type PacketListener = (sensorId: string, packet: Uint8Array, arrivedAtMs: number) => void;

/** The sensors as the recorder sees them. */
export interface SensorFeed {
    readonly sensors: Observable<readonly Sensor[]>;
    /** Every notification, whatever its length, with its monotonic arrival time. A lost sensor is `connected` again before its packet is passed on. */
    onPacket(listener: PacketListener): Unsubscribe;
    /** A resumed recording needs this sensor. Unless it is connected, it becomes lost and is tried again like any other. */
    expect(id: string): void;
}
