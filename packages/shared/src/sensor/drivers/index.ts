import { BATTERY_SERVICE_UUID, DEVICE_INFORMATION_SERVICE_UUID } from '../uuids';
import type { SensorDriver } from './driver';
import { movesense } from './movesense';
import { polar } from './polar';
import { reference } from './reference';
import { witmotion } from './witmotion';

export type * from './driver';

/** The keys are stored on the phone and written in captures. */
export const DRIVERS = { reference, witmotion, polar, movesense } satisfies Record<string, SensorDriver>;

export type SensorKind = keyof typeof DRIVERS;
export const SENSOR_KINDS = Object.keys(DRIVERS) as SensorKind[];

/** The kind of sensor that has this name or one of these services. */
export function recognise(name: string | null, serviceUuids: readonly string[]): SensorKind | null {
    return (
        SENSOR_KINDS.find((kind) => serviceUuids.some((uuid) => uuid.toLowerCase() === DRIVERS[kind].service)) ??
        SENSOR_KINDS.find((kind) => DRIVERS[kind].namePrefixes.some((prefix) => name?.startsWith(prefix))) ??
        null
    );
}

const drivers: SensorDriver[] = Object.values(DRIVERS);

/** What Web Bluetooth's `requestDevice` needs to offer every kind, and to reach its services afterwards. */
export const CHOOSER = {
    filters: drivers.flatMap(({ namePrefixes, service }) => [
        { services: [service] },
        ...namePrefixes.map((namePrefix) => ({ namePrefix })),
    ]),
    optionalServices: [...drivers.map(({ service }) => service), BATTERY_SERVICE_UUID, DEVICE_INFORMATION_SERVICE_UUID],
};
