import { and, eq, sql } from "drizzle-orm";
import { definePreparedQuery } from "../db/database";
import { defineStatement, queryBuilder } from "../db/statements";
import type { SaveContext } from "./repository";
import { appliedWritesTable } from "./tables";

const getSelectResultQuery = definePreparedQuery((db) =>
  db
    .select({ result: appliedWritesTable.result })
    .from(appliedWritesTable)
    .where(
      and(
        eq(appliedWritesTable.userId, sql.placeholder("userId")),
        eq(appliedWritesTable.key, sql.placeholder("key")),
        eq(appliedWritesTable.command, sql.placeholder("command")),
      ),
    )
    .prepare("select_applied_write"),
);

const insertResult = defineStatement(
  "insert_applied_write",
  queryBuilder.insert(appliedWritesTable).values({
    userId: sql.placeholder("userId"),
    key: sql.placeholder("key"),
    command: sql.placeholder("command"),
    result: sql.placeholder("result"),
  }),
);

/** Returns the stored result for `key`, or runs `execute`. Needs the member's write lock. */
export async function executeOnce<Result>(
  { db, userId, batch }: SaveContext,
  command: string,
  key: string,
  execute: () => Promise<Result>,
): Promise<Result> {
  const [appliedWrite] = await getSelectResultQuery(db).execute({ userId, key, command });
  if (appliedWrite) return appliedWrite.result.value as Result;

  const value = await execute();
  batch.add({ statement: insertResult, values: { userId, key, command, result: { value } } });
  return value;
}
