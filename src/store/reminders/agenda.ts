import type { Reminder } from "@kithline/domain/reminders/reminder";
import type { DateTime } from "luxon";
import type { ReminderAlert } from "./selectors";

export interface Agenda {
  /** The owner's own reminders come first, so that many overdue goals cannot bury them. */
  overdue: Reminder[];
  today: Reminder[];
  /** A goal's reminder is here only while it is snoozed. */
  upcoming: Reminder[];
}

export function buildAgenda(alerts: readonly ReminderAlert[], now: DateTime): Agenda {
  const dayStartTime = now.startOf("day").toMillis();
  const dayEndTime = now.endOf("day").toMillis();
  const agenda: Agenda = { overdue: [], today: [], upcoming: [] };
  const overdueForGoals: Reminder[] = [];
  for (const { reminder, time } of alerts) {
    if (time < dayStartTime) (reminder.goalId ? overdueForGoals : agenda.overdue).push(reminder);
    else if (time <= dayEndTime) agenda.today.push(reminder);
    else if (!reminder.goalId || reminder.snoozedUntil) agenda.upcoming.push(reminder);
  }
  return { ...agenda, overdue: agenda.overdue.concat(overdueForGoals) };
}
