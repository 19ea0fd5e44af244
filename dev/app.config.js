const addExpoProject = require('../app.config');
const { expo } = require('../app.json');

// Asset and plugin paths in app.json are relative to the repository root, one level up.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = () => addExpoProject({ config });
