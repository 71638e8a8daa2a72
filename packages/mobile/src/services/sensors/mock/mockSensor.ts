import type { Mount } from '@cricket/shared/contract';
import { encodePacket, type Sample, SAMPLE_INTERVAL_MS } from '@cricket/shared/sensor';
import { SimulatedMotion } from '@cricket/shared/simulation';
import type { ConnectionListener } from '../transport';

// After a longer stall, such as a laptop asleep, the backlog is skipped as a real sensor's would be.
const MAX_BACKLOG_MS = 60_000;

export interface MockDevice {
    id: string;
    name: string;
    mount: Mount;
    battery: number;
    rssi: number;
}

/** One simulated device. Its clock is the phone's monotonic one, in whole ms. */
export class MockSensor {
    readonly motion: SimulatedMotion;
    listener: ConnectionListener | null = null;
    silentUntil = 0;

    private nextAt = 0;
    private recording: readonly Sample[] = [];
    private position = 0;

    constructor(
        readonly device: MockDevice,
        seed: number
    ) {
        this.motion = new SimulatedMotion({ mount: device.mount, seed });
    }

    get replaying(): boolean {
        return this.position < this.recording.length;
    }

    attach(listener: ConnectionListener, now: number): void {
        this.listener = listener;
        this.nextAt = Math.max(this.nextAt, Math.ceil(now / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS);
    }

    detach(): void {
        this.listener = null;
        this.replay([]);
    }

    replay(recording: readonly Sample[]): void {
        this.recording = recording;
        this.position = 0;
    }

    /** Sends every packet due by `now`, so a late timer bunches packets and loses none. */
    sendDue(now: number): void {
        if (now - this.nextAt > MAX_BACKLOG_MS) this.nextAt = Math.floor(now);
        while (this.listener && this.nextAt <= now) {
            const t = this.nextAt;
            const values = this.replaying ? this.recording[this.position++] : this.motion.next();
            this.nextAt += this.stepMs();
            if (t >= this.silentUntil) this.listener.onPacket(encodePacket({ ...values, t: t % 2 ** 32 }));
        }
    }

    /** A recording keeps its own spacing, except where its clock went back. */
    private stepMs(): number {
        if (!this.replaying) return SAMPLE_INTERVAL_MS;
        const step = this.recording[this.position].t - this.recording[this.position - 1].t;
        return step > 0 && step <= MAX_BACKLOG_MS ? step : SAMPLE_INTERVAL_MS;
    }
}
