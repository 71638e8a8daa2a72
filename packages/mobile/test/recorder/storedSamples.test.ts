import { encodeChunk, type Sample } from '@cricket/shared/sensor';
import BetterSqlite from 'better-sqlite3';
import fc from 'fast-check';
import { Database } from '../../src/db/database';
import { readChunk } from '../../src/db/outbox';
import { appendSamples, toRaw } from '../../src/db/recordingSamples';
import { asSql } from '../sync/sqlite';

const ADDRESS = { id: 'session', sensorId: 'bat', seq: 0 };
const ADD_RECORDING = "INSERT INTO recordings (id, owner_id, details, progress) VALUES ('session', 'owner', '{}', '{}')";

const sampleOf = (value: number, t: number): Sample => ({ t, ax: value, ay: ~value, az: 0, gx: -1, gy: value, gz: 0 });
const append = (database: Database, ...runs: Sample[][]) =>
    database.write([], (sql) =>
        appendSamples(
            sql,
            ADDRESS.id,
            runs.map((samples) => ({ ...ADDRESS, raw: toRaw(samples) }))
        )
    );
const upload = (database: Database) => database.read((sql) => readChunk(sql, 'owner', ADDRESS));

test('samples appended in any pieces are uploaded as one chunk, whatever their bytes', () => {
    const readings = fc.array(fc.integer({ min: -32768, max: 32767 }), { minLength: 1 });
    return fc.assert(
        fc.asyncProperty(fc.array(readings, { minLength: 1, maxLength: 150, size: 'max' }), async (pieces) => {
            const database = new Database(async () => asSql(new BetterSqlite(':memory:')));
            await database.write([], (sql) => sql.execAsync(ADD_RECORDING));
            let t = 0;
            const runs = pieces.map((piece) => piece.map((value) => sampleOf(value, t++)));
            await append(database, runs[0]);
            await append(database, ...runs.slice(1));
            expect(await upload(database)).toEqual(encodeChunk(runs.flat()));
        }),
        { seed: 1, numRuns: 30 }
    );
});
