import { getOrInsert } from "@kithline/domain/objects";
import { type SQL, sql } from "drizzle-orm";
import type { Database } from "./database";
import { defineStatement, runStatement } from "./statements";

interface PendingLookup<Key, Row> {
  key: Key;
  resolve(row: Row | undefined): void;
  reject(error: unknown): void;
}

/**
 * Defines a look-up of at most one row. The calls of one event-loop turn share a query, so a busy
 * server makes fewer round trips, and nothing is cached.
 *
 * `query` reads a call's key from the JSON object `lookup.key`. Its row travels as JSON. Callers
 * validate their keys, because one that PostgreSQL refuses fails every call in the query.
 */
export function defineBatchedLookup<Key extends object, Row>(
  name: string,
  query: SQL,
): (db: Database, key: Key) => Promise<Row | undefined> {
  const statement = defineStatement(
    name,
    sql`SELECT (SELECT to_json(found) FROM (${query}) AS found) AS found
      FROM jsonb_array_elements(${sql.placeholder("keys")}) WITH ORDINALITY AS lookup(key, position)
      ORDER BY lookup.position`,
  );
  const pendingLookupsByDatabase = new WeakMap<Database, PendingLookup<Key, Row>[]>();

  async function runLookups(db: Database, lookups: PendingLookup<Key, Row>[]): Promise<void> {
    pendingLookupsByDatabase.delete(db);
    try {
      const keys = JSON.stringify(lookups.map((lookup) => lookup.key));
      const rows = await runStatement<{ found: Row | null }>(db, statement, { keys });
      lookups.forEach((lookup, index) => lookup.resolve(rows[index]?.found ?? undefined));
    } catch (error) {
      for (const lookup of lookups) lookup.reject(error);
    }
  }

  function startBatch(db: Database): PendingLookup<Key, Row>[] {
    const lookups: PendingLookup<Key, Row>[] = [];
    setImmediate(() => void runLookups(db, lookups));
    return lookups;
  }

  return (db, key) =>
    new Promise((resolve, reject) => {
      getOrInsert(pendingLookupsByDatabase, db, () => startBatch(db)).push({
        key,
        resolve,
        reject,
      });
    });
}
