const createCacheKeyFunction = require("@jest/create-cache-key-function").default;
const babelJest = require("babel-jest").default;
const esbuild = require("esbuild");

// Flow types, callbacks that become worklets, and the hoisting of `jest.mock` need Babel's plugins.
const BABEL_SOURCE_PATTERN = /@flow|["']react-native-reanimated["']|jest\s*\.mock\(/;

const CACHE_KEY_FILES = ["./transformer.cjs", "../../babel.config.cjs", "../../package-lock.json"];

/** Jest's transformer. It uses esbuild wherever it can, because Babel is many times slower. */
exports.createTransformer = ({ platform }) => {
  // With Metro's `engine`, Babel skips the transforms that Hermes does not need.
  const caller = { name: "metro", bundler: "jest", platform, engine: "hermes" };
  const babelTransformer = babelJest.createTransformer({ caller });

  function transformWithEsbuild(source, filePath) {
    return esbuild.transformSync(source, {
      // In an .mjs file, esbuild would bind a default import to the whole `exports` object.
      sourcefile: filePath.replace(/\.mjs$/, ".js"),
      loader: filePath.endsWith(".ts") ? "ts" : "tsx",
      format: "cjs",
      jsx: "automatic",
      sourcemap: true,
      define: { "process.env.EXPO_OS": JSON.stringify(platform) },
      supported: { "dynamic-import": false },
    });
  }

  return {
    getCacheKey: createCacheKeyFunction(
      CACHE_KEY_FILES.map((file) => require.resolve(file)),
      [platform],
    ),
    process: (source, filePath, options) =>
      BABEL_SOURCE_PATTERN.test(source)
        ? babelTransformer.process(source, filePath, options)
        : transformWithEsbuild(source, filePath),
  };
};
