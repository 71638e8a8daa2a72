import type { Mount } from '@cricket/shared/contract';
import type { Sample, SensorKind } from '@cricket/shared/sensor';
import type { Observable, Unsubscribe } from '../observable';

export type SensorStatus = 'available' | 'connecting' | 'connected' | 'lost';

/** How the last "Check sensor" went. */
export interface SensorCheck {
    /** Ms since 1970. */
    at: number;
    passed: boolean;
    message: string;
}

export interface Sensor {
    /** The Bluetooth id under which it was first met. It never leaves the phone. */
    id: string;
    kind: SensorKind;
    /** The user's name for it, else its own. */
    name: string;
    advertisedName: string;
    mount: Mount;
    status: SensorStatus;
    /** A lost sensor in its first minute of retries. After it the user is offered Reconnect, and only a recording goes on trying. */
    retrying: boolean;
    /** It has been connected, named or given a mount, and stays listed when out of range. */
    remembered: boolean;
    /** The browser has to be shown it again, so Connect opens the chooser. */
    mustChoose: boolean;
    /** Why it answered but will not work, in a sentence for the user. */
    problem: string | null;
    check: SensorCheck | null;
    battery: number | null;
    rssi: number | null;
    firmware: string | null;
}

export type SampleListener = (sensorId: string, sample: Sample, arrivedAtMs: number) => void;

/** The sensors as the recorder sees them. */
export interface SensorFeed {
    readonly sensors: Observable<readonly Sensor[]>;
    /** Every sample, on its sensor's clock, with its monotonic arrival time. A lost sensor is `connected` again before its sample is passed on. */
    onSample(listener: SampleListener): Unsubscribe;
    /** A resumed recording needs this sensor. Unless it is connected, it becomes lost and is tried again like any other. */
    expect(id: string): void;
}
