import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { connectPool } from "@kithline/server/db/database";
import { migrateDatabase } from "@kithline/server/db/migrate";
import { MIGRATIONS_DIRECTORY } from "@kithline/server/paths";
import { dropDatabase, ensureDatabase } from "../../dev/databases";

const TEMPLATE_NAME = `kithline_test_template_${randomBytes(6).toString("hex")}`;

export async function setup() {
  // Tests that spawn a server process run the release bundle.
  execFileSync("npm", ["run", "--silent", "build", "--workspace", "server"], { stdio: "pipe" });

  // Copying a migrated database is several times faster than migrating each file's own.
  const pool = await connectPool(await ensureDatabase(TEMPLATE_NAME), console);
  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  await pool.end();
  process.env.TEST_DATABASE_TEMPLATE = TEMPLATE_NAME;
}

export function teardown() {
  return dropDatabase(TEMPLATE_NAME);
}
