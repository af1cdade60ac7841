import * as z from "zod";
import type { Route } from "../api/route";
import type { SyncedRecord } from "./collection";

/** Tells a member's connected devices that their change feed has grown. */
export const SYNC_NUDGE_EVENT = "sync:nudge";

const collectionChangesSchema = z.object({
  collection: z.string(),
  records: z.custom<readonly SyncedRecord[]>(),
  /** Records that were deleted, or that the member may no longer see. */
  removedIds: z.array(z.string()),
});

const syncPageSchema = z.object({
  changes: z.array(collectionChangesSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The expected `cursor` of the next page, so that the page after it can be requested early. */
  prefetchCursor: z.string().optional(),
  /** The request's cursor is ahead of a restored database, so this page restarts the feed. */
  isReset: z.boolean(),
});

export type CollectionChanges = z.output<typeof collectionChangesSchema>;
export type SyncPage = z.output<typeof syncPageSchema>;

export const syncRoutes = {
  pullChanges: {
    method: "GET",
    path: "/sync",
    summary: "Read the next page of the change feed",
    query: z.object({
      cursor: z
        .string()
        .regex(/^(\d{1,16}\.\d{1,16})?$/, "That sync cursor is not valid.")
        .optional(),
    }),
    response: syncPageSchema,
  },
} satisfies Record<string, Route>;
