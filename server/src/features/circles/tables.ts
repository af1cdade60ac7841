import { CIRCLE_VISIBILITIES } from "@kithline/domain/circles/circle";
import { MEMBER_STATUSES } from "@kithline/domain/circles/member";
import { MEDIA_TYPES } from "@kithline/domain/media/media";
import type { NotNull } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference, usersTable } from "../profile/tables";

export const circlesTable = pgTable(
  "circles",
  {
    id: uuid("id").primaryKey(),
    ownerId: userReference("owner_id"),
    name: text("name").notNull(),
    description: text("description").notNull().default(""),
    visibility: text("visibility", { enum: CIRCLE_VISIBILITIES }).notNull().default("private"),
    eventId: uuid("event_id"),
    inviteCode: text("invite_code").unique(),
    /** The folded name and description, or `null` when Discover must not list the circle. */
    searchText: text("search_text"),
    memberCount: integer("member_count").notNull().default(1),
    feedVersion: integer("feed_version").notNull().default(0),
    membersVersion: integer("members_version").notNull().default(0),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index("circles_search_text_index").using("gin", table.searchText.op("gin_trgm_ops")),
  ],
);

export type CircleRow = typeof circlesTable.$inferSelect;

function circleReference(): NotNull<PgUUIDBuilderInitial<string>> {
  return uuid("circle_id")
    .references(() => circlesTable.id, { onDelete: "cascade" })
    .notNull();
}

export const circleMembersTable = pgTable(
  "circle_members",
  {
    circleId: circleReference(),
    userId: userReference("user_id"),
    status: text("status", { enum: MEMBER_STATUSES }).notNull(),
    /** The member chose to give their whole card to this event's circle. */
    sharesCard: boolean("shares_card").notNull().default(false),
    inviterId: uuid("inviter_id").references(() => usersTable.id, { onDelete: "set null" }),
    /** Outlives a later invitation, so that declining it does not lift the removal. */
    wasRemoved: boolean("was_removed").notNull().default(false),
    /** When the row got its status, so for an invitation, when it was sent. */
    joinedAt: instant("joined_at").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.circleId] }),
    index().on(table.circleId, table.status, table.userId),
    index().on(table.inviterId),
  ],
);

export const circlePostsTable = pgTable(
  "circle_posts",
  {
    id: uuid("id").primaryKey(),
    circleId: circleReference(),
    authorId: userReference("author_id"),
    mediaId: uuid("media_id").notNull(),
    mediaType: text("media_type", { enum: MEDIA_TYPES }).notNull(),
    caption: text("caption").notNull(),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [
    index().on(table.circleId, table.createdAt, table.id),
    index().on(table.authorId),
    index().on(table.mediaId),
  ],
);

/** Private copies of lost circles. Each keeps the id that its owner's filing and goals refer to. */
export const detachedCirclesTable = pgTable(
  "detached_circles",
  {
    id: uuid("id").notNull(),
    ownerId: userReference("owner_id"),
    name: text("name").notNull(),
    description: text("description").notNull(),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] }), index().on(table.id)],
);
