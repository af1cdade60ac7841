import { createId } from "@kithline/domain/ids";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { syncRoutes } from "@kithline/domain/sync/routes";
import { defineRouteCase, PRIVATE_TEXT } from "./route-case";

export const cases = [
  defineRouteCase(syncRoutes.pullChanges, 200, async ({ owner }) => {
    await owner.api.call(contactRoutes.createContact, { id: createId(), name: PRIVATE_TEXT });
    return {};
  }),
  // A route outside the domain's table is described inline.
  ...["/health", "/openapi.json"].map((path) =>
    defineRouteCase({ method: "GET", path, summary: "", isPublic: true }, 200, () => ({})),
  ),
];
