import { LIMITS } from '@cricket/shared/contract';
import compression from 'compression';
import { json, raw } from 'express';

export const smallBody = json({ limit: '16kb' });
export const cursorsBody = json({ limit: '64kb' });
export const sessionBody = json({ limit: LIMITS.sessionBytes });
export const chunkBody = raw({ type: 'application/gzip', limit: LIMITS.chunkBytes, inflate: false });
export const bundleBody = raw({ type: 'application/octet-stream', limit: LIMITS.bundleBytes, inflate: false });

// Each piece of output is a trip to another thread and back.
const chunkSize = 64 * 1024;

/** For replies that can be long. */
export const compressed = compression({ chunkSize, brotli: { chunkSize } });
