import { isPacket, LOST_AFTER_MS } from '@cricket/shared/sensor';
import type { Clock } from '../clock';
import type { SensorStatus } from './sensorFeed';
import type { Connection, Readings, SensorTransport } from './transport';

const RETRY_EVERY_MS = 5000;
const RETRY_FOR_MS = 60_000;
const FIRST_ATTEMPTS = 3;
const FIRST_ATTEMPT_MS = 8000;
// Android's GATT error 133 usually clears after a short rest.
const REST_AFTER_FAILURE_MS = 600;
const BACKLOG_DRAIN_MS = 250;
const READ_EVERY_MS = 30_000;

export interface LinkListener {
    onStatus(status: SensorStatus, retrying: boolean): void;
    onReadings(readings: Readings): void;
    onPacket(packet: Uint8Array, arrivedAtMs: number): void;
    onUnreachable(): void;
}

/** Keeps one sensor streaming. Packets decide its status, since a link can stay up and say nothing. */
export class SensorLink {
    private status: SensorStatus = 'available';
    private connection: Connection | null = null;
    private cancelTimer = () => {};
    private attemptsLeft = 0;
    private lastPacketAt = 0;
    private lastReadAt = 0;

    constructor(
        private readonly id: string,
        private readonly transport: SensorTransport,
        private readonly clock: Clock,
        private readonly listener: LinkListener
    ) {}

    connect(): void {
        if (this.status === 'available') {
            this.attemptsLeft = FIRST_ATTEMPTS;
            this.attemptFirstConnection();
            this.report('connecting');
        } else if (this.status === 'lost') {
            this.open();
            this.retryForAMinute();
        } else if (this.status === 'connected' && !this.connection) {
            this.open();
        }
    }

    /** Treats a sensor that is not streaming as lost. An attempt that is under way is left to finish. */
    expect(): void {
        if (this.status === 'connected') return;
        if (!this.connection) this.open();
        this.retryForAMinute();
    }

    disconnect(): void {
        this.cancelTimer();
        this.close();
        this.report('available');
    }

    async refreshReadings(): Promise<void> {
        const { connection } = this;
        if (!connection || this.status !== 'connected') return;
        this.lastReadAt = this.clock.monotonic();
        const readings = await connection.read();
        if (connection === this.connection) this.listener.onReadings(readings);
    }

    private attemptFirstConnection(): void {
        if (this.attemptsLeft-- === 0) {
            this.disconnect();
            this.listener.onUnreachable();
            return;
        }
        this.open();
        this.schedule(FIRST_ATTEMPT_MS, () => this.attemptFirstConnection());
    }

    private retryForAMinute(): void {
        const deadline = this.clock.monotonic() + RETRY_FOR_MS;
        const retry = () => {
            this.open();
            // The last attempt is left to finish: a packet from it still brings the sensor back.
            if (this.clock.monotonic() < deadline) this.schedule(RETRY_EVERY_MS, retry);
            else this.report('lost', false);
        };
        this.schedule(RETRY_EVERY_MS, retry);
        this.report('lost', true);
    }

    private open(): void {
        this.close();
        const openedAt = this.clock.monotonic();
        this.connection = this.transport.connect(this.id, {
            onPacket: (packet) => this.receive(packet),
            onClosed: () => {
                this.connection = null;
                if (this.status === 'connecting') this.schedule(REST_AFTER_FAILURE_MS, () => this.attemptFirstConnection());
                // A link that was streaming is tried once straight away, which often beats the watchdog.
                else if (this.status === 'connected' && this.lastPacketAt > openedAt) this.open();
            },
        });
    }

    private close(): void {
        this.connection?.close();
        this.connection = null;
    }

    private receive(packet: Uint8Array): void {
        const now = this.clock.monotonic();
        if (isPacket(packet)) {
            this.lastPacketAt = now;
            if (this.status !== 'connected') {
                this.watch(LOST_AFTER_MS);
                this.report('connected');
                void this.refreshReadings();
            } else if (now - this.lastReadAt >= READ_EVERY_MS) {
                void this.refreshReadings();
            }
        }
        this.listener.onPacket(packet, now);
    }

    /** One timer every few seconds, rather than one reset by each packet. */
    private watch(ms: number, drained = false): void {
        const dueAt = this.clock.monotonic() + ms;
        this.schedule(ms, () => {
            const now = this.clock.monotonic();
            const silentFor = now - this.lastPacketAt;
            if (silentFor < LOST_AFTER_MS) return this.watch(LOST_AFTER_MS - silentFor);
            // A late timer means that the app was held up, and packets may be queued behind it.
            if (!drained && now - dueAt > BACKLOG_DRAIN_MS) return this.watch(BACKLOG_DRAIN_MS, true);
            this.retryForAMinute();
        });
    }

    private schedule(ms: number, task: () => void): void {
        this.cancelTimer();
        this.cancelTimer = this.clock.after(ms, task);
    }

    private report(status: SensorStatus, retrying = false): void {
        this.status = status;
        this.listener.onStatus(status, retrying);
    }
}
