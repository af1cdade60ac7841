import { sql } from "drizzle-orm";
import { bigint, bigserial, customType, integer, pgTable, varchar } from "drizzle-orm/pg-core";
import { instant } from "./columns";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** The layout that rate-limiter-flexible expects. */
export const rateLimitsTable = pgTable("rate_limits", {
  key: varchar("key", { length: 255 }).primaryKey(),
  points: integer("points").notNull().default(0),
  expire: bigint("expire", { mode: "number" }),
});

/** Socket.IO's adapter passes packets over 8 kB through this table, and drops them without it. */
export const socketAttachmentsTable = pgTable("socket_io_attachments", {
  id: bigserial("id", { mode: "number" }).primaryKey(),
  createdAt: instant("created_at").default(sql`now()`),
  payload: bytea("payload"),
});
