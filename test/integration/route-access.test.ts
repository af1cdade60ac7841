import { subscribe } from "node:diagnostics_channel";
import type { Route } from "@kithline/domain/api/route";
import { allRoutes } from "@kithline/domain/registry";
import { syncRoutes } from "@kithline/domain/sync/routes";
import { WEB_APP_PATH } from "@kithline/server/http/web-app";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createAxiosTransport } from "shared/api/axios-transport";
import { readWholeFeed, waitForJobs } from "../support/server-state";
import { startTestServer, type TestServer } from "../support/test-server";
import { routeCases } from "./route-access/all-cases";
import { PRIVATE_TEXT } from "./route-access/route-case";

const registeredRoutes: { method: string; path: string }[] = [];
let server: TestServer;

function formatRoute({ method, path }: { method: string; path: string }) {
  return `${method} ${path}`;
}

/** Fastify derives HEAD from GET, CORS answers OPTIONS, and the web build is static files. */
function needsCase({ method, path }: { method: string; path: string }) {
  const isWebBuild = path === "/" || path.startsWith(`${WEB_APP_PATH}/`);
  return !["HEAD", "OPTIONS"].includes(method) && !isWebBuild;
}

function sendRequest(route: Route, input: object, token: string | null) {
  return createAxiosTransport(server.url).sendRequest({ route, input, token, timeoutMs: 20_000 });
}

beforeAll(async () => {
  subscribe("fastify.initialization", (message) => {
    (message as { fastify: TestServer["app"] }).fastify.addHook("onRoute", (route) => {
      for (const method of [route.method].flat())
        registeredRoutes.push({ method, path: route.url });
    });
  });
  server = await startTestServer();
});
afterAll(() => server.close());

test("every declared route has a handler", () => {
  const registeredNames = registeredRoutes.map(formatRoute);
  expect(allRoutes.map(formatRoute).filter((name) => !registeredNames.includes(name))).toEqual([]);
});

test("every registered route has a case in route-access/", () => {
  const caseNames = routeCases.map(({ route }) => formatRoute(route));
  const requiredNames = registeredRoutes.filter(needsCase).map(formatRoute);
  expect(requiredNames.filter((name) => !caseNames.includes(name))).toEqual([]);
});

test.each(routeCases.map((routeCase) => [formatRoute(routeCase.route), routeCase] as const))(
  "%s keeps the owner's data from strangers and other members",
  async (_name, { route, outsiderStatus, buildInput, changesOwnerData }) => {
    const owner = await server.createMember({ name: "Olive Owner" });
    const outsider = await server.createMember({ name: "Otto Outsider" });
    const input = await buildInput({ server, owner, outsider });
    await waitForJobs(server);
    const ownerFeedBefore = await readWholeFeed(owner);

    const anonymousResponse = await sendRequest(route, input, null);
    const outsiderResponse = await sendRequest(route, input, outsider.token);
    await waitForJobs(server);
    const outsiderFeed = await sendRequest(syncRoutes.pullChanges, {}, outsider.token);

    expect(anonymousResponse.status).toBe(route.isPublic ? outsiderStatus : 401);
    expect(outsiderResponse).toMatchObject({ status: outsiderStatus });
    const receivedText = JSON.stringify([anonymousResponse, outsiderResponse, outsiderFeed]);
    for (const secret of [PRIVATE_TEXT, owner.email, owner.token]) {
      expect(receivedText).not.toContain(secret);
    }
    if (!changesOwnerData) expect(await readWholeFeed(owner)).toEqual(ownerFeedBefore);
  },
);
