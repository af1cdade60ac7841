import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";
import { getControl } from "./app-actions";
import { installNetworkSwitch } from "./browser-network";
import { buildSignedInStorage } from "./browser-session";
import { launchChromium } from "./chromium";
import { createFakeCamera, type FakeCamera } from "./fake-camera";
import { startTestServer, type TestServer } from "./test-server";

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "UTC",
  reducedMotion: "reduce",
  // Each test downloads the whole app, and compressing it on loopback only costs time.
  extraHTTPHeaders: { "accept-encoding": "identity" },
  permissions: ["camera", "clipboard-read", "clipboard-write"],
};

// Chromium itself logs each 4xx response, and each request that the network switch fails.
const EXPECTED_NETWORK_LOG =
  /^Failed to load resource: .*(status of (4\d\d|503)|ERR_INTERNET_DISCONNECTED|ERR_FAILED)/;

// Chromium logs this when the network switch's proxy forwards a frame to a socket that has closed.
const CLOSED_SOCKET_LOG = "WebSocket is already in CLOSING or CLOSED state.";

function recordProblems(context: BrowserContext, serverUrl: string, problems: string[]) {
  context.on("weberror", (error) => problems.push(`Uncaught: ${error.error().stack}`));
  context.on("console", (message) => {
    if (message.text() === CLOSED_SOCKET_LOG) return;
    const isExpected =
      EXPECTED_NETWORK_LOG.test(message.text()) && !message.location().url.includes("/app/");
    if (message.type() === "error" && !isExpected)
      problems.push(`Console error: ${message.text()}`);
  });
  context.on("request", (request) => {
    const url = request.url();
    if (url.startsWith("http") && !url.startsWith(`${serverUrl}/`))
      problems.push(`Request to another host: ${url}`);
  });
}

interface TestFixtures {
  /** Opens the app on a fresh phone-sized device, signed in when `member` is given. */
  openApp: (member?: { email: string }, options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  server: TestServer;
  camera: FakeCamera;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],
  camera: [
    async ({}, provide) => {
      const camera = await createFakeCamera();
      await provide(camera);
      await camera.close();
    },
    { scope: "worker" },
  ],
  browser: async ({ camera }, provide) => {
    const browser = await launchChromium(camera.videoPath);
    await provide(browser);
    await browser.close();
  },
  openApp: async ({ browser, server, camera }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await camera.show(null);

    await provide(async (member, options) => {
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        baseURL: server.url,
        storageState: member && (await buildSignedInStorage(server, member.email)),
        ...options,
      });
      contexts.push(context);
      recordProblems(context, server.url, problems);
      await installNetworkSwitch(context);
      const page = await context.newPage();
      await page.goto("/app");
      if (member) await getControl(page, "Home", "tab").waitFor();
      return page;
    });

    for (const [index, context] of contexts.entries()) {
      if (testInfo.errors.length > 0)
        await context.pages()[0]?.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      await context.close();
    }
    expect(problems).toEqual([]);
  },
});

export { expect };
