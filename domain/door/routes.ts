import * as z from "zod";
import { createPageSchema } from "../api/pagination";
import type { Route } from "../api/route";
import { parseCode } from "../codes/codes";
import { ticketSchema } from "../events/ticket";
import { formatLimit, LIMITS } from "../limits";
import { createTextSchema, idParamsSchema, idSchema, instantSchema } from "../validation";
import { verdictSchema } from "./verdict";

// Text that is no ticket code is a scan with the verdict "unknown", so it does not fail its batch.
const scannedCodeSchema = createTextSchema("A ticket code", LIMITS.urlLength).transform(
  (text) => parseCode(text)?.code ?? text,
);

const scanSchema = z.object({
  id: idSchema,
  code: scannedCodeSchema,
  at: instantSchema,
  isAdmitted: z
    .boolean()
    .optional()
    .describe("Whether the door let the guest in. When omitted, the server's verdict decides."),
});

const checkInOutcomeSchema = z.object({ id: z.string(), ...verdictSchema.shape });

const ticketLookupSchema = z.object({
  ticket: ticketSchema.nullable(),
  isForOtherEvent: z.boolean(),
});

export type TicketScan = z.output<typeof scanSchema>;
export type CheckInOutcome = z.output<typeof checkInOutcomeSchema>;
export type TicketLookup = z.output<typeof ticketLookupSchema>;

export const doorRoutes = {
  checkInTickets: {
    method: "POST",
    path: "/tickets/checkin",
    summary: "Record ticket scans. The earliest check-in of a ticket wins",
    body: z.object({
      eventId: idSchema,
      scans: z
        .array(scanSchema)
        .max(
          LIMITS.recordsPerBulkWrite,
          `Send at most ${formatLimit(LIMITS.recordsPerBulkWrite)} scans at a time.`,
        ),
    }),
    response: createPageSchema(checkInOutcomeSchema),
  },
  undoCheckIn: {
    method: "POST",
    path: "/tickets/:id/undo-checkin",
    summary: "Undo the check-in that a ticket had at one instant",
    params: idParamsSchema,
    body: z.object({ at: instantSchema }),
  },
  lookUpTicket: {
    method: "POST",
    path: "/tickets/lookup",
    summary: "Find a ticket of an event by its code, without checking it in",
    body: z.object({ eventId: idSchema, code: scannedCodeSchema }),
    response: ticketLookupSchema,
  },
} satisfies Record<string, Route>;
