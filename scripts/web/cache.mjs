import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { root } from '../support/run.mjs';

const dir = join(root, '.cache/web-parts');
const used = new Set();

export const sha256 = (parts, encoding = 'hex') =>
    parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest(encoding);

/** Every file under a folder, as its path from there with forward slashes. */
export const filesUnder = (folder) =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => relative(folder, join(entry.parentPath, entry.name)).replaceAll('\\', '/'))
        .sort();

/** The bytes that `make` gives, made only when `inputs` differ from the last build's. */
export async function cached(inputs, make) {
    const name = sha256(inputs);
    const file = join(dir, name);
    used.add(name);
    if (existsSync(file)) return readFileSync(file);
    const bytes = await make();
    mkdirSync(dir, { recursive: true });
    writeFileSync(file, bytes);
    return bytes;
}

export function dropUnusedParts() {
    for (const name of readdirSync(dir)) if (!used.has(name)) rmSync(join(dir, name));
}
