import { createAdapter } from "@socket.io/postgres-adapter";
import { getTableName } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import type { Pool, PoolClient } from "pg";
import { socketAttachmentsTable } from "../db/tables";

/** `onReconnect` runs after a gap in which this process missed the events of the others. */
export function createPostgresAdapter(
  pool: Pool,
  logger: FastifyBaseLogger,
  onReconnect: () => void,
): ReturnType<typeof createAdapter> {
  let hasConnected = false;

  async function connectListener(): Promise<PoolClient> {
    const client = await pool.connect();
    // The adapter never releases a lost connection, so each loss would shrink the pool by one.
    client.once("end", () => client.release(true));
    if (hasConnected) onReconnect();
    hasConnected = true;
    return client;
  }

  const adapterPool = { query: pool.query.bind(pool), connect: connectListener };
  return createAdapter(adapterPool as Pool, {
    tableName: getTableName(socketAttachmentsTable),
    errorHandler: (error) => logger.warn({ err: error }, "socket fan-out failed"),
  });
}
