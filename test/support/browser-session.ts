import { accountRoutes } from "@kithline/domain/accounts/routes";
import type { TestServer } from "./test-server";

/** Builds a browser's storage after a sign-in, which spares a test the two sign-in screens. */
export async function buildSignedInStorage(server: TestServer, email: string) {
  const { anonymousApi, inbox, url: origin } = server;
  await anonymousApi.call(accountRoutes.requestSignInCode, { email });
  const code = inbox.getLatestCode(email);
  const { token, user } = await anonymousApi.call(accountRoutes.signInWithEmail, { email, code });

  const persistedState = JSON.stringify({ session: JSON.stringify({ user }) });
  const records = [{ key: "persist:kithline", value: persistedState }];
  const stores = [{ name: "values", autoIncrement: false, indexes: [], records }];
  const localStorage = [{ name: "kithline.sessionToken", value: token }];
  return {
    cookies: [],
    origins: [{ origin, localStorage, indexedDB: [{ name: "kithline", version: 1, stores }] }],
  };
}
