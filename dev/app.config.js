const { expo } = require('../app.json');

// The store app's configuration, with its paths made relative to this directory.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
