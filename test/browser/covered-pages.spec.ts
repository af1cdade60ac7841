import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { getControl, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";

test("a list under another page is hidden and mounts no more rows", async ({ openApp, server }) => {
  const member = await server.createMember();
  for (let index = 100; index < 180; index += 1) {
    await member.api.call(contactRoutes.createContact, { id: createId(), name: `Person ${index}` });
  }
  const page = await openApp(member);
  await tap(page, "Contacts", "tab");

  await tap(page, /^Person 100/);
  await getControl(page, "Log").waitFor();
  await expect(page.getByText("Person 101", { exact: true })).toBeHidden();
  await tap(page, "Back");

  await expect(getControl(page, /^Person 101/)).toBeVisible();
  expect(await page.getByText(/^Person \d+$/).count()).toBeLessThan(40);
});
