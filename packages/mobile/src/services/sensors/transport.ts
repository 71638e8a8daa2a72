import type { Observable, Unsubscribe } from '../observable';

/** `insecure` is a page that did not come over HTTPS, from which browsers hide Bluetooth. */
export type RadioProblem = 'off' | 'denied' | 'locationOff' | 'unsupported' | 'insecure';
export type RadioState = 'unknown' | 'ready' | RadioProblem;

export interface Advertisement {
    /** What the transport knows the device by. */
    address: string;
    name: string | null;
    services: readonly string[];
    rssi: number | null;
}

/** UUIDs are in full and in lower case. */
export interface Characteristic {
    service: string;
    uuid: string;
}

/** An open link. It takes one operation at a time, and rejects them all once it has closed. */
export interface Gatt {
    services(): Promise<string[]>;
    /** Only Android needs asking: other systems settle on their largest by themselves. */
    requestMtu(bytes: number): Promise<void>;
    /** Notifications or indications, for as long as the link lasts. */
    subscribe(characteristic: Characteristic, onValue: (bytes: Uint8Array) => void): Promise<void>;
    /** With response. */
    write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
    read(characteristic: Characteristic): Promise<Uint8Array>;
    /** Null in a browser, which is not told. */
    rssi(): Promise<number | null>;
}

export interface ConnectionListener {
    onOpen(gatt: Gatt): void;
    /** The attempt failed or the link went down. Called at most once, and never after `close`. */
    onClosed(): void;
}

export interface Connection {
    /** Ends the link, or the attempt to make it. No listener hears anything more. */
    close(): void;
}

export interface ChooserFilter {
    /** A device that matches any one is offered. */
    filters: ({ namePrefix: string } | { services: string[] })[];
    /** Every service that the link may use. */
    optionalServices: string[];
}

/** A browser's way to find a device: the user picks one from a list that the page never sees. */
export interface Chooser {
    /** Must be called from a tap. Null if the user cancels. The pick's services are not known until it is connected. */
    choose(filter: ChooserFilter): Promise<Advertisement | null>;
    /** False for a device that has to be chosen again before it can be reached, as after a reload. */
    holds(address: string): boolean;
}

/**
 * A way to reach Bluetooth devices, which knows nothing of sensors. It can scan, or choose, or both.
 * Listeners are never called before the call that takes them returns.
 */
export interface SensorTransport {
    readonly radio: Observable<RadioState>;
    /** Brings `radio` up to date. With `ask`, the system may prompt for permission. */
    checkRadio(options: { ask: boolean }): Promise<void>;
    /** Reports every device's advertisements, repeats included, whenever the radio allows. One scan runs at a time. */
    scan?(onFound: (advertisement: Advertisement) => void): Unsubscribe;
    readonly chooser?: Chooser;
    /** Whether to drop this link while the app is off the screen and not recording. A browser might need its chooser to make it again. */
    restsWhenIdle?(address: string): boolean;
    /** Connects with or without a scan. */
    connect(address: string, listener: ConnectionListener): Connection;
}
