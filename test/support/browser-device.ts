import type { Browser, BrowserContextOptions, Page } from "@playwright/test";
import { recordProblems } from "./browser-problems";

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "UTC",
  reducedMotion: "reduce",
  // Each test downloads the whole app, and compressing it on loopback only costs time.
  extraHTTPHeaders: { "accept-encoding": "identity" },
  permissions: ["camera", "clipboard-read", "clipboard-write"],
};

/** Opens a phone-sized browser context, which `reset` empties for another test. */
export async function openBrowserDevice(
  browser: Browser,
  serverUrl: string,
  options?: BrowserContextOptions,
) {
  const context = await browser.newContext({ ...PHONE_OPTIONS, baseURL: serverUrl, ...options });
  const problems = recordProblems(context, serverUrl);
  let anchorPage: Page | undefined;

  async function reset() {
    // This page keeps the site's renderer process alive, and with it the app's compiled code.
    if (!anchorPage) {
      anchorPage = await context.newPage();
      await anchorPage.goto("/health");
    }
    for (const page of context.pages()) if (page !== anchorPage) await page.close();
    const session = await context.newCDPSession(anchorPage);
    const storageTypes = "indexeddb,local_storage";
    await session.send("Storage.clearDataForOrigin", { origin: serverUrl, storageTypes });
    await session.detach();
  }

  return { context, problems, reset };
}

export type BrowserDevice = Awaited<ReturnType<typeof openBrowserDevice>>;
