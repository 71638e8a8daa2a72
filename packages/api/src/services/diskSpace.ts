import { statfs } from 'node:fs/promises';
import type { Config } from '../config/settings';
import { TryLaterError } from '../errors';

/** `low` puts off samples. `full` puts off sessions, notes and backups too, so that deletes always have room. */
export type DiskState = 'ok' | 'low' | 'full';

const FULL_SHARE = 0.25;
const DEFAULT_RESERVE_BYTES = 1e9;
/** On a small disk, the default reserve would be most of it. */
const DEFAULT_RESERVE_SHARE = 0.4;
const RETRY_SEC = 60;

/** As it would be with `moreBytes` written. */
export async function diskSpaceAt(
    dir: string,
    { reserveBytes }: Config,
    moreBytes = 0
): Promise<{ state: DiskState; freeBytes: number; reserve: number }> {
    const { bavail, blocks, bsize } = await statfs(dir);
    const freeBytes = bavail * bsize - moreBytes;
    const reserve = reserveBytes ?? Math.min(DEFAULT_RESERVE_BYTES, DEFAULT_RESERVE_SHARE * blocks * bsize);
    return { state: freeBytes >= reserve ? 'ok' : freeBytes >= FULL_SHARE * reserve ? 'low' : 'full', freeBytes, reserve };
}

export const diskStateOf = async (config: Config): Promise<DiskState> =>
    config.database.kind === 'memory' && config.reserveBytes === null ? 'ok' : (await diskSpaceAt(config.dataDir, config)).state;

export const diskFull = () =>
    new TryLaterError(
        'disk_full',
        "The server's disk is nearly full. Your phone keeps what is waiting. Tell whoever runs the server.",
        RETRY_SEC
    );

export async function requireDiskFor(what: 'samples' | 'records', config: Config): Promise<void> {
    const state = await diskStateOf(config);
    if (state === 'full' || (state === 'low' && what === 'samples')) throw diskFull();
}
