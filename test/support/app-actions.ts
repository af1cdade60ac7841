import { expect, type Page } from "@playwright/test";
import type { TestServer } from "./test-server";

type Role = Parameters<Page["getByRole"]>[0];

/** A string must match the whole accessible name. */
export function getControl(page: Page, name: string | RegExp, role: Role = "button") {
  return page.getByRole(role, { name, exact: true });
}

export function tap(page: Page, name: string | RegExp, role: Role = "button") {
  return getControl(page, name, role).click();
}

/** The browser's history goes back asynchronously, and a step taken meanwhile would race it. */
export async function goBack(page: Page, label = "Back") {
  const startUrl = page.url();
  await tap(page, label);
  await expect(page).not.toHaveURL(startUrl);
}

/** Pages under the current one stay in the document, hidden from assistive technology. */
function locateActiveElements(page: Page) {
  return page.locator(":visible:not([aria-hidden=true] *)");
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).and(locateActiveElements(page));
}

export function getField(page: Page, label: string) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator("input, textarea"))
    .and(locateActiveElements(page));
}

export async function signIn(page: Page, server: Pick<TestServer, "inbox">, email: string) {
  await getField(page, "Email").fill(email);
  await tap(page, "Email me a code");
  const codeField = getField(page, "Six-digit code");
  await codeField.waitFor();
  await codeField.fill(server.inbox.getLatestCode(email));
  await expect(codeField).toBeHidden();
}

/** Types a code into the open scanner. */
export async function enterCode(page: Page, code: string) {
  await tap(page, "Enter a code");
  await getField(page, "Code").fill(code);
  await tap(page, "Continue");
}

/** Signs in while the change feed never answers, so that every page stays in its loading state. */
export async function signInWithoutSync(
  page: Page,
  server: Pick<TestServer, "inbox">,
  email: string,
) {
  await page.route(/\/sync/, () => undefined);
  await signIn(page, server, email);
  await getControl(page, "Loading", "progressbar").waitFor();
}
