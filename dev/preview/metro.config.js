const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Serves the barcode decoder's WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
