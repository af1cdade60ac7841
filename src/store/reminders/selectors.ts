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
import { buildAlert, type ReminderAlert } from "./alerts";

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

/** Every open reminder in no particular order, including those of goals that are not due yet. */
export const selectAlerts = createSelector(
  selectReminders,
  // A goal's alert is a local time, so it has to be recomputed when the device changes zone.
  (state: RootState) => state.notifications.timeZone,
  (reminders): readonly ReminderAlert[] =>
    reminders.filter((reminder) => isOpenStatus(reminder.status)).map(buildAlert),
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
