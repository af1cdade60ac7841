import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { createEntry } from "@kithline/domain/timeline/commands";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { runWrite } from "@kithline/server/sync/write";
import { sendText } from "../../dev/chat-messages";
import { getInstantDaysAgo } from "../../dev/seed/seed-step";
import { getControl, getField, getText, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { recordOpenedUrls, returnToApp } from "../support/external-apps";
import { tapAndReadDownload } from "../support/import-actions";
import { listInteractions, saveContact, saveEntry } from "../support/timeline-records";

test("a meeting logged offline for two people survives a restart and reaches a second device", async ({
  openApp,
  server,
}) => {
  const ana = await server.createMember();
  await saveContact(ana);
  await saveContact(ana, { name: "Ivy Chen" });
  const page = await openApp(ana);
  const secondPage = await openApp(ana);
  await tap(secondPage, "History");
  await tap(page, "Open Ben Adler");
  await setNetworkMode(page, "offline");

  await tap(page, "Log");
  await getField(page, "Summary").fill("Agreed on a pilot.");
  await tap(page, "Add people");
  await tap(page, /^Ivy Chen/, "checkbox");
  await tap(page, "Done");
  await tap(page, "Meeting");
  await expect(getText(page, "Meeting logged for 2 people.")).toBeVisible();
  await page.reload();
  await expect(getText(page, "Agreed on a pilot.")).toBeVisible();
  expect(await listInteractions(ana)).toEqual([]);
  await setNetworkMode(page, "online");

  await expect(getControl(secondPage, /^Meeting with 2 people.*Agreed on a pilot/)).toBeVisible();
});

test("last spoke ignores a backdated entry and follows a deletion and its Undo", async ({
  openApp,
  server,
}) => {
  const ana = await server.createMember();
  const ben = await saveContact(ana, { connectedAt: getInstantDaysAgo(400) });
  await saveEntry(ana, ben, { at: getInstantDaysAgo(1), summary: "Budget approved." });
  const page = await openApp(ana);
  await tap(page, "Open Ben Adler");

  await tap(page, "Log");
  await tap(page, "Change date");
  await getField(page, "When").fill(getInstantDaysAgo(160).slice(0, 16));
  await tap(page, "Meeting");
  await expect(getText(page, "5 months without contact")).toBeVisible();
  await expect(getControl(page, "Last spoke: Yesterday", "group")).toBeVisible();

  await tap(page, /Budget approved/);
  await tap(page, "Delete");
  await expect(getControl(page, "Last spoke: 5 months ago", "group")).toBeVisible();
  await tap(page, "Undo");
  await expect(getControl(page, "Last spoke: Yesterday", "group")).toBeVisible();
});

test("the 500th-oldest entry can be found and edited", async ({ openApp, server }) => {
  const ana = await server.createMember();
  const ben = await saveContact(ana, { connectedAt: getInstantDaysAgo(600) });
  await runWrite(server.context, [ana.id], async (write) => {
    const records = await write.lockRecords(ana.id);
    for (let age = 1; age < 500; age += 1) {
      const at = getInstantDaysAgo(age);
      await createEntry.apply(records, { id: createId(), contactId: ben.id, kind: "call", at });
    }
  });
  const { id } = await saveEntry(ana, ben, { at: getInstantDaysAgo(500), summary: "Café visit" });
  const page = await openApp(ana);
  await tap(page, "Open Ben Adler");

  await tap(page, "Search");
  await getField(page, "Search this timeline").fill("CAFE");
  await tap(page, /Café visit/);
  await getField(page, "Summary").fill("Café visit, with a demo");
  await tap(page, "Meeting", "radio");
  await tap(page, "Save");

  await expect
    .poll(() => ana.api.call(timelineRoutes.getEntry, { id }))
    .toMatchObject({ kind: "meeting", summary: "Café visit, with a demo" });
});

test("23:30 in a zone behind UTC is the same day on every screen", async ({ openApp, server }) => {
  const at = "2024-01-01T07:30:00.000Z";
  const ana = await server.createMember();
  await saveEntry(ana, await saveContact(ana, { connectedAt: at, place: "Pier 9" }), { at });
  const page = await openApp(ana, { timezoneId: "America/Los_Angeles" });
  const dayHeading = /^Sunday,? 31 December 2023$/;

  await tap(page, "History");
  await expect(getText(page, dayHeading)).toBeVisible();
  await tap(page, /^Call with Ben Adler 23:30/);
  await expect(getText(page, "Connected since 31 Dec 2023")).toBeVisible();
  await expect(getText(page, "2023")).toBeVisible();
  await tap(page, "Call 31 Dec");
  await expect(getField(page, "When")).toHaveValue("2023-12-31T23:30");
  await tap(page, "Save");
  await tap(page, "Details", "tab");
  await tap(page, /^Pier 9/);
  await expect(getText(page, dayHeading)).toBeVisible();
});

test("how we connected and the notes can be corrected", async ({ openApp, server }) => {
  const ana = await server.createMember();
  const ben = await saveContact(ana, { source: "import" });
  const ivy = await saveContact(ana, { name: "Ivy Chen" });
  const page = await openApp(ana);
  await tap(page, "Open Ben Adler");

  await tap(page, /^Added from an import/);
  await getField(page, "Date").fill("2022-03-14");
  await getField(page, "Where you met").fill("Design Week");
  await tap(page, "By hand", "radio");
  await tap(page, "Choose");
  await tap(page, /^Ivy Chen/);
  await tap(page, "Save");
  await expect(getControl(page, "Met at Design Week 14 Mar Introduced by Ivy Chen.")).toBeVisible();
  await tap(page, "Details", "tab");
  await tap(page, "Add notes");
  await getField(page, "Notes").fill("Prefers calls.");
  await tap(page, "Save");

  await expect
    .poll(() => ana.api.call(contactRoutes.getContact, { id: ben.id }))
    .toMatchObject({ source: "manual", introducedById: ivy.id, notes: "Prefers calls." });
});

test("coming back from WhatsApp offers to log the message", async ({ openApp, server }) => {
  const ana = await server.createMember();
  await saveContact(ana, { phone: "+44 7700 900142" });
  const page = await openApp(ana);
  const listOpenedUrls = await recordOpenedUrls(page);
  await tap(page, "Open Ben Adler");

  await tap(page, "Message");
  await tap(page, /^WhatsApp/);
  await expect.poll(listOpenedUrls).toEqual(["whatsapp://send?phone=447700900142"]);
  await returnToApp(page);
  await tap(page, "Log message");

  await expect.poll(() => listInteractions(ana)).toMatchObject([{ kind: "message" }]);
});

test("a deleted contact is restored from its own page", async ({ openApp, server }) => {
  const member = await server.createMember();
  const contact = await saveContact(member);
  await saveEntry(member, contact, { summary: "Wants the pilot results." });
  const page = await openApp(member);
  await tap(page, "Open Ben Adler");
  await member.api.call(contactRoutes.deleteContact, { id: contact.id });

  await tap(page, "Restore");

  await expect(getText(page, "Wants the pilot results.")).toBeVisible();
  await expect
    .poll(async () => (await member.api.call(contactRoutes.listContacts, {})).items)
    .toMatchObject([{ id: contact.id, deletedAt: null }]);
});

test("a contact is shared as a vCard without its notes", async ({ openApp, server }) => {
  const member = await server.createMember();
  await saveContact(member, { notes: "Likes sailing" });
  const page = await openApp(member);
  await tap(page, "Open Ben Adler");
  await tap(page, "More");

  const { content } = await tapAndReadDownload(page, /^Share as vCard/);

  expect(content.toString()).toContain("FN:Ben Adler");
  expect(content.toString()).not.toContain("sailing");
});

test("a day of chat shows its message count on the timeline", async ({ openApp, server }) => {
  const [ana, ben] = [
    await server.createMember(),
    await server.createMember({ name: "Ben Adler" }),
  ];
  await saveContact(ana, { linkedUserId: ben.id });
  await sendText(ana, ben, "Coffee on Tuesday?");
  await sendText(ben, ana, "Yes, at ten.");
  const page = await openApp(ana);

  await tap(page, "Open Ben Adler");

  await expect(getText(page, "2 messages")).toBeVisible();
});

test("a day of chat keeps its message count after a merge", async ({ openApp, server }) => {
  const [ana, ben] = [await server.createMember(), await server.createMember()];
  const duplicate = await saveContact(ana, { linkedUserId: ben.id });
  await sendText(ana, ben, "Coffee on Tuesday?");
  const { id } = await saveContact(ana, {});
  await ana.api.call(contactRoutes.mergeContacts, { id, duplicateId: duplicate.id });
  const page = await openApp(ana);

  await tap(page, "Open Ben Adler");

  await expect(getText(page, "1 message")).toBeVisible();
});
