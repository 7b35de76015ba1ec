// Metro watches only workspaces by default, and the app's source lies one folder up.
const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = { ...getDefaultConfig(__dirname), watchFolders: [dirname(__dirname)] };
