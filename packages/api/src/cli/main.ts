#!/usr/bin/env node
import { Command } from 'commander';
import { populate } from 'dotenv';
import manifest from '../../../../package.json' with { type: 'json' };
import { readEnvFile } from '../config/envFile';
import { loadConfig } from '../config/settings';
import { OperatorError } from '../errors';
import { backup } from './backup';
import { printResetCode } from './resetCode';
import { markRestored, restore } from './restore';
import { serve } from './serve';
import { printStatus } from './status';

const SETTINGS_HELP = `
Settings come from the environment, or a .env file in the working directory:
  HOST, PORT             Where to listen (127.0.0.1, 3000)
  DATA_DIR               The embedded database, its samples and the revocation log (./data)
  BACKUP_DIR             Nightly backups (DATA_DIR/backups)
  DATABASE_URL           Use PostgreSQL instead of the embedded database
  S3_URL                 Keep raw samples in this bucket
  TLS_CERT, TLS_KEY      Serve HTTPS
  TRUST_PROXY            Addresses of the proxies that serve HTTPS for you
  SMTP_URL, MAIL_FROM    Mail password reset codes

The rest are in the package's docs/hosting.md.`;

const OTHER_LOGS = ['[logs...]', 'revocation logs from other machines'] as const;

function settings() {
    populate(process.env, readEnvFile('.env'));
    return loadConfig(process.env);
}

const program = new Command('cricket-server')
    .description('The Cricket Sensor Analytics server. With no command, it serves.')
    .version(manifest.version)
    .addHelpText('after', SETTINGS_HELP)
    .showHelpAfterError('See cricket-server --help.');

program
    .command('serve')
    .description('serve the API and the web app')
    .action(() => serve(settings()));
program
    .command('status')
    .description('say whether all is well: the server, disk, last backup, mail, certificate and clock')
    .action(() => printStatus(settings()));
program
    .command('reset-code')
    .description('print a password reset code for an account')
    .argument('<email>')
    .action((email: string) => printResetCode(settings(), email));
program
    .command('backup')
    .description('copy the embedded database and its samples to a new file, even while the server runs')
    .argument('<file>')
    .action((file: string) => backup(settings(), file));
program
    .command('restore')
    .description(
        'replace the embedded database with a backup file or a DAY.nightly, or fill an empty PostgreSQL one from a DAY.nightly'
    )
    .argument('<file>')
    .argument(...OTHER_LOGS)
    .action((file: string, logs: string[]) => restore(settings(), file, logs));
program
    .command('mark-restored')
    .description('finish a restore made by other means, such as pg_restore')
    .argument(...OTHER_LOGS)
    .action((logs: string[]) => markRestored(settings(), logs));

const args = process.argv.slice(2);
program.parseAsync(args.length > 0 ? args : ['serve'], { from: 'user' }).catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
});
