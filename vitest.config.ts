import { availableParallelism } from "node:os";
import path from "node:path";
import { defineConfig } from "vitest/config";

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
    include: ["{domain,server/src,src,dev,test/{integration,faults,fixtures}}/**/*.test.ts"],
    globalSetup: "test/support/build-server.ts",
    env: { TZ: "UTC" },
    // Each file starts a server with its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000 } },
  },
});
