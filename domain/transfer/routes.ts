import * as z from "zod";
import type { Route } from "../api/route";
import { newContactSchema } from "../contacts/routes";
import { formatLimit, LIMITS } from "../limits";
import { createNullableTextSchema, idSchema } from "../validation";

const importedContactSchema = newContactSchema
  .omit({ source: true, eventId: true, introducedById: true })
  .extend({ id: idSchema, bio: createNullableTextSchema("Bio", LIMITS.textLength).optional() });

export const transferRoutes = {
  importContacts: {
    method: "POST",
    path: "/contacts/import",
    summary: "Create many contacts under the client's ids",
    isBulk: true,
    body: z.object({
      contacts: z
        .array(importedContactSchema)
        .max(
          LIMITS.recordsPerBulkWrite,
          `Send at most ${formatLimit(LIMITS.recordsPerBulkWrite)} contacts at a time.`,
        ),
    }),
  },
  exportAccountData: {
    method: "GET",
    path: "/me/export",
    summary: "Download all my data",
    isBulk: true,
    response: z.object({
      exportedAt: z.string(),
      data: z.record(z.string(), z.array(z.unknown())),
    }),
  },
} satisfies Record<string, Route>;
