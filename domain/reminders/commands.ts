import { createNotFoundError, createValidationError } from "../errors";
import { goalCollection } from "../goals/goal";
import { saveGoalReminder } from "../goals/skips";
import { deriveId } from "../ids";
import { defineCommand } from "../sync/command";
import type { RecordTransaction } from "../sync/record-transaction";
import { timelineCollection } from "../timeline/entry";
import { patchReminder } from "./patch";
import { buildReminder, type Reminder, reminderCollection } from "./reminder";
import { reminderRoutes } from "./routes";

const GOAL_DERIVED_FIELDS = ["title", "dueAt", "contactId"] as const;

/**
 * A finished reminder about a person is in their timeline for as long as it stays finished. An
 * entry that the owner has typed in is theirs, and is left as it is.
 */
async function saveReminder(
  records: RecordTransaction,
  before: Reminder,
  after: Reminder,
): Promise<void> {
  records.put(reminderCollection, after);
  if (before.status === after.status) return;

  const entryId = deriveId(after.id, "done");
  const entry = await records.get(timelineCollection, entryId);
  if (entry && (entry.summary !== before.title || entry.place !== null)) return;
  if (after.status === "done" && after.contactId) {
    records.put(timelineCollection, {
      id: entryId,
      ownerId: records.ownerId,
      contactId: after.contactId,
      kind: "reminder_done",
      at: after.closedAt ?? records.now,
      summary: after.title,
      place: null,
    });
  } else if (entry) {
    records.remove(timelineCollection, entry);
  }
}

export const createReminder = defineCommand({
  name: "createReminder",
  route: reminderRoutes.createReminder,
  async apply(records, { id, ...fields }) {
    if (await records.get(reminderCollection, id)) return id;
    const { title, dueAt } = fields;
    const reminder = buildReminder({ id, ownerId: records.ownerId, title, dueAt });
    await saveReminder(records, reminder, await patchReminder(records, reminder, fields));
    return id;
  },
  describe: ({ title }) => ({ title: "New reminder", typedValues: [title] }),
  getDefaultIdempotencyKey: ({ id }) => id,
});

export const updateReminder = defineCommand({
  name: "updateReminder",
  route: reminderRoutes.updateReminder,
  async apply(records, { id, goalId, ...patch }) {
    const reminder = await records.get(reminderCollection, id);
    if (!reminder) {
      // Another device met the goal before this reminder was due, so nothing is left to change.
      if (goalId && (await records.get(goalCollection, goalId))) return id;
      throw createNotFoundError(reminderCollection.label);
    }
    const patched = await patchReminder(records, reminder, patch);
    if (!reminder.goalId) {
      await saveReminder(records, reminder, patched);
      return id;
    }
    if (GOAL_DERIVED_FIELDS.some((field) => patched[field] !== reminder[field])) {
      throw createValidationError("This reminder follows a goal. Snooze it, or edit the goal.");
    }
    await saveGoalReminder(records, reminder.goalId, reminder, patched);
    return id;
  },
  describe: ({ title }) => ({ title: "Change to a reminder", typedValues: [title] }),
});

export const deleteReminder = defineCommand({
  name: "deleteReminder",
  route: reminderRoutes.deleteReminder,
  async apply(records, { id }) {
    const reminder = await records.getOrThrow(reminderCollection, id);
    if (reminder.goalId) {
      // Unless the round is skipped, the goal would create the same reminder again.
      const cancelled = await patchReminder(records, reminder, { status: "cancelled" });
      await saveGoalReminder(records, reminder.goalId, reminder, cancelled);
    }
    records.remove(reminderCollection, reminder);
  },
  describe: () => ({ title: "Deleting a reminder" }),
});
