import { eventRoutes } from "@kithline/domain/events/routes";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { expect, test } from "vitest";
import {
  createTestEvent,
  issueToNewContact,
  joinByCode,
  listTickets,
} from "../support/event-actions";
import { findRowsContaining, waitForJobs } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";
import { createUniqueEmail } from "../support/test-server";

const server = await startSharedServer();

async function setUpInvitation(fields = {}) {
  const organizer = await server.createMember({ name: "Ana Reyes", timeZone: "Europe/Paris" });
  const event = await createTestEvent(organizer, { title: "Launch", ...fields });
  const email = createUniqueEmail();
  const ticket = await issueToNewContact(organizer, event, { email });
  await waitForJobs(server);
  return { organizer, event, id: event.id, email, ticket };
}

async function setUpExhaustedLimit() {
  const invitation = await setUpInvitation();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await invitation.organizer.api.call(eventRoutes.emailTicket, invitation.ticket);
    await waitForJobs(server);
  }
  return invitation;
}

async function listSubjects(email: string) {
  await waitForJobs(server);
  return server.inbox.listMessages(email).map((message) => message.subject);
}

test("a contact with no account is emailed the link, with the organizer's local time", async () => {
  const period = { startAt: "2099-01-21T17:30:00Z", endAt: "2099-01-21T21:00:00Z" };
  const { email, ticket } = await setUpInvitation(period);
  const [message] = server.inbox.listMessages(email);
  expect(message!.text).toContain(`${server.url}/t/${ticket.code}`);
  expect(message!.text).toMatch(/21 Jan 2099, 18:30\s*–\s*22:00 CET/);
});

test("the ticket's page keeps the event's time zone when the organizer travels", async () => {
  const period = { startAt: "2099-01-21T17:30:00Z", endAt: "2099-01-21T21:00:00Z" };
  const { organizer, ticket } = await setUpInvitation(period);
  await organizer.api.call(profileRoutes.updateProfile, { timeZone: "America/New_York" });

  const response = await fetch(`${server.url}/t/${ticket.code}`);

  expect(await response.text()).toMatch(/18:30\s*–\s*22:00 CET/);
});

test("a new venue is emailed to every holder, and a new description is not", async () => {
  const { organizer, event, id, email } = await setUpInvitation();
  const guest = await server.createMember();
  await joinByCode(guest, event);
  await organizer.api.call(eventRoutes.updateEvent, { id, description: "Bring a friend" });
  await waitForJobs(server);
  await organizer.api.call(eventRoutes.updateEvent, { id, venue: "Pier 4" });

  expect(await listSubjects(guest.email)).toEqual(["Changed: Launch"]);
  expect(server.inbox.listMessages(email).at(-1)!.text).toContain("Pier 4");
});

test("a cancellation is emailed once, even when the event is deleted straight after", async () => {
  const { organizer, id, email } = await setUpInvitation();
  await organizer.api.call(eventRoutes.cancelEvent, { id });
  await organizer.api.call(eventRoutes.deleteEvent, { id });
  expect(await listSubjects(email)).toEqual(["Your ticket to Launch", "Cancelled: Launch"]);
});

test("a ticket email past the rate limit shows as failed to the organizer", async () => {
  const { organizer, event, email } = await setUpExhaustedLimit();
  expect(await listSubjects(email)).toHaveLength(10);
  expect(await listTickets(organizer, event)).toMatchObject([{ emailStatus: "failed" }]);
});

test("past the rate limit, only the latest notice waits to be sent", async () => {
  const { organizer, id, email } = await setUpExhaustedLimit();
  await organizer.api.call(eventRoutes.updateEvent, { id, venue: "Pier 4" });
  await waitForJobs(server);
  await organizer.api.call(eventRoutes.deleteEvent, { id });
  await waitForJobs(server);

  const jobs = (await findRowsContaining(server, email)).filter((row) => row.payload);
  expect(jobs).toMatchObject([{ payload: { message: { subject: "Cancelled: Launch" } } }]);
});

test("the ticket and join pages keep the organizer's text as text", async () => {
  const markup = "<b>Bold</b>";
  const { event, ticket } = await setUpInvitation({
    title: markup,
    venue: markup,
    description: markup,
  });
  for (const path of [`/t/${ticket.code}`, `/e/${event.joinCode}`]) {
    const html = await (await fetch(server.url + path)).text();
    expect(html).toContain("&lt;b&gt;Bold");
    expect(html).not.toContain(markup);
  }
});
