/** Two hours at 400 Hz is 2.9 million rows, and 2 GB in the widest format. */
export const RECORDING_LIMITS = {
    /** For the files of motion together, unzipped. */
    bytes: 3e9,
    /** For each file. */
    rows: 4_000_000,
    rowCharacters: 1024 * 1024,
    /** A spreadsheet's full width. */
    columns: 16_384,
    files: 1000,
    hours: 24,
    leastRateHz: 45,
    mostRateHz: 5000,
} as const;

/** A file that cannot be used. The message gives the cause and what to change, and starts in lower case. */
export class RecordingError extends Error {
    override readonly name = 'RecordingError';
}

const MOST_QUOTED = 60;

/** A file's own text, short and plain enough for a message. */
export function excerpt(text: string): string {
    const plain = text.trim().slice(0, MOST_QUOTED).replace(/\p{C}/gu, ' ');
    return text.trim().length > MOST_QUOTED ? `${plain}…` : plain;
}
