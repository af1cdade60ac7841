import { DateTime } from "luxon";
import { circleCollection } from "../circles/circle";
import { contactCollection } from "../contacts/contact";
import { deriveId } from "../ids";
import { groupBy } from "../objects";
import { getOwnerTimeZone } from "../profile/time-zone";
import {
  buildReminder,
  getOpenStatus,
  isOpenStatus,
  type Reminder,
  reminderCollection,
} from "../reminders/reminder";
import type { RecordTransaction } from "../sync/record-transaction";
import { formatGoalReminderTitle, getRoundStart, type Goal, goalCollection } from "./goal";

function computeDueAt(goal: Goal, zone: string): string {
  const roundStart = DateTime.fromMillis(Date.parse(getRoundStart(goal)), { zone });
  return roundStart.plus({ days: goal.everyDays }).toJSDate().toISOString();
}

function getEndOfDay(instant: string, zone: string): string {
  return DateTime.fromMillis(Date.parse(instant), { zone }).endOf("day").toJSDate().toISOString();
}

/** The id is derived, so that every device and the server create the same reminder. */
export function buildRoundReminder(goal: Goal, targetName: string): Reminder {
  const roundStartAt = getRoundStart(goal);
  return buildReminder({
    id: deriveId(goal.id, `round/${roundStartAt}`),
    ownerId: goal.ownerId,
    title: formatGoalReminderTitle(targetName),
    dueAt: goal.dueAt,
    contactId: goal.targetType === "contact" ? goal.targetId : null,
    goalId: goal.id,
    roundStartAt,
  });
}

async function loadTargetNames(
  records: RecordTransaction,
  goals: readonly Goal[],
): Promise<Map<string, string>> {
  const listTargetIds = (targetType: Goal["targetType"]): string[] =>
    goals.filter((goal) => goal.targetType === targetType).map((goal) => goal.targetId);
  const targets = [
    ...(await records.getMany(contactCollection, listTargetIds("contact"))),
    ...(await records.getMany(circleCollection, listTargetIds("circle"))),
  ];
  return new Map(targets.map(({ id, name }) => [id, name]));
}

/** The reminder of an earlier round stays as history if it came due. Any other is removed. */
function retireReminder(
  records: RecordTransaction,
  reminder: Reminder,
  currentStartAt: string,
  zone: string,
): void {
  const isEarlierRound = reminder.roundStartAt !== null && reminder.roundStartAt < currentStartAt;
  if (isEarlierRound && reminder.closedAt) return;
  if (
    isEarlierRound &&
    isOpenStatus(reminder.status) &&
    reminder.dueAt <= getEndOfDay(records.now, zone)
  ) {
    records.put(reminderCollection, { ...reminder, status: "done", closedAt: currentStartAt });
  } else {
    records.remove(reminderCollection, reminder);
  }
}

/**
 * Gives each active goal exactly one open reminder, that of its current round. The reminder exists
 * before it is due, so no timer has to create it and its notification can be scheduled ahead.
 */
export async function reconcileRounds(
  records: RecordTransaction,
  goalIds: readonly string[],
): Promise<void> {
  if (goalIds.length === 0) return;
  const goals = await records.getMany(goalCollection, goalIds);
  const reminders = await records.findBy(reminderCollection, "goalId", goalIds);
  const remindersByGoalId = groupBy(reminders, (reminder) => reminder.goalId);
  const targetNames = await loadTargetNames(records, goals);
  const zone = await getOwnerTimeZone(records);

  for (const storedGoal of goals) {
    const goal = { ...storedGoal, dueAt: computeDueAt(storedGoal, zone) };
    const current = buildRoundReminder(goal, targetNames.get(goal.targetId) ?? "someone");
    for (const reminder of remindersByGoalId.get(goal.id) ?? []) {
      if (reminder.id === current.id) current.snoozedUntil = reminder.snoozedUntil;
      else retireReminder(records, reminder, getRoundStart(goal), zone);
    }
    current.status = goal.active ? getOpenStatus(current.snoozedUntil) : "cancelled";
    records.put(goalCollection, goal);
    records.put(reminderCollection, current);
    remindersByGoalId.delete(goal.id);
  }
  // The remaining groups belong to deleted goals.
  for (const reminder of [...remindersByGoalId.values()].flat()) {
    records.remove(reminderCollection, reminder);
  }
}
