import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { SensorMessage } from '../../sensor/capture';
import type { SensorDriver } from '../../sensor/drivers';
import type { Twin } from './twin';

// As in a WitMotion's arrivals at a Mac: every 30 ms, with a stall of up to a quarter of a second now and then.
const CONNECTION_INTERVAL_MS = 30;
const JITTER_MS = 3;
const STALL_EVERY_MS = 3000;
const LONGEST_STALL_MS = 240;

/** Connects at 0, runs the driver's set-up, and returns all that the twin says, each message at the time when a phone might hear it. */
export function captureTwin(twin: Twin, driver: SensorDriver, durationMs: number, seed = 1): SensorMessage[] {
    const generator = xoroshiro128plus(seed);
    generator.jump();
    const random = () => uniformFloat64(generator);
    twin.connect(0);
    for (const characteristic of driver.subscribe) twin.subscribe(characteristic);
    for (const { characteristic, bytes } of driver.setUp) twin.write(characteristic, bytes);

    const heard: SensorMessage[] = [];
    for (let nowMs = 0; nowMs < durationMs;) {
        const stalls = random() < CONNECTION_INTERVAL_MS / STALL_EVERY_MS;
        nowMs += CONNECTION_INTERVAL_MS + (stalls ? LONGEST_STALL_MS * random() : 0);
        const atMs = nowMs + JITTER_MS * random();
        for (const message of twin.advance(Math.min(nowMs, durationMs))) heard.push({ ...message, atMs });
    }
    return heard;
}
