import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { cached, filesUnder, sha256 } from './cache.mjs';

const { resolve } = createRequire(new URL('../../packages/mobile/', import.meta.url));
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const LATIN_1 = String.fromCodePoint(...Array(0x100).keys());
// What a browser turns on by itself, and tabular figures.
const FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'];

const codeUnder = (folder) =>
    filesUnder(folder)
        .filter((file) => /\.tsx?$/.test(file))
        .map((file) => readFileSync(join(folder, file), 'utf8'))
        .join('\n');

function woff2(file, text) {
    const font = readFileSync(file);
    const options = { targetFormat: 'woff2', keepFeatures: FEATURES, noHinting: true, notdefOutline: true, keepAllGlyphs: !text };
    return cached([font, JSON.stringify([text, options])], () => subsetFont(font, text, options));
}

/** The icons that `code` can name: in a string, as `battery-${level}`, or as `${icon}-outline`. */
export function iconsNamedIn(code, names) {
    const found = (pattern) => [...new Set(Array.from(code.matchAll(pattern), ([, part]) => part))];
    const strings = new Set(found(/['"`]([a-z0-9-]+)(?=['"`])/g));
    const [heads, tails] = [found(/`([a-z0-9-]+-)\$\{/g), found(/\}(-[a-z0-9-]+)`/g)];
    return names.filter(
        (name) =>
            strings.has(name) ||
            heads.some((head) => name.startsWith(head)) ||
            tails.some((tail) => name.endsWith(tail) && strings.has(name.slice(0, -tail.length)))
    );
}

/**
 * Cuts the fonts down to what the source uses, into a folder whose files Metro takes in place of those of the same name.
 * Returns each whole text font, which the page falls back on for a name in another script.
 */
export async function cutFonts(sourceFolders, folder) {
    const code = sourceFolders.map(codeUnder).join('\n');
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder);

    const glyphs = JSON.parse(readFileSync(resolve(`${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`), 'utf8'));
    // Paper names icons of its own, such as a checkbox's.
    const paper = codeUnder(join(dirname(resolve('react-native-paper/package.json')), 'src/components'));
    const icons = iconsNamedIn(code + paper, Object.keys(glyphs));
    const iconText = String.fromCodePoint(...icons.map((name) => glyphs[name]));
    writeFileSync(join(folder, 'MaterialCommunityIcons.json'), JSON.stringify(glyphs, icons));
    writeFileSync(
        join(folder, 'MaterialCommunityIcons.woff2'),
        await woff2(resolve(`${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`), iconText)
    );

    const text = [...new Set(LATIN_1 + code)].sort().join('');
    const wholeFonts = [];
    for (const [, family, path] of code.matchAll(/import \{ (\w+) \} from '(@expo-google-fonts\/[\w/-]+)'/g)) {
        const file = resolve(`${path}/${family}.ttf`);
        writeFileSync(join(folder, `${family}.woff2`), await woff2(file, text));
        const bytes = await woff2(file);
        wholeFonts.push({ family, bytes, url: `/${family}.${sha256([bytes]).slice(0, 32)}.woff2` });
    }
    return wholeFonts;
}
