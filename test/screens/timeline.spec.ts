import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { seedConnections } from "../../dev/seed/connections";
import { seedHistory } from "../../dev/seed/history";
import type { SeedMembers } from "../../dev/seed/seed-step";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getControl, getField, getText, signInWithoutSync, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { recordOpenedUrls, returnToApp } from "../support/external-apps";
import type { TestServer } from "../support/test-server";
import { saveContact, saveEntry } from "../support/timeline-records";
import { captureScreen } from "./capture-screen";

async function seedAna(server: TestServer) {
  const members = {} as SeedMembers;
  for (const [name, profile] of Object.entries(TEST_ACCOUNTS))
    members[name] = await server.createMember(profile);
  await seedConnections(members, server.context);
  await seedHistory(members, server.context);
  return members.ana;
}

async function captureSheet(page, control, name) {
  await tap(page, control);
  await captureScreen(page, name);
  await getControl(page, "Close sheet").click({ position: { x: 10, y: 10 } });
}

test("contact detail", async ({ openApp, server }) => {
  const page = await openApp(await seedAna(server));
  await recordOpenedUrls(page);
  await tap(page, "History");
  await tap(page, /^Call with Tomas/);
  await captureScreen(page, "contact-timeline");
  await captureSheet(page, "Log", "log-sheet");
  await captureSheet(page, "Open in a messenger", "message-sheet");
  await captureSheet(page, "More", "contact-menu");
  await tap(page, "Call");
  await returnToApp(page);
  await captureScreen(page, "log-prompt");
  await tap(page, "Don't log");
  await tap(page, "Details", "tab");
  await captureScreen(page, "contact-details");
  await captureSheet(page, "Add notes", "notes-sheet");
});

test("searching and editing a timeline", async ({ openApp, server }) => {
  const member = await server.createMember();
  const contact = await saveContact(member, { place: "Design Week" });
  await saveEntry(member, contact, { kind: "meeting", summary: "Coffee. Hiring two designers." });
  const page = await openApp(member);
  await tap(page, "Open Ben Adler");
  await tap(page, "Search");
  await getField(page, "Search this timeline").fill("design");
  await captureScreen(page, "timeline-search");
  await captureSheet(page, /^Meeting/, "entry-sheet");
  await captureSheet(page, /^Met at/, "origin-sheet");
});

test("History and a place", async ({ openApp, server }) => {
  const page = await openApp(await seedAna(server));
  await getControl(page, /^A year ago/)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "home-connections");
  await tap(page, "History");
  await captureScreen(page, "history");
  await tap(page, "Filters");
  await tap(page, "Between two dates", "radio");
  await captureScreen(page, "history-filters");
  await tap(page, "Reset");
  await tap(page, "Search");
  await getField(page, "Search history").fill("coffee");
  await captureScreen(page, "history-search");
  await getField(page, "Search history").fill("zeppelin");
  await captureScreen(page, "history-no-matches");
  await tap(page, "Cancel");
  await tap(page, "Connections", "radio");
  await tap(page, /^Met 3 people at Harbour Mixer/);
  await captureScreen(page, "history-expanded");
  await tap(page, /^Harbour Mixer/);
  await captureScreen(page, "place");
  await captureSheet(page, /^Follow up/, "place-follow-up");
});

test("empty, bare, deleted and missing states", async ({ openApp, server }) => {
  const member = await server.createMember();
  const page = await openApp(member);
  await page.goto("/app/history");
  await getText(page, "No history yet").waitFor();
  await captureScreen(page, "history-empty");

  const name = "Maximiliana Featherstonehaugh-Cholmondeley de la Cruz y Fernández de Córdoba";
  const contact = await saveContact(member, { name, source: "import" });
  await page.goto(`/app/contacts/${contact.id}`);
  await getText(page, name).waitFor();
  await captureScreen(page, "contact-bare");
  await captureSheet(page, "Message", "message-sheet-empty");

  await member.api.call(contactRoutes.deleteContact, { id: contact.id });
  await getControl(page, "Restore").waitFor();
  await captureScreen(page, "contact-deleted");

  await page.goto(`/app/contacts/${createId()}`);
  await getText(page, "Contact not found").waitFor();
  await captureScreen(page, "contact-not-found");
});

test("loading states", async ({ openApp, server }) => {
  const member = await server.createMember();
  const contact = await saveContact(member);
  const page = await openApp();
  await signInWithoutSync(page, server, member.email);
  await page.goto(`/app/contacts/${contact.id}`);
  await getControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, "contact-loading");
  await page.goto("/app/history");
  await getControl(page, "Loading", "progressbar").waitFor();
  await captureScreen(page, "history-loading");
});

test("offline states", async ({ openApp, server }) => {
  const member = await server.createMember();
  await saveEntry(member, await saveContact(member), { summary: "Wants the pilot results." });
  const page = await openApp(member);
  await tap(page, "History");
  await getControl(page, /^Call with Ben/).waitFor();
  await setNetworkMode(page, "offline");
  await tap(page, /^Call with Ben/);
  await getText(page, /^Offline/).waitFor();
  await captureScreen(page, "contact-offline");
  await tap(page, "Back");
  await captureScreen(page, "history-offline");
});
