const path = require('node:path');

const { createMetroConfig } = require('../scripts/lib/createMetroConfig');

const config = createMetroConfig(__dirname);
// The app's source is in the parent directory, which is not a workspace of its own.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
