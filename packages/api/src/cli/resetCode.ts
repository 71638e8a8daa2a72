import { existsSync } from 'node:fs';
import { resetRequestSchema } from '@cricket/shared/contract';
import type { Config } from '../config/settings';
import { OperatorError } from '../errors';
import { openContext } from '../services/context';
import { issueResetCode, RESET_CODE_MINUTES } from '../services/passwordReset.service';
import { askServerForResetCode } from './operatorChannel';

async function issue(config: Config, email: string): Promise<string | null> {
    if (config.database.kind === 'folder') {
        const { dir } = config.database;
        if (!existsSync(dir)) throw new OperatorError(`DATA_DIR (${dir}) does not exist. Use the server's settings.`);
        const reply = await askServerForResetCode(dir, email);
        if (reply) return reply.code;
    }
    const context = await openContext(config);
    return issueResetCode(context, email).finally(() => context.close());
}

export async function printResetCode(config: Config, email: string): Promise<void> {
    if (!resetRequestSchema.isValidSync({ email })) throw new OperatorError('That is not an email address.');
    const code = await issue(config, resetRequestSchema.cast({ email }).email);
    if (!code) throw new OperatorError('No account has that email.');
    console.log(code);
    console.error(`It works once, within ${RESET_CODE_MINUTES} minutes.`);
}
