import type { Router } from 'express';
import { sql } from 'kysely';
import type { Context } from '../services/context';
import { diskFull, diskStateOf } from '../services/diskSpace';

export function addHealthRoute(api: Router, { db, config }: Context): void {
    api.get('/health', async (_req, res) => {
        await sql`select 1`.execute(db);
        const disk = await diskStateOf(config);
        if (disk === 'full') throw diskFull();
        res.json({ status: disk === 'low' ? 'disk_low' : 'ok' });
    });
}
