import * as z from "zod";
import type { Collection } from "../sync/collection";

/** The kinds that set `lastInteractionAt` and meet a goal. */
export const INTERACTION_KINDS = ["message", "call", "email", "meeting", "scan", "note"] as const;

/** The kinds that record something other than the owner being in touch. */
const ACTIVITY_KINDS = [
  "role_change",
  "message_received",
  "reminder_done",
  "shared_event",
] as const;

export const ENTRY_KINDS = [...INTERACTION_KINDS, ...ACTIVITY_KINDS] as const;

export const timelineEntrySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  contactId: z.string(),
  kind: z.enum(ENTRY_KINDS),
  at: z.string(),
  summary: z.string(),
  place: z.string().nullable(),
});

export type TimelineEntry = z.output<typeof timelineEntrySchema>;
export type EntryKind = TimelineEntry["kind"];
export type InteractionKind = (typeof INTERACTION_KINDS)[number];

export const timelineCollection: Collection<TimelineEntry, "contactId"> = {
  name: "timelineEntries",
  label: "timeline entry",
  indexes: ["contactId"],
  bucketCount: 1024,
  contactReferences: [{ field: "contactId", onPurge: "delete" }],
};

export function isInteractionKind(kind: EntryKind): kind is InteractionKind {
  return (INTERACTION_KINDS as readonly EntryKind[]).includes(kind);
}

/** Whether the entry counts for "last spoke". A note to myself does not. */
export function isConversationKind(kind: EntryKind): boolean {
  return kind !== "note" && isInteractionKind(kind);
}
