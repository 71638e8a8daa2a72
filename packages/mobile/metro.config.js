const { readdirSync } = require('node:fs');
const { basename, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite's web build, and the web's fonts.
config.resolver.assetExts.push('wasm', 'woff2');

// `npm run build:web` cuts the fonts and the table of icons down to what the source uses.
const { WEB_FONTS_DIR } = process.env;
if (WEB_FONTS_DIR) {
    const cutFiles = readdirSync(WEB_FONTS_DIR).map((file) => [file.replace(/woff2$/, 'ttf'), join(WEB_FONTS_DIR, file)]);
    const standIns = new Map(cutFiles);
    config.resolver.resolveRequest = (context, name, platform) =>
        context.resolveRequest(context, standIns.get(basename(name)) ?? name, platform);
}

// Release builds inline these settings, but Metro's cache knows nothing of them and would keep the last build's.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion += settings.sort().join();

for (const [name, value] of settings) {
    if (name.endsWith('_UUID') && value && !/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(value)) {
        throw new Error(`${name} must be a full UUID, such as 0000180f-0000-1000-8000-00805f9b34fb.`);
    }
}

// A browser runs each module when it is first used, and not all at launch. So no module may rely on being imported.
// That makes each use of an import a call, which is too slow for code that runs for every sample.
const perSample = ['motion', 'recordings'].flatMap((name) => {
    const folder = join(__dirname, '../shared/src', name);
    return readdirSync(folder, { recursive: true }).map((file) => [join(folder, file), true]);
});
const LAZY_MODULES = {
    inlineRequires: { blockList: Object.fromEntries(perSample) },
    // Left to be lazy, the last two are bundled twice.
    nonInlinedRequires: ['react', 'react/jsx-runtime', 'react-native', '@reduxjs/toolkit', 'immer'],
};

// Metro calls this once a bundle, and it is the one place that knows a release phone build is being made.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entryFiles, options, ...rest) => {
    const isPhoneRelease = !options.dev && ['android', 'ios'].includes(options.platform);
    const preset = process.env.EXPO_PUBLIC_API_URL;
    if (isPhoneRelease && preset && !preset.startsWith('https://')) {
        throw new Error('In a release build, EXPO_PUBLIC_API_URL must be an https:// address, or left out.');
    }
    const { transform } = await getTransformOptions(entryFiles, options, ...rest);
    return { transform: { ...transform, ...(options.platform === 'web' && LAZY_MODULES) } };
};

module.exports = config;
