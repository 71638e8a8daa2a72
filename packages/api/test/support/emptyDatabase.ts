// Making an embedded database takes several times as long as opening one, so tests start from a copy. It has no tables.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { extract } from 'tar';
import { databaseIn } from '../../src/db/dataFolder';

async function madeOnce(): Promise<string> {
    const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
    const file = `.cache/empty-database-${dependencies['@electric-sql/pglite']}.tar`;
    if (fs.existsSync(file)) return file;
    const [pglite, draft] = [await PGlite.create(), `${file}.${randomUUID()}`];
    fs.mkdirSync(dirname(file), { recursive: true });
    fs.writeFileSync(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
    await pglite.close();
    fs.renameSync(draft, file);
    return file;
}

export const emptyDatabase = async (): Promise<Blob> => new Blob([fs.readFileSync(await madeOnce())]);

export async function writeEmptyDatabase(dataDir: string): Promise<string> {
    fs.mkdirSync(databaseIn(dataDir), { recursive: true, mode: 0o700 });
    extract({ file: await madeOnce(), cwd: databaseIn(dataDir), sync: true, preserveOwner: false });
    return dataDir;
}
