import * as z from "zod";
import type { Route } from "../api/route";
import { createCodeSchema } from "../codes/schemas";
import { contactSchema } from "../contacts/contact";
import { placeSchema } from "../contacts/routes";
import { LIMITS } from "../limits";
import { summarySchema } from "../timeline/routes";
import { createTextSchema, idSchema, instantSchema } from "../validation";

const SCAN_OUTCOMES = ["added", "existing", "self"] as const;

export type ScanOutcome = (typeof SCAN_OUTCOMES)[number];

export const exchangeRoutes = {
  saveScan: {
    method: "POST",
    path: "/scans",
    summary: "Save a scan of a member's code",
    body: z.object({
      id: idSchema,
      shareToken: createCodeSchema("profile"),
      at: instantSchema,
      contactId: idSchema.optional(),
      /** Labels the contact on the device until the card arrives. */
      name: createTextSchema("Name", LIMITS.nameLength).optional(),
      note: summarySchema.optional(),
      place: placeSchema.optional(),
      eventId: idSchema.nullish(),
    }),
    response: z.object({ outcome: z.enum(SCAN_OUTCOMES), contact: contactSchema.nullable() }),
  },
} satisfies Record<string, Route>;
