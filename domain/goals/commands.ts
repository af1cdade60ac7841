import { circleCollection } from "../circles/circle";
import { getContactOrThrow } from "../contacts/aliases";
import { getEarlierInstant } from "../instants";
import { applyPatch } from "../objects";
import { reminderCollection } from "../reminders/reminder";
import { defineCommand } from "../sync/command";
import type { RecordTransaction } from "../sync/record-transaction";
import { type Goal, goalCollection } from "./goal";
import { setBaseline } from "./last-met";
import { reconcileRounds } from "./rounds";
import { goalRoutes } from "./routes";

function applyBaselineInput(
  records: RecordTransaction,
  goal: Goal,
  { lastMetAt, at = records.now }: { lastMetAt?: string | null; at?: string },
): Promise<Goal> {
  const baselineAt = lastMetAt ? getEarlierInstant(lastMetAt, records.now) : null;
  return setBaseline(records, goal, baselineAt, at);
}

/** Reconciles ahead of the triggers, so that a queued write to its reminder waits for this one. */
async function saveGoal(records: RecordTransaction, goal: Goal): Promise<string> {
  records.put(goalCollection, goal);
  await reconcileRounds(records, [goal.id]);
  return goal.id;
}

async function clearSnooze(records: RecordTransaction, goalId: string): Promise<void> {
  for (const reminder of await records.findBy(reminderCollection, "goalId", goalId)) {
    records.put(reminderCollection, { ...reminder, snoozedUntil: null });
  }
}

/** For a circle, `context` is the result of `listRecentContactIds`. */
export const createGoal = defineCommand({
  name: "createGoal",
  route: goalRoutes.createGoal,
  async apply(records, input, recentContactIds: string[] | undefined) {
    const { id, targetType, everyDays, active = true, at = records.now } = input;
    if (await records.get(goalCollection, id)) return id;
    const target =
      targetType === "contact"
        ? await getContactOrThrow(records, input.targetId)
        : await records.getOrThrow(circleCollection, input.targetId);
    for (const replacedGoal of await records.findBy(goalCollection, "targetId", target.id)) {
      records.remove(goalCollection, replacedGoal);
    }

    const createdAt = getEarlierInstant(at, records.now);
    const goal: Goal = {
      id,
      ownerId: records.ownerId,
      targetType,
      targetId: target.id,
      everyDays,
      active,
      lastMetAt: null,
      lastEntryId: null,
      baselineAt: null,
      countedContactIds: targetType === "contact" ? [target.id] : (recentContactIds ?? []),
      ignoredEntryIds: [],
      skippedAt: null,
      dueAt: createdAt,
      createdAt,
    };
    return saveGoal(records, await applyBaselineInput(records, goal, input));
  },
  describe: () => ({ title: "New goal" }),
  getDefaultIdempotencyKey: ({ id }) => id,
  // An interaction logged after the baseline has to reach the server after it too.
  getOrderingKeys: ({ targetId }) => [targetId],
});

export const updateGoal = defineCommand({
  name: "updateGoal",
  route: goalRoutes.updateGoal,
  async apply(records, input) {
    const { id, everyDays, active, lastMetAt } = input;
    const storedGoal = await records.getOrThrow(goalCollection, id);
    const goal = applyPatch(storedGoal, { everyDays, active });
    if (goal.everyDays !== storedGoal.everyDays) await clearSnooze(records, id);
    const hasNewBaseline = lastMetAt !== undefined && lastMetAt !== goal.lastMetAt;
    return saveGoal(
      records,
      hasNewBaseline ? await applyBaselineInput(records, goal, input) : goal,
    );
  },
  describe: () => ({ title: "Change to a goal" }),
});

export const deleteGoal = defineCommand({
  name: "deleteGoal",
  route: goalRoutes.deleteGoal,
  async apply(records, { id }) {
    records.remove(goalCollection, await records.getOrThrow(goalCollection, id));
  },
  describe: () => ({ title: "Deleting a goal" }),
});
