import path from "node:path";
import { defineConfig } from "vitest/config";

const TEST_FILES = ["{domain,server/src,src,dev,test/{integration,faults,fixtures}}/**/*.test.ts"];
// These mock a module or change a library's global settings.
const ISOLATED_FILES = ["**/{full-media-disk,door}.test.ts"];

export default defineConfig({
  resolve: {
    alias: [
      {
        find: /^(core|features|navigation|shared|store)\//,
        replacement: path.join(import.meta.dirname, "src/$1/"),
      },
    ],
  },
  test: {
    projects: [
      // Sharing a worker's modules saves importing the whole server again for each file.
      {
        extends: true,
        test: {
          name: "shared",
          include: TEST_FILES,
          exclude: ISOLATED_FILES,
          isolate: false,
          globalSetup: "test/support/global-setup.ts",
        },
      },
      { extends: true, test: { name: "isolated", include: ISOLATED_FILES } },
    ],
    env: { TZ: "UTC" },
    unstubEnvs: true,
    // Each file starts a server with its own pool, and PostgreSQL allows 100 connections by default.
    // The tests often wait for it, so three workers suit even two cores.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000 } },
  },
});
