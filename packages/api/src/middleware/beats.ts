import type { Response } from 'express';

const beating = new Map<Response, { everySec: number; secLeft: number }>();
let ticker: NodeJS.Timeout | undefined;

function tick(): void {
    for (const [res, beat] of beating) {
        if (--beat.secLeft > 0) continue;
        beat.secLeft = beat.everySec;
        // The header stops nginx from holding the bytes back.
        if (!res.headersSent) res.type('json').set('X-Accel-Buffering', 'no');
        res.write('\n');
    }
}

/**
 * Sends a newline this often, which may come before JSON, until the returned function is called. The first begins the reply
 * with status 200. All share one timer, since waking the process costs more than a write.
 */
export function startBeats(res: Response, everySec: number): () => void {
    ticker ??= setInterval(tick, 1000);
    beating.set(res, { everySec, secLeft: everySec });
    return () => {
        beating.delete(res);
        if (beating.size > 0) return;
        clearInterval(ticker);
        ticker = undefined;
    };
}
