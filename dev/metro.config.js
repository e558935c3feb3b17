const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, '..')];
config.resolver.assetExts.push('wasm');
// Metro's default is a single worker on two cores.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
