import { BATTERY_SERVICE_UUID, DEVICE_INFORMATION_SERVICE_UUID, type SensorKind } from '@cricket/shared/sensor';
import { createTwin, type MotionSource, type Twin } from '@cricket/shared/simulation';

const AT_REST: MotionSource = () => ({ ax: 0, ay: 0, az: 2048, gx: 0, gy: 0, gz: 0 });

export const OPTIONAL_SERVICES = [BATTERY_SERVICE_UUID, DEVICE_INFORMATION_SERVICE_UUID];

export const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** A twin in the air, for a fake radio to find. */
export class Peripheral {
    readonly twin: Twin;
    name: string;
    silentUntil = 0;
    lacks: string[] = [];
    connected = false;
    attempts = 0;
    private busy = false;

    constructor(
        public id: string,
        kind: SensorKind,
        motion = AT_REST
    ) {
        this.twin = createTwin(kind, motion);
        this.name = this.twin.name;
    }

    get audible(): boolean {
        return Date.now() >= this.silentUntil;
    }

    get services() {
        return this.twin.services.filter(({ uuid }) => !this.lacks.includes(uuid));
    }

    has(service: string, characteristic: string): boolean {
        return this.services.some(
            ({ uuid, characteristics }) => uuid === service && characteristics.some((own) => own.uuid === characteristic)
        );
    }

    /** An operation takes a trip over the air, and no other may begin meanwhile. */
    async roundTrip(misuses: string[]): Promise<void> {
        if (this.busy) misuses.push('overlapping operations');
        this.busy = true;
        await wait(10);
        this.busy = false;
    }
}
