import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { userReference } from "../features/profile/tables";

/** The newest version in each member's change feed. */
export const feedVersionsTable = pgTable("feed_versions", {
  userId: userReference("user_id").primaryKey(),
  version: bigint("version", { mode: "number" }).notNull(),
  /** Identifies the run of the database that wrote `version`. A restored one starts a new epoch. */
  epoch: bigint("epoch", { mode: "number" }).notNull().default(0),
  /** The last version of each earlier epoch. A cursor beyond it comes from writes that were lost. */
  finalVersionsByEpoch: jsonb("final_versions_by_epoch")
    .$type<Record<number, number>>()
    .notNull()
    .default({}),
});

/** The version at which each record last changed for a member. It holds ids and no content. */
export const feedChangesTable = pgTable(
  "feed_changes",
  {
    // No foreign key: checking one for each row doubles the cost of a bulk write. Account
    // deletion removes these rows itself.
    userId: uuid("user_id").notNull(),
    collection: text("collection").notNull(),
    recordId: uuid("record_id").notNull(),
    version: bigint("version", { mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.userId, table.collection] }),
    index().on(table.userId, table.version),
  ],
);

/** The idempotency keys of writes that took effect, with the ids that they returned. */
export const appliedWritesTable = pgTable(
  "applied_writes",
  {
    userId: userReference("user_id"),
    key: uuid("key").notNull(),
    command: text("command").notNull(),
    result: jsonb("result").$type<{ value: unknown }>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key, table.command] })],
);

/** Running totals for collections with a limit, so that a write never counts rows. */
export const recordCountsTable = pgTable(
  "record_counts",
  {
    userId: userReference("user_id"),
    collection: text("collection").notNull(),
    count: integer("count").notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.collection] })],
);
