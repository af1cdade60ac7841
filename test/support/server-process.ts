import { spawn } from "node:child_process";
import { once } from "node:events";
import { accountRoutes } from "@kithline/domain/accounts/routes";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { connectPool } from "@kithline/server/db/database";
import { vi } from "vitest";
import { type ApiMember, createApiClient } from "../../dev/api-member";
import { createTestEnvironment, createUniqueEmail, findFreePort } from "./test-server";

const START_TIMEOUT_MS = 60_000;

/** Runs the release bundle as a child process. */
export function spawnServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, ["--no-warnings", "server/dist/main.js"], {
    env: { ...process.env, ...environment },
  });
  const url = `http://127.0.0.1:${environment.PORT}`;
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk) => (output += chunk));
  const exit = once(child, "close").then(([exitCode]) => ({ exitCode, output: output.trim() }));

  async function isHealthy() {
    if (child.exitCode !== null) throw new Error(`The server exited: ${output}`);
    return (await fetch(`${url}/health`).catch(() => undefined))?.ok;
  }

  return {
    url,
    environment,
    exit,
    getOutput: () => output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    waitUntilHealthy: () => vi.waitUntil(isHealthy, { timeout: START_TIMEOUT_MS, interval: 200 }),
    sendSignal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}

/** Starts server processes at the same moment on one empty, throwaway database. */
export async function startServerProcesses(count: number, overrides: Record<string, string> = {}) {
  const { environment, inbox, dispose } = await createTestEnvironment(overrides);
  const pool = await connectPool(environment.DATABASE_URL, console);
  const ports = await Promise.all(Array.from({ length: count }, findFreePort));
  const servers = ports.map((port) =>
    spawnServer({ ...environment, PORT: String(port), PGAPPNAME: `server-${port}` }),
  );

  async function close() {
    await Promise.all(servers.map((server) => server.sendSignal("SIGKILL")));
    await pool.end();
    await dispose();
  }

  /** The first process sends the code, and the last one checks it. */
  async function createMember(name = "Test Member"): Promise<ApiMember> {
    const email = createUniqueEmail();
    await createApiClient(servers[0].url).call(accountRoutes.requestSignInCode, { email });
    const api = createApiClient(servers.at(-1)!.url);
    const code = inbox.getLatestCode(email);
    const { token } = await api.call(accountRoutes.signInWithEmail, { email, code });
    api.setToken(token);
    const user = await api.call(profileRoutes.updateProfile, { name });
    return { id: user.id, email, token, user, api };
  }

  async function restartServer(index: number) {
    servers[index] = spawnServer(servers[index].environment);
    await servers[index].waitUntilHealthy();
  }

  try {
    await Promise.all(servers.map((server) => server.waitUntilHealthy()));
  } catch (error) {
    await close();
    throw error;
  }
  return { servers, pool, createMember, restartServer, close };
}

export type ServerProcesses = Awaited<ReturnType<typeof startServerProcesses>>;
