import { SHAREABLE_FIELDS } from "@kithline/domain/profile/card";
import type { SocialLink } from "@kithline/domain/profile/social-links";
import { THEME_PREFERENCES } from "@kithline/domain/profile/user";
import { type NotNull, sql } from "drizzle-orm";
import {
  boolean,
  index,
  jsonb,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";

export const usersTable = pgTable(
  "users",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    signInEmail: text("sign_in_email").unique(),
    appleSubject: text("apple_subject").unique(),
    appleRefreshToken: text("apple_refresh_token"),
    suggestedName: text("suggested_name"),
    name: text("name").notNull().default(""),
    title: text("title"),
    company: text("company"),
    phone: text("phone"),
    email: text("email"),
    bio: text("bio"),
    photoMediaId: uuid("photo_media_id"),
    socialLinks: jsonb("social_links").$type<SocialLink[]>().notNull().default([]),
    shareToken: text("share_token").notNull().unique(),
    sharedFields: text("shared_fields", { enum: SHAREABLE_FIELDS })
      .array()
      .notNull()
      .default([...SHAREABLE_FIELDS]),
    discoverable: boolean("discoverable").notNull().default(true),
    /** The folded name and shared company, or `null` when Discover must not list the member. */
    searchText: text("search_text"),
    themePref: text("theme_pref", { enum: THEME_PREFERENCES }).notNull().default("system"),
    region: text("region"),
    timeZone: text("time_zone").notNull().default("UTC"),
    createdAt: instant("created_at")
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    index("users_search_text_index").using("gin", table.searchText.op("gin_trgm_ops")),
    index().on(table.photoMediaId),
  ],
);

export type UserRow = typeof usersTable.$inferSelect;

/** A required user id column whose rows are deleted with the account. */
export function userReference(columnName: string): NotNull<PgUUIDBuilderInitial<string>> {
  return uuid(columnName)
    .references(() => usersTable.id, { onDelete: "cascade" })
    .notNull();
}

/** Lasting access to a member's whole card. Only the server writes it. */
export const cardGrantsTable = pgTable(
  "card_grants",
  { viewerId: userReference("viewer_id"), memberId: userReference("member_id") },
  (table) => [
    primaryKey({ columns: [table.viewerId, table.memberId] }),
    index().on(table.memberId),
  ],
);
