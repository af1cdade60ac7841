import { REPORT_REASONS, REPORT_TARGET_TYPES } from "@kithline/domain/safety/report";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference } from "../profile/tables";

/** Each member's block list, which the access rules read in both directions. */
export const blockedMembersTable = pgTable(
  "blocked_members",
  {
    id: uuid("id").primaryKey(),
    ownerId: userReference("owner_id"),
    memberId: userReference("member_id"),
    name: text("name").notNull(),
    blockedAt: instant("blocked_at").notNull(),
  },
  (table) => [index().on(table.ownerId, table.memberId), index().on(table.memberId)],
);

export const reportsTable = pgTable(
  "reports",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    reporterId: userReference("reporter_id"),
    reportedUserId: userReference("reported_user_id"),
    targetType: text("target_type", { enum: REPORT_TARGET_TYPES }).notNull(),
    targetId: uuid("target_id").notNull(),
    reason: text("reason", { enum: REPORT_REASONS }).notNull(),
    details: text("details").notNull(),
    /** The reported text and file, kept because their author can delete the original. */
    content: text("content").notNull(),
    mediaId: uuid("media_id"),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [
    index().on(table.reporterId),
    index().on(table.reportedUserId),
    index().on(table.mediaId),
  ],
);

export type ReportRow = typeof reportsTable.$inferSelect;
