import { contactRoutes } from "@kithline/domain/contacts/routes";
import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { defineRouteCase, PRIVATE_TEXT, type RouteCaseContext } from "./route-case";

async function createContact({ owner }: RouteCaseContext) {
  const id = createId();
  await owner.api.call(contactRoutes.createContact, { id, name: PRIVATE_TEXT });
  return { id };
}

async function createDeletedContacts(context: RouteCaseContext) {
  const { id } = await createContact(context);
  await context.owner.api.call(contactRoutes.deleteContact, { id });
  return { ids: [id] };
}

async function createEntry(context: RouteCaseContext) {
  const ids = { id: createId(), contactId: (await createContact(context)).id };
  const entry = { ...ids, kind: "note", summary: PRIVATE_TEXT } as const;
  await context.owner.api.call(timelineRoutes.createEntry, entry);
  return ids;
}

function createOutsiderContact({ outsider }: RouteCaseContext) {
  return outsider.api.call(contactRoutes.createContact, { id: createId(), name: "Mine" });
}

export const cases = [
  defineRouteCase(contactRoutes.listContacts, 200, createContact),
  defineRouteCase(contactRoutes.getContact, 404, createContact),
  defineRouteCase(contactRoutes.deleteContact, 404, createContact),
  ...[contactRoutes.createContact, contactRoutes.updateContact].map((route) =>
    defineRouteCase(route, 404, async (context) => ({
      ...(await createContact(context)),
      name: "Overwritten",
    })),
  ),
  defineRouteCase(contactRoutes.deleteContacts, 204, async (context) => ({
    ids: [(await createContact(context)).id],
  })),
  defineRouteCase(contactRoutes.restoreContacts, 204, createDeletedContacts),
  defineRouteCase(contactRoutes.purgeContacts, 204, createDeletedContacts),
  defineRouteCase(contactRoutes.mergeContacts, 404, async (context) => ({
    id: (await createOutsiderContact(context)).id,
    duplicateId: (await createContact(context)).id,
  })),
  defineRouteCase(timelineRoutes.listInteractions, 200, createEntry),
  defineRouteCase(timelineRoutes.getEntry, 404, createEntry),
  defineRouteCase(timelineRoutes.deleteEntry, 404, createEntry),
  defineRouteCase(timelineRoutes.updateEntry, 404, async (context) => ({
    ...(await createEntry(context)),
    summary: "Overwritten",
  })),
  defineRouteCase(timelineRoutes.createEntry, 404, async (context) => ({
    id: createId(),
    contactId: (await createContact(context)).id,
    kind: "call" as const,
  })),
  defineRouteCase(timelineRoutes.createEntry, 404, async (context) => ({
    id: (await createEntry(context)).id,
    contactId: (await createOutsiderContact(context)).id,
    kind: "call" as const,
  })),
  defineRouteCase(exchangeRoutes.saveScan, 404, async (context) => ({
    id: createId(),
    shareToken: context.owner.user.shareToken,
    at: new Date().toISOString(),
    contactId: (await createContact(context)).id,
  })),
];
