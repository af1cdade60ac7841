import { formatGoalReminderTitle, goalCollection } from "@kithline/domain/goals/goal";
import { joinNonEmpty } from "@kithline/domain/text";
import type { Notifier, ReminderNotification } from "core/services/notifier";
import { selectContact, selectTable } from "store/records/selectors";
import type { RootState } from "store/types";
import { listSoonest, type ReminderAlert } from "./alerts";
import { selectGoalTarget } from "./goal-selectors";
import { selectAlerts } from "./selectors";

// iOS keeps 64 scheduled notifications and silently drops the rest.
const MAX_SCHEDULED_COUNT = 60;

function buildNotification(
  state: RootState,
  { reminder, time }: ReminderAlert,
): ReminderNotification {
  const { id, goalId, contactId, eventTitle } = reminder;
  const date = new Date(time);
  const goal = goalId && selectTable(state, goalCollection).get(goalId);
  const target = goal && selectGoalTarget(state, goal);
  if (target) {
    return { id, date, title: formatGoalReminderTitle(target.name), body: "Time to get in touch." };
  }
  const contactName = contactId && selectContact(state, contactId)?.name;
  return { id, date, title: reminder.title, body: joinNonEmpty([contactName, eventTitle], " · ") };
}

async function updateNotification(
  notifier: Notifier,
  scheduled: ReminderNotification | undefined,
  expected: ReminderNotification,
): Promise<void> {
  if (scheduled?.title !== expected.title || scheduled.body !== expected.body) {
    await notifier.schedule(expected);
  } else if (scheduled.date.getTime() !== expected.date.getTime()) {
    await notifier.reschedule(expected.id, expected.date);
  }
}

/** Makes the device's schedule match the store. A past alert is never scheduled again. */
export async function reconcileNotifications(
  state: RootState,
  notifier: Notifier,
  nowTime: number,
): Promise<void> {
  const alerts = selectAlerts(state);
  const futureAlerts = alerts.filter(({ time }) => time > nowTime);
  const expected = listSoonest(futureAlerts, MAX_SCHEDULED_COUNT).map((alert) =>
    buildNotification(state, alert),
  );
  const expectedIds = new Set(expected.map(({ id }) => id));
  const scheduled = await notifier.listScheduled();

  for (const { id, date } of scheduled) {
    if (expectedIds.has(id)) continue;
    // Android may deliver late, and cancelling such a notification would lose it.
    const isAwaitingDelivery =
      date.getTime() <= nowTime &&
      alerts.some(({ reminder, time }) => reminder.id === id && time === date.getTime());
    if (!isAwaitingDelivery) await notifier.cancel(id);
  }
  if (state.notifications.permission !== "granted") return;

  const scheduledById = new Map(scheduled.map((notification) => [notification.id, notification]));
  // One failure must not stop the others, and the next run tries it again.
  await Promise.allSettled(
    expected.map((notification) =>
      updateNotification(notifier, scheduledById.get(notification.id), notification),
    ),
  );
}
