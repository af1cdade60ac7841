import * as z from "zod";
import type { Route } from "../api/route";
import { createCodeSchema } from "../codes/schemas";
import { contactSchema } from "../contacts/contact";
import { newContactSchema, placeSchema } from "../contacts/routes";
import { LIMITS } from "../limits";
import { createTextSchema, idParamsSchema, idSchema, instantSchema } from "../validation";

const SCAN_OUTCOMES = ["added", "existing", "self"] as const;

export type ScanOutcome = (typeof SCAN_OUTCOMES)[number];

/** What a code that holds the details itself, such as a vCard, can say about a person. */
export const scannedDetailsSchema = newContactSchema.pick({
  name: true,
  title: true,
  company: true,
  phone: true,
  otherPhones: true,
  email: true,
  otherEmails: true,
  socialLinks: true,
  notes: true,
});

export type ScannedDetails = z.output<typeof scannedDetailsSchema>;

/** What the member chooses in the preview, whichever way the card arrived. */
const meetingOptionsSchema = z.object({
  /** A new id, or the id of a contact that the member confirmed as the same person. */
  contactId: idSchema.optional(),
  note: createTextSchema("The note", LIMITS.textLength).optional(),
  place: placeSchema.optional(),
  eventId: idSchema.nullish(),
});

export type MeetingOptions = z.output<typeof meetingOptionsSchema>;

const scanSchema = meetingOptionsSchema.extend({ id: idSchema, at: instantSchema });
const response = z.object({ outcome: z.enum(SCAN_OUTCOMES), contact: contactSchema.nullable() });

export const exchangeRoutes = {
  saveScan: {
    method: "POST",
    path: "/scans",
    summary: "Save a scan of a member's code",
    body: scanSchema.extend({
      shareToken: createCodeSchema("profile"),
      /** Gives my card to the scanned member. */
      shareBack: z.boolean().optional(),
      /** `name` and `offlineDetails` fill the contact on the device until the card arrives. */
      name: createTextSchema("Name", LIMITS.nameLength).optional(),
      offlineDetails: scannedDetailsSchema.omit({ name: true }).optional(),
    }),
    response,
  },
  saveScannedDetails: {
    method: "POST",
    path: "/scans/details",
    summary: "Save a scan whose details were read from the code or typed in",
    body: scanSchema.extend({
      details: scannedDetailsSchema,
      /** A contact who is the same person. `contactId` then becomes an alias of it. */
      sameAsId: idSchema.optional(),
    }),
    response,
  },
  acceptSuggestion: {
    method: "POST",
    path: "/suggestions/:id/accept",
    summary: "Add the person who shared their card back",
    params: idParamsSchema,
    body: meetingOptionsSchema,
    response,
  },
  dismissSuggestion: {
    method: "DELETE",
    path: "/suggestions/:id",
    summary: "Dismiss a card that was shared back",
    params: idParamsSchema,
  },
} satisfies Record<string, Route>;
