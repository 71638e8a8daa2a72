import BetterSqlite from 'better-sqlite3';
import { findCareer } from '../src/db/career';
import { Database } from '../src/db/database';
import { SqliteRecordingStore } from '../src/db/recordingStore';
import { editSession } from '../src/db/sessionWrites';
import { record } from './sync/phone';
import { asSql } from './sync/sqlite';

test('career totals follow a correction, and are read without parsing any summary', async () => {
    const file = new BetterSqlite(':memory:');
    const database = new Database(async () => asSql(file));
    const { id, events } = await record(new SqliteRecordingStore(database), 'player', { type: 'batting' });
    const calls = [];
    const career = () =>
        database.read((sql) => {
            const getAllAsync = (query, params) => {
                calls.push(
                    ...file
                        .prepare(`EXPLAIN ${query}`)
                        .all(params)
                        .filter(({ opcode }) => opcode === 'Function')
                );
                return sql.getAllAsync(query, params);
            };
            return findCareer({ ...sql, getAllAsync }, 'player', 'player');
        });
    expect(await career()).toMatchObject({
        batting: { sessions: 1, balls: 3, best: { id } },
        bowling: { sessions: 0, best: null },
    });

    const eventStatus = Object.fromEntries(events.map((event) => [event.id, 'setAside']));
    await database.write([], (sql) => editSession(sql, 'player', id, { eventStatus }));
    expect((await career()).batting).toMatchObject({ sessions: 1, balls: 0, best: null });
    expect(calls).toEqual([]);
});
