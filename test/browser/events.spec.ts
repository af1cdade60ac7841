import { readFile } from "node:fs/promises";
import { buildWebLink, formatCode } from "@kithline/domain/codes/codes";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { reminderRoutes } from "@kithline/domain/reminders/routes";
import { enterCode, getControl, getField, getText, signIn, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import {
  buildPeriod,
  createTestEvent,
  issueTicket,
  joinByCode,
  listTickets,
} from "../support/event-actions";
import { createUniqueEmail } from "../support/test-server";

test("acceptance 9: event circle export", async ({ openApp, server }) => {
  const event = await createTestEvent(await server.createMember());
  for (const name of ["Ivy Chen", "Omar Haddad"]) {
    await joinByCode(await server.createMember({ name }), event);
  }
  const guest = await server.createMember();
  const page = await openApp(guest);
  await tap(page, "Events", "tab");
  await tap(page, "Join with a code");
  await getField(page, "Code").fill(formatCode(event.joinCode!).toLowerCase());
  await tap(page, "Continue");
  await tap(page, "Join event circle");
  await tap(page, "Share and join");

  await tap(page, "Export all attendees to contacts");

  await expect(getText(page, "Added 2 contacts.")).toBeVisible();
  const { items } = await guest.api.call(contactRoutes.listContacts, {});
  expect(items.map(({ name, source }) => [name, source]).toSorted()).toEqual([
    ["Ivy Chen", "event"],
    ["Omar Haddad", "event"],
  ]);
});

test("an event is created, edited and cancelled offline", async ({ openApp, server }) => {
  const organizer = await server.createMember();
  const page = await openApp(organizer);
  await tap(page, "Events", "tab");
  await getText(page, "No upcoming events").waitFor();
  await setNetworkMode(page, "offline");
  await tap(page, "Create");
  await getField(page, "Title").fill("Launch");
  await getField(page, "Starts").fill("2099-03-04T18:00");
  await tap(page, "Save");
  await tap(page, "More");
  await tap(page, "Edit");
  await getField(page, "Venue").fill("Pier 4");
  await tap(page, "Save");
  await tap(page, "More");
  await tap(page, "Cancel event");
  await getText(page, "Cancel this event?").waitFor();
  await tap(page, "Cancel event");
  await expect(getText(page, "This event was cancelled.")).toBeVisible();

  await setNetworkMode(page, "online");
  await expect
    .poll(async () => (await organizer.api.call(eventRoutes.listEvents, {})).items)
    .toMatchObject([
      { venue: "Pier 4", endAt: "2099-03-04T20:00:00.000Z", cancelledAt: expect.any(String) },
    ]);
});

test("the organizer emails a ticket to a contact and voids it", async ({ openApp, server }) => {
  const organizer = await server.createMember();
  const email = createUniqueEmail();
  await organizer.api.call(contactRoutes.createContact, {
    id: createId(),
    name: "Sofia Marin",
    email,
  });
  await createTestEvent(organizer, { capacity: 2 });
  const page = await openApp(organizer);
  await tap(page, "Events", "tab");
  await tap(page, /^Product Leaders Dinner/);
  await tap(page, "Issue tickets");
  await tap(page, /^To contacts/);
  await tap(page, "Sofia Marin", "checkbox");
  await tap(page, "Continue");
  await tap(page, "Issue 1 ticket");
  await tap(page, /^Sofia Marin Link emailed/);
  expect(server.inbox.listMessages(email)).toHaveLength(1);

  await tap(page, "Void");
  await tap(page, "Void ticket");
  await expect(getText(page, "0 of 2 places taken")).toBeVisible();
});

test("signing in from a ticket's page claims that ticket", async ({ openApp, server }) => {
  const organizer = await server.createMember();
  const event = await createTestEvent(organizer, { capacity: 1 });
  const ticket = await issueTicket(organizer, event);
  const guest = await server.createMember();
  const page = await openApp();
  await page.goto(buildWebLink(server.url, ticket.code));
  await tap(page, "Use Kithline in this browser", "link");
  await signIn(page, server, guest.email);
  await tap(page, "Claim ticket only");

  await expect(getText(page, formatCode(ticket.code))).toBeVisible();
  expect(await listTickets(organizer, event)).toMatchObject([{ holderUserId: guest.id }]);
});

test("today's ticket opens from Home offline, with its calendar file", async ({
  openApp,
  server,
}) => {
  const guest = await server.createMember();
  await joinByCode(guest, await createTestEvent(await server.createMember(), buildPeriod(-1)));
  const page = await openApp(guest);
  await getControl(page, /Your ticket/).waitFor();
  await setNetworkMode(page, "offline");
  await page.reload();
  await tap(page, /Your ticket/);
  await expect(getControl(page, "Ticket QR code", "img")).toBeVisible();

  await tap(page, "More");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, "Add to calendar"),
  ]);
  expect(await readFile(await download.path(), "utf8")).toContain("SUMMARY:Product Leaders Dinner");
});

test("the join sheet shares exactly the card that it shows", async ({ openApp, server }) => {
  const organizer = await server.createMember();
  const event = await createTestEvent(organizer, buildPeriod(-1));
  const guest = await server.createMember({ phone: "+1 202 555 0117" });
  await joinByCode(guest, event, { joinCircle: false });
  const page = await openApp(guest);
  await tap(page, /Your ticket/);
  await tap(page, "Join event circle");
  await tap(page, "Phone", "switch");
  await tap(page, "Use it");
  await tap(page, "Share and join");
  await getText(page, "1 guest shares their card").waitFor();

  const [card] = (await organizer.api.call(eventRoutes.listAttendees, { id: event.id })).items;
  expect(card).toMatchObject({ email: guest.email });
  expect(card).not.toHaveProperty("phone");
});

test("a scan during an event is listed under People I met", async ({ openApp, server }) => {
  const ana = await server.createMember();
  const ben = await server.createMember({ name: "Ben Adler" });
  const event = await createTestEvent(ana, buildPeriod(-1));
  const page = await openApp(ana);
  await tap(page, "Scan");
  await enterCode(page, ben.user.shareToken);
  await getText(page, "Ben Adler").waitFor();
  await tap(page, "Add");
  await tap(page, "Close scanner");
  await tap(page, /Your event/);
  await tap(page, "People I met");

  await expect(getControl(page, "Ben Adler")).toBeVisible();
  await expect
    .poll(async () => (await ana.api.call(contactRoutes.listContacts, {})).items)
    .toMatchObject([{ place: event.title, eventId: event.id }]);
});

test("the follow-up under People I met adds a reminder for each person", async ({
  openApp,
  server,
}) => {
  const ana = await server.createMember();
  const ben = await server.createMember({ name: "Ben Adler" });
  const event = await createTestEvent(ana, buildPeriod(-1));
  const { contact } = await ana.api.call(exchangeRoutes.saveScan, {
    id: createId(),
    shareToken: ben.user.shareToken,
    at: new Date().toISOString(),
    place: event.title,
    eventId: event.id,
  });
  const page = await openApp(ana);
  await tap(page, /Your event/);
  await tap(page, "People I met");
  await tap(page, "Follow up with 1 person");
  await tap(page, "Add reminder");

  await tap(page, "Save");

  await expect
    .poll(async () => (await ana.api.call(reminderRoutes.listReminders, {})).items)
    .toMatchObject([{ title: "Follow up", contactId: contact!.id }]);
});

test("the organizer messages the ticket holders", async ({ openApp, server }) => {
  const organizer = await server.createMember();
  const event = await createTestEvent(organizer, buildPeriod(-1));
  for (const name of ["Ivy Chen", "Omar Haddad"]) {
    await joinByCode(await server.createMember({ name }), event, { joinCircle: false });
  }
  const page = await openApp(organizer);
  await tap(page, /Your event/);
  await tap(page, "More");
  await tap(page, "Message ticket holders");
  await getField(page, "Message").fill("The side door is open.");
  await tap(page, "Review");

  await tap(page, "Send to 2 people");

  await expect(getText(page, "2 sent · 0 failed")).toBeVisible();
});
