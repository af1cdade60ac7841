import { goalCollection } from "@kithline/domain/goals/goal";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../../context";
import type { Write } from "../../sync/write";
import { goalsTable } from "./tables";

export async function listCircleGoalOwnerIds(
  { db }: ServerContext,
  circleId: string,
): Promise<string[]> {
  const rows = await db
    .select({ ownerId: goalsTable.ownerId })
    .from(goalsTable)
    .where(and(eq(goalsTable.targetType, "circle"), eq(goalsTable.targetId, circleId)));
  return rows.map((row) => row.ownerId);
}

/** For a circle that no longer exists for `ownerId`. The goal's reminders go with it. */
export async function removeCircleGoals(
  write: Write,
  ownerId: string,
  circleId: string,
): Promise<void> {
  const records = await write.lockRecords(ownerId);
  for (const goal of await records.findBy(goalCollection, "targetId", circleId)) {
    if (goal.targetType === "circle") records.remove(goalCollection, goal);
  }
}
