const { expo } = require('../app.json');

// Asset and plugin paths in app.json are relative to the repository root, one level up.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
