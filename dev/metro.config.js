const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Without this, edits outside dev/ never reach the running app.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
