import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { attempt, root } from './support/run.mjs';
import { dropUnusedParts, filesUnder, sha256 } from './web/cache.mjs';
import { cutFonts } from './web/fonts.mjs';
import { finishPage, writeBrotli, writeServiceWorker } from './web/offline.mjs';

const mobile = join(root, 'packages/mobile');
const inMobile = (path) => join(mobile, path);
const dist = inMobile('dist');
const stamp = join(root, '.cache/web-build');
const forRelease = process.argv.includes('--release');

const CODE = ['app', 'src', '../shared/src'].map(inMobile);
const OTHER_FOLDERS = ['assets', 'public', 'web', '../../scripts/web'].map(inMobile);
const SETTINGS = ['entry.ts', 'app.config.ts', 'babel.config.js', 'metro.config.js', '../../package-lock.json'].map(inMobile);

function hashSources() {
    const files = [...CODE, ...OTHER_FOLDERS].flatMap((folder) => filesUnder(folder).map((file) => join(folder, file)));
    return sha256([...files, ...SETTINGS].flatMap((file) => [file, readFileSync(file)]));
}

/** Builds aside, so that a failed build leaves a running server its last good one. */
async function build() {
    const [aside, fonts] = ['.expo/web-build', 'web-fonts'].map(inMobile);
    const wholeFonts = await cutFonts(CODE, fonts);
    const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_FONTS_DIR: fonts };
    if (!attempt('npx expo export --platform web --output-dir .expo/web-build', { cwd: mobile, env })) return false;
    await finishPage(aside, wholeFonts);
    await writeServiceWorker(aside);
    await writeBrotli(aside, forRelease);
    dropUnusedParts();
    rmSync(dist, { recursive: true, force: true });
    renameSync(aside, dist);
    return true;
}

mkdirSync(join(root, '.cache'), { recursive: true });
const unlock = await lock(stamp, { realpath: false, stale: 300_000, retries: { retries: 300, factor: 1 } });
const sources = hashSources();
const wanted = forRelease ? `${sources} release` : sources;
// A release build serves for an ordinary one too.
if (!existsSync(dist) || !existsSync(stamp) || !readFileSync(stamp, 'utf8').startsWith(wanted)) {
    if (await build()) writeFileSync(stamp, wanted);
    else process.exitCode = 1;
}
await unlock();
