const { getDefaultConfig } = require('expo/metro-config');

const { withStyles } = require('../mobile/metro.styles');

const config = getDefaultConfig(__dirname);

// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = withStyles(config);
