const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const shipped = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite's browser build imports one, although a stand-in takes its place there.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = shipped.resolver.blockList;
config.transformer.getTransformOptions = shipped.transformer.getTransformOptions;

module.exports = config;
