import { test as base, type BrowserContextOptions, expect, type Page } from "@playwright/test";
import { getControl } from "./app-actions";
import { type BrowserDevice, openBrowserDevice } from "./browser-device";
import { installSession } from "./browser-session";
import { launchChromium } from "./chromium";
import { createFakeCamera, type FakeCamera } from "./fake-camera";
import { startTestServer, type TestServer } from "./test-server";

// A test's page lives for seconds, so most of its time would go to compiling the app's bundle.
const SHORT_LIVED_PAGE_ARGUMENTS = [
  "--js-flags=--no-maglev --no-turbofan --no-enable-lazy-source-positions",
];

interface TestFixtures {
  /**
   * Opens the app on a device with empty storage, signed in when `member` is given. Without
   * `options` later tests reuse the page, so pass `{}` to add a clock, init script or socket route.
   */
  openApp: (member?: { email: string }, options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  server: TestServer;
  camera: FakeCamera;
  idleDevices: BrowserDevice[];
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
    const browser = await launchChromium(camera.videoPath, SHORT_LIVED_PAGE_ARGUMENTS);
    await provide(browser);
    await browser.close();
  },
  idleDevices: [({}, provide) => provide([]), { scope: "worker" }],
  openApp: async ({ browser, server, camera, idleDevices }, provide) => {
    const usedDevices: { device: BrowserDevice; isReusable: boolean }[] = [];
    await camera.show(null);

    await provide(async (member, options) => {
      const isReusable = !options;
      const device =
        (isReusable && idleDevices.pop()) ||
        (await openBrowserDevice(browser, server.url, options));
      usedDevices.push({ device, isReusable });
      const { page } = device;
      if (member) await installSession(page, server, member.email);
      await page.goto("/app");
      if (member) await getControl(page, "Home", "tab").waitFor();
      return page;
    });

    for (const { device, isReusable } of usedDevices) {
      if (isReusable) {
        await device.reset();
        idleDevices.push(device);
      } else {
        await device.page.context().close();
      }
    }
    expect(usedDevices.flatMap(({ device }) => device.problems.splice(0))).toEqual([]);
  },
});

export { expect };
