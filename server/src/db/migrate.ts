import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import { DatabaseError, type Pool } from "pg";
import { StartupError } from "../startup-error";
import { getDatabase } from "./database";
import { unwrapQueryError } from "./errors";

// Negative, because the members' write locks use the positive keys.
const MIGRATION_LOCK_KEY = -1;

/** Applies pending migrations. Servers that start together take turns. */
export async function migrateDatabase(pool: Pool, migrationsDirectory: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK_KEY]);
    await migrate(getDatabase(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: pool });
  } catch (error) {
    const cause = unwrapQueryError(error);
    if (!(cause instanceof DatabaseError)) throw error;
    throw new StartupError(
      `Cannot migrate the database (${cause.message}). Set DATABASE_URL to a database that its role owns and that only Kithline uses.`,
    );
  } finally {
    // Destroying the connection releases the lock, even after a failed migration.
    client.release(true);
  }
}
