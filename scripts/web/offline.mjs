import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { build } from 'esbuild';
import { root } from '../support/run.mjs';
import { cached, filesUnder, sha256 } from './cache.mjs';

const ENTRY_TAG = /<script src="([^"]+)" defer><\/script>/g;

async function bundle(name, values) {
    const { outputFiles } = await build({
        entryPoints: [join(root, 'packages/mobile/web', name)],
        bundle: true,
        minify: true,
        write: false,
        define: Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])),
    });
    return outputFiles[0].text.trim();
}

const urlsIn = (dir) => filesUnder(dir).map((file) => `/${file}`);

/** Puts the boot script in place of Expo's script tag, and the whole fonts behind the cut ones. */
export async function finishPage(dir, wholeFonts) {
    const html = readFileSync(join(dir, 'index.html'), 'utf8');
    const tags = [...html.matchAll(ENTRY_TAG)];
    if (tags.length !== 1) throw new Error(`The exported page has ${tags.length} scripts, and the boot script loads one.`);
    const [[tag, ENTRY]] = tags;
    const NEEDED_AT_START = urlsIn(dir).filter((url) => /\/worker-\w+\.js$|\.(wasm|woff2)$/.test(url));
    const boot = await bundle('boot.ts', { ENTRY, NEEDED_AT_START });

    // The app declares the cut fonts later, so a browser tries them first, and fetches these only for a letter that they lack.
    const faces = wholeFonts.map(({ family, bytes, url }) => {
        writeFileSync(join(dir, url), bytes);
        return `@font-face{font-family:${family};src:url(${url});unicode-range:U+100-2FFF,U+A700-A7FF;font-display:swap}`;
    });
    const page = html.replace(tag, () => `<script>${boot}</script>`).replace('</head>', `<style>${faces.join('')}</style></head>`);
    writeFileSync(join(dir, 'index.html'), page);
    rmSync(join(dir, 'metadata.json'));
}

export async function writeServiceWorker(dir) {
    const integrity = (url) => `sha256-${sha256([readFileSync(join(dir, url))], 'base64')}`;
    // With no revision a file is saved under its plain address. Each build has a cache of its own.
    const FILES = urlsIn(dir)
        .filter((url) => url !== '/sw.js' && !url.endsWith('.br'))
        .map((url) => ({ url, revision: null, integrity: integrity(url) }));
    writeFileSync(join(dir, 'sw.js'), await bundle('serviceWorker.ts', { FILES, FILES_HASH: sha256([JSON.stringify(FILES)]) }));
}

/** Brotli's best takes many seconds on the app's script, which changes with every edit, so only a release waits for it. */
export async function writeBrotli(dir, forRelease) {
    const compress = async (url) => {
        const bytes = readFileSync(join(dir, url));
        const quality = forRelease || !url.includes('/entry-') ? 11 : 6;
        const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
        const packed = await cached([bytes, `brotli ${quality}`], () => promisify(brotliCompress)(bytes, { params }));
        writeFileSync(join(dir, `${url}.br`), packed);
    };
    const files = urlsIn(dir).filter((url) => /[0-9a-f]{32}\.(js|wasm)$/.test(url));
    await Promise.all(files.map(compress));
}
