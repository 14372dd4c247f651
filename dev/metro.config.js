const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Expo takes its entry only from package.json, so the preview is a small project of its own.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
