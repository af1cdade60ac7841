import { defineConfig } from "@playwright/test";

export default defineConfig({
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  workers: 2,
  use: { actionTimeout: 20_000 },
  projects: [
    { name: "browser", testDir: "test/browser" },
    { name: "screens", testDir: "test/screens", timeout: 600_000 },
  ],
});
