import BetterSqlite from 'better-sqlite3';
import { Database } from '../src/db/database';
import { MIGRATIONS } from '../src/db/migrations';
import { findDetail, findSessions, listSessions } from '../src/db/sessionReads';
import { listTraining, listTrend } from '../src/db/trainingReads';
import { asSql } from './sync/sqlite';

const ME = 'player';

/** Written in the first version's tables, so that every test also reads through the migrations. */
function phoneWith(sessions: { day: string; type?: string; eventCount?: number; edited?: object }[]) {
    const file = new BetterSqlite(':memory:');
    file.exec(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
    const insert = file.prepare("INSERT INTO sessions VALUES (?, ?, ?, ?, ?, ?, ?, 1, ?, ?, 'Sample Player', 1, NULL, NULL)");
    for (const { day, type = 'bowling', eventCount = 6, edited } of sessions) {
        const summary = JSON.stringify({ id: day, type, eventCount, missedDeliveries: 0 });
        insert.run(ME, day, ME, ME, type, Date.parse(day), day, summary, edited ? JSON.stringify(edited) : null);
    }
    return { file, database: new Database(async () => asSql(file)) };
}

const idsOf = (sessions: { id: string }[]) => sessions.map(({ id }) => id);
const january = (date: number) => `2027-01-${String(date).padStart(2, '0')}`;

test('the trend is the last 12 sessions with speeds, of the type of the newest one', async () => {
    const spells = Array.from({ length: 13 }, (_, index) => ({ day: january(index + 1) }));
    const { database } = phoneWith([
        ...spells,
        { day: january(14), type: 'batting' },
        { day: january(15) },
        { day: january(16), type: 'batting', edited: { eventCount: 0 } },
    ]);
    const trend = (type?: 'batting') => database.read((sql) => listTrend(sql, ME, { playerId: ME, type })).then(idsOf);
    expect(await trend()).toEqual([...spells.slice(2).map(({ day }) => day), january(15)]);
    expect(await trend('batting')).toEqual([january(14)]);
});

test('the injury rule is given the window, and one earlier spell that had deliveries', async () => {
    const { database } = phoneWith([
        { day: january(1) },
        { day: january(2), eventCount: 0, edited: { missedDeliveries: 3 } },
        { day: january(3), eventCount: 0 },
        { day: january(10), type: 'batting' },
        { day: january(20) },
    ]);
    const since = (date: number) => database.read((sql) => listTraining(sql, ME, ME, january(date))).then(idsOf);
    expect(await since(10)).toEqual([january(20), january(10), january(2)]);
    expect(await since(20)).toEqual([january(20)]);
});

test('a session comes with its notes, oldest first, and no events until they are downloaded', async () => {
    const { database, file } = phoneWith([{ day: january(1) }]);
    const notes = [5, 4].map((date) => ({ id: `note-${date}`, createdAt: january(date), text: '"Head still" \\ 🏏' }));
    for (const note of notes)
        file.prepare('INSERT INTO notes VALUES (?, ?, ?, ?)').run(ME, january(1), note.id, JSON.stringify(note));
    expect(await database.read((sql) => findDetail(sql, ME, january(1)))).toMatchObject({ events: null, notes: notes.reverse() });
    expect(await database.read((sql) => findDetail(sql, 'another', january(1)))).toBeNull();
});

test('sessions of one type, or with given ids, are found without reading the others', async () => {
    const { database, file } = phoneWith([]);
    await database.ready;
    const plans: string[] = [];
    const getAllAsync = async (source: string, params: unknown[]) => {
        plans.push(file.prepare(`EXPLAIN QUERY PLAN ${source}`).all(...params)[0].detail);
        return [];
    };
    const sql = { ...asSql(file), getAllAsync };
    await listSessions(sql, ME, { playerId: ME, type: 'bowling', limit: 1 });
    await listSessions(sql, ME, { recordedByMe: true, type: 'bowling', limit: 1 });
    await findSessions(sql, ME, ['a', 'b']);
    expect(plans).toEqual(['player_id=? AND type=?', 'recorded_by=? AND type=?', 'AND id=?'].map(expect.stringContaining));
});
