import { circleCollection } from "@kithline/domain/circles/circle";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { goalCollection } from "@kithline/domain/goals/goal";
import { compareNewestFirst } from "@kithline/domain/instants";
import { getOrInsert } from "@kithline/domain/objects";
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
import { selectDeletedContactIds } from "./deleted-contacts";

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

/** Leaves out reminders about a deleted contact or a lost circle. */
const selectReminders = createSelector(
  (state: RootState) => selectTable(state, reminderCollection),
  selectDeletedContactIds,
  (state: RootState) => selectTable(state, goalCollection),
  (state: RootState) => selectTable(state, circleCollection),
  (reminders, deletedContactIds, goals, circles): readonly Reminder[] =>
    reminders.list().filter(({ contactId, goalId }) => {
      if (contactId) return !deletedContactIds.has(contactId);
      const circleGoal = goalId && goals.get(goalId);
      return !circleGoal || circles.get(circleGoal.targetId) !== undefined;
    }),
);

/** A goal's alert is a local time, so each zone has its own cache. */
const selectAlertCache = createSelector(
  (state: RootState) => state.notifications.timeZone,
  () => new WeakMap<Reminder, ReminderAlert>(),
);

/** Every open reminder in no particular order, including those of goals that are not due yet. */
export const selectAlerts = createSelector(
  selectReminders,
  selectAlertCache,
  (reminders, alertCache): readonly ReminderAlert[] =>
    reminders
      .filter((reminder) => isOpenStatus(reminder.status))
      .map((reminder) => getOrInsert(alertCache, reminder, () => buildAlert(reminder))),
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
