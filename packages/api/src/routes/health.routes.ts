import type { Router } from 'express';
import { sql } from 'kysely';
import type { Context } from '../services/context';

export function addHealthRoute(api: Router, { db }: Context): void {
    api.get('/health', async (_req, res) => {
        await sql`select 1`.execute(db);
        res.json({ status: 'ok' });
    });
}
