const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite's web build.
config.resolver.assetExts.push('wasm');

module.exports = config;
