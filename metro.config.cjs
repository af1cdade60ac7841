const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The browser's QR decoder is bundled, so that scanning needs no CDN.
config.resolver.assetExts.push("wasm");

module.exports = config;
