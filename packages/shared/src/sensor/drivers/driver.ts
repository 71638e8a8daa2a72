import type { Sample } from '../sample';

/** A write, with response, to a characteristic of the driver's service. */
export interface Command {
    characteristic: string;
    bytes: Uint8Array;
    /** The next command waits for the decoder's `onReply`. */
    awaitsReply: boolean;
    /** How long the sensor needs before the next command. */
    restMs: number;
}

export interface DecoderListener {
    /** In the app's counts, at about 100 Hz. `t` is a 32-bit count of ms that carries on from one link to the next. */
    onSample(sample: Sample): void;
    onBattery(percent: number): void;
    /** The sensor accepted a set-up command. */
    onReply(): void;
    /** A frame made no sense. */
    onDropped(): void;
    /** This sensor will not work as it is. The sentence tells its owner why. */
    onProblem(sentence: string): void;
}

/** Reads what one link brings. It never throws, and holds no more than a few seconds of it. */
export interface Decoder {
    receive(characteristic: string, bytes: Uint8Array, arrivedAtMs: number): void;
}

/** All that the app knows of one kind of sensor. It does no I/O. UUIDs are 128-bit and lower case. */
export interface SensorDriver {
    maker: string;
    model: string;
    /** How its advertised name begins. With none, it is known by advertising `service`. */
    namePrefixes: readonly string[];
    service: string;
    /** What to tell the owner of a sensor that has the name and lacks the service. */
    withoutService: string;
    /** Characteristics to listen to before set-up. Motion comes on the first. */
    subscribe: readonly string[];
    /** To ask for where the platform allows. Null when the default will do. */
    mtu: number | null;
    /** Written in order on every connection. */
    setUp: readonly Command[];
    /** Answered through `onBattery`. Null for a sensor that has the standard battery service, or none. */
    batteryQuery: Command | null;
    rangeG: number;
    /** No less than the app's full scale, so that a stored count alone says whether it was clipped. */
    rangeDps: number;
    /** How long a sample may wait in the sensor before it is sent. */
    lagMs: number;
    decoder(listener: DecoderListener): Decoder;
}
