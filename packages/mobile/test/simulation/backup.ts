import { sql } from 'kysely';
import { renewEpoch } from '../../../api/src/services/changeCounter.service';
import { chunksOnServer, type World } from './world';

/** Parents first. Accounts and links are left alone, since one server serves many runs. */
const TABLES = ['change_counters', 'deleted_sessions', 'sessions', 'session_events', 'applied_edits', 'sample_chunks', 'notes'];

function rowsOf(table: string, { users }: World) {
    const isTheirs = sql`player_id in (${sql.join(users.map(({ userId }) => userId))})`;
    const where =
        TABLES.indexOf(table) <= TABLES.indexOf('sessions')
            ? isTheirs
            : sql`session_id in (select id from sessions where ${isTheirs})`;
    return sql`from ${sql.table(table)} as held where ${where}`;
}

/** Copies the two accounts' training data, and returns a function that puts the server back to that copy. */
export async function backUp(world: World): Promise<() => Promise<void>> {
    const { db } = world.server.context;
    const copies = new Map<string, string>();
    await world.network.whileDown(async () => {
        await world.server.context.background.settled();
        for (const table of TABLES) {
            const { rows } = await sql<{
                json: string;
            }>`select coalesce(jsonb_agg(held), '[]')::text as json ${rowsOf(table, world)}`.execute(db);
            copies.set(table, rows[0].json);
        }
    });
    return () =>
        world.network.whileDown(async () => {
            await world.server.context.background.settled();
            for (const table of [...TABLES].reverse()) await sql`delete ${rowsOf(table, world)}`.execute(db);
            for (const [name, json] of copies) {
                const table = sql.table(name);
                await sql`insert into ${table} select * from jsonb_populate_recordset(null::${table}, ${json}::text::jsonb)`.execute(
                    db
                );
            }
            await renewEpoch(db);
            const kept = await chunksOnServer(world);
            for (const path of world.network.confirmedChunks) if (!kept.has(path)) world.lostChunks.add(path);
        });
}
