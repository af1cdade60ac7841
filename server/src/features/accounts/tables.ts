import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference } from "../profile/tables";

export const sessionsTable = pgTable(
  "sessions",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    userId: userReference("user_id"),
    tokenHash: text("token_hash").notNull().unique(),
    createdAt: instant("created_at")
      .notNull()
      .default(sql`now()`),
    /** Accurate to a day, so that few requests have to write it. */
    lastUsedAt: instant("last_used_at")
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.userId)],
);

/** The one live emailed code for each purpose and address. */
export const emailCodesTable = pgTable("email_codes", {
  subjectHash: text("subject_hash").primaryKey(),
  codeHash: text("code_hash").notNull(),
  attemptCount: integer("attempt_count").notNull(),
  expiresAt: instant("expires_at").notNull(),
});
