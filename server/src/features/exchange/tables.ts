import type { Suggestion } from "@kithline/domain/exchange/suggestion";
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference, usersTable } from "../profile/tables";

export const suggestionsTable = pgTable(
  "suggestions",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    ownerId: userReference("owner_id"),
    memberId: uuid("member_id").references(() => usersTable.id, { onDelete: "cascade" }),
    /** Set for the web form only. A member's card is loaded each time, under the access rules. */
    formDetails: jsonb("form_details").$type<Suggestion["details"]>(),
    message: text("message").notNull().default(""),
    metAt: instant("met_at").notNull(),
  },
  (table) => [uniqueIndex().on(table.ownerId, table.memberId), index().on(table.memberId)],
);
