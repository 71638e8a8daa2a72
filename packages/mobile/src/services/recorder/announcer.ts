import type { Units } from '@cricket/shared/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { ObservableValue } from '../observable';
import { voice } from '../voice';
import { cueWords } from './cueWords';
import type { Cue } from './types';

const MUTED_KEY = 'live.muted';

/** A phone with no voice, no vibrator or no room for a preference must still record. */
async function attempt(action: () => unknown): Promise<void> {
    try {
        await action();
    } catch {
        // Everything that is announced is also on the screen.
    }
}

/** Turns the recorder's cues into speech and haptic ticks. */
export class Announcer {
    readonly muted = new ObservableValue(false);
    units: Units = 'kmh';

    restore(): Promise<void> {
        return attempt(async () => this.muted.set((await AsyncStorage.getItem(MUTED_KEY)) === 'true'));
    }

    setMuted(muted: boolean): void {
        this.muted.set(muted);
        if (muted) void attempt(() => voice.stop());
        void attempt(() => AsyncStorage.setItem(MUTED_KEY, String(muted)));
    }

    announce(cue: Cue): void {
        if (cue.kind === 'counted') void attempt(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));
        const words = cueWords(cue, this.units);
        if (words && !this.muted.get()) void attempt(() => voice.speak(words));
    }
}
