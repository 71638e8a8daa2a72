import type { Progress, Recording, RecordingFile } from '@cricket/shared/recordings';
import { Refusal } from '../failure';

export const asSentence = (clause: string): string => `${clause[0].toUpperCase()}${clause.slice(1)}.`;

/** The reader is loaded on first use, which keeps it out of a browser's first visit. */
export async function readFiles(files: RecordingFile[], onProgress?: Progress): Promise<Recording> {
    const { readRecording, RecordingError } = await import('@cricket/shared/recordings');
    return readRecording(files, onProgress).catch((error: unknown) => {
        throw error instanceof RecordingError ? new Refusal(asSentence(error.message)) : error;
    });
}
