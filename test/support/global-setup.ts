import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { promisify } from "node:util";
import { connectPool } from "@kithline/server/db/database";
import { migrateDatabase } from "@kithline/server/db/migrate";
import { MIGRATIONS_DIRECTORY } from "@kithline/server/paths";
import { dropDatabase, ensureDatabase } from "../../dev/databases";

const TEMPLATE_NAME = `kithline_test_template_${randomBytes(6).toString("hex")}`;

/** Tests that spawn a server process run the release bundle. */
function buildServer() {
  return promisify(execFile)("npm", ["run", "--silent", "build", "--workspace", "server"]);
}

/** Copying a migrated database is several times faster than migrating each file's own. */
async function createTemplateDatabase() {
  const pool = await connectPool(await ensureDatabase(TEMPLATE_NAME), console);
  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  await pool.end();
  process.env.TEST_DATABASE_TEMPLATE = TEMPLATE_NAME;
}

export async function setup() {
  await Promise.all([buildServer(), createTemplateDatabase()]);
}

export function teardown() {
  return dropDatabase(TEMPLATE_NAME);
}
