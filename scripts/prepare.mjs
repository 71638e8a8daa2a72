import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { installIfStale, root, run } from './support/run.mjs';

const { env } = process;

async function buildPackage() {
    // The npm commands below would inherit these from the one that is packing.
    for (const name of ['npm_package_resolved', 'npm_config_global', 'npm_config_install_links']) delete env[name];
    installIfStale();
    run('npm run --silent build:web -- --release');

    // Imported late: in a fresh clone esbuild has only just been installed.
    const { bundleServer } = await import('./support/bundleServer.mjs');
    const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
    await bundleServer(join(root, 'packages/api/dist'), Object.keys(dependencies));
}

// npm would report success, and leave only a link to the temporary clone that it then removes.
if (env._PACOTE_NO_PREPARE_ && env.npm_config_global === 'true' && env.npm_config_install_links !== 'true') {
    console.error('A global install from git needs one more flag: npm install --global --install-links URL');
    process.exit(1);
}

// Only `prepare` runs for both `npm pack` and an install from git. It also runs after every install in a checkout,
// but npm sets this variable only when it is about to pack.
if (env.npm_package_resolved) await buildPackage();
