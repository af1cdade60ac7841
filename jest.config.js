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
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native", "<rootDir>/shell"],
    testMatch: ["**/*.test.ts?(x)"],
    modulePaths: ["<rootDir>/src"],
    setupFilesAfterEnv: ["<rootDir>/test/native/setup.ts"],
    transform: {
      // With Metro's `engine`, Babel skips the transforms that Hermes does not need.
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, engine: "hermes" } },
      ],
      "\\.mjs$": "babel-jest",
    },
    transformIgnorePatterns: [`node_modules/(?!${COMPILED_PACKAGES.join("|")})`],
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
