import { LIMITS, type MotionEvent, type SessionUpload } from '@cricket/shared/contract';
import type { Database, Sql } from './database';
import { appendSamples, readSamples } from './recordingSamples';
import type {
    ChunkEnd,
    RecordingChanges,
    RecordingDetails,
    RecordingProgress,
    RecordingStore,
    StoredRecording,
} from './recordingTypes';
import { addRecorded } from './sessionWrites';

type RecordingRows = Omit<StoredRecording, 'lastChunks'>;

async function readRecording(sql: Sql, id: string): Promise<RecordingRows | null> {
    const row = await sql.getFirstAsync<{ details: string; progress: string }>(
        'SELECT details, progress FROM recordings WHERE id = ?',
        [id]
    );
    if (!row) return null;
    const events = await sql.getAllAsync<{ body: string }>('SELECT body FROM recording_events WHERE session_id = ?', [id]);
    return {
        details: JSON.parse(row.details),
        progress: JSON.parse(row.progress),
        events: events.map((event): MotionEvent => JSON.parse(event.body)).sort((a, b) => a.index - b.index),
    };
}

async function readChunkEnds(sql: Sql, { id, ownerId }: RecordingDetails): Promise<ChunkEnd[]> {
    const addresses = await sql.getAllAsync<Pick<ChunkEnd, 'sensorId' | 'seq'>>(
        'SELECT sensor_id AS sensorId, max(seq) AS seq FROM chunks WHERE owner_id = ? AND session_id = ? GROUP BY sensor_id',
        [ownerId, id]
    );
    const ends: ChunkEnd[] = [];
    for (const address of addresses) {
        const samples = await readSamples(sql, ownerId, { id, ...address });
        ends.push({ ...address, count: samples.length, lastMs: samples[samples.length - 1].t });
    }
    return ends;
}

function toUpload({ details, progress, events }: RecordingRows, endedAtMs: number): SessionUpload {
    const { ownerId, playerName, net, ...fields } = details;
    const lengthMs = Math.min(endedAtMs, LIMITS.sessionMs);
    return {
        ...fields,
        endedAt: new Date(Date.parse(details.startedAt) + lengthMs).toISOString(),
        durationSec: Math.round(Math.min(progress.activeMs, LIMITS.sessionMs) / 1000),
        sensorMounts: progress.sensors.map((sensor) => sensor.mount),
        signalLoss: progress.sensors
            .map(({ sensorId, mount, lostSec }) => ({ sensorId, mount, lostSec: Math.round(lostSec) }))
            .filter((loss) => loss.lostSec > 0),
        missedDeliveries: progress.addedBalls ?? 0,
        events,
    };
}

export class SqliteRecordingStore implements RecordingStore {
    constructor(private readonly database: Database) {}

    begin(details: RecordingDetails, progress: RecordingProgress): Promise<void> {
        return this.database.write([], async (sql) => {
            await sql.runAsync('INSERT INTO recordings (id, owner_id, details, progress) VALUES (?, ?, ?, ?)', [
                details.id,
                details.ownerId,
                JSON.stringify(details),
                JSON.stringify(progress),
            ]);
        });
    }

    save(sessionId: string, { progress, events, chunks }: RecordingChanges): Promise<void> {
        return this.database.write([], async (sql) => {
            const { changes } = await sql.runAsync('UPDATE recordings SET progress = ? WHERE id = ?', [
                JSON.stringify(progress),
                sessionId,
            ]);
            if (!changes) throw new Error('This recording is no longer on the phone.');
            for (const event of events) {
                await sql.runAsync('INSERT OR REPLACE INTO recording_events (session_id, id, body) VALUES (?, ?, ?)', [
                    sessionId,
                    event.id,
                    JSON.stringify(event),
                ]);
            }
            await appendSamples(sql, sessionId, chunks);
        });
    }

    changePlayer(sessionId: string, playerId: string, playerName: string): Promise<void> {
        return this.database.write([], async (sql) => {
            await sql.runAsync(
                "UPDATE recordings SET details = json_set(details, '$.playerId', ?, '$.playerName', ?) WHERE id = ?",
                [playerId, playerName, sessionId]
            );
        });
    }

    complete(sessionId: string, endedAtMs: number): Promise<void> {
        return this.database.write(['sessions', 'queue'], async (sql) => {
            const recording = await readRecording(sql, sessionId);
            if (!recording) throw new Error('This recording is no longer on the phone.');
            await addRecorded(sql, recording.details.ownerId, toUpload(recording, endedAtMs), recording.details.playerName);
            await sql.runAsync('DELETE FROM recordings WHERE id = ?', [sessionId]);
            await sql.runAsync(
                `UPDATE recordings SET details = json_insert(details, '$.net.keptIds[#]', ?)
                 WHERE owner_id = ? AND json_type(details, '$.net') = 'object'`,
                [sessionId, recording.details.ownerId]
            );
        });
    }

    discard(sessionId: string): Promise<void> {
        return this.database.write([], async (sql) => {
            await sql.runAsync(
                'DELETE FROM chunks WHERE (owner_id, session_id) IN (SELECT owner_id, id FROM recordings WHERE id = ?)',
                [sessionId]
            );
            await sql.runAsync('DELETE FROM recordings WHERE id = ?', [sessionId]);
        });
    }

    findInterrupted(ownerId: string): Promise<StoredRecording[]> {
        return this.database.read(async (sql) => {
            const rows = await sql.getAllAsync<{ id: string }>('SELECT id FROM recordings WHERE owner_id = ? ORDER BY rowid', [
                ownerId,
            ]);
            const found: StoredRecording[] = [];
            for (const { id } of rows) {
                const recording = await readRecording(sql, id);
                if (recording) found.push({ ...recording, lastChunks: await readChunkEnds(sql, recording.details) });
            }
            return found;
        });
    }
}
