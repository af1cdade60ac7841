import { accountRoutes } from "@kithline/domain/accounts/routes";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { transferRoutes } from "@kithline/domain/transfer/routes";
import { createUniqueEmail } from "../../support/test-server";
import { defineRouteCase, PRIVATE_TEXT, type RouteCaseContext } from "./route-case";

function createPrivateContact({ owner }: RouteCaseContext) {
  return owner.api.call(contactRoutes.createContact, { id: createId(), name: PRIVATE_TEXT });
}

export const cases = [
  defineRouteCase(transferRoutes.importContacts, 404, async (context) => {
    const { id } = await createPrivateContact(context);
    return { contacts: [{ id, name: "Overwritten" }] };
  }),
  defineRouteCase(transferRoutes.exportAccountData, 200, async (context) => {
    await createPrivateContact(context);
    return {};
  }),
  defineRouteCase(accountRoutes.requestEmailChange, 204, ({ owner }) => ({ email: owner.email })),
  defineRouteCase(accountRoutes.confirmEmailChange, 400, async ({ server, owner }) => {
    const email = createUniqueEmail();
    await owner.api.call(accountRoutes.requestEmailChange, { email });
    return { email, code: server.inbox.getLatestCode(email) };
  }),
];
