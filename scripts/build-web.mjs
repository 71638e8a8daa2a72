import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { attempt, root } from './support/run.mjs';

const mobile = join(root, 'packages/mobile');
const dist = join(mobile, 'dist');
const stamp = join(root, '.cache/web-build');
const SOURCES = ['app', 'src', 'assets', 'app.config.ts', 'metro.config.js', '../shared/src', '../../package-lock.json'];

function hashSources() {
    const hash = createHash('sha256');
    const add = (path) =>
        statSync(path).isDirectory()
            ? readdirSync(path).forEach((name) => add(join(path, name)))
            : hash.update(path).update(readFileSync(path));
    SOURCES.forEach((source) => add(join(mobile, source)));
    return hash.digest('hex');
}

mkdirSync(join(root, '.cache'), { recursive: true });
const release = await lock(stamp, { realpath: false, stale: 300_000, retries: { retries: 300, factor: 1 } });
const sources = hashSources();
if (!existsSync(dist) || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== sources) {
    // Built aside, so that a failed build leaves a running server its last good one.
    const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    if (attempt('npx expo export --platform web --output-dir .expo/web-build', { cwd: mobile, env })) {
        rmSync(dist, { recursive: true, force: true });
        renameSync(join(mobile, '.expo/web-build'), dist);
        writeFileSync(stamp, sources);
    } else process.exitCode = 1;
}
await release();
