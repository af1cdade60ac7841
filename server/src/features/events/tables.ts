import { TICKET_EMAIL_STATUSES, TICKET_STATUSES } from "@kithline/domain/events/ticket";
import { type NotNull, sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference, usersTable } from "../profile/tables";

export const eventsTable = pgTable(
  "events",
  {
    id: uuid("id").primaryKey(),
    organizerId: userReference("organizer_id"),
    title: text("title").notNull(),
    startAt: instant("start_at").notNull(),
    endAt: instant("end_at").notNull(),
    venue: text("venue").notNull(),
    capacity: integer("capacity"),
    description: text("description").notNull(),
    circleId: uuid("circle_id").notNull(),
    joinCode: text("join_code").notNull().unique(),
    isJoinOpen: boolean("is_join_open").notNull(),
    cancelledAt: instant("cancelled_at"),
    /** The organizer's zone at creation, in which emails and web pages give the event's times. */
    timeZone: text("time_zone").notNull().default("UTC"),
  },
  (table) => [index().on(table.organizerId), index().on(table.endAt)],
);

export type EventRow = typeof eventsTable.$inferSelect;

function eventReference(): NotNull<PgUUIDBuilderInitial<string>> {
  return uuid("event_id")
    .references(() => eventsTable.id, { onDelete: "cascade" })
    .notNull();
}

export const ticketsTable = pgTable(
  "tickets",
  {
    id: uuid("id").primaryKey(),
    eventId: eventReference(),
    holderUserId: uuid("holder_user_id").references(() => usersTable.id, { onDelete: "cascade" }),
    holderName: text("holder_name").notNull(),
    code: text("code").notNull().unique(),
    status: text("status", { enum: TICKET_STATUSES }).notNull(),
    checkedInAt: instant("checked_in_at"),
    voidedAt: instant("voided_at"),
    voidedBy: text("voided_by", { enum: ["organizer", "holder"] }),
    /** When the holder removed the event from their list. */
    dismissedAt: instant("dismissed_at"),
    /** The organizer's contact that the ticket was issued to. */
    contactId: uuid("contact_id"),
    /** Where the link of an unclaimed ticket is emailed. */
    email: text("email"),
    emailStatus: text("email_status", { enum: TICKET_EMAIL_STATUSES }),
    /** Where the link last arrived. Changes go there, even after a later email has failed. */
    deliveredEmail: text("delivered_email"),
  },
  (table) => [
    index().on(table.eventId, table.id),
    index().on(table.holderUserId, table.eventId),
    uniqueIndex("tickets_active_holder_index")
      .on(table.eventId, table.holderUserId)
      .where(sql`${table.status} <> 'void'`),
  ],
);

export type TicketRow = typeof ticketsTable.$inferSelect;

/** Marks each `shared_event` timeline entry as written, so that a deleted one does not return. */
export const sharedEventsTable = pgTable(
  "shared_events",
  {
    eventId: eventReference(),
    ownerId: userReference("owner_id"),
    memberId: userReference("member_id"),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.ownerId, table.memberId] }),
    index().on(table.ownerId),
    index().on(table.memberId),
  ],
);
