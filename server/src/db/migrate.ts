import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type { Pool } from "pg";
import { MIGRATIONS_DIRECTORY } from "../paths";
import { getDatabase } from "./database";

// Negative, because the members' write locks use the positive keys.
const MIGRATION_LOCK_KEY = -1;

/** Applies pending migrations. Servers that start together take turns. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK_KEY]);
    await migrate(getDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool });
  } finally {
    // Destroying the connection releases the lock, even after a failed migration.
    client.release(true);
  }
}
