import { REMINDER_STATUSES } from "@kithline/domain/reminders/reminder";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference } from "../profile/tables";

export const remindersTable = pgTable(
  "reminders",
  {
    id: uuid("id").primaryKey(),
    ownerId: userReference("owner_id"),
    contactId: uuid("contact_id"),
    eventId: uuid("event_id"),
    eventTitle: text("event_title"),
    interactionId: uuid("interaction_id"),
    title: text("title").notNull(),
    dueAt: instant("due_at").notNull(),
    status: text("status", { enum: REMINDER_STATUSES }).notNull(),
    snoozedUntil: instant("snoozed_until"),
    closedAt: instant("closed_at"),
    goalId: uuid("goal_id"),
    roundStartAt: instant("round_start_at"),
  },
  (table) => [
    index().on(table.ownerId, table.id),
    index().on(table.ownerId, table.contactId),
    index().on(table.ownerId, table.goalId),
  ],
);
