const createMetroConfig = require('./metro.shared');

module.exports = createMetroConfig(__dirname);
