import * as z from "zod";
import type { Collection } from "../sync/collection";

export const GOAL_TARGET_TYPES = ["contact", "circle"] as const;

export const goalSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  targetType: z.enum(GOAL_TARGET_TYPES),
  targetId: z.string(),
  everyDays: z.number(),
  active: z.boolean(),
  /** The later of `baselineAt` and the newest counted interaction. */
  lastMetAt: z.string().nullable(),
  /** The interaction that `lastMetAt` comes from. */
  lastEntryId: z.string().nullable(),
  /** The "Last in touch" date, if the owner set one. */
  baselineAt: z.string().nullable(),
  /** The contacts whose timelines are read when `lastMetAt` has to be recomputed. */
  countedContactIds: z.array(z.string()),
  /** Interactions dated after `baselineAt` that were logged before it was set. */
  ignoredEntryIds: z.array(z.string()),
  /** When the owner last closed the goal's reminder without an interaction. */
  skippedAt: z.string().nullable(),
  /** The end of the current round. */
  dueAt: z.string(),
  createdAt: z.string(),
});

export type Goal = z.output<typeof goalSchema>;

export const goalCollection: Collection<Goal, "targetId" | "targetType"> = {
  name: "goals",
  label: "goal",
  indexes: ["targetId", "targetType"],
  bucketCount: 16,
  contactReferences: [{ field: "targetId", onPurge: "delete" }],
};

/** A round is one period of `everyDays`. An interaction or a skip starts the next one. */
export function getRoundStart({ lastMetAt, createdAt, skippedAt }: Goal): string {
  const startAt = lastMetAt ?? createdAt;
  return skippedAt && skippedAt > startAt ? skippedAt : startAt;
}

export function formatGoalReminderTitle(targetName: string): string {
  return `Reach out to ${targetName}`;
}
