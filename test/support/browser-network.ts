import type { BrowserContext, Page, Route, WebSocketRoute } from "@playwright/test";

/** `unresponsive` accepts requests and never answers. `failing` answers them all with a 503. */
type BrowserNetworkMode = "online" | "offline" | "unresponsive" | "failing";

interface BrowserNetwork {
  mode: BrowserNetworkMode;
  sockets: WebSocketRoute[];
  heldRoutes: Route[];
}

const networksByContext = new WeakMap<BrowserContext, BrowserNetwork>();

/** Puts the API and the socket behind a switch. `/app` stays served, so an offline page can reload. */
export async function installNetworkSwitch(context: BrowserContext) {
  const network: BrowserNetwork = { mode: "online", sockets: [], heldRoutes: [] };
  networksByContext.set(context, network);

  await context.route(
    (url) => !url.pathname.startsWith("/app"),
    async (route) => {
      if (network.mode === "online") await route.fallback();
      else if (network.mode === "offline") await route.abort("internetdisconnected");
      else if (network.mode === "failing") await route.fulfill({ status: 503 });
      else network.heldRoutes.push(route);
    },
  );
  await context.routeWebSocket(/socket\.io/, async (socket) => {
    if (network.mode === "online") network.sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });
}

export async function setNetworkMode(page: Page, mode: BrowserNetworkMode) {
  const network = networksByContext.get(page.context());
  if (!network) throw new Error("installNetworkSwitch was not called for this page's context");
  network.mode = mode;
  await Promise.all(network.sockets.splice(0).map((socket) => socket.close()));
  await Promise.allSettled(network.heldRoutes.splice(0).map((route) => route.abort()));
  if (mode === "online") await page.evaluate(() => window.dispatchEvent(new Event("online")));
}
