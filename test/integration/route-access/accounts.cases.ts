import { accountRoutes } from "@kithline/domain/accounts/routes";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { defineRouteCase, PRIVATE_TEXT, type RouteCaseContext } from "./route-case";

async function saveUnsharedFields({ owner }: RouteCaseContext) {
  const fields = { company: PRIVATE_TEXT, phone: PRIVATE_TEXT, bio: PRIVATE_TEXT };
  await owner.api.call(profileRoutes.updateProfile, { ...fields, sharedFields: [] });
  return {};
}

export const cases = [
  defineRouteCase(accountRoutes.requestSignInCode, 204, ({ owner }) => ({ email: owner.email })),
  defineRouteCase(accountRoutes.signInWithEmail, 400, async ({ server, owner, outsider }) => {
    await outsider.api.call(accountRoutes.requestSignInCode, { email: outsider.email });
    return { email: owner.email, code: server.inbox.getLatestCode(outsider.email) };
  }),
  defineRouteCase(accountRoutes.signInWithApple, 401, () => ({
    identityToken: "not-a-token",
    nonce: createId(),
  })),
  defineRouteCase(accountRoutes.signOut, 204, saveUnsharedFields),
  defineRouteCase(accountRoutes.signOutOtherDevices, 204, saveUnsharedFields),
  defineRouteCase(accountRoutes.deleteAccount, 204, saveUnsharedFields),
  defineRouteCase(profileRoutes.getProfile, 200, saveUnsharedFields),
  defineRouteCase(profileRoutes.refreshShareToken, 200, saveUnsharedFields),
  defineRouteCase(profileRoutes.updateProfile, 200, async (context) => {
    await saveUnsharedFields(context);
    return { id: context.owner.id, name: "Renamed" };
  }),
  defineRouteCase(profileRoutes.getCard, 200, async (context) => {
    await saveUnsharedFields(context);
    return { shareToken: context.owner.user.shareToken };
  }),
  defineRouteCase(profileRoutes.searchMembers, 200, async ({ owner }) => {
    const profile = { name: "Quillon Searchable", phone: PRIVATE_TEXT, bio: PRIVATE_TEXT };
    await owner.api.call(profileRoutes.updateProfile, profile);
    return { q: "quillon" };
  }),
];
