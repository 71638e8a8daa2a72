import { type EventStatus, LIMITS } from '@cricket/shared/contract';
import { sessionTotals } from '@cricket/shared/training';
import { Mutex } from 'async-mutex';
import type { InterruptedRecording } from '../../db/recordingTypes';
import { Refusal } from '../failure';
import { Emitter, ObservableValue } from '../observable';
import { type RecorderOptions, RecordingRun } from './recordingRun';
import { Traces } from './traces';
import type { Cue, RecorderState, SessionRequest } from './types';

/** The phone's one recording. It lives outside React, so no screen's fate can end it, and it can carry on from the database. */
export class Recorder {
    readonly state = new ObservableValue<RecorderState>({ live: null, interrupted: null, keptId: null });
    readonly cues = new Emitter<Cue>();
    readonly traces = new Traces();

    /** Starting and ending wait on the database, so they take turns: a double tap cannot do either twice. */
    private readonly turns = new Mutex();
    private ownerId: string | null = null;
    private run: RecordingRun | null = null;
    private interrupted: InterruptedRecording | null = null;
    private keptId: string | null = null;

    constructor(private readonly options: RecorderOptions) {}

    get elapsedMs(): number {
        return this.run?.recording.elapsedMs ?? 0;
    }

    /** Looks for a recording that this account left unfinished. A running one outlasts a sign-out, but not another's sign-in. */
    setOwner(ownerId: string | null): Promise<void> {
        return this.turns.runExclusive(async () => {
            if (ownerId === this.ownerId) return;
            this.ownerId = ownerId;
            this.interrupted = null;
            try {
                if (ownerId && this.run && this.run.recording.details.ownerId !== ownerId) await this.complete(this.run);
                if (ownerId && !this.run) this.interrupted = await this.options.store.findInterrupted(ownerId);
            } finally {
                this.keptId = null;
                this.publish();
            }
        });
    }

    /** Does nothing when a recording is already running. */
    start({ type, label, playerId, playerName }: SessionRequest): Promise<void> {
        return this.turns.runExclusive(async () => {
            const { feed, store, clock, newId } = this.options;
            if (this.run) return;
            if (!this.ownerId) throw new Refusal('Sign in to record a session.');
            if (!feed.sensors.get().some(({ status }) => status === 'connected')) throw new Refusal('Connect a sensor first.');
            await this.completeInterrupted();
            const date = new Date(clock.now());
            const fresh: InterruptedRecording = {
                details: {
                    id: newId(),
                    ownerId: this.ownerId,
                    playerId,
                    playerName,
                    type,
                    label,
                    startedAt: date.toISOString(),
                    utcOffsetMin: 0 - date.getTimezoneOffset(),
                },
                progress: { status: 'recording', lastSampleMs: 0, activeMs: 0, sensors: [] },
                events: [],
                lastChunks: [],
            };
            await store.begin(fresh.details, fresh.progress);
            this.launch(fresh, 0);
        });
    }

    /** Carries on the interrupted recording, or finishes it if the time limit has passed meanwhile. */
    resumeInterrupted(): Promise<void> {
        return this.turns.runExclusive(async () => {
            if (!this.interrupted) return;
            const fromMs = this.resumeTime(this.interrupted);
            if (fromMs < LIMITS.sessionMs) this.launch(this.interrupted, fromMs);
            else await this.completeInterrupted();
        });
    }

    pause(): void {
        this.run?.recording.setPaused(true);
    }

    resume(): void {
        this.run?.recording.setPaused(false);
    }

    correct(eventId: string, status: EventStatus): void {
        this.run?.recording.correct(eventId, status);
    }

    changePlayer(playerId: string, playerName: string): Promise<void> {
        return this.turns.runExclusive(async () => {
            if (!this.run) return;
            const { recording } = this.run;
            await this.options.store.changePlayer(recording.details.id, playerId, playerName);
            recording.details = { ...recording.details, playerId, playerName };
            this.publish();
        });
    }

    /** Stops the clock and closes any open event, which settles the count. `keep` or `discard` must follow. */
    stop(): void {
        this.run?.recording.stop();
    }

    /** Ends the running or the interrupted recording and queues its upload. After a failure it can be called again. */
    keep(): Promise<void> {
        return this.turns.runExclusive(() => (this.run ? this.complete(this.run) : this.completeInterrupted()));
    }

    discard(): Promise<void> {
        return this.turns.runExclusive(async () => {
            if (this.run) await this.run.discard();
            else if (this.interrupted) await this.options.store.discard(this.interrupted.details.id);
            else return;
            this.close(null);
        });
    }

    /** Tries again after a failed write. */
    async save(): Promise<void> {
        await this.run?.save();
    }

    setInBackground(inBackground: boolean): void {
        this.run?.setInBackground(inBackground);
    }

    private launch(stored: InterruptedRecording, fromMs: number): void {
        this.traces.clear();
        this.run = new RecordingRun(stored, fromMs, this.options, {
            traces: this.traces,
            onChange: () => this.publish(),
            onCue: (cue) => this.cues.emit(cue),
            onTimeLimit: () => {
                this.cues.emit({ kind: 'timeLimit' });
                // A failure shows as `saveFailed`, and the user can try again.
                this.keep().catch(() => {});
            },
        });
        this.interrupted = this.keptId = null;
        void this.run.save();
        this.publish();
    }

    private async complete(run: RecordingRun): Promise<void> {
        await run.complete();
        this.close(run.recording.details.id);
    }

    private async completeInterrupted(): Promise<void> {
        if (!this.interrupted) return;
        const { details, progress } = this.interrupted;
        await this.options.store.complete(details.id, progress.lastSampleMs);
        this.close(details.id);
    }

    private close(keptId: string | null): void {
        this.run = this.interrupted = null;
        this.keptId = keptId;
        this.publish();
    }

    /** The time that the app was dead is a gap in the session. A calendar that was put back cannot rewind it. */
    private resumeTime({ details, progress }: InterruptedRecording): number {
        const sinceStartMs = this.options.clock.now() - Date.parse(details.startedAt);
        return Math.max(sinceStartMs, progress.lastSampleMs + 1, progress.activeMs);
    }

    private publish(): void {
        const { run, interrupted, keptId } = this;
        this.state.set({
            live: run && run.view(),
            interrupted: interrupted && {
                details: interrupted.details,
                eventCount: sessionTotals(interrupted.events).eventCount,
                activeMs: interrupted.progress.activeMs,
                canResume: this.resumeTime(interrupted) < LIMITS.sessionMs,
            },
            keptId,
        });
    }
}
