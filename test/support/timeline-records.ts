import type { RouteInput } from "@kithline/domain/api/route";
import type { Contact } from "@kithline/domain/contacts/contact";
import { createId } from "@kithline/domain/ids";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import type { ApiMember } from "../../dev/api-member";
import { putContact } from "./contact-records";

export function saveContact(member: ApiMember, fields: Partial<Contact> = {}) {
  return putContact(member, { name: "Ben Adler", ...fields });
}

export function saveEntry(
  { api }: ApiMember,
  contact: { id: string },
  fields: Partial<RouteInput<typeof timelineRoutes.createEntry>> = {},
) {
  return api.call(timelineRoutes.createEntry, {
    id: createId(),
    contactId: contact.id,
    kind: "call",
    ...fields,
  });
}

export async function listInteractions({ api }: ApiMember) {
  return (await api.call(timelineRoutes.listInteractions, {})).items;
}
