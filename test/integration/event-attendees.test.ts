import { circleRoutes } from "@kithline/domain/circles/routes";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { timelineCollection, type TimelineEntry } from "@kithline/domain/timeline/entry";
import { deleteEntry } from "@kithline/domain/timeline/commands";
import { recordSharedEventsJob } from "@kithline/server/features/events/shared-events";
import { expect, test } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import {
  buildPeriod,
  createTestEvent,
  issueToNewContact,
  joinByCode,
  listTickets,
} from "../support/event-actions";
import { scanMember } from "../support/exchange-actions";
import { readWholeFeed, waitForJobs } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";

const PHONE = "+1 202 555 0117";
const EMAIL = "ivy@loomwork.example";
const server = await startSharedServer();

/** Ivy is in the circle, sharing her email and not her phone. Ben has not joined. */
async function setUpCircle(hoursFromNow = 48) {
  const organizer = await server.createMember({ name: "Ana Reyes" });
  const ivy = await server.createMember({
    name: "Ivy Chen",
    phone: PHONE,
    email: EMAIL,
    sharedFields: ["email"],
  });
  const event = await createTestEvent(organizer, buildPeriod(hoursFromNow));
  await joinByCode(ivy, event);
  return {
    organizer,
    ivy,
    ben: await server.createMember({ name: "Ben Adler" }),
    event,
    id: event.id,
  };
}

async function listContacts({ api }: ApiMember) {
  return (await api.call(contactRoutes.listContacts, {})).items;
}

async function listSharedEvents(member: ApiMember) {
  await waitForJobs(server);
  return (await readWholeFeed(member))
    .filter(({ collection }) => collection === timelineCollection.name)
    .flatMap(({ records }) => records as TimelineEntry[])
    .filter(({ kind }) => kind === "shared_event");
}

test("a field switched off appears in no attendee's list, export or sync", async () => {
  const { ben, event, id } = await setUpCircle();
  await joinByCode(ben, event);
  await ben.api.call(eventRoutes.exportAttendees, { id });

  const attendees = await ben.api.call(eventRoutes.listAttendees, { id });
  for (const response of [attendees, await listContacts(ben), await readWholeFeed(ben)]) {
    expect(JSON.stringify(response)).toContain(EMAIL);
    expect(JSON.stringify(response)).not.toContain(PHONE);
  }
});

test("a ticket alone shares nothing and unlocks no whole card", async () => {
  const { ben, ivy, event, id } = await setUpCircle();
  await joinByCode(ben, event, { joinCircle: false });

  expect((await ben.api.call(eventRoutes.listAttendees, { id })).items).toEqual([
    { id: ivy.id, name: "Ivy Chen" },
  ]);
  await expect(ben.api.call(eventRoutes.exportAttendees, { id })).rejects.toMatchObject({
    status: 403,
  });
  await ivy.api.call(eventRoutes.exportAttendees, { id, userIds: [ben.id, event.organizerId] });
  expect(await listContacts(ivy)).toEqual([]);
});

test("the organizer gets the cards of those who joined the circle, and not of ticket holders", async () => {
  const { organizer, ben, event, id } = await setUpCircle();
  await joinByCode(ben, event, { joinCircle: false });

  await organizer.api.call(eventRoutes.exportAttendees, { id });

  expect(await listContacts(organizer)).toMatchObject([{ name: "Ivy Chen", email: EMAIL }]);
});

test("exporting again skips existing contacts and picks up late joiners", async () => {
  const { ben, organizer, event, id } = await setUpCircle();
  await joinByCode(ben, event);
  await ben.api.call(eventRoutes.exportAttendees, { id });
  await joinByCode(organizer, event);

  expect(await ben.api.call(eventRoutes.exportAttendees, { id })).toEqual({
    addedCount: 1,
    skippedCount: 1,
  });
  const origin = { source: "event", eventId: id, place: event.title };
  expect(await listContacts(ben)).toMatchObject([origin, origin]);
});

test("a shared event stays in both timelines after the event is deleted", async () => {
  const { ben, ivy, organizer, event, id } = await setUpCircle(-1);
  await Promise.all([scanMember(ben, ivy), scanMember(ivy, ben)]);
  await joinByCode(ben, event);
  await waitForJobs(server);
  await organizer.api.call(eventRoutes.deleteEvent, { id });

  const expected = [{ summary: event.title, at: event.startAt }];
  expect(await listSharedEvents(ben)).toMatchObject(expected);
  expect(await listSharedEvents(ivy)).toMatchObject(expected);
});

test.each([
  ["an event that has not started", 48, true],
  ["a guest who only holds a ticket", -1, false],
])("no timeline shows %s", async (_description, hoursFromNow, joinCircle) => {
  const { ben, ivy, event } = await setUpCircle(hoursFromNow);
  await scanMember(ivy, ben);
  await joinByCode(ben, event, { joinCircle });
  await recordSharedEventsJob.run(server.context, {});
  expect(await listSharedEvents(ivy)).toEqual([]);
});

test("the schedule does not write a deleted shared event again", async () => {
  const { organizer, ivy } = await setUpCircle(-1);
  await scanMember(ivy, organizer);
  await recordSharedEventsJob.run(server.context, {});
  await ivy.api.call(deleteEntry.route, (await listSharedEvents(ivy))[0]!);

  await recordSharedEventsJob.run(server.context, {});
  expect(await listSharedEvents(ivy)).toEqual([]);
});

test("a removed guest can rejoin the circle only after the organizer issues a new ticket", async () => {
  const { organizer, ivy, event } = await setUpCircle();
  await organizer.api.call(circleRoutes.removeMember, { id: event.circleId, memberId: ivy.id });
  await expect(joinByCode(ivy, event)).rejects.toMatchObject({ code: "removed_from_circle" });

  const [ticket] = await listTickets(organizer, event);
  await organizer.api.call(eventRoutes.voidTicket, { id: ticket!.id });
  await issueToNewContact(organizer, event, { linkedUserId: ivy.id });

  await expect(joinByCode(ivy, event)).resolves.toHaveProperty("id", event.id);
});
