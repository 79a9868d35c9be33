const { expo } = require('../app.json');

// Asset paths in app.json are relative to the repository root, one directory above this project.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));
