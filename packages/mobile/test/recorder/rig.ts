import { randomUUID } from 'node:crypto';
import type { Mount, SessionType } from '@cricket/shared/contract';
import { encodePacket, FIELD_BYTES, readFields, type Sample } from '@cricket/shared/sensor';
import { SimulatedMotion } from '@cricket/shared/simulation';
import BetterSqlite from 'better-sqlite3';
import { Database } from '../../src/db/database';
import { SqliteRecordingStore } from '../../src/db/recordingStore';
import { findEvents, listSessions } from '../../src/db/sessionReads';
import type { Clock } from '../../src/services/clock';
import { ObservableValue } from '../../src/services/observable';
import { Recorder } from '../../src/services/recorder/recorder';
import type { Recording } from '../../src/services/recorder/recording';
import type { Cue, LiveSession } from '../../src/services/recorder/types';
import type { SampleListener, Sensor } from '../../src/services/sensors/sensorFeed';
import { asSql } from '../sync/sqlite';

export const OWNER = '7b0c1f0e-5d55-4a52-9d0c-0d6f5b1c2a01';

export const playerIdOf = (letter: string) => `7b0c1f0e-5d55-4a52-9d0c-0d6f5b1c2b${letter.charCodeAt(0).toString(16)}`;

const STEP_MS = 10;
const LOST_AFTER_MS = 3000;

export class Wearable {
    readonly motion: SimulatedMotion;
    counter = 50_000;
    silent = false;
    heardAt = 0;
    /** While set, packets collect here, to arrive in a bunch. */
    held: Uint8Array[] | null = null;
    /** The last packets that reached the phone. */
    recent: Uint8Array[] = [];

    constructor(
        readonly id: string,
        readonly mount: Mount,
        seed: number
    ) {
        this.motion = new SimulatedMotion({ mount, seed });
    }
}

/** A phone with a real recorder and a real SQLite, and wearables that send a packet every 10 ms of a hand-driven clock. */
export class Rig {
    readonly file = new BetterSqlite(':memory:');
    readonly database = new Database(async () => asSql(this.file));
    readonly wearables: Wearable[];
    readonly cues: Cue[] = [];
    readonly errors: unknown[] = [];
    /** Files beside the database, which outlive the app. */
    readonly notes = new Map<string, string>();
    reserveHeld = false;
    recorder!: Recorder;
    calendarMs = Date.parse('2027-01-04T17:00:00Z');

    /** As in the background on Android. */
    timersStopped = false;

    private nowMs = 0;
    private kill = () => {};
    private timers = new Set<{ dueMs: number; task: () => void }>();
    private listeners = new Set<SampleListener>();
    private sensors = new ObservableValue<readonly Sensor[]>([]);

    constructor(mounts: Mount[] = ['bat'], seed = 1) {
        this.wearables = mounts.map((mount, position) => new Wearable(`device-${position}`, mount, seed + position));
    }

    get recording(): Recording {
        const [first] = this.recorder.state.get().recordings;
        if (!first) throw new Error('Nothing is being recorded');
        return first;
    }

    get live(): LiveSession {
        return this.recording.state.get();
    }

    /** Leaves the disk this many more pages of 4 kB. */
    fillDisk(freePages = 0): void {
        this.file.pragma(`max_page_count = ${Number(this.file.pragma('page_count', { simple: true })) + freePages}`);
    }

    /** From now on no write reaches the database, as in the last moments before a kill. */
    stopWrites(): void {
        this.kill();
    }

    /** Opens the app. Whatever was running before dies without a chance to save. */
    async launch(deadForMs = 0): Promise<void> {
        await this.settled();
        this.calendarMs += deadForMs;
        this.nowMs = 0;
        this.timers = new Set();
        this.listeners = new Set();
        for (const wearable of this.wearables) {
            wearable.counter = (wearable.counter + deadForMs) >>> 0;
            wearable.heardAt = 0;
        }
        this.sensors = new ObservableValue<readonly Sensor[]>(
            this.wearables.map(({ id, mount, silent }) => {
                return {
                    id,
                    name: id,
                    mount,
                    status: silent ? 'connecting' : 'connected',
                    retrying: false,
                    remembered: true,
                    battery: 80,
                    rssi: -50,
                    firmware: null,
                };
            })
        );
        const clock: Clock = {
            now: () => this.calendarMs,
            monotonic: () => this.nowMs,
            after: (ms, task) => {
                const timer = { dueMs: this.nowMs + ms, task };
                this.timers.add(timer);
                return () => void this.timers.delete(timer);
            },
        };
        const onSample = (listener: SampleListener) => {
            this.listeners.add(listener);
            return () => void this.listeners.delete(listener);
        };
        const expect = (id: string) => {
            for (const wearable of this.wearables)
                if (wearable.id === id && wearable.silent) this.change(wearable, { status: 'lost' });
        };
        const store = new SqliteRecordingStore(this.database, {
            readNote: (id) => this.notes.get(id) ?? null,
            writeNote: (id, text) => void this.notes.set(id, text),
            removeNote: (id) => void this.notes.delete(id),
            holdReserve: async () => void (this.reserveHeld = true),
            releaseReserve: async () => void (this.reserveHeld = false),
        });
        this.kill = () => void (store.save = () => new Promise(() => {}));
        this.recorder = new Recorder({
            feed: { sensors: this.sensors, onSample, expect },
            store,
            clock,
            newId: randomUUID,
            onError: (error) => this.errors.push(error),
        });
        this.recorder.cues.subscribe((cue) => this.cues.push(cue));
        await this.recorder.setOwner(OWNER);
    }

    start(type: SessionType = 'batting'): Promise<void> {
        return this.recorder.start({ type, label: 'Nets', playerId: OWNER, playerName: 'Sample Player' });
    }

    /** Starts a net, or joins it. Each player is given the wearables at these positions. */
    async addToNet(players: Record<string, number[]>, type: SessionType = 'bowling'): Promise<void> {
        await this.recorder.addToNet(
            Object.entries(players).map(([playerName, positions]) => ({
                type,
                label: 'Nets',
                playerId: playerIdOf(playerName),
                playerName,
                deviceIds: positions.map((position) => this.wearables[position].id),
            }))
        );
    }

    recordingOf(playerName: string): Recording {
        const found = this.recorder.state.get().recordings.find(({ details }) => details.playerName === playerName);
        if (!found) throw new Error(`${playerName} is not being recorded`);
        return found;
    }

    async run(ms: number): Promise<void> {
        for (let passed = 0; passed < ms; passed += STEP_MS) {
            this.skip(STEP_MS);
            for (const wearable of this.wearables) this.transmit(wearable);
            let fired = false;
            for (const timer of this.timers) {
                if (this.timersStopped || timer.dueMs > this.nowMs) continue;
                this.timers.delete(timer);
                timer.task();
                fired = true;
            }
            if (fired || this.timersStopped) await this.settled();
        }
    }

    /** Lets time pass with the app frozen. */
    skip(ms: number): void {
        this.nowMs += ms;
        this.sleep(ms);
    }

    /** Lets time pass with the monotonic clock stopped. */
    sleep(ms: number): void {
        this.calendarMs += ms;
        for (const wearable of this.wearables) wearable.counter = (wearable.counter + ms) >>> 0;
    }

    /** Every wearable feels the same swing. Takes two seconds, by when its figures are final. */
    async swing(peakDps = 1200, wearables = this.wearables): Promise<void> {
        for (const { motion } of wearables) motion.swing({ peakDps, durationMs: 150 });
        await this.run(2000);
    }

    /** Holds the wearables' packets back for a while, then delivers them at once and in turn. */
    async bunch(wearables: Wearable[], ms: number, { appHeldUp = false } = {}): Promise<void> {
        for (const wearable of wearables) wearable.held = [];
        this.timersStopped = appHeldUp;
        await this.run(ms);
        this.timersStopped = false;
        // Timers that were held up run before the packets that queued behind them.
        await this.run(STEP_MS);
        while (wearables.some(({ held }) => held?.length)) {
            for (const wearable of wearables)
                for (const packet of wearable.held?.splice(0, 1) ?? []) this.deliver(wearable, packet);
        }
        for (const wearable of wearables) wearable.held = null;
    }

    deliver(wearable: Wearable, packet: Uint8Array): void {
        wearable.heardAt = this.nowMs;
        this.change(wearable, { status: 'connected' });
        for (const listener of this.listeners) listener(wearable.id, readFields(packet, 0), this.nowMs);
    }

    change({ id }: Wearable, change: Partial<Pick<Sensor, 'status' | 'mount'>>): void {
        const sensors = this.sensors.get();
        if (sensors.some((sensor) => sensor.id === id && sensor.status === change.status)) return;
        this.sensors.set(sensors.map((sensor) => (sensor.id === id ? { ...sensor, ...change } : sensor)));
    }

    get subscriptions(): number {
        return this.listeners.size + this.timers.size;
    }

    sessions() {
        return this.database.read(async (sql) => {
            const sessions = await listSessions(sql, OWNER, { limit: 10 });
            return Promise.all(
                sessions.map(async (session) => ({ ...session, events: (await findEvents(sql, OWNER, session.id)) ?? [] }))
            );
        });
    }

    storedSamples(sensorId: string, sessionId = '%'): Sample[] {
        const query = 'SELECT raw FROM chunks WHERE sensor_id = ? AND session_id LIKE ? ORDER BY seq';
        const chunks = this.file.prepare(query).pluck().all(sensorId, sessionId);
        return (chunks as Uint8Array[]).flatMap((raw) =>
            Array.from({ length: raw.length / FIELD_BYTES }, (_, n) => readFields(raw, n * FIELD_BYTES))
        );
    }

    /** SQLite answers at once here, so one turn of the event loop finishes every pending write. */
    settled(): Promise<void> {
        return new Promise((resolve) => setImmediate(resolve));
    }

    private transmit(wearable: Wearable): void {
        const packet = encodePacket({ t: wearable.counter, ...wearable.motion.next() });
        if (!wearable.silent) {
            if (wearable.recent.push(packet) > 200) wearable.recent.shift();
            if (wearable.held) wearable.held.push(packet);
            else this.deliver(wearable, packet);
        } else if (this.nowMs - wearable.heardAt === LOST_AFTER_MS) {
            this.change(wearable, { status: 'lost' });
        }
    }
}

export async function recordingRig(mounts?: Mount[], type?: SessionType, seed?: number): Promise<Rig> {
    const rig = new Rig(mounts, seed);
    await rig.launch();
    await rig.start(type);
    await rig.run(1000);
    return rig;
}
