const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm', 'woff2');
// Cargo's output and the dev server's data change constantly and hold no module.
config.resolver.blockList.push(/server[\\/]target[\\/].*/, /dev[\\/]\.data[\\/].*/);

module.exports = config;
