import type { Browser, BrowserContextOptions } from "@playwright/test";
import { installNetworkSwitch } from "./browser-network";
import { recordProblems } from "./browser-problems";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: PHONE_VIEWPORT,
  locale: "en-GB",
  timezoneId: "UTC",
  reducedMotion: "reduce",
  // Compressing the app's bundle on loopback only costs time.
  extraHTTPHeaders: { "accept-encoding": "identity" },
  permissions: ["camera", "clipboard-read", "clipboard-write"],
};

// A document on the app's origin that runs none of its code.
const IDLE_PATH = "/health";

/** Opens a phone-sized page in a context of its own, on the server's origin. */
export async function openBrowserDevice(
  browser: Browser,
  serverUrl: string,
  options?: BrowserContextOptions,
) {
  const context = await browser.newContext({ ...PHONE_OPTIONS, baseURL: serverUrl, ...options });
  const problems = recordProblems(context, serverUrl);
  const page = await context.newPage();
  const resetNetwork = await installNetworkSwitch(page);
  await page.goto(IDLE_PATH);

  /** Empties the device for another test. Its renderer keeps the app's compiled code. */
  async function reset() {
    await resetNetwork();
    await page.goto(IDLE_PATH);
    await page.setViewportSize(PHONE_VIEWPORT);
    await page.emulateMedia({ colorScheme: "light" });
    const session = await context.newCDPSession(page);
    const storageTypes = "indexeddb,local_storage";
    await session.send("Storage.clearDataForOrigin", { origin: serverUrl, storageTypes });
    await session.send("Page.resetNavigationHistory");
    await session.detach();
  }

  return { page, problems, reset };
}

export type BrowserDevice = Awaited<ReturnType<typeof openBrowserDevice>>;
