import { getContactOrThrow } from "../contacts/aliases";
import { createValidationError } from "../errors";
import { eventCollection } from "../events/event";
import { getEarlierInstant } from "../instants";
import { applyPatch } from "../objects";
import type { RecordTransaction } from "../sync/record-transaction";
import { getOpenStatus, isOpenStatus, type Reminder } from "./reminder";
import type { ReminderPatch } from "./routes";

/** A new `dueAt` or the status "pending" ends a snooze, unless the patch sets one too. */
function getSnoozedUntil(reminder: Reminder, patch: ReminderPatch): string | null {
  if (patch.snoozedUntil !== undefined) return patch.snoozedUntil;
  return patch.dueAt || patch.status === "pending" ? null : reminder.snoozedUntil;
}

/** Returns `undefined` to keep the stored copy of the title. */
async function resolveEventTitle(
  records: RecordTransaction,
  { eventId, eventTitle }: ReminderPatch,
): Promise<string | null | undefined> {
  if (eventId === null) return null;
  if (!eventId || eventTitle) return eventTitle;
  return (await records.get(eventCollection, eventId))?.title;
}

/** Applies `patch`, keeping `status`, `snoozedUntil` and `closedAt` consistent. */
export async function patchReminder(
  records: RecordTransaction,
  reminder: Reminder,
  patch: ReminderPatch,
): Promise<Reminder> {
  const snoozedUntil = getSnoozedUntil(reminder, patch);
  if (patch.status === "snoozed" && !snoozedUntil) {
    throw createValidationError("Choose when the snooze ends.");
  }
  const contactId = patch.contactId && (await getContactOrThrow(records, patch.contactId)).id;
  const eventTitle = await resolveEventTitle(records, patch);
  const patched = applyPatch(reminder, { ...patch, contactId, eventTitle, snoozedUntil });
  if (isOpenStatus(patched.status)) {
    return { ...patched, status: getOpenStatus(snoozedUntil), closedAt: null };
  }
  const closedAt = reminder.closedAt ?? patch.closedAt ?? records.now;
  return { ...patched, closedAt: getEarlierInstant(closedAt, records.now) };
}
