// A browser has no UI runtime, so its bundle needs no copy of each worklet's source.
const WEB_WORKLETS_PLUGIN = [
  "react-native-worklets/plugin",
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

module.exports = (api) => ({
  presets: [["babel-preset-expo", { web: { worklets: false, reanimated: false } }]],
  plugins: api.caller((caller) => caller?.platform === "web") ? [WEB_WORKLETS_PLUGIN] : [],
});
