import * as Speech from 'expo-speech';

export interface Voice {
    /** Speaks after whatever is waiting. */
    speak(words: string): Promise<void>;
    stop(): Promise<void>;
}

/** The app's own audio session would obey an iPhone's silent switch. The system's one does not, and lowers any music. */
const OPTIONS: Speech.SpeechOptions = { language: 'en', useApplicationAudioSession: false };
const STUCK_AFTER_MS = 15_000;

let waiting = 0;
let movedAt = 0;

function onEnd(): void {
    waiting = Math.max(0, waiting - 1);
    movedAt = Date.now();
}

export const voice: Voice = {
    async speak(words) {
        // A call can leave the queue stuck, and its old speeds would mislead if they were read out later.
        const cleared = waiting > 0 && Date.now() - movedAt > STUCK_AFTER_MS && voice.stop();
        if (waiting++ === 0) movedAt = Date.now();
        Speech.speak(words, { ...OPTIONS, onDone: onEnd, onError: onEnd });
        await cleared;
    },
    stop() {
        waiting = 0;
        return Speech.stop();
    },
};
