/** Two hours at 400 Hz is 2.9 million rows, and 2 GB in the widest format. */
export const RECORDING_LIMITS = {
    /** For each file, and for all that a zip unpacks to. */
    bytes: 3e9,
    /** For each file. */
    rows: 4_000_000,
    rowCharacters: 1024 * 1024,
    files: 1000,
    hours: 24,
    leastRateHz: 45,
    mostRateHz: 5000,
} as const;

/** A file that cannot be used. The message gives the cause and what to change, and starts in lower case. */
export class RecordingError extends Error {
    override readonly name = 'RecordingError';
}

export const tooLarge = (what: string) =>
    new RecordingError(`${what} is over the limit of ${RECORDING_LIMITS.bytes / 1e9} GB. Export a shorter recording`);

const MOST_QUOTED = 60;

/** A file's own text, short and plain enough for a message. */
export function excerpt(text: string): string {
    const plain = text.trim().slice(0, MOST_QUOTED).replace(/\p{C}/gu, ' ');
    return text.trim().length > MOST_QUOTED ? `${plain}…` : plain;
}
