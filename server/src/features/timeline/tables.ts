import { ENTRY_KINDS } from "@kithline/domain/timeline/entry";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference } from "../profile/tables";

export const timelineEntriesTable = pgTable(
  "timeline_entries",
  {
    id: uuid("id").primaryKey(),
    ownerId: userReference("owner_id"),
    contactId: uuid("contact_id").notNull(),
    kind: text("kind", { enum: ENTRY_KINDS }).notNull(),
    at: instant("at").notNull(),
    summary: text("summary").notNull(),
    place: text("place"),
  },
  (table) => [index().on(table.ownerId, table.contactId), index().on(table.ownerId, table.id)],
);
