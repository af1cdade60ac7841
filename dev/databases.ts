import { connectPool } from "@kithline/server/db/database";
import pg from "pg";

const DEFAULT_SERVER_URL = "postgres://localhost:5432";

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const pool = await connectPool(buildDatabaseUrl("postgres"), console);
  try {
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(
  databaseName: string,
  templateName = "template1",
): Promise<string> {
  const { rowCount } = await runAdminQuery("SELECT FROM pg_database WHERE datname = $1", [
    databaseName,
  ]);
  if (rowCount === 0) {
    const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
    await runAdminQuery(`CREATE DATABASE ${database} TEMPLATE ${template}`);
  }
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
