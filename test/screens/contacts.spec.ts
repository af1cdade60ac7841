import type { Page } from "@playwright/test";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getControl, getField, getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { getInstantDaysAgo, putCall, putContact } from "../support/contact-records";
import { captureScreen } from "./capture-screen";

const CONTACTS = [
  ["Ben Adler", "Partner", "Tidewater Capital", 3, "Will join the pilot review."],
  ["Bianca Rossi", "Design Director", "Studio Nove", 15, "Portfolio feedback."],
  ["Ivy Chen", "Founder", "Loomwork", 5, "Wants an intro to our data team before the March pilot."],
  ["Luis Ortega", "Community", "Makers Guild", 130, "Venue ideas."],
  ["Maximiliana Featherstonehaugh-Cholmondeley de la Cruz", "Pilot", "Northbeam", 400, ""],
  ["ليلى حداد", "Analyst", "Quarry Labs", 40, ""],
] as const;

async function openFullList(openApp, server): Promise<Page> {
  const owner = await server.createMember(TEST_ACCOUNTS.ana);
  for (const [name, title, company, dayCount, summary] of CONTACTS) {
    const place = dayCount < 30 ? "Builders Breakfast" : "Web Summit";
    const connectedAt = getInstantDaysAgo(dayCount + 100);
    const { id } = await putContact(owner, { name, title, company, place, connectedAt });
    await putCall(owner, id, { at: getInstantDaysAgo(dayCount), summary });
  }
  await putContact(owner, {
    name: "Chen, Ivy",
    email: "ivy@loomwork.example",
    phone: "+1 202 555 0117",
  });
  const page = await openApp(owner);
  await tap(page, "Contacts", "tab");
  await getField(page, "Search contacts").waitFor();
  return page;
}

test("the contact list and search", async ({ openApp, server }) => {
  const page = await openFullList(openApp, server);
  await captureScreen(page, "contacts");
  for (const [text, expectedText, name] of [
    ["pilot", "3 matches", "contacts-search"],
    ["lomwork", "Similar spelling", "contacts-search-typo"],
    ["xyz", "No matches", "contacts-search-empty"],
  ]) {
    await getField(page, "Search contacts").fill(text);
    await getText(page, expectedText).waitFor();
    await captureScreen(page, name);
  }
  await tap(page, "Clear");
  await tap(page, "A–Z");
  await captureScreen(page, "contacts-sort");
});

test("selecting and deleting contacts", async ({ openApp, server }) => {
  const page = await openFullList(openApp, server);
  await tap(page, "Manage contacts");
  await captureScreen(page, "contacts-manage");
  await tap(page, "Select contacts");
  await tap(page, /^Ben Adler/, "checkbox");
  await tap(page, /^Bianca Rossi/, "checkbox");
  await captureScreen(page, "contacts-selection");
  await tap(page, "Actions");
  await captureScreen(page, "contacts-selection-actions");
  await tap(page, "Delete");
  await tap(page, "Manage contacts");
  await tap(page, "Recently deleted");
  await captureScreen(page, "contacts-deleted");
  await tap(page, "Restore Ben Adler");
  await tap(page, "Restore Bianca Rossi");
  await captureScreen(page, "contacts-deleted-empty");
});

test("merging contacts", async ({ openApp, server }) => {
  const page = await openFullList(openApp, server);
  await tap(page, "Manage contacts");
  await tap(page, "Find duplicates");
  await getControl(page, "Review").waitFor();
  await captureScreen(page, "contacts-duplicates");
  await tap(page, "Review");
  await captureScreen(page, "contacts-merge");
  await tap(page, "Merge");
  await captureScreen(page, "contacts-duplicates-empty");
});

test("the contact form", async ({ openApp, server }) => {
  const page = await openFullList(openApp, server);
  await tap(page, "Add contact");
  await captureScreen(page, "contacts-add");
  await tap(page, "Manual entry");
  await captureScreen(page, "contact-form");
  await getField(page, "Name").fill("Ben Adler");
  await getField(page, "Phone").fill("555");
  await getField(page, "Email").fill("ben@");
  await tap(page, "Save");
  await getControl(page, "View").waitFor();
  await captureScreen(page, "contact-form-errors");
  await tap(page, "Choose a contact");
  await captureScreen(page, "contact-picker");
  await tap(page, /^Bianca Rossi/);
  await captureScreen(page, "contact-form-introducer");
});

test("editing a linked contact, and choosing whom to merge", async ({ openApp, server }) => {
  const owner = await server.createMember(TEST_ACCOUNTS.ana);
  const member = await server.createMember(TEST_ACCOUNTS.tomas);
  await putContact(owner, { linkedUserId: member.id, source: "discover" });
  for (const name of ["Ben Adler", "Lindqvist, Tomas"]) await putContact(owner, { name });
  const page = await openApp(owner);
  await tap(page, "Contacts", "tab");
  await tap(page, /^Tomas Lindqvist/);
  await tap(page, "More");
  await tap(page, "Edit");
  await captureScreen(page, "contact-form-edit");
  await tap(page, "Back");
  await tap(page, "More");
  await tap(page, "Merge");
  await getText(page, "Suggested").waitFor();
  await captureScreen(page, "contacts-merge-picker");
});

test("no contacts, and Discover", async ({ openApp, server }) => {
  for (const name of ["Noor Quill", "Sam Idowu"]) {
    await server.createMember({ name, title: "Engineer", company: "Zephyrworks" });
  }
  const page = await openApp(await server.createMember(TEST_ACCOUNTS.ana));
  await tap(page, "Contacts", "tab");
  await captureScreen(page, "contacts-empty");
  await tap(page, "Add");
  await tap(page, "Discover");
  await captureScreen(page, "discover");
  await getField(page, "Search members").fill("zephyr");
  await tap(page, "Add Noor Quill");
  await captureScreen(page, "discover-results");

  for (const [mode, expectedElement, name] of [
    ["online", getText(page, "No members found"), "discover-empty"],
    ["unresponsive", getControl(page, "Loading", "progressbar"), "discover-loading"],
    ["offline", getControl(page, "You're offline", "heading"), "discover-offline"],
  ] as const) {
    await setNetworkMode(page, mode);
    await getField(page, "Search members").fill(mode);
    await expectedElement.waitFor();
    await captureScreen(page, name);
  }
});
