const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser build ships its own QR decoder: see device/qrDecoder.web.js.
config.resolver.assetExts.push('wasm');

module.exports = config;
