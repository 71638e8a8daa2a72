import { decodePacket } from '../packet';
import { SAMPLE_INTERVAL_MS } from '../sample';
import { MOTION_CHARACTERISTIC_UUID, SENSOR_SERVICE_UUID } from '../uuids';
import type { SensorDriver } from './driver';

/** The app's own protocol: one timed sample in each notification, and no set-up. */
export const reference: SensorDriver = {
    maker: 'Reference',
    model: 'sensor',
    namePrefixes: [],
    service: SENSOR_SERVICE_UUID.toLowerCase(),
    withoutService: 'This device is not a motion sensor that the app can read.',
    subscribe: [MOTION_CHARACTERISTIC_UUID.toLowerCase()],
    mtu: null,
    setUp: [],
    batteryQuery: null,
    rangeG: 16,
    rangeDps: 2000,
    lagMs: SAMPLE_INTERVAL_MS,
    decoder: (listener) => ({
        receive(_characteristic, bytes) {
            const sample = decodePacket(bytes);
            if (sample) listener.onSample(sample);
            else listener.onDropped();
        },
    }),
};
