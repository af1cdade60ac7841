import type { Verdict } from "@kithline/domain/door/verdict";
import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { eventsTable, ticketsTable } from "../events/tables";

/** Every scan at every door. A ticket's check-in is its earliest admission that is not undone. */
export const ticketScansTable = pgTable(
  "ticket_scans",
  {
    eventId: uuid("event_id")
      .references(() => eventsTable.id, { onDelete: "cascade" })
      .notNull(),
    id: uuid("id").notNull(),
    code: text("code").notNull(),
    /** `null` unless `code` is a ticket of this event. */
    ticketId: uuid("ticket_id").references(() => ticketsTable.id, { onDelete: "cascade" }),
    /** The time that the device sent. `at` differs only when that was in the future. */
    reportedAt: instant("reported_at").notNull(),
    at: instant("at").notNull(),
    /** The server's verdict on arrival, which an offline door could not know. */
    outcome: text("outcome").$type<Verdict["outcome"]>().notNull(),
    reason: text("reason").$type<Verdict["reason"]>(),
    isAdmitted: boolean("is_admitted").notNull(),
    undoneAt: instant("undone_at"),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.id] }), index().on(table.ticketId)],
);

export type TicketScanRow = typeof ticketScansTable.$inferSelect;
