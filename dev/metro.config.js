const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);
config.watchFolders = [resolve(module.path, '..')];

module.exports = config;
