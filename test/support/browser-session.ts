import type { Session } from "@kithline/domain/accounts/routes";
import { signInWithVerifiedEmail } from "@kithline/server/features/accounts/sign-in";
import type { Page } from "@playwright/test";
import type { TestServer } from "./test-server";

/** Runs in the page. It writes only as the database is created, so a reload changes nothing. */
function storeSession({ token, user }: Session) {
  const request = indexedDB.open("kithline");
  request.onupgradeneeded = () => {
    const persistedState = JSON.stringify({ session: JSON.stringify({ user }) });
    request.result.createObjectStore("values").put(persistedState, "persist:kithline");
    localStorage.setItem("kithline.sessionToken", token);
  };
}

/** Gives `page` the storage that a sign-in leaves, which spares a test the two sign-in screens. */
export async function installSession(page: Page, server: TestServer, email: string) {
  await page.addInitScript(storeSession, await signInWithVerifiedEmail(server.context, email));
}
