const path = require('node:path');

const createMetroConfig = require('../metro.shared');

const config = createMetroConfig(__dirname);
// The app's source lies outside this project's directory.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
