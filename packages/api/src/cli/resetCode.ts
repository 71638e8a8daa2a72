import { LIMITS, resetRequestSchema } from '@cricket/shared/contract';
import type { Config } from '../config/settings';
import { OperatorError } from '../errors';
import { issueResetCode } from '../services/passwordReset.service';
import { withExistingDatabase } from './existingDatabase';
import { findRunningServer } from './operatorChannel';

async function issue(config: Config, email: string): Promise<string | null> {
    const server = await findRunningServer(config);
    return server ? server.resetCode(email) : withExistingDatabase(config, (context) => issueResetCode(context, email));
}

export async function printResetCode(config: Config, email: string): Promise<void> {
    if (!resetRequestSchema.isValidSync({ email })) throw new OperatorError('That is not an email address.');
    const code = await issue(config, resetRequestSchema.cast({ email }).email);
    if (!code) throw new OperatorError('No account has that email.');
    console.log(code);
    console.error(`It works once, within ${LIMITS.resetCodeMinutes} minutes.`);
}
