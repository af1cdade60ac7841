import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import type { ApiMember } from "../../dev/api-member";
import { getControl, getField, getText, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { chooseFile, openSettingsItem, tapAndReadDownload } from "../support/import-actions";
import { createUniqueEmail } from "../support/test-server";

const EXPORTED_CONTACT = {
  name: "Åsa Öberg 李",
  title: "=Head of Data",
  company: "Nord, Syd; Öst",
  phone: "+46 70 174 06 05",
  email: "asa@example.com",
  otherEmails: ["asa@example.org"],
  socialLinks: [{ type: "other" as const, url: "https://example.com/asa" }],
  notes: 'Likes "maps".\nCall in spring.',
  place: "Data Days",
  connectedAt: "2024-05-06T07:08:09.000Z",
};

async function listContacts(member: ApiMember) {
  return (await member.api.call(contactRoutes.listContacts, {})).items;
}

test("an import previews new, existing and unreadable rows, and Undo removes it", async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  await member.api.call(contactRoutes.createContact, {
    id: createId(),
    name: "Ben Adler",
    email: "ben@example.com",
  });
  const page = await openApp(member);
  await openSettingsItem(page, /^Import contacts/);
  await chooseFile(
    page,
    "Connections.csv",
    "First Name,Last Name,Email Address,Connected On\nIvy,Chen,,09 Feb 2021\nBen,Adler,BEN@example.com,\n,,,01 Jan 2020",
  );

  await tap(page, "1 already here", "tab");
  await expect(getControl(page, /Ben Adler/, "checkbox")).not.toBeChecked();
  await tap(page, "1 unreadable", "tab");
  await expect(getText(page, "Row 4")).toBeVisible();
  await tap(page, "Import 1 contact");
  await getText(page, "Saved to your account").waitFor();
  expect(await listContacts(member)).toContainEqual(
    expect.objectContaining({
      name: "Ivy Chen",
      source: "import",
      connectedAt: "2021-02-09T12:00:00.000Z",
    }),
  );

  await tap(page, "Undo import");
  await expect.poll(() => listContacts(member)).toMatchObject([{ name: "Ben Adler" }]);
});

test("an unknown column is assigned by hand, and an ambiguous date is asked about", async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member);
  await openSettingsItem(page, /^Import contacts/);
  await chooseFile(page, "leads.csv", "Name;Outfit;Met on\nIvy Chen;Loomwork;03/04/2025");

  await tap(page, "Columns");
  await tap(page, /^Outfit/);
  await tap(page, "Company", "radio");
  await tap(page, "Done");
  await expect(getControl(page, "Answer the date question")).toBeDisabled();
  await tap(page, /^4 Mar/, "radio");
  await tap(page, "Import 1 contact");

  await expect
    .poll(() => listContacts(member))
    .toMatchObject([{ company: "Loomwork", notes: "", connectedAt: "2025-03-04T12:00:00.000Z" }]);
});

for (const format of ["vCard", "CSV"]) {
  test(`a ${format} export imports into another account unchanged`, async ({ openApp, server }) => {
    const [sender, receiver] = [await server.createMember(), await server.createMember()];
    await sender.api.call(contactRoutes.createContact, { id: createId(), ...EXPORTED_CONTACT });
    const senderPage = await openApp(sender);
    await openSettingsItem(senderPage, /^Export contacts/);
    await tap(senderPage, format, "radio");
    const { fileName, content } = await tapAndReadDownload(senderPage, "Export");

    const receiverPage = await openApp(receiver);
    await openSettingsItem(receiverPage, /^Import contacts/);
    await chooseFile(receiverPage, fileName, content);
    await tap(receiverPage, "Import 1 contact");

    await expect.poll(() => listContacts(receiver)).toMatchObject([EXPORTED_CONTACT]);
  });
}

test("all my data downloads as JSON", async ({ openApp, server }) => {
  const member = await server.createMember({ name: "Ana Reyes" });
  await member.api.call(contactRoutes.createContact, { id: createId(), ...EXPORTED_CONTACT });
  const page = await openApp(member);
  await tap(page, "Profile and settings");

  const { content } = await tapAndReadDownload(page, /^Download all my data/);

  expect(JSON.parse(content.toString())).toMatchObject({
    data: { users: [{ name: "Ana Reyes" }], contacts: [EXPORTED_CONTACT] },
  });
});

test("the sign-in email changes with a code", async ({ openApp, server }) => {
  const newEmail = createUniqueEmail();
  const page = await openApp(await server.createMember());
  await openSettingsItem(page, /^Sign-in email/);

  await getField(page, "New email").fill(newEmail);
  await tap(page, "Email me a code");
  await getField(page, "Six-digit code").waitFor();
  await getField(page, "Six-digit code").fill(server.inbox.getLatestCode(newEmail));

  await expect(getControl(page, /^Sign-in email/)).toContainText(newEmail);
});
