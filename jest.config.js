import { availableParallelism } from "node:os";

// These packages ship ES modules or JSX, which Jest has to compile.
const COMPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@exodus",
  "@react-navigation",
  "@gorhom",
  "@backpackapp-io",
  "@reduxjs",
  "immer",
  "lucide-react-native",
  "react-redux",
  "standard-navigation",
  "uuid",
];

function createProject(platform) {
  const transformer = ["<rootDir>/test/native/transformer.cjs", { platform }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native", "<rootDir>/shell"],
    testMatch: ["**/*.test.ts?(x)"],
    modulePaths: ["<rootDir>/src"],
    setupFilesAfterEnv: ["<rootDir>/test/native/setup.ts"],
    // The first pattern replaces the preset's own entry.
    transform: { "\\.[jt]sx?$": transformer, "\\.mjs$": transformer },
    transformIgnorePatterns: [`node_modules/(?!${COMPILED_PACKAGES.join("|")})`],
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
