import { deduplicateBy } from "@kithline/domain/objects";
import { recoverRecords } from "@kithline/domain/recovery/commands";
import type { SyncedRecord } from "@kithline/domain/sync/collection";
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
  const knownIds = new Set(knownRows.map((row) => row.id));
  const filterUnknown = <Item extends SyncedRecord>(items: readonly Item[]): Item[] =>
    deduplicateBy(items, (item) => item.id).filter((item) => !knownIds.has(item.id));

  const unknownRecords = {
    contacts: filterUnknown(input.contacts),
    timelineEntries: filterUnknown(input.timelineEntries),
    goals: filterUnknown(input.goals),
    reminders: filterUnknown(input.reminders),
  };
  // Naming a member grants nothing: a card holds only what this viewer can already see.
  const memberIds = unknownRecords.contacts.flatMap((contact) => contact.linkedUserId ?? []);
  const cards = await loadCards(request, memberIds, "granted");
  cards.delete(userId);
  await recoverRecords.apply(records, unknownRecords, cards);
}

export const recoveryFeature: ServerFeature = {
  handlers: [handleCommand(recoverRecords, { execute: executeRecoverRecords })],
};
