import { GOAL_TARGET_TYPES } from "@kithline/domain/goals/goal";
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference } from "../profile/tables";

export const goalsTable = pgTable(
  "goals",
  {
    id: uuid("id").primaryKey(),
    ownerId: userReference("owner_id"),
    targetType: text("target_type", { enum: GOAL_TARGET_TYPES }).notNull(),
    targetId: uuid("target_id").notNull(),
    everyDays: integer("every_days").notNull(),
    active: boolean("active").notNull(),
    lastMetAt: instant("last_met_at"),
    lastEntryId: uuid("last_entry_id"),
    baselineAt: instant("baseline_at"),
    countedContactIds: uuid("counted_contact_ids").array().notNull(),
    ignoredEntryIds: uuid("ignored_entry_ids").array().notNull(),
    skippedAt: instant("skipped_at"),
    dueAt: instant("due_at").notNull(),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.id),
    index().on(table.ownerId, table.targetType),
    uniqueIndex().on(table.targetId, table.ownerId),
  ],
);
