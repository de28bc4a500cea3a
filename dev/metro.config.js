const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pack', 'wasm');
// The app's source lies outside this project's directory.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
