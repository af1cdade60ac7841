import { circleCollection } from "../circles/circle";
import { findContact, findContacts } from "../contacts/aliases";
import { buildContact, contactCollection } from "../contacts/contact";
import { followCard } from "../contacts/linking";
import { mergeContactRecords } from "../contacts/merge";
import { goalCollection } from "../goals/goal";
import { reconcileRounds } from "../goals/rounds";
import type { Card } from "../profile/card";
import { buildReminder, reminderCollection } from "../reminders/reminder";
import type { Collection, SyncedRecord } from "../sync/collection";
import { defineCommand } from "../sync/command";
import type { RecordTransaction } from "../sync/record-transaction";
import { timelineCollection } from "../timeline/entry";
import { addContactEdits, addEntryEdits } from "./lost-edits";
import { type RecoveredRecords, recoveryRoutes } from "./routes";

type CardsByMemberId = ReadonlyMap<string, Card>;

async function filterMissing<Item extends SyncedRecord>(
  records: RecordTransaction,
  collection: Collection,
  items: readonly Item[],
): Promise<Item[]> {
  const ids = items.map((item) => item.id);
  const storedIds = new Set((await records.getMany(collection, ids)).map((record) => record.id));
  return items.filter((item) => !storedIds.has(item.id));
}

async function recoverEdits<Item extends SyncedRecord, Copy extends SyncedRecord>(
  records: RecordTransaction,
  collection: Collection<Item>,
  deviceCopies: readonly Copy[],
  addEdits: (stored: Item, deviceCopy: NoInfer<Copy>) => Item,
): Promise<void> {
  for (const deviceCopy of deviceCopies) {
    const stored = await records.get(collection, deviceCopy.id);
    if (stored) records.put(collection, addEdits(stored, deviceCopy));
  }
}

async function recoverContacts(
  records: RecordTransaction,
  contacts: RecoveredRecords["contacts"],
  cards: CardsByMemberId | undefined,
): Promise<void> {
  const missingContacts = await filterMissing(records, contactCollection, contacts);
  await recoverEdits(records, contactCollection, contacts, addContactEdits);
  for (const { linkedUserId, editedFields, ...fields } of missingContacts) {
    const circles = await records.getMany(circleCollection, fields.circleIds);
    const contact = buildContact(records, { ...fields, circleIds: circles.map(({ id }) => id) });
    const card = linkedUserId && cards?.get(linkedUserId);
    if (!card) {
      records.put(contactCollection, contact);
      continue;
    }
    const [sameMember] = await records.findBy(contactCollection, "linkedUserId", card.id);
    if (sameMember) await mergeContactRecords(records, sameMember, contact);
    else records.put(contactCollection, followCard({ ...contact, editedFields }, card));
  }
}

async function recoverTimelineEntries(
  records: RecordTransaction,
  entries: RecoveredRecords["timelineEntries"],
): Promise<void> {
  const { ownerId } = records;
  const missingEntries = await filterMissing(records, timelineCollection, entries);
  await recoverEdits(records, timelineCollection, entries, addEntryEdits);
  for (const entry of missingEntries) {
    const contact = await findContact(records, entry.contactId);
    if (contact) records.put(timelineCollection, { ...entry, ownerId, contactId: contact.id });
  }
}

/** A target has one goal, so the one that was created last stays. */
async function recoverGoals(
  records: RecordTransaction,
  goals: RecoveredRecords["goals"],
): Promise<void> {
  const { ownerId } = records;
  for (const goal of await filterMissing(records, goalCollection, goals)) {
    const target =
      goal.targetType === "contact"
        ? await findContact(records, goal.targetId)
        : await records.get(circleCollection, goal.targetId);
    if (!target) continue;
    const [otherGoal] = await records.findBy(goalCollection, "targetId", target.id);
    if (otherGoal && otherGoal.createdAt > goal.createdAt) continue;
    if (otherGoal) records.remove(goalCollection, otherGoal);
    records.put(goalCollection, { ...goal, ownerId, targetId: target.id, dueAt: goal.createdAt });
  }
}

async function recoverReminders(
  records: RecordTransaction,
  reminders: RecoveredRecords["reminders"],
): Promise<void> {
  const { ownerId } = records;
  const missingReminders = await filterMissing(records, reminderCollection, reminders);
  for (const reminder of missingReminders) {
    const contact = reminder.contactId ? await findContact(records, reminder.contactId) : undefined;
    if (reminder.contactId && !contact) continue;
    const contactId = contact?.id ?? null;
    records.put(reminderCollection, buildReminder({ ...reminder, ownerId, contactId }));
  }
  const goalIds = missingReminders.flatMap((reminder) => reminder.goalId ?? []);
  await reconcileRounds(records, goalIds);
}

/**
 * Inserts the records that are missing, and adds lost edits to stored contacts and timeline entries.
 * `context` holds the cards of the linked members. A contact without a card keeps its saved values,
 * unlinked.
 */
export const recoverRecords = defineCommand({
  name: "recoverRecords",
  route: recoveryRoutes.recoverRecords,
  async apply(records, input, cards: CardsByMemberId | undefined) {
    const { contacts, timelineEntries, goals, reminders } = input;
    await recoverContacts(records, contacts, cards);
    // One read here answers the look-ups of each record below.
    const contactIds = [...timelineEntries, ...reminders].flatMap((item) => item.contactId ?? []);
    await findContacts(records, contactIds);
    await recoverTimelineEntries(records, timelineEntries);
    await recoverGoals(records, goals);
    await recoverReminders(records, reminders);
  },
  describe: ({ contacts }) => ({
    title: "Saving recent contacts and history again",
    typedValues: contacts.map((contact) => contact.name),
  }),
});
