const { getDefaultConfig } = require("expo/metro-config");
const releaseConfig = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = releaseConfig.resolver.assetExts;
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.watchFolders = [releaseConfig.projectRoot];

module.exports = config;
