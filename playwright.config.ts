import { defineConfig } from "@playwright/test";

// The seed data is dated in this process, and the browser runs in UTC.
process.env.TZ = "UTC";

export default defineConfig({
  reporter: [["list"], ["json", { outputFile: "test-results/report.json" }]],
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  use: { actionTimeout: 20_000, screenshot: "only-on-failure" },
  projects: [
    { name: "browser", testDir: "test/browser" },
    { name: "screens", testDir: "test/screens", timeout: 600_000 },
  ],
});
