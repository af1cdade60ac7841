import { circleCollection } from "@kithline/domain/circles/circle";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createEvent, updateEvent } from "@kithline/domain/events/commands";
import { eventCollection } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import { createId } from "@kithline/domain/ids";
import { blockMember } from "@kithline/domain/safety/commands";
import { expect, test } from "vitest";
import {
  buildPeriod,
  createTestEvent,
  issueTicket,
  issueToNewContact,
  joinByCode,
  listTickets,
} from "../support/event-actions";
import { startScopedDevice } from "../support/scoped-device";
import { readWholeFeed } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();

async function setUpEvent(fields = {}) {
  const organizer = await server.createMember({ name: "Ana Reyes" });
  const guest = await server.createMember({ name: "Ben Adler" });
  const event = await createTestEvent(organizer, fields);
  return { organizer, guest, event, id: event.id };
}

test("an event created and edited offline reaches the server with its circle", async () => {
  const device = await startScopedDevice(server, await server.createMember());
  const id = createId();
  device.setNetworkMode("offline");
  await device.submit(createEvent, { id, title: "Draft", ...buildPeriod(1) });
  await device.submit(updateEvent, { id, title: "Launch", capacity: 5 });
  await device.restart();
  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(device.listRecords(eventCollection)).toMatchObject([
    { title: "Launch", capacity: 5, isJoinOpen: true, joinCode: expect.stringMatching(/^E/) },
  ]);
  expect(device.listRecords(circleCollection)).toMatchObject([{ name: "Launch", eventId: id }]);
});

test("the end must be after the start", async () => {
  const { organizer, event, id } = await setUpEvent();
  const expected = { status: 400, message: "The end must be after the start." };
  const period = { startAt: event.startAt, endAt: event.startAt };
  await expect(createTestEvent(organizer, period)).rejects.toMatchObject(expected);
  await expect(
    organizer.api.call(eventRoutes.updateEvent, { id, startAt: event.endAt }),
  ).rejects.toMatchObject(expected);
});

test("capacity cannot drop below the active tickets", async () => {
  const { organizer, event, id } = await setUpEvent();
  await Promise.all([issueTicket(organizer, event), issueTicket(organizer, event)]);
  await expect(
    organizer.api.call(eventRoutes.updateEvent, { id, capacity: 1 }),
  ).rejects.toMatchObject({ code: "capacity_too_low" });
});

test("50 simultaneous issues and joins for 10 places give 10 tickets", async () => {
  const { organizer, event } = await setUpEvent({ capacity: 10 });
  const guests = await Promise.all(Array.from({ length: 25 }, () => server.createMember()));
  const results = await Promise.allSettled(
    guests.flatMap((guest) => [joinByCode(guest, event), issueTicket(organizer, event)]),
  );

  expect(await listTickets(organizer, event)).toHaveLength(10);
  const statuses = results.flatMap((result) => ("reason" in result ? result.reason.status : []));
  expect(statuses).toEqual(Array(40).fill(409));
});

test("a replayed issue returns the same tickets, even at capacity", async () => {
  const { organizer, id } = await setUpEvent({ capacity: 2 });
  const input = { id, tickets: [{ id: createId() }, { id: createId() }] };
  const issued = await organizer.api.call(eventRoutes.issueTickets, input);
  expect(issued.items.map((ticket) => ticket.holderName)).toEqual(["Guest 1", "Guest 2"]);
  expect(await organizer.api.call(eventRoutes.issueTickets, input)).toEqual(issued);
});

test("a member holds one active ticket however they get it", async () => {
  const { organizer, guest, event } = await setUpEvent();
  await Promise.all([joinByCode(guest, event), joinByCode(guest, event)]);
  await issueToNewContact(organizer, event, { linkedUserId: guest.id });
  const { code: ticketCode } = await issueTicket(organizer, event);

  await expect(guest.api.call(eventRoutes.joinEvent, { ticketCode })).rejects.toMatchObject({
    code: "has_ticket",
  });
  expect(await listTickets(guest, event)).toHaveLength(1);
});

test("a merged contact keeps the ticket issued under its old id", async () => {
  const { organizer, event } = await setUpEvent();
  const ticket = await issueToNewContact(organizer, event, {});
  const id = createId();
  await organizer.api.call(contactRoutes.createContact, { id, name: "Sofia M." });
  await organizer.api.call(contactRoutes.mergeContacts, { id, duplicateId: ticket.contactId! });
  expect((await issueTicket(organizer, event, id)).id).toBe(ticket.id);
});

test("only the first member to claim a ticket gets it", async () => {
  const { organizer, guest, event } = await setUpEvent({ capacity: 1 });
  const { id, code: ticketCode } = await issueTicket(organizer, event);
  await guest.api.call(eventRoutes.joinEvent, { ticketCode });

  const { api } = await server.createMember();
  await expect(api.call(eventRoutes.joinEvent, { ticketCode })).rejects.toMatchObject({
    code: "ticket_claimed",
  });
  expect(await listTickets(organizer, event)).toMatchObject([{ id, holderName: "Ben Adler" }]);
});

test("a guest sees neither another's ticket code nor the join code", async () => {
  const { organizer, guest, event, id } = await setUpEvent();
  await joinByCode(await server.createMember(), event);
  const [otherTicket] = await listTickets(organizer, event);
  const { code } = await issueToNewContact(organizer, event, { linkedUserId: guest.id });

  const receivedText = JSON.stringify([
    await guest.api.call(eventRoutes.joinEvent, { ticketCode: code, joinCircle: true }),
    await guest.api.call(eventRoutes.previewEvent, { code }),
    await guest.api.call(eventRoutes.listEvents, {}),
    await guest.api.call(eventRoutes.listAttendees, { id }),
    await listTickets(guest, event),
    await readWholeFeed(guest),
    await (await fetch(`${server.url}/t/${code}`)).text(),
    await (await fetch(`${server.url}/e/${code}`)).text(),
  ]);
  expect(receivedText).toContain(code);
  expect(receivedText).not.toContain(otherTicket!.code);
  expect(receivedText).not.toContain(event.joinCode);
});

test.each([
  "createEvent",
  "updateEvent",
  "cancelEvent",
  "deleteEvent",
  "resetJoinCode",
  "issueTickets",
] as const)("a guest cannot call %s", async (routeName) => {
  const { guest, event } = await setUpEvent();
  await joinByCode(guest, event);
  const input = { ...event, tickets: [{ id: createId() }] };
  await expect(guest.api.call(eventRoutes[routeName], input)).rejects.toMatchObject({
    status: 404,
  });
});

test("voiding a ticket frees its place", async () => {
  const { organizer, guest, event } = await setUpEvent({ capacity: 1 });
  await organizer.api.call(eventRoutes.voidTicket, await issueTicket(organizer, event));
  await joinByCode(guest, event);
  expect(await listTickets(guest, event)).toMatchObject([{ status: "issued" }]);
});

test("a voided guest loses the circle and the venue, and the join code does not readmit them", async () => {
  const { organizer, guest, event, id } = await setUpEvent({ venue: "The Glasshouse" });
  await joinByCode(guest, event);
  await organizer.api.call(eventRoutes.voidTicket, (await listTickets(guest, event))[0]!);

  const feed = await readWholeFeed(guest);
  expect(feed).toContainEqual({ collection: "circles", records: [], removedIds: [event.circleId] });
  expect(JSON.stringify(feed)).not.toContain("The Glasshouse");
  await expect(guest.api.call(eventRoutes.listAttendees, { id })).rejects.toMatchObject({
    status: 404,
  });
  await expect(joinByCode(guest, event)).rejects.toMatchObject({ code: "ticket_void" });
});

test("a guest who leaves gives back their place and can join again", async () => {
  const { guest, event, id } = await setUpEvent({ capacity: 1 });
  await joinByCode(guest, event);
  await guest.api.call(eventRoutes.leaveEvent, { id });
  expect((await guest.api.call(eventRoutes.listEvents, {})).items).toEqual([]);

  await joinByCode(guest, event);
  expect(await listTickets(guest, event)).toMatchObject([{ status: "issued" }]);
});

test("resetting the join code expires the old one", async () => {
  const { organizer, guest, event, id } = await setUpEvent();
  const updatedEvent = await organizer.api.call(eventRoutes.resetJoinCode, { id });
  await expect(joinByCode(guest, event)).rejects.toMatchObject({ status: 410 });
  expect(await joinByCode(guest, updatedEvent)).toMatchObject({ id });
});

test("a ticket does not reach a member who blocked the organizer", async () => {
  const { organizer, guest, event } = await setUpEvent();
  const contact = { id: createId(), name: "Ben", linkedUserId: guest.id };
  await organizer.api.call(contactRoutes.createContact, contact);
  await guest.api.call(blockMember.route, { id: createId(), memberId: organizer.id, name: "Ana" });

  expect(await issueTicket(organizer, event, contact.id)).toMatchObject({ holderUserId: null });
  expect((await guest.api.call(eventRoutes.listEvents, {})).items).toEqual([]);
});
