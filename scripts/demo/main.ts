import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from '../../packages/api/src/cli/serve';
import { loadConfig } from '../../packages/api/src/config/settings';
import { PASSWORD, SAMPLE_ACCOUNTS, seed } from './seed';

async function seedAndInvite(url: string): Promise<void> {
    await seed(url);
    console.log(`Sample accounts, with the password ${PASSWORD}:`);
    for (const { email, displayName } of SAMPLE_ACCOUNTS) console.log(`  ${email.padEnd(24)} ${displayName}`);
}

const folder = mkdtempSync(join(tmpdir(), 'cricket-demo-'));
const config = loadConfig({ PORT: process.env.PORT, DATA_DIR: join(folder, 'data'), SIMULATOR: '1', LOG_LEVEL: 'warn' });

void serve(config, seedAndInvite).finally(() => rmSync(folder, { recursive: true }));
