import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"];

// Inside src/, a layer imports only from the layers after it.
const APP_LAYERS = ["navigation", "features", "store", "shared", "core"];

const NO_TOOLING = {
  regex: "^(\\.+/)+(dev|test|bench)/|^@kithline/dev",
  message: "Release code must not import from dev/, test/ or bench/.",
};
const NO_NATIVE_MODULES = {
  regex: "^(react-native|expo|@react-native|shared/(components|hooks))",
  message: "The store and the API client also run in plain Node.",
};
const APP_RESTRICTIONS = [
  {
    regex: "^(\\.\\./)+shell/|^@kithline/server|^node:",
    message: "Entry points hand services in.",
  },
  {
    regex: `^(\\.\\./)+(${APP_LAYERS.join("|")})/`,
    message: "Import another layer from the src root.",
  },
  {
    regex: "^lucide-react-native$",
    allowTypeImports: true,
    message: "Import from lucide-react-native/icons/<name>, or every icon is bundled.",
  },
  {
    regex: "^@shopify/flash-list$",
    importNames: ["FlashList"],
    message: "Use shared/components/List, which guards against late layout events.",
  },
];
const NO_FEATURE_INTERNALS = {
  regex: "^features/[^/]+/|^\\.\\./\\.\\./",
  message: "Use another feature only through its index.ts.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [NO_TOOLING, ...patterns] },
      ],
    },
  };
}

function restrictLayer(layer, extraPatterns = [], directory = layer) {
  const upperLayers = APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer));
  const upwardImports = upperLayers.map((upperLayer) => ({
    regex: `^${upperLayer}/`,
    message: `${layer} must not import from ${upperLayer}.`,
  }));
  return restrictImports(
    [`src/${directory}/**`],
    [...APP_RESTRICTIONS, ...upwardImports, ...extraPatterns],
  );
}

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "screens", "test-results", "ios", "android"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      // React Native text is not HTML.
      "react/no-unescaped-entities": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: "./tsconfig.source.json", tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-misused-promises": ["error", { checksVoidReturn: false }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // An implementation of an asynchronous interface need not await anything.
      "@typescript-eslint/require-await": "off",
      // Service objects are plain functions that never use `this`.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  { files: ["**/*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["test/**/*.{ts,tsx}", "**/*.test.{ts,tsx}"],
    // Jest mock factories need require, and Playwright fixtures need an object pattern.
    rules: { "@typescript-eslint/no-require-imports": "off", "no-empty-pattern": "off" },
  },
  restrictImports(["index.ts", "src/App.tsx", "shell/**"], []),
  restrictImports(
    ["server/src/**"],
    [
      {
        regex: `^(react|expo|(${APP_LAYERS.join("|")})/)`,
        message: "The server must not import the app.",
      },
    ],
  ),
  restrictImports(
    ["domain/**/*.ts"],
    [
      {
        regex: `^(react|expo|node:|pg$|drizzle|@kithline/|(${APP_LAYERS.join("|")})/)`,
        message: "domain/ imports no React, Node or database code.",
      },
    ],
  ),
  restrictLayer("navigation"),
  restrictLayer("features", [NO_FEATURE_INTERNALS]),
  restrictLayer("store", [NO_NATIVE_MODULES]),
  restrictLayer("shared"),
  restrictLayer("shared", [NO_NATIVE_MODULES], "shared/api"),
  restrictLayer("core"),
);
