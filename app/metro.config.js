const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, expo-sqlite is a WebAssembly file.
config.resolver.assetExts.push('wasm');
// Exports are staged in .cache, and come and go while another bundler may be reading the tree.
config.resolver.blockList = [config.resolver.blockList, /[\\/]app[\\/]\.cache[\\/]/].flat();

module.exports = config;
