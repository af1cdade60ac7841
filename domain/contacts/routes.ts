import * as z from "zod";
import { createPageSchema, pageQuerySchema } from "../api/pagination";
import type { Route } from "../api/route";
import { LIMITS } from "../limits";
import { cardInputShape } from "../profile/card";
import {
  createNullableTextSchema,
  createTextSchema,
  emailSchema,
  idListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "../validation";
import { CONTACT_SOURCES, contactSchema } from "./contact";

export const placeSchema = createNullableTextSchema("Place", LIMITS.shortTextLength);

export const contactPatchSchema = z
  .object({
    ...cardInputShape,
    otherPhones: z
      .array(createTextSchema("Phone", LIMITS.phoneLength).min(1, "Enter a phone number."))
      .max(LIMITS.valuesPerField, `Add at most ${LIMITS.valuesPerField} more phone numbers.`),
    otherEmails: z
      .array(emailSchema)
      .max(LIMITS.valuesPerField, `Add at most ${LIMITS.valuesPerField} more email addresses.`),
    notes: createTextSchema("Notes", LIMITS.notesLength),
    connectedAt: instantSchema,
    source: z.enum(CONTACT_SOURCES),
    place: placeSchema,
    eventId: idSchema.nullable(),
    introducedById: idSchema.nullable(),
  })
  .partial();

export const newContactSchema = contactPatchSchema.extend({ name: nameSchema });

export type ContactPatch = z.output<typeof contactPatchSchema>;

const contactResource = { path: "/contacts/:id", params: idParamsSchema };

export const contactRoutes = {
  listContacts: {
    method: "GET",
    path: "/contacts",
    summary: "List my contacts, without deleted ones",
    query: pageQuerySchema,
    response: createPageSchema(contactSchema),
  },
  getContact: {
    ...contactResource,
    method: "GET",
    summary: "Read a contact",
    response: contactSchema,
  },
  createContact: {
    ...contactResource,
    method: "PUT",
    summary: "Create a contact under the client's id",
    body: newContactSchema.extend({ linkedUserId: idSchema.nullish() }),
    response: contactSchema,
  },
  updateContact: {
    ...contactResource,
    method: "PATCH",
    summary: "Change fields of a contact",
    body: contactPatchSchema.extend({
      keepCardValues: z
        .boolean()
        .optional()
        .describe("Keeps a linked contact's phones, emails and links beside those in this patch"),
    }),
    response: contactSchema,
  },
  deleteContact: { ...contactResource, method: "DELETE", summary: "Soft-delete a contact" },
  deleteContacts: {
    method: "POST",
    path: "/contacts/delete",
    summary: "Soft-delete several contacts",
    body: z.object({ ids: idListSchema }),
  },
  restoreContacts: {
    method: "POST",
    path: "/contacts/restore",
    summary: "Restore soft-deleted contacts",
    body: z.object({ ids: idListSchema }),
  },
  purgeContacts: {
    method: "POST",
    path: "/contacts/purge",
    summary: "Permanently delete soft-deleted contacts",
    body: z.object({ ids: idListSchema }),
  },
  mergeContacts: {
    method: "POST",
    path: "/contacts/:id/merge",
    summary: "Merge a duplicate into this contact",
    params: idParamsSchema,
    body: z.object({ duplicateId: idSchema }),
    response: contactSchema,
  },
} satisfies Record<string, Route>;
