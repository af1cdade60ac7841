import type { Session } from "@kithline/domain/accounts/routes";
import { signInWithVerifiedEmail } from "@kithline/server/features/accounts/sign-in";
import type { Page } from "@playwright/test";
import type { TestServer } from "./test-server";

/** Runs in the page, whose storage must be empty. */
async function storeSession({ token, user }: Session) {
  localStorage.setItem("kithline.sessionToken", token);
  const persistedState = JSON.stringify({ session: JSON.stringify({ user }) });
  const request = indexedDB.open("kithline");
  request.onupgradeneeded = () =>
    request.result.createObjectStore("values").put(persistedState, "persist:kithline");
  await new Promise((resolve) => (request.onsuccess = resolve));
}

/** Gives `page` the storage that a sign-in leaves, which spares a test the two sign-in screens. */
export async function installSession(page: Page, server: TestServer, email: string) {
  await page.evaluate(storeSession, await signInWithVerifiedEmail(server.context, email));
}
