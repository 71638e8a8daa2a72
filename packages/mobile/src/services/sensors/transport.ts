import type { Observable, Unsubscribe } from '../observable';

export type RadioProblem = 'off' | 'denied' | 'locationOff' | 'unsupported';
export type RadioState = 'unknown' | 'ready' | RadioProblem;

export interface Advertisement {
    id: string;
    name: string | null;
    rssi: number | null;
}

/** Null stands for a value that the sensor lacks or did not give this time. */
export interface Readings {
    battery: number | null;
    rssi: number | null;
    firmware: string | null;
}

export interface ConnectionListener {
    onPacket(packet: Uint8Array): void;
    /** The attempt failed or the link went down. Called at most once, and never after `close`. */
    onClosed(): void;
}

export interface Connection {
    /** Never rejects. */
    read(): Promise<Readings>;
    /** Ends the link, or the attempt to make it. The listener hears nothing more. */
    close(): void;
}

/** A way to reach sensors: Bluetooth, or the simulator. Listeners are never called before the call that takes them returns. */
export interface SensorTransport {
    readonly radio: Observable<RadioState>;
    /** Brings `radio` up to date. With `ask`, the system may prompt for permission. */
    checkRadio(options: { ask: boolean }): Promise<void>;
    /** Reports advertisements, repeats included, whenever the radio allows. One scan runs at a time. */
    scan(onFound: (advertisement: Advertisement) => void): Unsubscribe;
    /** Connects by id, with or without a scan, and subscribes to motion packets. */
    connect(id: string, listener: ConnectionListener): Connection;
}

export const NO_READINGS: Readings = { battery: null, rssi: null, firmware: null };
