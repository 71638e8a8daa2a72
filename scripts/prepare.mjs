import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { installIfStale, root, run } from './support/run.mjs';

// Only `prepare` runs for both `npm pack` and an install from git. It also runs after every install in a checkout,
// but npm sets this variable only when it is about to pack.
if (process.env.npm_package_resolved) {
    installIfStale();
    run('npm run --silent build:web');

    // Imported late: in a fresh clone esbuild has only just been installed.
    const { bundleServer } = await import('./support/bundleServer.mjs');
    const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
    await bundleServer(join(root, 'packages/api/dist'), Object.keys(dependencies));
}
