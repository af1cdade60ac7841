import type { Reminder } from "@kithline/domain/reminders/reminder";

// Times are epoch milliseconds. `Date` setters work in the device's zone and in calendar days.

const MORNING_HOUR = 9;

/** Returns `hour`:`minute` on the day that is `dayCount` days after that of `time`. */
function addDays(time: number, dayCount: number, hour: number, minute = 0): Date {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayCount, hour, minute);
}

export function getMorningInstant(time: number, dayCount: number): string {
  return addDays(time, dayCount, MORNING_HOUR).toISOString();
}

/** When the reminder notifies. A goal's does so in the morning, whenever the last call was. */
export function getAlertTime({ dueAt, snoozedUntil, goalId }: Reminder): number {
  if (snoozedUntil) return Date.parse(snoozedUntil);
  return goalId ? addDays(Date.parse(dueAt), 0, MORNING_HOUR).getTime() : Date.parse(dueAt);
}

/** Keeps the time of day. For an overdue reminder, `dayCount` counts from today. */
export function getSnoozeInstant(reminder: Reminder, dayCount: number, nowTime: number): string {
  const alert = new Date(getAlertTime(reminder));
  const startTime = Math.max(alert.getTime(), nowTime);
  return addDays(startTime, dayCount, alert.getHours(), alert.getMinutes()).toISOString();
}
