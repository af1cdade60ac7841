import type { Reminder } from "@kithline/domain/reminders/reminder";
import type { DateTime } from "luxon";
import { listSoonest, type ReminderAlert } from "./alerts";

export interface AgendaSection {
  /** The first `maxRowCount` of `totalCount`. */
  reminders: Reminder[];
  totalCount: number;
}

export interface Agenda {
  /** The owner's own reminders come first, so that many overdue goals cannot bury them. */
  overdue: AgendaSection;
  today: AgendaSection;
  /** A goal's reminder is here only while it is snoozed. */
  upcoming: AgendaSection;
}

function buildSection(groups: ReminderAlert[][], maxRowCount: number): AgendaSection {
  const alerts = groups.flatMap((group) => listSoonest(group, maxRowCount)).slice(0, maxRowCount);
  return {
    reminders: alerts.map((alert) => alert.reminder),
    totalCount: groups.reduce((sum, group) => sum + group.length, 0),
  };
}

export function buildAgenda(
  alerts: readonly ReminderAlert[],
  now: DateTime,
  maxRowCount: number,
): Agenda {
  const dayStartTime = now.startOf("day").toMillis();
  const dayEndTime = now.endOf("day").toMillis();
  const overdue: ReminderAlert[] = [];
  const overdueForGoals: ReminderAlert[] = [];
  const today: ReminderAlert[] = [];
  const upcoming: ReminderAlert[] = [];
  for (const alert of alerts) {
    const { goalId, snoozedUntil } = alert.reminder;
    if (alert.time < dayStartTime) (goalId ? overdueForGoals : overdue).push(alert);
    else if (alert.time <= dayEndTime) today.push(alert);
    else if (!goalId || snoozedUntil) upcoming.push(alert);
  }
  return {
    overdue: buildSection([overdue, overdueForGoals], maxRowCount),
    today: buildSection([today], maxRowCount),
    upcoming: buildSection([upcoming], maxRowCount),
  };
}
