import { circleCollection } from "@kithline/domain/circles/circle";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { goalCollection } from "@kithline/domain/goals/goal";
import { compareNewestFirst } from "@kithline/domain/instants";
import {
  isOpenStatus,
  type Reminder,
  reminderCollection,
} from "@kithline/domain/reminders/reminder";
import type { Collection } from "@kithline/domain/sync/collection";
import { createSelector } from "@reduxjs/toolkit";
import { selectIsLoading, selectTable } from "store/records/selectors";
import type { RootState } from "store/types";
import { getAlertTime } from "./due-times";

/** Everything that a list of reminders or goals is derived from. */
export const SOURCE_COLLECTIONS: readonly Collection[] = [
  reminderCollection,
  goalCollection,
  contactCollection,
  circleCollection,
];

export function selectAreRemindersLoading(state: RootState): boolean {
  return SOURCE_COLLECTIONS.some((collection) => selectIsLoading(state, collection));
}

/** Leaves out reminders about a deleted contact, which Undo brings back, or a lost circle. */
const selectReminders = createSelector(
  (state: RootState) => selectTable(state, reminderCollection),
  (state: RootState) => selectTable(state, contactCollection),
  (state: RootState) => selectTable(state, goalCollection),
  (state: RootState) => selectTable(state, circleCollection),
  (reminders, contacts, goals, circles): readonly Reminder[] =>
    reminders.list().filter(({ contactId, goalId }) => {
      if (contactId) return !contacts.get(contactId)?.deletedAt;
      const circleGoal = goalId && goals.get(goalId);
      return !circleGoal || circles.get(circleGoal.targetId) !== undefined;
    }),
);

export interface ReminderAlert {
  reminder: Reminder;
  time: number;
}

/** Every open reminder, soonest first, including those of goals that are not due yet. */
export const selectAlerts = createSelector(selectReminders, (reminders): readonly ReminderAlert[] =>
  reminders
    .filter((reminder) => isOpenStatus(reminder.status))
    .map((reminder) => ({ reminder, time: getAlertTime(reminder) }))
    .sort(
      (first, second) =>
        first.time - second.time || (first.reminder.id < second.reminder.id ? -1 : 1),
    ),
);

export const selectFinishedReminders = createSelector(
  selectReminders,
  (reminders): readonly Reminder[] =>
    reminders
      .filter((reminder) => reminder.closedAt)
      .sort((first, second) => compareNewestFirst(first.closedAt ?? "", second.closedAt ?? "")),
);

export const selectHasFinishedReminders = createSelector(selectReminders, (reminders) =>
  reminders.some((reminder) => reminder.closedAt),
);
