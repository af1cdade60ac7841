import * as z from "zod";
import { createPageSchema, pageQuerySchema } from "../api/pagination";
import type { Route } from "../api/route";
import { placeSchema } from "../contacts/routes";
import { LIMITS } from "../limits";
import { createTextSchema, idParamsSchema, idSchema, instantSchema } from "../validation";
import { ENTRY_KINDS, timelineEntrySchema } from "./entry";

export const summarySchema = createTextSchema("The summary", LIMITS.textLength);

export const entryPatchSchema = z
  .object({
    kind: z.enum(ENTRY_KINDS),
    at: instantSchema,
    summary: summarySchema,
    place: placeSchema,
  })
  .partial();

const entryResource = { path: "/interactions/:id", params: idParamsSchema };

export const timelineRoutes = {
  listInteractions: {
    method: "GET",
    path: "/interactions",
    summary: "List my interactions, optionally for one contact",
    query: pageQuerySchema.extend({ contactId: idSchema.optional() }),
    response: createPageSchema(timelineEntrySchema),
  },
  getEntry: {
    ...entryResource,
    method: "GET",
    summary: "Read a timeline entry",
    response: timelineEntrySchema,
  },
  createEntry: {
    ...entryResource,
    method: "PUT",
    summary: "Create a timeline entry under the client's id",
    body: entryPatchSchema.extend({ contactId: idSchema, kind: z.enum(ENTRY_KINDS) }),
    response: timelineEntrySchema,
  },
  updateEntry: {
    ...entryResource,
    method: "PATCH",
    summary: "Change fields of a timeline entry",
    body: entryPatchSchema,
    response: timelineEntrySchema,
  },
  deleteEntry: { ...entryResource, method: "DELETE", summary: "Delete a timeline entry" },
} satisfies Record<string, Route>;
