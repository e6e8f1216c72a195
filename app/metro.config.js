const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On the web, SQLite comes as WebAssembly and Inter as WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

// A module runs when it is first used, so a launch runs only what its first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
