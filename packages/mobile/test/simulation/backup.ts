import { sql } from 'kysely';
import { renewEpoch } from '../../../api/src/services/changeCounter.service';
import { chunksOnServer, type World } from './world';

/** Parents first, with the column that says whose a row is. Accounts and links are left alone, since one server serves many runs. */
const OWNER_COLUMNS: Record<string, string> = {
    profiles: 'user_id',
    applied_profile_edits: 'user_id',
    change_counters: 'player_id',
    deleted_sessions: 'player_id',
    sessions: 'player_id',
    session_events: 'session_id',
    applied_edits: 'session_id',
    sample_chunks: 'session_id',
    notes: 'session_id',
};
const TABLES = Object.keys(OWNER_COLUMNS);

function rowsOf(table: string, playerIds: string[]) {
    const [column, players] = [OWNER_COLUMNS[table], sql.join(playerIds)];
    const owners = column === 'session_id' ? sql`select id from sessions where player_id in (${players})` : players;
    return sql`from ${sql.table(table)} as held where ${sql.id(column)} in (${owners})`;
}

/** Copies the two accounts' profiles and training data, and returns a function that puts the server back to that copy. */
export async function backUp(world: World): Promise<() => Promise<void>> {
    const { db } = world.server.context;
    const copies = new Map<string, string>();
    const stored = async (ids: string[]) =>
        (await db.selectFrom('users').select('id').where('id', 'in', ids).execute()).map(({ id }) => id);
    const everyone = () => stored([...world.users.map(({ userId }) => userId), ...world.juniors.keys()]);
    let backedUp: string[] = [];
    await world.network.whileDown(async () => {
        await world.server.context.background.settled();
        backedUp = await everyone();
        for (const table of TABLES) {
            const { rows } = await sql<{
                json: string;
            }>`select coalesce(jsonb_agg(held), '[]')::text as json ${rowsOf(table, backedUp)}`.execute(db);
            copies.set(table, rows[0].json);
        }
    });
    return () =>
        world.network.whileDown(async () => {
            await world.server.context.background.settled();
            const present = await everyone();
            // Juniors added since the backup are lost. Those deleted since stay deleted, as the revocation log has it.
            for (const id of present) if (!backedUp.includes(id)) await db.deleteFrom('users').where('id', '=', id).execute();
            const deleted = backedUp.filter((id) => !present.includes(id));
            for (const id of deleted) await db.insertInto('users').values({ id, role: 'player' }).execute();
            for (const table of [...TABLES].reverse()) await sql`delete ${rowsOf(table, backedUp)}`.execute(db);
            for (const [name, json] of copies) {
                const table = sql.table(name);
                const { rows } = await sql<{ name: string }>`select attname as name from pg_attribute
                    where attrelid = ${name}::regclass and attnum > 0 and not attisdropped and attgenerated = ''`.execute(db);
                const columns = sql.join(rows.map((column) => sql.id(column.name)));
                await sql`insert into ${table} (${columns})
                    select ${columns} from jsonb_populate_recordset(null::${table}, ${json}::text::jsonb)`.execute(db);
            }
            for (const id of deleted) await db.deleteFrom('users').where('id', '=', id).execute();
            // Removed notes stay removed, as the revocation log has it.
            await sql`delete from notes where (session_id, id) in (select session_id, note_id from removed_notes)`.execute(db);
            await renewEpoch(db);
            const kept = await chunksOnServer(world);
            for (const path of world.network.confirmedChunks) if (!kept.has(path)) world.lostChunks.add(path);
        });
}
