const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// `pack` is the free pack's files and `wasm` is SQLite for the browser.
config.resolver.assetExts.push('pack', 'wasm');

module.exports = config;
