import { LIMITS } from '@cricket/shared/contract';
import { sessionTotals } from '@cricket/shared/training';
import { Mutex } from 'async-mutex';
import type { Net, RecordingDetails, StoredRecording } from '../../db/recordingTypes';
import { Refusal } from '../failure';
import { Emitter, ObservableValue } from '../observable';
import { type RecorderOptions, Recording, SENSORS_A_PLAYER } from './recording';
import type { Cue, InterruptedSession, NetPlayer, SessionRequest } from './types';

export const PLAYERS_A_NET = 12;

export interface RecorderState {
    /** One player's, or one for each player in a net, in the order in which they joined. */
    recordings: readonly Recording[];
    /** What was running when the app was killed. */
    interrupted: readonly InterruptedSession[];
    /** The sessions that have been kept since the last start. */
    keptIds: readonly string[];
    /** The net that is running, or that was the last to run. */
    net: Net | null;
}

/** Waits for all, so that one player's failure holds up nobody else, then throws the first failure. */
async function allOrFirstFailure(tasks: Promise<void>[]): Promise<void> {
    await Promise.allSettled(tasks);
    await Promise.all(tasks);
}

/**
 * The phone's recordings: one for each player, and each sensor in only one of them. It lives outside React, so no
 * screen's fate can end them, and it can carry them on from the database.
 */
export class Recorder {
    readonly state = new ObservableValue<RecorderState>({ recordings: [], interrupted: [], keptIds: [], net: null });
    readonly cues = new Emitter<Cue & { recording: Recording }>();

    /** Starting and ending wait on the database, so they take turns: a double tap cannot do either twice. */
    private readonly turns = new Mutex();
    private ownerId: string | null = null;
    private recordings: readonly Recording[] = [];
    private interrupted: readonly StoredRecording[] = [];
    private keptIds: readonly string[] = [];
    private net: Net | null = null;
    private inBackground = false;

    constructor(private readonly options: RecorderOptions) {}

    /** Looks for recordings that this account left unfinished. Running ones outlast a sign-out, but not another's sign-in. */
    setOwner(ownerId: string | null): Promise<void> {
        return this.turns.runExclusive(async () => {
            if (ownerId === this.ownerId) return;
            this.ownerId = ownerId;
            this.interrupted = [];
            try {
                if (ownerId && this.recordings.some(({ details }) => details.ownerId !== ownerId)) await this.complete();
                if (ownerId && !this.recordings.length) this.interrupted = await this.options.store.findInterrupted(ownerId);
            } finally {
                if (!this.recordings.length) {
                    this.net = this.interrupted[0]?.details.net ?? null;
                    this.keptIds = this.net?.keptIds ?? [];
                }
                this.publish();
            }
        });
    }

    /** Records one player, with every sensor that is connected now or later. Does nothing while anything is running. */
    start(request: SessionRequest): Promise<void> {
        return this.turns.runExclusive(async () => {
            if (this.recordings.length) return;
            const connected = this.options.feed.sensors.get().filter(({ status }) => status === 'connected').length;
            if (connected === 0) throw new Refusal('Connect a sensor first.');
            if (connected > SENSORS_A_PLAYER)
                throw new Refusal(`One player wears up to ${SENSORS_A_PLAYER} sensors. Disconnect the others, or start nets.`);
            await this.clearForStart(null);
            await this.begin(request);
        });
    }

    /** Starts a net with these players, or lets them join the one that is running. Whoever is in it already stays as they are. */
    addToNet(players: readonly NetPlayer[]): Promise<void> {
        return this.turns.runExclusive(async () => {
            if (this.recordings.length && !this.net) throw new Refusal('End the session that is running first.');
            if (!this.recordings.length)
                await this.clearForStart({ startedAt: new Date(this.options.clock.now()).toISOString(), keptIds: [] });
            for (const { deviceIds, ...request } of players) {
                if (this.recordings.some(({ details }) => details.playerId === request.playerId)) continue;
                if (this.recordings.length >= PLAYERS_A_NET) throw new Refusal(`A net holds up to ${PLAYERS_A_NET} players.`);
                const recording = await this.begin(request);
                for (const deviceId of deviceIds) this.giveSensor(deviceId, recording);
            }
        });
    }

    /** In a net, hands a sensor to one player, or to nobody. Whoever had it goes on without it. */
    giveSensor(deviceId: string, to: Recording | null): void {
        to?.checkRoomFor(deviceId);
        for (const recording of this.recordings) if (recording !== to) recording.releaseSensor(deviceId);
        to?.takeSensor(deviceId);
    }

    /** Carries on the interrupted recordings, and finishes any whose time limit has passed meanwhile. */
    resumeInterrupted(): Promise<void> {
        return this.turns.runExclusive(async () => {
            for (const stored of this.interrupted) {
                const fromMs = this.resumeTime(stored);
                if (fromMs < LIMITS.sessionMs) this.launch(stored, fromMs);
            }
            await allOrFirstFailure(this.interrupted.map((stored) => this.completeInterrupted(stored)));
        });
    }

    /** For a running recording or an interrupted one. */
    changePlayer(id: string, playerId: string, playerName: string): Promise<void> {
        return this.turns.runExclusive(async () => {
            if ([...this.recordings, ...this.interrupted].some(({ details }) => details.playerId === playerId && details.id !== id))
                throw new Refusal(`${playerName} is already being recorded.`);
            await this.options.store.changePlayer(id, playerId, playerName);
            this.recordings.find((recording) => recording.id === id)?.setPlayer(playerId, playerName);
            this.interrupted = this.interrupted.map((stored) =>
                stored.details.id === id ? { ...stored, details: { ...stored.details, playerId, playerName } } : stored
            );
            this.publish();
        });
    }

    /** Ends one recording, running or interrupted, or else all, and queues the uploads. After a failure it can be called again. */
    keep(id?: string): Promise<void> {
        return this.turns.runExclusive(() => this.complete(id));
    }

    /** Throws away one recording, running or interrupted, or else all. */
    discard(id?: string): Promise<void> {
        return this.turns.runExclusive(async () => {
            for (const recording of only(id, this.recordings)) {
                await recording.discard();
                this.remove(recording.details, false);
            }
            for (const { details } of only(id, this.interrupted)) {
                await this.options.store.discard(details.id);
                this.remove(details, false);
            }
        });
    }

    setInBackground(inBackground: boolean): void {
        this.inBackground = inBackground;
        for (const recording of this.recordings) recording.setInBackground(inBackground);
    }

    private async clearForStart(net: Net | null): Promise<void> {
        await this.complete();
        this.keptIds = [];
        this.net = net;
    }

    private async begin(request: SessionRequest): Promise<Recording> {
        const { store, clock, newId } = this.options;
        if (!this.ownerId) throw new Refusal('Sign in to record a session.');
        const date = new Date(clock.now());
        const empty: StoredRecording = {
            details: {
                ...request,
                id: newId(),
                ownerId: this.ownerId,
                startedAt: date.toISOString(),
                utcOffsetMin: 0 - date.getTimezoneOffset(),
                ...(this.net && { net: { ...this.net, keptIds: this.keptIds } }),
            },
            progress: { status: 'recording', lastSampleMs: 0, activeMs: 0, sensors: [], ...(this.net && { deviceIds: [] }) },
            events: [],
            lastSamples: {},
        };
        await store.begin(empty.details, empty.progress);
        return this.launch(empty, 0);
    }

    private launch(stored: StoredRecording, fromMs: number): Recording {
        // A sensor that a kill left with two players stays with the first.
        const held = this.recordings.flatMap((other) => other.state.get().deviceIds ?? []);
        const progress = { ...stored.progress, deviceIds: stored.progress.deviceIds?.filter((id) => !held.includes(id)) };
        const recording = new Recording({ ...stored, progress }, fromMs, this.options, (cue) => {
            this.cues.emit({ ...cue, recording });
            // A failure shows as `saveFailed`, and the user can try again.
            if (cue.kind === 'timeLimit') this.keep(recording.id).catch(() => {});
        });
        this.recordings = [...this.recordings, recording];
        this.interrupted = this.interrupted.filter((other) => other !== stored);
        this.publish();
        recording.run(this.inBackground);
        return recording;
    }

    private complete(id?: string): Promise<void> {
        return allOrFirstFailure([
            ...only(id, this.recordings).map(async (recording) => {
                const kept = !isEmpty(recording.state.get());
                await (kept ? recording.complete() : recording.discard());
                this.remove(recording.details, kept);
            }),
            ...only(id, this.interrupted).map((stored) => this.completeInterrupted(stored)),
        ]);
    }

    private async completeInterrupted({ details, progress }: StoredRecording): Promise<void> {
        const { store } = this.options;
        const kept = !details.net || !isEmpty(progress);
        await (kept ? store.complete(details.id, progress.lastSampleMs) : store.discard(details.id));
        this.remove(details, kept);
    }

    private remove({ id }: RecordingDetails, kept: boolean): void {
        this.recordings = this.recordings.filter((recording) => recording.id !== id);
        this.interrupted = this.interrupted.filter(({ details }) => details.id !== id);
        if (kept) this.keptIds = [...this.keptIds, id];
        this.publish();
    }

    /** The time that the app was dead is a gap in the session. A calendar that was put back cannot rewind it. */
    private resumeTime({ details, progress }: StoredRecording): number {
        const sinceStartMs = this.options.clock.now() - Date.parse(details.startedAt);
        return Math.max(sinceStartMs, progress.lastSampleMs + 1, progress.activeMs);
    }

    private publish(): void {
        const { recordings, keptIds, net } = this;
        const interrupted = this.interrupted.map((stored) => ({
            details: stored.details,
            count: sessionTotals(stored.events).eventCount + (stored.progress.addedBalls ?? 0),
            activeMs: stored.progress.activeMs,
            canResume: this.resumeTime(stored) < LIMITS.sessionMs,
        }));
        this.state.set({ recordings, interrupted, keptIds, net });
    }
}

/** A player who never had a sensor, nor a ball counted by hand, gets no session. */
const isEmpty = ({ sensors, addedBalls }: { sensors: readonly unknown[]; addedBalls?: number }) => !sensors.length && !addedBalls;

function only<T extends { details: RecordingDetails }>(id: string | undefined, all: readonly T[]): T[] {
    return all.filter(({ details }) => id === undefined || details.id === id);
}
