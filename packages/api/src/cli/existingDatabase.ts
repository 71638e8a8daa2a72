import { existsSync } from 'node:fs';
import type { Config } from '../config/settings';
import { databaseIn } from '../db/dataFolder';
import { OperatorError } from '../errors';
import { type Context, openContext } from '../services/context';

/** For the operator's commands, which must not answer a mistyped folder by making an empty database in it. */
export async function withExistingDatabase<T>(config: Config, job: (context: Context) => Promise<T>): Promise<T> {
    const { database } = config;
    if (database.kind === 'folder' && !existsSync(databaseIn(database.dir))) {
        throw new OperatorError(`DATA_DIR (${database.dir}) holds no database. Use the server's settings.`);
    }
    const context = await openContext(config);
    return job(context).finally(() => context.close());
}
