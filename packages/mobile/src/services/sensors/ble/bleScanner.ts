import { BleErrorCode, ScanMode, type BleError, type BleManager, type Device } from 'react-native-ble-plx';
import type { Clock } from '../../clock';
import type { Advertisement } from '../transport';

// Android refuses a sixth scan within 30 s.
const MAX_STARTS = 5;
const START_WINDOW_MS = 31_000;
const RETRY_MS = 7000;
const REFUSED_WITHIN_MS = 1000;

function advertisementOf({ id, localName, name, serviceUUIDs, rssi }: Device): Advertisement {
    return { address: id, name: localName || name || null, services: serviceUUIDs ?? [], rssi };
}

/** One scan, restarted after errors and paced to stay within Android's limit. */
export class BleScanner {
    private starts: number[] = [];
    private running = false;
    private generation = 0;
    private cancelTimer = () => {};

    constructor(
        private readonly manager: BleManager,
        private readonly clock: Clock,
        private readonly onLocationOff: (off: boolean) => void
    ) {}

    start(onFound: (advertisement: Advertisement) => void): void {
        this.stop();
        const now = this.clock.monotonic();
        this.starts = this.starts.filter((at) => now - at < START_WINDOW_MS);
        if (this.starts.length >= MAX_STARTS) {
            this.cancelTimer = this.clock.after(this.starts[0] + START_WINDOW_MS - now, () => this.start(onFound));
            return;
        }
        this.starts.push(now);
        this.running = true;

        const { generation } = this;
        const fail = (error: BleError) => {
            if (generation !== this.generation) return;
            this.stop();
            this.cancelTimer = this.clock.after(RETRY_MS, () => this.start(onFound));
            this.onLocationOff(error.errorCode === BleErrorCode.LocationServicesDisabled);
        };
        // Nothing announces that location is back on, except a scan that is not refused.
        this.cancelTimer = this.clock.after(REFUSED_WITHIN_MS, () => this.onLocationOff(false));
        // No filter, since most sensors do not advertise their service. An empty list, since iOS has crashed on null.
        this.manager
            .startDeviceScan([], { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) => {
                if (error) fail(error);
                else if (device) onFound(advertisementOf(device));
            })
            .catch(fail);
    }

    stop(): void {
        this.generation++;
        this.cancelTimer();
        if (!this.running) return;
        this.running = false;
        this.manager.stopDeviceScan().catch(() => {});
    }
}
