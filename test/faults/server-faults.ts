import { vi } from "vitest";
import type { ServerProcesses } from "../support/server-process";

const OPEN_WRITE_TIMEOUT_MS = 5_000;
const SERVER_CONNECTIONS_SQL = `FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = $1`;

async function queryConnections(cluster: ServerProcesses, index: number, text: string) {
  const { rowCount } = await cluster.pool.query(text, [
    cluster.servers[index].environment.PGAPPNAME,
  ]);
  return rowCount ?? 0;
}

/** Returns how many database connections of that server process were terminated. */
export function cutConnections(cluster: ServerProcesses, index: number) {
  return queryConnections(
    cluster,
    index,
    `SELECT pg_terminate_backend(pid) ${SERVER_CONNECTIONS_SQL}`,
  );
}

/** Kills the process once it has a transaction open. Returns false if it had none in time. */
export async function killDuringWrite(cluster: ServerProcesses, index: number) {
  const server = cluster.servers[index];
  if (!server.isRunning()) throw new Error(`The server had crashed: ${server.getOutput()}`);
  const openWritesSql = `SELECT ${SERVER_CONNECTIONS_SQL} AND backend_xid IS NOT NULL`;
  const openWriteCount = await vi
    .waitUntil(() => queryConnections(cluster, index, openWritesSql), {
      timeout: OPEN_WRITE_TIMEOUT_MS,
      interval: 2,
    })
    .catch(() => 0);
  await server.sendSignal("SIGKILL");
  return openWriteCount > 0;
}
