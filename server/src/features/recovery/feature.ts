import { contactCollection } from "@kithline/domain/contacts/contact";
import { deduplicateBy } from "@kithline/domain/objects";
import { recoverRecords } from "@kithline/domain/recovery/commands";
import type { SyncedRecord } from "@kithline/domain/sync/collection";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { and, eq } from "drizzle-orm";
import { equalsAny } from "../../db/columns";
import type { ServerFeature } from "../../feature";
import { type CommandRequest, handleCommand } from "../../sync/command-handler";
import { feedChangesTable } from "../../sync/tables";
import { loadCards } from "../profile/cards";

async function executeRecoverRecords(
  request: CommandRequest<typeof recoverRecords.route>,
): Promise<void> {
  const { db, userId, records, input } = request;
  const ids = Object.values(input).flatMap((items) => items.map((item) => item.id));
  // The feed also lists deleted records, which a second device must not bring back.
  const knownRows = await db
    .select({ id: feedChangesTable.recordId })
    .from(feedChangesTable)
    .where(and(equalsAny(feedChangesTable.recordId, ids), eq(feedChangesTable.userId, userId)));
  const ignoredIds = new Set(knownRows.map((row) => row.id));
  const editableRecords = [
    ...(await records.getMany(contactCollection, [...ignoredIds])),
    ...(await records.getMany(timelineCollection, [...ignoredIds])),
  ];
  for (const { id } of editableRecords) ignoredIds.delete(id);
  const filterAccepted = <Item extends SyncedRecord>(items: readonly Item[]): Item[] =>
    deduplicateBy(items, (item) => item.id).filter((item) => !ignoredIds.has(item.id));

  const acceptedRecords = {
    contacts: filterAccepted(input.contacts),
    timelineEntries: filterAccepted(input.timelineEntries),
    goals: filterAccepted(input.goals),
    reminders: filterAccepted(input.reminders),
  };
  // Naming a member grants nothing: a card holds only what this viewer can already see.
  const memberIds = acceptedRecords.contacts.flatMap((contact) => contact.linkedUserId ?? []);
  const cards = await loadCards(request, memberIds, "granted");
  cards.delete(userId);
  await recoverRecords.apply(records, acceptedRecords, cards);
}

export const recoveryFeature: ServerFeature = {
  handlers: [handleCommand(recoverRecords, { execute: executeRecoverRecords })],
};
