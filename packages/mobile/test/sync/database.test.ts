import { describe, expect, test } from '@jest/globals';
import BetterSqlite from 'better-sqlite3';
import { Database, type Sql } from '../../src/db/database';
import { MIGRATIONS } from '../../src/db/migrations';
import { countQueue, sendableChunks, takeBatch } from '../../src/db/outbox';
import { SqliteRecordingStore } from '../../src/db/recordingStore';
import { dropAccount, dropUnlinked } from '../../src/db/removal';
import { listSessions } from '../../src/db/sessionReads';
import { HELD } from '../../src/db/takeOver';
import { chunk } from './chunks';
import { detailsFor, progress, shot } from './recordings';
import { asSql } from './sqlite';

function launch(file = new BetterSqlite(':memory:')) {
    const database = new Database(async () => asSql(file));
    return { file, database, store: new SqliteRecordingStore(database) };
}

describe('the database', () => {
    test('rolls back a failed write without touching one that overlaps it', async () => {
        const { database, file } = launch();
        const insert = (sql: Sql, id: string) => sql.runAsync("INSERT INTO deleted_sessions VALUES ('a', ?)", [id]);
        const failing = database.write([], async (sql) => {
            await insert(sql, 'lost');
            throw new Error('disk full');
        });
        const overlapping = database.write([], (sql) => insert(sql, 'kept'));
        await expect(failing).rejects.toThrow('disk full');
        await overlapping;
        expect(file.prepare('SELECT id FROM deleted_sessions').pluck().all()).toEqual(['kept']);
    });

    test('runs reads together and a write alone, and lets only a screen’s read pass a waiting write', async () => {
        const { database } = launch();
        const steps: string[] = [];
        const work = (name: string) => async () => {
            steps.push(`${name} starts`);
            await new Promise(setImmediate);
            steps.push(`${name} ends`);
        };
        await Promise.all([
            database.read(work('a')),
            database.read(work('b')),
            database.write([], work('write')),
            database.read(work('later')),
            database.readFirst(work('screen')),
        ]);
        expect(steps.join(', ')).toBe(
            'a starts, b starts, screen starts, a ends, b ends, screen ends, write starts, write ends, later starts, later ends'
        );
    });

    test('refuses a file from a newer version', async () => {
        const file = new BetterSqlite(':memory:');
        file.pragma('user_version = 999');
        await expect(launch(file).database.ready).rejects.toThrow('newer version');
    });

    test('answers lists and the queue without scanning or sorting the history', async () => {
        const { database, file } = launch();
        await database.ready;
        const steps: string[] = [];
        const explain = async (source: string, params: unknown[]) => {
            const plan = file.prepare(`EXPLAIN QUERY PLAN ${source}`).all(...params) as { detail: string }[];
            steps.push(...plan.map((step) => step.detail));
            return [];
        };
        const sql: Sql = { ...asSql(file), getAllAsync: explain, getFirstAsync: (...query) => explain(...query).then(() => null) };
        for (const filter of [{}, { playerId: 'p', type: 'bowling' as const, fromDay: '2027-01-01' }, { recordedByMe: true }]) {
            await listSessions(sql, 'a', { ...filter, limit: 50 });
        }
        expect(steps.filter((step) => /SCAN|TEMP B-TREE/.test(step))).toEqual([]);

        steps.length = 0;
        await Promise.all([countQueue(sql, 'a'), takeBatch(sql, 'a', [], 60), sendableChunks(sql, 'a', [], 60)]);
        const onSessions = steps.filter((step) => /^(SEARCH|SCAN) s /.test(step));
        expect(onSessions).toHaveLength(3);
        for (const step of onSessions) expect(step).toContain('owner_id=? AND id=?');

        steps.length = 0;
        await dropUnlinked(sql, 'a');
        const overWholeAccount = /^(SEARCH|SCAN) (s|sessions) (?!.*(sessions_unconfirmed|player_id[=>]))/;
        expect(steps.filter((step) => overWholeAccount.test(step))).toEqual([]);
    });
});

describe('a recording', () => {
    test('outlives the process, and only its owner finds it', async () => {
        const { store, file } = launch();
        const details = detailsFor('a');
        const event = shot(0);
        await store.begin(details, progress);
        await store.save(details.id, {
            progress,
            events: [event],
            chunks: [chunk('bat', 0), chunk('bat', 1, 5), chunk('wrist', 0)],
        });
        await store.save(details.id, { progress, events: [{ ...event, peakSpeedKmh: 70 }], chunks: [chunk('wrist', 1, 9)] });
        await store.changePlayer(details.id, 'p', 'Sample Bowler');

        const relaunched = launch(file);
        const endingAt = (t: number) => expect.arrayContaining([expect.objectContaining({ t: 0 }), expect.objectContaining({ t })]);
        expect(await relaunched.store.findInterrupted('b')).toEqual([]);
        expect((await relaunched.store.findInterrupted('a'))[0]).toEqual({
            details: { ...details, playerId: 'p', playerName: 'Sample Bowler' },
            progress,
            events: [{ ...event, peakSpeedKmh: 70 }],
            lastSamples: { bat: endingAt(10_040), wrist: endingAt(10_080) },
        });
        expect(await relaunched.database.read((sql) => countQueue(sql, 'a'))).toEqual({
            pending: 0,
            failed: 0,
            profilesPending: 0,
        });
    });

    test('ends as a local session with totals, on the day where the player was', async () => {
        const { store, database } = launch();
        const details = detailsFor('a', { startedAt: '2027-01-03T19:00:00.000Z', utcOffsetMin: 330 });
        await store.begin(details, progress);
        await store.save(details.id, {
            progress,
            events: [shot(0, 40), shot(1, 60), { ...shot(2, 90), status: 'setAside' }],
            chunks: [],
        });
        await store.complete(details.id, 30_000);

        const on = (day: string) => database.read((sql) => listSessions(sql, 'a', { fromDay: day, toDay: day, limit: 9 }));
        expect(await on('2027-01-03')).toEqual([]);
        expect(await on('2027-01-04')).toMatchObject([
            {
                syncState: 'local',
                endedAt: '2027-01-03T19:00:30.000Z',
                durationSec: 20,
                eventCount: 2,
                avgPeakSpeedKmh: 50,
                bestPeakSpeedKmh: 60,
                signalLoss: [{ sensorId: 'wrist', mount: 'wrist', lostSec: 4 }],
            },
        ]);
        expect(await store.findInterrupted('a')).toEqual([]);
    });

    test.each(['discarded', 'wiped with its account'])('leaves no row behind when %s', async (how) => {
        const { store, database, file } = launch();
        const details = detailsFor('a');
        const changes = { progress, events: [shot(0)], chunks: [chunk('bat', 0)] };
        await store.begin(details, progress);
        await store.save(details.id, changes);
        if (how === 'discarded') {
            await store.discard(details.id);
        } else {
            await store.complete(details.id, 1000);
            await database.write([], (sql) => dropAccount(sql, 'a'));
        }
        await expect(store.save(details.id, changes)).rejects.toThrow('no longer on the phone');
        const tables = file
            .prepare("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
            .pluck()
            .all();
        expect(tables.filter((table) => file.prepare(`SELECT 1 FROM ${table}`).get())).toEqual([]);
    });
});

test('a take-over moves every table that hangs on a session', () => {
    const file = new BetterSqlite(':memory:').exec(MIGRATIONS.join(';'));
    const children = file.prepare(
        `SELECT DISTINCT m.name FROM sqlite_master m, pragma_foreign_key_list(m.name) f WHERE f."table" = 'sessions'`
    );
    expect(Object.keys(HELD)).toEqual(expect.arrayContaining(['notes', ...children.pluck().all()]));
});
