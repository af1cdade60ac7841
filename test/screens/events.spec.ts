import { buildWebLink } from "@kithline/domain/codes/codes";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { createId } from "@kithline/domain/ids";
import { seedConnections } from "../../dev/seed/connections";
import { seedEvents } from "../../dev/seed/events";
import type { SeedMembers } from "../../dev/seed/seed-step";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { getControl, getField, getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { putContact } from "../support/contact-records";
import {
  createTestEvent,
  issueTicket,
  issueToNewContact,
  joinByCode,
} from "../support/event-actions";
import { scanMember } from "../support/exchange-actions";
import type { TestServer } from "../support/test-server";
import { captureScreen } from "./capture-screen";

async function seedAna(server: TestServer) {
  const members = {} as SeedMembers;
  for (const [name, profile] of Object.entries(TEST_ACCOUNTS)) {
    members[name as keyof SeedMembers] = await server.createMember(profile);
  }
  await seedConnections(members, server.context);
  await seedEvents(members, server.context);
  return members.ana;
}

test("a guest's events", async ({ openApp, server }) => {
  const page = await openApp(await seedAna(server));
  await getText(page, "Recent connections").waitFor();
  await captureScreen(page, "home-ticket");
  await tap(page, "Events", "tab");
  await captureScreen(page, "events");
  await tap(page, /^Product Leaders Dinner/);
  await captureScreen(page, "event-ticket");
  await tap(page, "Join event circle");
  await captureScreen(page, "event-join-circle");
  await tap(page, "Share and join");
  await tap(page, "About", "tab");
  await captureScreen(page, "event-about");
  await tap(page, "Back");
  await tap(page, "Past", "tab");
  await tap(page, /^Harbour Mixer/);
  await tap(page, "Attendees", "tab");
  await captureScreen(page, "event-attendees");
  await tap(page, /^Lena Okafor/);
  await captureScreen(page, "event-attendee-card");
  await tap(page, "Add to contacts");
  await tap(page, "People I met");
  await captureScreen(page, "event-people");
});

test("an attendee whose card adds to my contact", async ({ openApp, server }) => {
  const ana = await server.createMember(TEST_ACCOUNTS.ana);
  const ivy = await server.createMember(TEST_ACCOUNTS.ivy);
  await putContact(ana, { linkedUserId: ivy.id });
  await joinByCode(ivy, await createTestEvent(ana));
  const page = await openApp(ana);
  await tap(page, "Events", "tab");
  await tap(page, /^Product Leaders Dinner/);
  await tap(page, "Attendees", "tab");
  await getControl(page, "Update Ivy Chen from their card").scrollIntoViewIfNeeded();
  await captureScreen(page, "event-attendee-update");
});

test("an organizer's event", async ({ openApp, server }) => {
  const ana = await seedAna(server);
  const { items } = await ana.api.call(eventRoutes.listEvents, {});
  const event = items.find(({ organizerId }) => organizerId === ana.id)!;
  await issueToNewContact(ana, event, { email: "sofia@example.com" });
  await ana.api.call(eventRoutes.voidTicket, await issueTicket(ana, event));
  const page = await openApp(ana);

  const tapsByScreen = {
    "event-organizer": [],
    "event-menu": ["More"],
    "event-issued-ticket": [/^Sofia Marin/],
    "event-issue": ["Issue tickets"],
    "event-issue-guests": ["Issue tickets", /^To other guests/],
    "event-join-code": ["Issue tickets", /^Join code/],
  };
  for (const [screenName, controlNames] of Object.entries(tapsByScreen)) {
    await page.goto(`/app/events/${event.id}`);
    await getControl(page, /^Sofia Marin/).waitFor();
    for (const controlName of controlNames) await tap(page, controlName);
    await captureScreen(page, screenName);
  }
});

test("a first event", async ({ openApp, server }) => {
  const ana = await server.createMember(TEST_ACCOUNTS.ana);
  await ana.api.call(contactRoutes.createContact, { id: createId(), ...TEST_ACCOUNTS.ivy });
  await scanMember(ana, await server.createMember(TEST_ACCOUNTS.omar));
  const page = await openApp(ana);
  await tap(page, "Events", "tab");
  await captureScreen(page, "events-empty");
  await tap(page, "Create");
  await getField(page, "Title").fill("Partner Breakfast");
  await getField(page, "Ends").fill("2020-01-01T10:00");
  await tap(page, "Save");
  await captureScreen(page, "event-form");
  await getField(page, "Starts").fill("2020-01-01T08:30");
  await tap(page, "Save");
  await captureScreen(page, "event-no-tickets");
  await tap(page, "Issue tickets");
  await tap(page, /^To contacts/);
  await tap(page, /^Ivy Chen/, "checkbox");
  await tap(page, /^Omar Haddad/, "checkbox");
  await tap(page, "Continue");
  await captureScreen(page, "event-issue-contacts");
});

test("an invitation", async ({ openApp, server }) => {
  const tomas = await server.createMember(TEST_ACCOUNTS.tomas);
  const event = await createTestEvent(tomas, {
    venue: "The Glasshouse, 12 Canal Street",
    description: "One long table, and no slides.",
  });
  const ticket = await issueToNewContact(tomas, event, {});
  const page = await openApp(await server.createMember(TEST_ACCOUNTS.ana));
  await page.goto(buildWebLink(server.url, ticket.code));
  await captureScreen(page, "web-ticket");
  await page.goto(buildWebLink(server.url, event.joinCode!));
  await captureScreen(page, "web-event");
  await tap(page, "Use Kithline in this browser", "link");
  await getControl(page, "Get ticket only").waitFor();
  await captureScreen(page, "event-invitation");
  // Opening the ticket would otherwise save the attendees, and hide their loading and offline states.
  await page.route(/\/attendees\?limit=3$/, (route) => route.abort());
  await tap(page, "Get ticket only");
  await getControl(page, "Ticket QR code", "img").waitFor();
  await tomas.api.call(eventRoutes.cancelEvent, { id: event.id });
  await getText(page, "This event was cancelled.").waitFor();
  await captureScreen(page, "event-cancelled");
  await setNetworkMode(page, "unresponsive");
  await tap(page, "Attendees", "tab");
  await captureScreen(page, "event-attendees-loading");
  await setNetworkMode(page, "offline");
  await getText(page, "You're offline").waitFor();
  await captureScreen(page, "event-attendees-offline");
});
