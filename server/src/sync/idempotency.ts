import { and, eq, sql } from "drizzle-orm";
import type { MemberContext } from "../context";
import { definePreparedQuery } from "../db/database";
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

const getInsertResultQuery = definePreparedQuery((db) =>
  db
    .insert(appliedWritesTable)
    .values({
      userId: sql.placeholder("userId"),
      key: sql.placeholder("key"),
      command: sql.placeholder("command"),
      result: sql.placeholder("result"),
    })
    .prepare("insert_applied_write"),
);

/** Returns the stored result for `key`, or runs `execute`. Needs the member's write lock. */
export async function executeOnce<Result>(
  { db, userId }: MemberContext,
  command: string,
  key: string,
  execute: () => Promise<Result>,
): Promise<Result> {
  const [appliedWrite] = await getSelectResultQuery(db).execute({ userId, key, command });
  if (appliedWrite) return appliedWrite.result.value as Result;

  const value = await execute();
  await getInsertResultQuery(db).execute({ userId, key, command, result: { value } });
  return value;
}
