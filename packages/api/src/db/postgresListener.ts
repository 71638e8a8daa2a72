import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { CHANNEL, type Listener } from './announcements';

const PROBE_MS = 1000;
const PROBES_BEFORE_RECONNECTING = 30;

/**
 * A pooler such as PgBouncer accepts LISTEN and then passes nothing on, and a connection can die in silence. So the process
 * sends itself a probe every second, and reports missed changes whenever one does not arrive. That amounts to asking.
 */
export async function listenToPostgres(pool: pg.Pool, listener: Listener, log: Logger, closed: AbortSignal): Promise<void> {
    const probe = `probe ${randomUUID()}`;
    let client: pg.Client | undefined;
    let unanswered = 0;
    let wasHeard = true;

    function reconnect(): void {
        void client?.end();
        const next = (client = new pg.Client(pool.options));
        const drop = () => {
            if (client === next) client = undefined;
            void next.end();
        };
        next.on('error', drop).on('notification', ({ payload = '' }) => {
            if (payload === probe) unanswered = 0;
            else listener.onChange(payload);
        });
        next.connect()
            .then(() => next.query(`LISTEN ${CHANNEL}`))
            .then(() => listener.onMissed(), drop);
    }

    reconnect();
    while (await sleep(PROBE_MS, true, { signal: closed }).catch(() => false)) {
        const isHeard = unanswered === 0;
        if (!isHeard) listener.onMissed();
        if (wasHeard && !isHeard) log.warn('NOTIFY is not getting through, so the database is asked for changes every second');
        wasHeard = isHeard;
        if (!client || (!isHeard && unanswered % PROBES_BEFORE_RECONNECTING === 0)) reconnect();
        unanswered++;
        await pool.query('SELECT pg_notify($1, $2)', [CHANNEL, probe]).catch(() => undefined);
    }
    await client?.end();
}
