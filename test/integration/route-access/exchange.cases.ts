import type { Route } from "@kithline/domain/api/route";
import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { postDetailsForm } from "../../../dev/details-form";
import { listSuggestions } from "../../support/exchange-actions";
import { defineRouteCase, PRIVATE_TEXT, type RouteCaseContext } from "./route-case";

async function createSuggestion({ server, owner }: RouteCaseContext) {
  await postDetailsForm(server.url, owner.user.shareToken, { name: PRIVATE_TEXT, phone: "555" });
  const [suggestion] = await listSuggestions(owner);
  return { id: suggestion!.id };
}

function defineCardPageCase(method: Route["method"], path: string, status: number) {
  const route = { ...profileRoutes.getCard, method, path, isPublic: true } as const;
  return defineRouteCase(route, status, async ({ owner }) => {
    await owner.api.call(profileRoutes.updateProfile, { bio: PRIVATE_TEXT, sharedFields: [] });
    return { shareToken: owner.user.shareToken };
  });
}

export const cases = [
  defineRouteCase(exchangeRoutes.saveScannedDetails, 404, async ({ owner }) => {
    const scan = { id: createId(), contactId: createId(), at: new Date().toISOString() };
    const details = { name: PRIVATE_TEXT };
    await owner.api.call(exchangeRoutes.saveScannedDetails, { ...scan, details });
    return { ...scan, id: createId(), sameAsId: scan.contactId, details: { name: "Other" } };
  }),
  defineRouteCase(exchangeRoutes.acceptSuggestion, 404, createSuggestion),
  defineRouteCase(exchangeRoutes.dismissSuggestion, 404, createSuggestion),
  defineCardPageCase("GET", "/p/:shareToken", 200),
  defineCardPageCase("POST", "/p/:shareToken", 400),
  defineCardPageCase("GET", "/cards/:shareToken/vcard", 200),
  defineCardPageCase("GET", "/cards/:shareToken/photo", 404),
];
