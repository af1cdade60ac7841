import { accountRoutes } from "@kithline/domain/accounts/routes";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { allRoutes } from "@kithline/domain/registry";
import { expect, onTestFinished, test } from "vitest";
import { createApiClient } from "../../dev/api-member";
import { buildDatabaseUrl } from "../../dev/databases";
import { spawnServer } from "../support/server-process";
import { startSharedServer } from "../support/shared-server";
import { uploadProfilePhoto } from "../support/test-media";
import { createUniqueEmail, findFreePort } from "../support/test-server";

const server = await startSharedServer();

/** Runs the release entry point, with `overrides` on top of the test server's settings. */
function spawnTestServer(overrides: Record<string, string>) {
  const serverProcess = spawnServer({ ...server.environment, ...overrides });
  onTestFinished(async () => void (await serverProcess.sendSignal("SIGKILL")));
  return serverProcess;
}

test.each([
  ["SMTP_URL.*APP_SECRET", { SMTP_URL: "", APP_SECRET: "short" }],
  ["DATABASE_URL", { DATABASE_URL: buildDatabaseUrl("kithline_missing") }],
  ["MEDIA_DIR", { MEDIA_DIR: "package.json/media" }],
  ["PORT", { PORT: server.environment.PORT }],
  ["APPLE_PRIVATE_KEY", { APPLE_TEAM_ID: "TEAM", APPLE_KEY_ID: "KEY", APPLE_PRIVATE_KEY: "text" }],
])("an unusable %s stops the server with one line that names it", async (setting, overrides) => {
  expect(await spawnTestServer(overrides).exit).toEqual({
    exitCode: 1,
    output: expect.stringMatching(`^Cannot .* Set .*${setting}.*$`),
  });
});

test("the log holds no token, code, address or typed text, even after a failure", async () => {
  const port = String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawnTestServer({
    PORT: port,
    PUBLIC_URL: url,
    LOG_LEVEL: "info",
  });
  await serverProcess.waitUntilHealthy();
  const api = createApiClient(url);
  const email = createUniqueEmail();
  await api.call(accountRoutes.requestSignInCode, { email });
  const code = server.inbox.getLatestCode(email);
  const { token, user } = await api.call(accountRoutes.signInWithEmail, { email, code });
  api.setToken(token);
  await api.call(profileRoutes.updateProfile, { name: "Ana Reyes" });
  await api.call(profileRoutes.getCard, { shareToken: user.shareToken });
  await fetch(`${url}/unknown/${user.shareToken}`);
  await (await fetch(await uploadProfilePhoto({ api }))).arrayBuffer();
  await server.context.pool.query("ALTER TABLE users ADD CHECK (bio <> 'Confidential')");
  await expect(
    api.call(profileRoutes.updateProfile, { bio: "Confidential" }),
  ).rejects.toMatchObject({ status: 500 });

  const { exitCode, output } = await serverProcess.sendSignal("SIGTERM");

  expect(exitCode).toBe(0);
  expect(output).toContain("request failed");
  expect(output).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [token, user.shareToken, email, "signature=", "Ana Reyes", "Confidential"]) {
    expect(output).not.toContain(secret);
  }
});

test("the OpenAPI document gives every route its summary, security and status", async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { method, path, summary, isPublic, response } of allRoutes) {
    expect(paths[path.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()]).toMatchObject({
      summary,
      security: isPublic ? [] : [{ session: [] }],
      responses: { [response ? 200 : 204]: { description: expect.any(String) } },
    });
  }
});

test.each(["/health", "/me", "/unknown", "/p/unknown"])(
  "GET %s has the security headers",
  async (path) => {
    const { headers } = await fetch(server.url + path);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-security-policy": expect.stringMatching(
        /^default-src 'none';.*frame-ancestors 'none'/,
      ),
      "strict-transport-security": expect.stringContaining("max-age="),
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
    });
  },
);
