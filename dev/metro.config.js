const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is in the parent directory, which is not a workspace of its own.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
