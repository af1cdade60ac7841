import type { BrowserContext } from "@playwright/test";

// Chromium itself logs each 4xx response, and each request that the network switch fails.
const EXPECTED_NETWORK_LOG =
  /^Failed to load resource: .*(status of (4\d\d|503)|ERR_INTERNET_DISCONNECTED|ERR_FAILED)/;

// Chromium logs this when the network switch's proxy forwards a frame to a socket that has closed.
const CLOSED_SOCKET_LOG = "WebSocket is already in CLOSING or CLOSED state.";

/** Returns an array that gains each uncaught error, console error and request to another host. */
export function recordProblems(context: BrowserContext, serverUrl: string) {
  const problems: string[] = [];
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
  return problems;
}
