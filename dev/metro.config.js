const { metroConfigFor } = require('../mobile/metro.shared');

const config = metroConfigFor(__dirname);

// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
