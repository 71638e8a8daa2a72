const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite's web build.
config.resolver.assetExts.push('wasm');

// Metro calls this once a bundle, and it is the one place that knows a release phone build is being made.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
    const isPhoneRelease = !options.dev && ['android', 'ios'].includes(options.platform);
    if (isPhoneRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
        throw new Error("A release build needs EXPO_PUBLIC_API_URL set to your server's https:// address.");
    }
    return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
