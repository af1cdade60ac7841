import { getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { captureScreen } from "./capture-screen";

test("about and privacy", async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ name: "Ana Reyes" }));
  await tap(page, "Profile and settings");
  await getText(page, "Get help").waitFor();
  await getText(page, /^Kithline \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-about");

  await page.goto("/privacy");
  await captureScreen(page, "privacy-page");
});

// This test opens its own page, because `openApp` fails on the error that React logs.
test("error boundary", async ({ browser, server }) => {
  const context = await browser.newContext();
  await context.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new Error("localStorage is full");
    };
  });
  const page = await context.newPage();
  await page.goto(`${server.url}/app`);
  await getText(page, "Something went wrong").waitFor();
  await captureScreen(page, "app-error");
  await context.close();
});
