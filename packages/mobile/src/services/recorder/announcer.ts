import type { Units } from '@cricket/shared/contract';
import type { BallsLeft } from '@cricket/shared/training';
import * as Haptics from 'expo-haptics';
import { RememberedSwitch } from '../rememberedSwitch';
import { voice } from '../voice';
import { announcement, isAboutThePhone } from './cueWords';
import type { Recording } from './recording';
import type { Cue } from './types';

/** A phone with no voice or no vibrator must still record. */
async function attempt(action: () => unknown): Promise<void> {
    try {
        await action();
    } catch {
        // Everything that is announced is also on the screen.
    }
}

/** Turns the recorder's cues into speech and haptic ticks. */
export class Announcer {
    readonly muted = new RememberedSwitch('live.muted');
    units: Units = 'kmh';

    private readonly leftBefore = new WeakMap<Recording, BallsLeft | null>();
    private lastWords: string | null = null;

    setMuted(muted: boolean): void {
        this.muted.choose(muted);
        if (muted) void attempt(() => voice.stop());
    }

    /** What a bowler had left today when the session began. */
    setLeft(recording: Recording, left: BallsLeft | null): void {
        this.leftBefore.set(recording, left);
    }

    announce({ recording, ...cue }: Cue & { recording: Recording }): void {
        if (cue.kind === 'counted') void attempt(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));
        const words = announcement(cue, recording.state.get(), this.units, this.leftBefore.get(recording) ?? null);
        // In a net every recording reports the phone's own trouble.
        const repeated = recording.details.net && isAboutThePhone(cue) && words === this.lastWords;
        if (!words || repeated) return;
        this.lastWords = words;
        if (!this.muted.get()) void attempt(() => voice.speak(words));
    }
}
