import type { Reminder } from "@kithline/domain/reminders/reminder";
import { getAlertTime } from "./due-times";

/** An open reminder with the time at which it notifies, in epoch milliseconds. */
export interface ReminderAlert {
  reminder: Reminder;
  time: number;
}

export function buildAlert(reminder: Reminder): ReminderAlert {
  return { reminder, time: getAlertTime(reminder) };
}

function compareAlerts(first: ReminderAlert, second: ReminderAlert): number {
  return first.time - second.time || (first.reminder.id < second.reminder.id ? -1 : 1);
}

/** Returns the `maxCount` soonest alerts in order, without sorting the rest. */
export function listSoonest(alerts: readonly ReminderAlert[], maxCount: number): ReminderAlert[] {
  const soonest = alerts.slice(0, maxCount).sort(compareAlerts);
  for (const alert of alerts.slice(maxCount)) {
    const latest = soonest[maxCount - 1];
    if (!latest || compareAlerts(alert, latest) > 0) continue;
    const index = soonest.findIndex((other) => compareAlerts(alert, other) < 0);
    soonest.splice(index, 0, alert);
    soonest.pop();
  }
  return soonest;
}
