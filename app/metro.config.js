const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On the web, SQLite comes as WebAssembly and Inter as WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
