import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root } from './run.mjs';

const source = join(root, 'packages/api/src');

/** Writes the server as JavaScript, laid out like its source so that relative paths hold. Gives the command's path. */
export async function bundleServer(outDir, external) {
    const outfile = join(outDir, 'cli/main.mjs');
    rmSync(outDir, { recursive: true, force: true });
    cpSync(join(source, 'migrations'), join(outDir, 'migrations'), { recursive: true });
    await build({
        entryPoints: { 'cli/main': join(source, 'cli/main.ts'), 'db/embeddedThread': join(source, 'db/embeddedWorker.ts') },
        outdir: outDir,
        chunkNames: 'cli/[name]-[hash]',
        outExtension: { '.js': '.mjs' },
        bundle: true,
        // Keeps each database driver in a file that is loaded only when it is used.
        splitting: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        external,
        banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
    });
    return outfile;
}
