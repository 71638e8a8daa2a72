import { LIMITS } from '@cricket/shared/contract';
import compression from 'compression';
import { json, raw, type Request, type RequestHandler } from 'express';

const STALLED_MS = 20_000;
const MOST_HELD_BYTES = 48e6;

/** The bytes held for each body that is still arriving, from the one that has been silent longest. */
const arriving = new Map<Request, number>();
let heldBytes = 0;

function release(req: Request): number {
    const bytes = arriving.get(req) ?? 0;
    arriving.delete(req);
    heldBytes -= bytes;
    return bytes;
}

function drop(req: Request): void {
    release(req);
    req.destroy();
}

/** Closes a request whose body has stalled, and sooner when such bodies hold too much memory. Its sender tries again. */
const watched =
    (parse: RequestHandler): RequestHandler =>
    (req, res, next) => {
        const stalled = setTimeout(() => drop(req), STALLED_MS);
        const take = ({ length }: Buffer) => {
            stalled.refresh();
            const bytes = release(req) + length;
            arriving.set(req, bytes);
            heldBytes += bytes;
            for (const oldest of arriving.keys()) {
                if (heldBytes <= MOST_HELD_BYTES) break;
                drop(oldest);
            }
        };
        parse(req.on('data', take), res, (error?: unknown) => {
            clearTimeout(stalled);
            release(req.off('data', take));
            next(error);
        });
    };

export const smallBody = watched(json({ limit: '16kb', inflate: false }));
export const cursorsBody = watched(json({ limit: '64kb', inflate: false }));
// With `verify` the parser keeps the bytes as they come. As text, those of dropped requests would pile up in the heap.
export const sessionBody = watched(json({ limit: LIMITS.sessionBytes, inflate: false, verify: () => undefined }));
export const chunkBody = watched(raw({ type: 'application/gzip', limit: LIMITS.chunkBytes, inflate: false }));
export const bundleBody = watched(raw({ type: 'application/octet-stream', limit: LIMITS.bundleBytes, inflate: false }));

// Each piece of output is a trip to another thread and back.
const chunkSize = 64 * 1024;

/** For replies that can be long. */
export const compressed = compression({ chunkSize, brotli: { chunkSize } });
