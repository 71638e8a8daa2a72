import { Router } from 'express';
import { sql } from 'kysely';
import type { Context } from '../services/context';

export const healthRoutes = ({ db }: Context): Router =>
    Router().get('/health', async (_req, res) => {
        await sql`select 1`.execute(db);
        res.json({ status: 'ok' });
    });
