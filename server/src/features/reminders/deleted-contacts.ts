import { type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { contactsTable } from "../contacts/tables";

/** A soft-deleted contact's reminders and goals are kept for Undo, and left out of lists. */
export function excludeDeletedContacts(contactId: AnyPgColumn, ownerId: string): SQL {
  return sql`NOT EXISTS (
    SELECT FROM ${contactsTable}
    WHERE ${contactsTable.id} = ${contactId}
      AND ${contactsTable.ownerId} = ${ownerId}
      AND ${contactsTable.deletedAt} IS NOT NULL
  )`;
}
