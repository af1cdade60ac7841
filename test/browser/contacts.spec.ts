import { contactRoutes } from "@kithline/domain/contacts/routes";
import type { Page } from "@playwright/test";
import { getControl, getField, getText, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { fetchContacts, getInstantDaysAgo, putCall, putContact } from "../support/contact-records";

async function openContactsTab(pendingPage: Promise<Page>) {
  const page = await pendingPage;
  await tap(page, "Contacts", "tab");
  await getField(page, "Search contacts").or(getText(page, "No contacts yet")).waitFor();
  return page;
}

async function chooseManageAction(page: Page, label: string) {
  await tap(page, "Manage contacts");
  await tap(page, label);
}

/** Recycled rows are not in document order, so this sorts them by position. */
async function listInScreenOrder(page: Page, names: string[]) {
  const boxes = await Promise.all(names.map((name) => getText(page, name).boundingBox()));
  const getTop = (name: string) => boxes[names.indexOf(name)].y;
  return names.toSorted((first, second) => getTop(first) - getTop(second));
}

test("the list sorts three ways", async ({ openApp, server }) => {
  const owner = await server.createMember();
  const names = ["Ben", "Émile", "Zoe"];
  const ben = await putContact(owner, { name: "Ben", connectedAt: getInstantDaysAgo(900) });
  await putContact(owner, { name: "Émile", connectedAt: getInstantDaysAgo(500) });
  await putContact(owner, { name: "Zoe", connectedAt: getInstantDaysAgo(40) });
  await putCall(owner, ben.id);
  const page = await openContactsTab(openApp(owner));
  await expect(getControl(page, "E", "heading")).toBeVisible();
  await expect.poll(() => listInScreenOrder(page, names)).toEqual(names);

  await tap(page, "A–Z");
  await tap(page, "Recently connected", "radio");
  await expect.poll(() => listInScreenOrder(page, names)).toEqual(["Zoe", "Émile", "Ben"]);

  await tap(page, "Newest");
  await tap(page, "Longest without contact", "radio");
  await expect.poll(() => listInScreenOrder(page, names)).toEqual(["Émile", "Zoe", "Ben"]);
});

test("search finds timeline text and misspelled names offline", async ({ openApp, server }) => {
  const owner = await server.createMember();
  const tomas = await putContact(owner, { name: "Tomas Lindqvist" });
  await putContact(owner, { name: "Lena Okafor" });
  await putCall(owner, tomas.id, { summary: "Mentioned a pilot" });
  const page = await openContactsTab(openApp(owner));
  await setNetworkMode(page, "offline");

  await getField(page, "Search contacts").fill("PIL");
  await expect(getControl(page, /^Tomas Lindqvist Timeline: Mentioned a pilot/)).toBeVisible();
  await expect(getText(page, "Lena Okafor")).toBeHidden();

  await getField(page, "Search contacts").fill("okafro");
  await expect(getText(page, "Similar spelling")).toBeVisible();
  await expect(getText(page, "Lena Okafor")).toBeVisible();
});

test("a contact entered offline survives a restart and reaches a second device", async ({
  openApp,
  server,
}) => {
  const owner = await server.createMember();
  const page = await openContactsTab(openApp(owner));
  const secondPage = await openContactsTab(openApp(owner));
  await setNetworkMode(page, "offline");
  await tap(page, "Add");
  await tap(page, "Manual entry");
  await getField(page, "Name").fill("Luis Ortega");
  await getField(page, "Phone").fill("020 7946 0018");
  await tap(page, "Add another phone");
  await getField(page, "Phone 2").fill("07700 900142");
  await tap(page, "Save");
  await expect(getField(page, "Name")).toBeHidden();

  await page.reload();
  await expect(getText(page, "Luis Ortega")).toBeVisible();
  await setNetworkMode(page, "online");

  await expect(getText(secondPage, "Luis Ortega")).toBeVisible();
  expect(await fetchContacts(owner)).toMatchObject([
    { source: "manual", phone: "020 7946 0018", otherPhones: ["07700 900142"] },
  ]);
});

test("manual entry shows field errors and a likely duplicate", async ({ openApp, server }) => {
  const owner = await server.createMember({ region: "GB" });
  await putContact(owner, { name: "Ben Adler", phone: "+44 20 7946 0018" });
  const page = await openApp(owner);
  await tap(page, "New");
  await tap(page, "New contact");
  await getField(page, "Phone").fill("(020) 7946 0018");
  await getField(page, "Email").fill("ben@");
  await tap(page, "Save");

  await expect(getText(page, "Enter a name.")).toBeVisible();
  await expect(getText(page, /^Enter an email address/)).toBeVisible();
  await expect(getText(page, "Ben Adler is already saved with this phone.")).toBeVisible();
});

test("an edit keeps another device's change to a different field", async ({ openApp, server }) => {
  const owner = await server.createMember();
  const { id } = await putContact(owner, { name: "Ben Adler", title: "Analyst", company: "Acme" });
  const page = await openContactsTab(openApp(owner));
  await tap(page, /^Ben Adler/);
  await tap(page, "More");
  await tap(page, "Edit");
  await owner.api.call(contactRoutes.updateContact, { id, company: "Tidewater" });
  await getField(page, "Title").fill("Partner");
  await tap(page, "Save");

  await expect
    .poll(() => fetchContacts(owner))
    .toMatchObject([{ title: "Partner", company: "Tidewater" }]);
});

test("deleting from a contact's page goes back and offers Undo", async ({ openApp, server }) => {
  const owner = await server.createMember();
  await putContact(owner, { name: "Ben Adler" });
  const page = await openContactsTab(openApp(owner));
  await tap(page, /^Ben Adler/);
  await tap(page, "More");
  await tap(page, "Delete");
  await expect(getText(page, "No contacts yet")).toBeVisible();

  await tap(page, "Undo");

  await expect(getControl(page, /^Ben Adler/)).toBeVisible();
});

test("a selection deleted offline can be restored or purged", async ({ openApp, server }) => {
  const owner = await server.createMember();
  for (const name of ["Ben Adler", "Ivy Chen"]) await putContact(owner, { name });
  const page = await openContactsTab(openApp(owner));
  await setNetworkMode(page, "offline");
  await chooseManageAction(page, "Select contacts");
  await tap(page, "Select all");
  await tap(page, "Actions");
  await tap(page, "Delete");
  await expect(getText(page, "2 contacts deleted.")).toBeVisible();

  await tap(page, "Recently deleted");
  await tap(page, "Delete Ben Adler for good");
  await tap(page, "Delete for good");
  await tap(page, "Restore Ivy Chen");
  await expect(getText(page, "Nothing deleted")).toBeVisible();

  await setNetworkMode(page, "online");
  await expect.poll(() => fetchContacts(owner)).toMatchObject([{ name: "Ivy Chen" }]);
});

test("a suggested merge made offline reaches a second device", async ({ openApp, server }) => {
  const owner = await server.createMember();
  const email = "ben@tidewater.example";
  await putContact(owner, { name: "Benjamin Adler", email });
  const duplicate = await putContact(owner, { name: "Ben A", email, phone: "555 0100" });
  await putCall(owner, duplicate.id, { summary: "Mentioned a pilot" });
  const page = await openContactsTab(openApp(owner));
  const secondPage = await openContactsTab(openApp(owner));
  await getField(secondPage, "Search contacts").fill("pilot");
  await setNetworkMode(page, "offline");

  await chooseManageAction(page, "Find duplicates");
  await tap(page, "Review");
  await tap(page, /^Benjamin Adler/, "radio");
  await tap(page, "Merge");
  await expect(getText(page, "No duplicates")).toBeVisible();
  await setNetworkMode(page, "online");

  await expect(getControl(secondPage, /^Benjamin Adler Timeline/)).toBeVisible();
  expect(await fetchContacts(owner)).toMatchObject([{ name: "Benjamin Adler", phone: "555 0100" }]);
});

test("Discover says when it is offline, then adds a member's public card", async ({
  openApp,
  server,
}) => {
  const owner = await server.createMember();
  const member = await server.createMember({
    name: "Noor Quill",
    company: "Zephyrworks",
    phone: "555 0100",
  });
  const page = await openContactsTab(openApp(owner));
  await tap(page, "Add");
  await tap(page, "Discover");
  await setNetworkMode(page, "offline");
  await getField(page, "Search members").fill("zeph");
  await expect(getControl(page, "You're offline", "heading")).toBeVisible();

  await setNetworkMode(page, "online");
  await getField(page, "Search members").fill("zephyr");
  await tap(page, "Add Noor Quill");

  await expect(getText(page, "In contacts")).toBeVisible();
  await expect
    .poll(() => fetchContacts(owner))
    .toMatchObject([{ linkedUserId: member.id, source: "discover", phone: null }]);
});
