import * as z from "zod";
import type { Collection } from "../sync/collection";

export const eventSchema = z.object({
  id: z.string(),
  organizerId: z.string(),
  organizerName: z.string(),
  title: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  venue: z.string(),
  capacity: z.number().nullable(),
  description: z.string(),
  circleId: z.string(),
  /** `null` for a guest, and for the organizer until the server has saved the event. */
  joinCode: z.string().nullable(),
  isJoinOpen: z.boolean(),
  cancelledAt: z.string().nullable(),
});

/** Named apart from the global `Event`. */
export type EventRecord = z.output<typeof eventSchema>;

/** The events that I organize or hold a ticket to. */
export const eventCollection: Collection<EventRecord, never> = {
  name: "events",
  label: "event",
  indexes: [],
  bucketCount: 4,
};

/** What a join code or a ticket code shows to whoever holds it. */
export const eventSummarySchema = eventSchema.pick({
  id: true,
  organizerName: true,
  title: true,
  startAt: true,
  endAt: true,
  venue: true,
  description: true,
  cancelledAt: true,
});

export type EventSummary = z.output<typeof eventSummarySchema>;
