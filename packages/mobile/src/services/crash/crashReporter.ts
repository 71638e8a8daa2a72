export interface CrashBackend {
    recordError(error: Error): void;
    setUserId(userId: string): Promise<unknown>;
}

const WORD = /^\w{1,40}$/;
const STACK_FRAME = /^\s+at .*(:\d+:\d+|\(native\))\)?$/;

/** Messages quote emails, tokens and Bluetooth ids, so a report holds only the error's kind, code and stack frames. */
export function scrubbed(area: string, error: unknown): Error {
    if (!(error instanceof Error)) return new Error(`${area}: ${typeof error} thrown`);
    const { code, errorCode } = error as { code?: unknown; errorCode?: unknown };
    const kind = [error.name, String(errorCode ?? code ?? '')].filter((word) => WORD.test(word));
    const report = new Error(`${area}: ${kind.join(' ')}`);
    const lines = (error.stack ?? '').replace(error.message, '').split('\n');
    report.stack = [`Error: ${report.message}`, ...lines.filter((line) => STACK_FRAME.test(line))].join('\n');
    return report;
}

/** Reports errors with the user's id and nothing else about them. Without a backend it does nothing. */
export class CrashReporter {
    constructor(private readonly backend: CrashBackend | null) {}

    /** `area` is a fixed word for where it happened, such as "sync". */
    record(area: string, error: unknown): void {
        this.backend?.recordError(scrubbed(area, error));
    }

    identify(userId: string | null): void {
        this.backend?.setUserId(userId ?? '').catch((error: unknown) => this.record('crash', error));
    }
}
