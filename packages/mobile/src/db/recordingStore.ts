import { LIMITS, type MotionEvent, type SessionUpload } from '@cricket/shared/contract';
import { type Database, isStorageFull, type Sql, type Topic } from './database';
import { addNotice } from './notices';
import { appendSamples, dropOldestSamples, readSamples } from './recordingSamples';
import type {
    RecordingChanges,
    RecordingDetails,
    RecordingFiles,
    RecordingNote,
    RecordingProgress,
    RecordingStore,
    StoredRecording,
} from './recordingTypes';
import { addRecorded } from './sessionWrites';

const FIRST_CHUNKS_DROPPED = 4;

type RecordingRows = Omit<StoredRecording, 'lastSamples'>;

const anyIsRunning = async (sql: Sql) => (await sql.getFirstAsync('SELECT 1 FROM recordings', [])) !== null;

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

async function readLastSamples(sql: Sql, { id, ownerId }: RecordingDetails): Promise<StoredRecording['lastSamples']> {
    const ends = await sql.getAllAsync<{ sensorId: string; seq: number }>(
        'SELECT sensor_id AS sensorId, max(seq) AS seq FROM chunks WHERE owner_id = ? AND session_id = ? GROUP BY sensor_id',
        [ownerId, id]
    );
    const lastSamples: StoredRecording['lastSamples'] = {};
    for (const { sensorId, seq } of ends) {
        const read = (chunk: number) => readSamples(sql, ownerId, { id, sensorId, seq: chunk });
        lastSamples[sensorId] = [...(await read(seq - 1)), ...(await read(seq))];
    }
    return lastSamples;
}

/** The notes only back the database up, so a recording goes on without them. Gives null after a failure. */
function unlessItFails<T>(action: () => T): T | null {
    try {
        return action();
    } catch {
        return null;
    }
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
    /** The storage has been full since the running recordings began, so no more samples are stored. */
    private full = false;

    constructor(
        private readonly database: Database,
        private readonly files?: RecordingFiles
    ) {}

    async begin(details: RecordingDetails, progress: RecordingProgress): Promise<void> {
        // A phone that has no room for the reserve has none for samples.
        if (!(await this.database.read(anyIsRunning))) {
            this.full = false;
            await this.files?.holdReserve().catch(() => (this.full = true));
        }
        await this.writeMakingRoom(['queue'], async (sql) => {
            await sql.runAsync('INSERT INTO recordings (id, owner_id, details, progress) VALUES (?, ?, ?, ?)', [
                details.id,
                details.ownerId,
                JSON.stringify(details),
                JSON.stringify(progress),
            ]);
        });
    }

    async save(sessionId: string, { progress, events, chunks }: RecordingChanges): Promise<{ samplesGivenUp: boolean }> {
        await this.writeMakingRoom([], async (sql) => {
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
            if (!this.full) await appendSamples(sql, sessionId, chunks);
        });
        return { samplesGivenUp: this.full };
    }

    note(sessionId: string, unsaved: RecordingNote): boolean {
        const { files } = this;
        return files !== undefined && unlessItFails(() => files.writeNote(sessionId, JSON.stringify(unsaved))) !== null;
    }

    dropNote(sessionId: string): void {
        unlessItFails(() => this.files?.removeNote(sessionId));
    }

    changePlayer(sessionId: string, playerId: string, playerName: string): Promise<void> {
        return this.writeMakingRoom([], async (sql) => {
            await sql.runAsync(
                "UPDATE recordings SET details = json_set(details, '$.playerId', ?, '$.playerName', ?) WHERE id = ?",
                [playerId, playerName, sessionId]
            );
        });
    }

    async complete(sessionId: string, endedAtMs: number): Promise<void> {
        await this.writeMakingRoom(['sessions', 'queue'], async (sql) => {
            const recording = await readRecording(sql, sessionId);
            if (!recording) throw new Error('This recording is no longer on the phone.');
            await addRecorded(sql, recording.details.ownerId, toUpload(recording, endedAtMs), recording.details.playerName);
            await sql.runAsync('DELETE FROM recordings WHERE id = ?', [sessionId]);
            await sql.runAsync(
                `UPDATE recordings SET details = json_insert(details, '$.net.keptIds[#]', ?)
                 WHERE owner_id = ? AND json_type(details, '$.net') = 'object'`,
                [sessionId, recording.details.ownerId]
            );
            if ((recording.progress.samplesGivenUp || this.full) && recording.progress.sensors.length > 0) {
                const { ownerId, playerName } = recording.details;
                const message = `The phone was full, so some raw motion of ${playerName}’s session was not kept. Its counts and speeds are whole.`;
                await addNotice(sql, ownerId, message);
            }
        });
        await this.tidyUp(sessionId);
    }

    async discard(sessionId: string): Promise<void> {
        await this.writeMakingRoom([], async (sql) => {
            await sql.runAsync(
                'DELETE FROM chunks WHERE (owner_id, session_id) IN (SELECT owner_id, id FROM recordings WHERE id = ?)',
                [sessionId]
            );
            await sql.runAsync('DELETE FROM recordings WHERE id = ?', [sessionId]);
        });
        await this.tidyUp(sessionId);
    }

    async findInterrupted(ownerId: string): Promise<StoredRecording[]> {
        const rows = await this.database.read((sql) =>
            sql.getAllAsync<{ id: string }>('SELECT id FROM recordings WHERE owner_id = ? ORDER BY rowid', [ownerId])
        );
        const found: StoredRecording[] = [];
        for (const { id } of rows) {
            await this.takeInNote(id);
            await this.database.read(async (sql) => {
                const recording = await readRecording(sql, id);
                if (recording) found.push({ ...recording, lastSamples: await readLastSamples(sql, recording.details) });
            });
        }
        return found;
    }

    private async takeInNote(sessionId: string): Promise<void> {
        // A note that a kill cut short held nothing that had been shown.
        const note = unlessItFails((): RecordingNote | null => JSON.parse(this.files?.readNote(sessionId) ?? 'null'));
        if (note) await this.save(sessionId, { ...note, chunks: [] });
        this.dropNote(sessionId);
    }

    /** While the storage is full, tries again: first with the reserve, then with more and more stored samples deleted. */
    private async writeMakingRoom(topics: readonly Topic[], work: (sql: Sql) => Promise<void>): Promise<void> {
        for (let chunks = 0; ; chunks = 2 * chunks || FIRST_CHUNKS_DROPPED) {
            try {
                return await this.database.write(topics, work);
            } catch (error) {
                if (!isStorageFull(error)) throw error;
                this.full = true;
                if (chunks === 0) await this.releaseReserve();
                else if (!(await this.database.write([], (sql) => dropOldestSamples(sql, chunks)))) throw error;
            }
        }
    }

    private async releaseReserve(): Promise<void> {
        // It may have been released already.
        await this.files?.releaseReserve().catch(() => {});
    }

    private async tidyUp(sessionId: string): Promise<void> {
        this.dropNote(sessionId);
        if (!(await this.database.read(anyIsRunning))) await this.releaseReserve();
    }
}
