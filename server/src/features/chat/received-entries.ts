import {
  buildChatEntry,
  getChatEntryId,
  getLocalDate,
} from "@kithline/domain/chat/timeline-entries";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { and, eq, isNull, sql } from "drizzle-orm";
import { equalsAny } from "../../db/columns";
import { definePreparedQuery } from "../../db/database";
import { selectJsonRows, serializeJsonRows } from "../../db/json-rows";
import type { Write } from "../../sync/write";
import { contactAliasesTable, contactsTable } from "../contacts/tables";
import { usersTable } from "../profile/tables";
import { timelineEntriesTable } from "../timeline/tables";

const getSenderContactsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: contactsTable.id,
      ownerId: contactsTable.ownerId,
      timeZone: usersTable.timeZone,
      aliasIds: sql<string[]>`ARRAY(SELECT ${contactAliasesTable.id} FROM ${contactAliasesTable}
        WHERE ${contactAliasesTable.ownerId} = ${contactsTable.ownerId}
          AND ${contactAliasesTable.contactId} = ${contactsTable.id})`,
    })
    .from(contactsTable)
    .innerJoin(usersTable, eq(usersTable.id, contactsTable.ownerId))
    .where(
      and(
        eq(contactsTable.linkedUserId, sql.placeholder("senderId")),
        equalsAny(contactsTable.ownerId, sql.placeholder("recipientIds")),
        isNull(contactsTable.deletedAt),
      ),
    )
    .prepare("select_sender_contacts"),
);

const getInsertEntriesQuery = definePreparedQuery((db) =>
  db
    .insert(timelineEntriesTable)
    .select(selectJsonRows(timelineEntriesTable))
    .onConflictDoNothing()
    .returning({ id: timelineEntriesTable.id, ownerId: timelineEntriesTable.ownerId })
    .prepare("insert_received_message_entries"),
);

async function findEntryContactIds({ db }: Write, entryIds: string[]): Promise<Set<string>> {
  if (entryIds.length === 0) return new Set();
  const rows = await db
    .select({ contactId: timelineEntriesTable.contactId })
    .from(timelineEntriesTable)
    .where(equalsAny(timelineEntriesTable.id, entryIds));
  return new Set(rows.map((row) => row.contactId));
}

/** A received message is no interaction and sets off no trigger, so one insert serves everyone. */
export async function logReceivedMessages(
  write: Write,
  senderId: string,
  recipientIds: readonly string[],
): Promise<void> {
  const { db, now: at } = write;
  const rows = await getSenderContactsQuery(db).execute({ senderId, recipientIds });
  const contacts = rows.map((row) => ({ ...row, date: getLocalDate(at, row.timeZone) }));
  const loggedContactIds = await findEntryContactIds(
    write,
    contacts.flatMap(({ aliasIds, date }) => aliasIds.map((id) => getChatEntryId(id, date))),
  );
  const entries = contacts
    .filter((contact) => !loggedContactIds.has(contact.id))
    .map((contact) =>
      buildChatEntry(contact, { kind: "message_received", at, date: contact.date }),
    );
  if (entries.length === 0) return;

  const insertedRows = await getInsertEntriesQuery(db).execute({
    rows: serializeJsonRows(timelineEntriesTable, entries),
  });
  for (const { id, ownerId } of insertedRows)
    write.markChanged([ownerId], timelineCollection, [id]);
}
