import { readdir } from "node:fs/promises";
import { syncRoutes } from "@kithline/domain/sync/routes";
import { vi } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import type { TestServer } from "./test-server";

export async function waitForJobs({ context }: TestServer) {
  await vi.waitUntil(
    async () => {
      const dueJobs = "SELECT FROM graphile_worker.jobs WHERE run_at <= now()";
      return (await context.pool.query(dueJobs)).rowCount === 0;
    },
    { timeout: 30_000, interval: 20 },
  );
}

export async function readWholeFeed({ api }: ApiMember) {
  let page = await api.call(syncRoutes.pullChanges, {});
  const changes = [...page.changes];
  while (page.hasMore) {
    page = await api.call(syncRoutes.pullChanges, { cursor: page.cursor });
    changes.push(...page.changes);
  }
  return changes;
}

/** Searches every table in the catalog. Each match is the row's columns and its `table`. */
export async function findRowsContaining({ context: { pool } }: TestServer, text: string) {
  const tables = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const matches: Record<string, unknown>[] = [];
  for (const { name } of tables.rows) {
    const query = `SELECT * FROM ${name} AS candidate WHERE strpos(candidate::text, $1) > 0`;
    const { rows } = await pool.query(query, [text]);
    matches.push(...rows.map((row) => ({ ...row, table: name })));
  }
  return matches;
}

export function listMediaFiles({ context }: TestServer) {
  return readdir(context.config.MEDIA_DIR);
}
