import { buildContact, type Contact } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import type { TimelineEntry } from "@kithline/domain/timeline/entry";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import type { ApiMember } from "../../dev/api-member";

export function getInstantDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}

export function buildTestContact(fields: Partial<Contact> = {}) {
  const context = { ownerId: "owner", now: "2026-01-01T00:00:00.000Z" };
  return buildContact(context, { id: createId(), name: "Test Contact", ...fields });
}

export function putContact({ api }: ApiMember, fields: Partial<Contact> = {}) {
  return api.call(contactRoutes.createContact, { id: createId(), name: "Test Contact", ...fields });
}

export function putCall(
  { api }: ApiMember,
  contactId: string,
  fields: Partial<Pick<TimelineEntry, "at" | "summary">> = {},
) {
  return api.call(timelineRoutes.createEntry, {
    id: createId(),
    contactId,
    kind: "call",
    ...fields,
  });
}

export async function fetchContacts({ api }: ApiMember) {
  return (await api.call(contactRoutes.listContacts, {})).items;
}
