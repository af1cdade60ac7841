import * as z from "zod";
import { createPageSchema, pageQuerySchema } from "../api/pagination";
import type { Route } from "../api/route";
import { createCodeSchema } from "../codes/schemas";
import { formatLimit, LIMITS } from "../limits";
import { cardSchema } from "../profile/card";
import {
  createTextSchema,
  idListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "../validation";
import { eventSchema, eventSummarySchema } from "./event";
import { ticketSchema } from "./ticket";

const COUNT_MESSAGE = `Enter a whole number from 1 to ${formatLimit(LIMITS.ticketsPerEvent)}.`;

export const ticketCountSchema = z
  .number(COUNT_MESSAGE)
  .int(COUNT_MESSAGE)
  .min(1, COUNT_MESSAGE)
  .max(LIMITS.ticketsPerEvent, COUNT_MESSAGE);

export const eventFieldsSchema = z.object({
  title: createTextSchema("Title", LIMITS.shortTextLength).min(1, "Enter a title."),
  startAt: instantSchema,
  endAt: instantSchema,
  venue: createTextSchema("Venue", 2 * LIMITS.shortTextLength),
  capacity: ticketCountSchema.nullable(),
  description: createTextSchema("Description", LIMITS.textLength),
});

const ticketRequestSchema = z.object({
  id: idSchema,
  contactId: idSchema.nullish(),
  /** Names a ticket that is for no contact. */
  holderName: nameSchema.optional(),
});

export type TicketRequest = z.output<typeof ticketRequestSchema>;

const eventPreviewSchema = z.object({
  event: eventSummarySchema,
  /** Why the viewer cannot get in with this code, or `null` when they can. */
  refusal: z.string().nullable(),
});

export type EventPreview = z.output<typeof eventPreviewSchema>;

const eventResource = { path: "/events/:id", params: idParamsSchema };

export const eventRoutes = {
  listEvents: {
    method: "GET",
    path: "/events",
    summary: "List the events that I organize or hold a ticket to",
    query: pageQuerySchema,
    response: createPageSchema(eventSchema),
  },
  getEvent: { ...eventResource, method: "GET", summary: "Read an event", response: eventSchema },
  createEvent: {
    ...eventResource,
    method: "PUT",
    summary: "Create an event and its circle under the client's id",
    body: eventFieldsSchema.partial({ venue: true, capacity: true, description: true }),
    response: eventSchema,
  },
  updateEvent: {
    ...eventResource,
    method: "PATCH",
    summary: "Change fields of an event. Guests are emailed a new time or venue",
    body: eventFieldsSchema.extend({ isJoinOpen: z.boolean() }).partial(),
    response: eventSchema,
  },
  deleteEvent: {
    ...eventResource,
    method: "DELETE",
    summary: "Delete an event with its tickets and its circle",
  },
  cancelEvent: {
    method: "POST",
    path: "/events/:id/cancel",
    summary: "Cancel an event. Guests are emailed, and still see it",
    params: idParamsSchema,
    response: eventSchema,
  },
  resetJoinCode: {
    method: "POST",
    path: "/events/:id/join-code",
    summary: "Replace an event's join code",
    params: idParamsSchema,
    response: eventSchema,
  },
  previewEvent: {
    method: "GET",
    path: "/event-codes/:code",
    summary: "Read the event behind a join code or a ticket code",
    params: z.object({ code: z.string() }),
    response: eventPreviewSchema,
  },
  joinEvent: {
    method: "POST",
    path: "/events/join",
    summary: "Take or claim a ticket. Only `joinCircle` shares my card",
    body: z
      .object({
        joinCode: createCodeSchema("event").optional(),
        ticketCode: createCodeSchema("ticket").optional(),
        joinCircle: z.boolean().default(false),
      })
      .refine(
        ({ joinCode, ticketCode }) => !joinCode !== !ticketCode,
        "Give either a join code or a ticket code.",
      ),
    response: eventSchema,
  },
  leaveEvent: {
    method: "POST",
    path: "/events/:id/leave",
    summary: "Leave an event and its circle, giving back my unused ticket",
    params: idParamsSchema,
  },
  listTickets: {
    method: "GET",
    path: "/events/:id/tickets",
    summary: "List an event's tickets. A guest gets only their own",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(ticketSchema),
  },
  issueTickets: {
    method: "POST",
    path: "/events/:id/tickets",
    summary: "Issue tickets, all or none. A contact who has a ticket keeps that one",
    params: idParamsSchema,
    body: z.object({
      tickets: z
        .array(ticketRequestSchema)
        .max(
          LIMITS.ticketsPerEvent,
          `An event has at most ${formatLimit(LIMITS.ticketsPerEvent)} tickets.`,
        ),
      /** Emails the link to contacts who have an address and no account. */
      sendEmail: z.boolean().default(true),
    }),
    response: createPageSchema(ticketSchema),
    isBulk: true,
  },
  voidTicket: {
    method: "POST",
    path: "/tickets/:id/void",
    summary: "Void a ticket, which removes its holder from the event's circle",
    params: idParamsSchema,
    response: ticketSchema,
  },
  emailTicket: {
    method: "POST",
    path: "/tickets/:id/email",
    summary: "Email an unclaimed ticket's link again",
    params: idParamsSchema,
  },
  listAttendees: {
    method: "GET",
    path: "/events/:id/attendees",
    summary: "List who joined the event's circle. Whole cards go only to fellow members",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: z.object({
      items: z.array(cardSchema),
      next: z.string().nullable(),
      totalCount: z.number(),
    }),
  },
  exportAttendees: {
    method: "POST",
    path: "/events/:id/export",
    summary: "Add all attendees, or those in `userIds`, to my contacts",
    params: idParamsSchema,
    body: z.object({ userIds: idListSchema.optional() }),
    response: z.object({ addedCount: z.number(), skippedCount: z.number() }),
  },
} satisfies Record<string, Route>;
