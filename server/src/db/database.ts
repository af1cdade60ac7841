import { userInfo } from "node:os";
import { getOrInsert } from "@kithline/domain/objects";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";
import { StartupError } from "../startup-error";

export type Database = NodePgDatabase;

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// pg takes its default role from $USER, which services and containers leave unset.
pg.defaults.user ??= userInfo().username;

const databasesByConnection = new WeakMap<pg.Pool | pg.PoolClient, Database>();

export function getDatabase(connection: pg.Pool | pg.PoolClient): Database {
  return getOrInsert(databasesByConnection, connection, () => drizzle(connection));
}

/** Builds a prepared query once per connection, for paths where building the SQL would dominate. */
export function definePreparedQuery<Query>(
  build: (db: Database) => Query,
): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => getOrInsert(queriesByDatabase, db, () => build(db));
}

export async function connectPool(
  databaseUrl: string,
  logger: Pick<FastifyBaseLogger, "warn">,
): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A host that vanishes mid-write would otherwise hold that member's lock until TCP gives up.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Queries that are started together on one connection share a round trip.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // The job runner and the socket adapter each hold one connection for LISTEN.
    max: 12,
  });
  // Without listeners, a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  try {
    await pool.query("SELECT 1");
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). Set DATABASE_URL to a running server, such as postgres://user:password@localhost:5432/kithline.`,
    );
  }
  return pool;
}
