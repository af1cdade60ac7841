import { MEDIA_TYPES } from "@kithline/domain/media/media";
import { sql } from "drizzle-orm";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference } from "../profile/tables";

export const mediaTable = pgTable(
  "media",
  {
    id: uuid("id").primaryKey(),
    ownerId: userReference("owner_id"),
    mediaType: text("media_type", { enum: MEDIA_TYPES }).notNull(),
    mimeType: text("mime_type").notNull(),
    createdAt: instant("created_at")
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.ownerId)],
);

export type MediaRow = typeof mediaTable.$inferSelect;
