import type { MotionEvent } from '@cricket/shared/contract';
import { chunksAround, type ReplayFrame, replayOf } from '@cricket/shared/motion';
import { decodeChunk, type Sample } from '@cricket/shared/sensor';
import { findSamples, keepChunks } from '../../db/swingSamples';
import { ApiError } from '../api/apiError';
import { isRefusal, type SyncScope } from './syncScope';

export type ReplayedSwing = Pick<MotionEvent, 'sensorId' | 'peakAtMs' | 'mount' | 'clipped' | 'technique'>;

/** `unreachable`: the samples are not on the phone, and the server did not answer. `missing`: it has none either. */
export type SwingReplay = { frames: ReplayFrame[]; lack?: undefined } | { frames?: undefined; lack: 'unreachable' | 'missing' };

/** Fetches only the one or two chunks around the swing that the phone lacks, and keeps them. */
export async function loadReplay(scope: SyncScope, id: string, swing: ReplayedSwing, online: boolean): Promise<SwingReplay> {
    const { ownerId, read, write, api } = scope;
    const { sensorId } = swing;
    let unreachable = !online;

    const samplesOf = async (seq: number): Promise<Sample[]> => {
        const held = await read((sql) => findSamples(sql, ownerId, { id, sensorId, seq }));
        if (held.length || !online) return held;
        try {
            const gzipped = await api.sessions.getChunk({ id, sensorId, seq });
            const samples = decodeChunk(gzipped);
            // The replay does not wait for this, and with storage full it is only fetched again next time.
            write([], (sql) => keepChunks(sql, ownerId, id, [{ sensorId, seq, gzipped }])).catch(() => undefined);
            return samples;
        } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            unreachable ||= !isRefusal(error);
            return [];
        }
    };

    const frames = replayOf((await Promise.all(chunksAround(swing).map(samplesOf))).flat(), swing);
    return frames ? { frames } : { lack: unreachable ? 'unreachable' : 'missing' };
}
