import { createSecretKey, type KeyObject, randomBytes } from 'node:crypto';
import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Config } from '../config/settings';
import { openDatabase } from '../db/open';
import { packStoreAt } from '../db/samples/open';
import type { PackStore } from '../db/samples/packs';
import type { Tables } from '../db/schema';
import { createLogger } from '../logger';
import { BackgroundWork } from './backgroundWork';
import { ChangeFeed } from './changeFeed';
import { ClockJudge } from './clockJudge';
import { Quotas } from './quotas';

export interface Context {
    db: Kysely<Tables>;
    /** Null where the database holds the samples. */
    packs: PackStore | null;
    config: Config;
    now(): Date;
    log: Logger;
    background: BackgroundWork;
    changes: ChangeFeed;
    clocks: ClockJudge;
    quotas: Quotas;
    tokenKey: KeyObject;
}

export interface OpenContext extends Context {
    close(): Promise<void>;
}

export type ContextOverrides = Partial<Pick<Context, 'now' | 'log'>>;

/** Made at the first start and kept in the database, so every process shares it and there is no default to forget. */
async function loadTokenSecret(db: Kysely<Tables>): Promise<string> {
    const name = 'access-tokens';
    await db
        .insertInto('serverSecrets')
        .values({ name, value: randomBytes(32).toString('base64url') })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return (await db.selectFrom('serverSecrets').select('value').where('name', '=', name).executeTakeFirstOrThrow()).value;
}

export async function openContext(config: Config, overrides: ContextOverrides = {}): Promise<OpenContext> {
    const { now = () => new Date(), log = createLogger(config.logLevel) } = overrides;
    const database = await openDatabase(config.database, log);
    const background = new BackgroundWork(log);
    return {
        db: database.db,
        packs: packStoreAt(config.samples, config.dataDir),
        config,
        now,
        log,
        background,
        changes: new ChangeFeed(database.listen),
        clocks: new ClockJudge(database.db, now),
        quotas: new Quotas(database.db, config.limits),
        tokenKey: createSecretKey(await loadTokenSecret(database.db), 'base64url'),
        async close() {
            await background.settled();
            await database.close();
        },
    };
}
