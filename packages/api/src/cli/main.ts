#!/usr/bin/env node
import { config as loadEnvFile } from 'dotenv';
import { loadConfig } from '../config/settings';
import { OperatorError } from '../errors';
import { markRestored } from './markRestored';
import { printResetCode } from './resetCode';
import { serve } from './serve';

const USAGE = `Commands:
  serve              Serve the API and the web app
  reset-code EMAIL   Print a password reset code for an account
  mark-restored      After restoring a backup, have phones send what it lacks

Settings come from the environment or a .env file; see docs/hosting.md.`;

async function main([command, ...args]: string[]): Promise<void> {
    loadEnvFile({ quiet: true });
    if (command === 'serve' && args.length === 0) return serve(loadConfig(process.env));
    if (command === 'reset-code' && args.length === 1) return printResetCode(loadConfig(process.env), args[0]);
    if (command === 'mark-restored' && args.length === 0) return markRestored(loadConfig(process.env));
    if (command === '--help') return console.log(USAGE);
    throw new OperatorError(USAGE);
}

main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
});
