import * as z from "zod";
import type { Collection } from "../sync/collection";

export const REMINDER_STATUSES = ["pending", "snoozed", "done", "cancelled"] as const;

export const reminderSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  contactId: z.string().nullable(),
  eventId: z.string().nullable(),
  /** A copy of the event's title, which outlives the event. */
  eventTitle: z.string().nullable(),
  interactionId: z.string().nullable(),
  title: z.string(),
  dueAt: z.string(),
  status: z.enum(REMINDER_STATUSES),
  /** Kept after it passes and after the reminder closes, so that reopening restores the snooze. */
  snoozedUntil: z.string().nullable(),
  /** When it was finished or cancelled. `null` for the cancelled reminder of a paused goal. */
  closedAt: z.string().nullable(),
  goalId: z.string().nullable(),
  /** For a goal's reminder, the instant that `everyDays` was counted from. */
  roundStartAt: z.string().nullable(),
});

export type Reminder = z.output<typeof reminderSchema>;
export type ReminderStatus = Reminder["status"];

export const reminderCollection: Collection<Reminder, "contactId" | "goalId"> = {
  name: "reminders",
  label: "reminder",
  indexes: ["contactId", "goalId"],
  bucketCount: 64,
  contactReferences: [{ field: "contactId", onPurge: "delete" }],
};

export function buildReminder(
  fields: Pick<Reminder, "id" | "ownerId" | "title" | "dueAt"> & Partial<Reminder>,
): Reminder {
  return {
    contactId: null,
    eventId: null,
    eventTitle: null,
    interactionId: null,
    status: "pending",
    snoozedUntil: null,
    closedAt: null,
    goalId: null,
    roundStartAt: null,
    ...fields,
  };
}

export function isOpenStatus(status: ReminderStatus): boolean {
  return status === "pending" || status === "snoozed";
}

export function getOpenStatus(snoozedUntil: string | null): ReminderStatus {
  return snoozedUntil ? "snoozed" : "pending";
}

/** No job ends a snooze. A reminder whose `snoozedUntil` has passed is read as pending. */
export function resolveSnooze(reminder: Reminder, now: string): Reminder {
  const { status, snoozedUntil } = reminder;
  const hasSnoozeEnded = status === "snoozed" && snoozedUntil !== null && snoozedUntil <= now;
  return hasSnoozeEnded ? { ...reminder, status: "pending" } : reminder;
}
