import { isOpenStatus, type Reminder, reminderCollection } from "../reminders/reminder";
import type { RecordTransaction } from "../sync/record-transaction";
import { timelineCollection } from "../timeline/entry";
import { getRoundStart, type Goal, goalCollection } from "./goal";
import { reconcileRounds } from "./rounds";

function getSkippedAt(goal: Goal, before: Reminder, after: Reminder): string | null {
  if (isOpenStatus(before.status)) return after.closedAt ?? goal.skippedAt;

  const isSkipUndone =
    isOpenStatus(after.status) && goal.skippedAt !== null && before.closedAt === goal.skippedAt;
  if (!isSkipUndone) return goal.skippedAt;
  const followsEarlierSkip = before.roundStartAt !== getRoundStart({ ...goal, skippedAt: null });
  return followsEarlierSkip ? before.roundStartAt : null;
}

/** Saves the owner's change to a goal's reminder. Closing it skips the round. */
export async function saveGoalReminder(
  records: RecordTransaction,
  goalId: string,
  before: Reminder,
  after: Reminder,
): Promise<void> {
  const goal = await records.getOrThrow(goalCollection, goalId);
  // This read makes the outbox send the write after the interaction that started the round.
  if (goal.lastEntryId) await records.get(timelineCollection, goal.lastEntryId);

  records.put(reminderCollection, after);
  records.put(goalCollection, { ...goal, skippedAt: getSkippedAt(goal, before, after) });
  await reconcileRounds(records, [goalId]);
}
