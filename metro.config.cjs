const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The browser's QR decoder is bundled, so that scanning needs no CDN.
config.resolver.assetExts.push("wasm");
// Each module runs at its first use, so that a launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Metro's default leaves one core idle, which is half of a two-core machine.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(availableParallelism(), 4));

module.exports = config;
