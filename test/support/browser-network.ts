import type { Page, Route, WebSocketRoute } from "@playwright/test";

/** `unresponsive` accepts requests and never answers. `failing` answers them all with a 503. */
type BrowserNetworkMode = "online" | "offline" | "unresponsive" | "failing";

interface BrowserNetwork {
  mode: BrowserNetworkMode;
  sockets: WebSocketRoute[];
  heldRoutes: Route[];
  interception: Promise<unknown> | null;
}

const networksByPage = new WeakMap<Page, BrowserNetwork>();

function createOnlineNetwork(): BrowserNetwork {
  return { mode: "online", sockets: [], heldRoutes: [], interception: null };
}

/** Puts the API and the socket behind a switch. `/app` stays served, so an offline page can reload. */
export async function installNetworkSwitch(page: Page) {
  const network = createOnlineNetwork();
  networksByPage.set(page, network);
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    if (network.mode === "online") network.sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });

  return async function resetNetwork() {
    await page.unrouteAll({ behavior: "ignoreErrors" });
    Object.assign(network, createOnlineNetwork());
  };
}

function interceptApiRequests(page: Page, network: BrowserNetwork) {
  return page.route(
    (url) => !url.pathname.startsWith("/app"),
    async (route) => {
      if (network.mode === "online") await route.fallback();
      else if (network.mode === "offline") await route.abort("internetdisconnected");
      else if (network.mode === "failing") await route.fulfill({ status: 503 });
      else network.heldRoutes.push(route);
    },
  );
}

export async function setNetworkMode(page: Page, mode: BrowserNetworkMode) {
  const network = networksByPage.get(page);
  if (!network) throw new Error("installNetworkSwitch was not called for this page");
  network.mode = mode;
  // Interception turns off the browser's cache, so it starts only when a test needs it.
  network.interception ??= interceptApiRequests(page, network);
  await network.interception;
  await Promise.all(network.sockets.splice(0).map((socket) => socket.close()));
  await Promise.allSettled(network.heldRoutes.splice(0).map((route) => route.abort()));
  if (mode === "online") await page.evaluate(() => window.dispatchEvent(new Event("online")));
}
