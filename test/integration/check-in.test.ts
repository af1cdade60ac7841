import { buildAppLink } from "@kithline/domain/codes/codes";
import { conflictCollection } from "@kithline/domain/door/conflict";
import { doorRoutes } from "@kithline/domain/door/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { createId } from "@kithline/domain/ids";
import { expect, test } from "vitest";
import { createRunningEvent, getInstantMinutesAgo, uploadScans } from "../../dev/door-actions";
import { setUpDoor, UNKNOWN_TICKET_CODE } from "../support/door-setup";
import { findRowsContaining, readWholeFeed } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();
const EARLIER = getInstantMinutesAgo(20);
const LATER = getInstantMinutesAgo(10);

async function listConflicts(member) {
  const changes = await readWholeFeed(member);
  return changes.flatMap(({ collection, records }) =>
    collection === conflictCollection.name ? records : [],
  );
}

test("the response lists each scan's outcome in the order sent", async () => {
  const { organizer, event, ticket } = await setUpDoor(server);
  const scans = [
    { id: createId(), code: buildAppLink(ticket.code), at: LATER },
    { id: createId(), code: "not a ticket", at: LATER },
    { id: createId(), code: ticket.code, at: EARLIER },
  ];

  const response = await organizer.api.call(doorRoutes.checkInTickets, {
    eventId: event.id,
    scans,
  });

  expect(response).toEqual({
    items: [
      { id: scans[0].id, outcome: "already_checked_in", reason: null, checkedInAt: EARLIER },
      { id: scans[1].id, outcome: "rejected", reason: "unknown", checkedInAt: null },
      { id: scans[2].id, outcome: "checked_in", reason: null, checkedInAt: EARLIER },
    ],
    next: null,
  });
});

test("a void ticket is rejected, which is no conflict", async () => {
  const { organizer, event, ticket, voidTicket } = await setUpDoor(server);
  await voidTicket();

  const outcomes = await uploadScans(organizer, event.id, [{ code: ticket.code }]);

  expect(outcomes).toMatchObject([{ outcome: "rejected", reason: "void" }]);
  expect(await listConflicts(organizer)).toEqual([]);
});

test("every scan is kept, rejected ones too", async () => {
  const { organizer, event, ticket } = await setUpDoor(server);
  for (const code of [ticket.code, ticket.code, UNKNOWN_TICKET_CODE]) {
    await uploadScans(organizer, event.id, [{ code }]);
  }

  const rows = await findRowsContaining(server, event.id);

  const outcomes = rows.flatMap((row) => (row.table === "public.ticket_scans" ? row.outcome : []));
  expect(outcomes.sort()).toEqual(["already_checked_in", "checked_in", "rejected"]);
});

test("a replayed upload is not a double entry", async () => {
  const { organizer, event, ticket } = await setUpDoor(server);
  const scan = { id: createId(), code: ticket.code, at: EARLIER, isAdmitted: true };
  const firstOutcomes = await uploadScans(organizer, event.id, [scan, scan]);

  const replayOutcomes = await uploadScans(organizer, event.id, [scan, scan]);

  expect(replayOutcomes).toEqual(firstOutcomes);
  expect(replayOutcomes[0].outcome).toBe("checked_in");
  expect(await listConflicts(organizer)).toEqual([]);
});

test("simultaneous scans of one ticket admit it once", async () => {
  const { organizer, event, ticket } = await setUpDoor(server);
  const uploadScan = () => uploadScans(organizer, event.id, [{ code: ticket.code, at: LATER }]);

  const outcomes = (await Promise.all(Array.from({ length: 10 }, uploadScan))).flat();

  expect(outcomes.filter(({ outcome }) => outcome === "checked_in")).toHaveLength(1);
});

test("a scan time in the future is clamped", async () => {
  const { organizer, event, ticket } = await setUpDoor(server);

  const [{ checkedInAt }] = await uploadScans(organizer, event.id, [
    { code: ticket.code, at: getInstantMinutesAgo(-60) },
  ]);

  expect(Date.parse(checkedInAt)).toBeLessThanOrEqual(Date.now());
});

test.each([
  ["a scan", EARLIER],
  ["a scan whose time was clamped", getInstantMinutesAgo(-60)],
])("the undo of %s survives a replay of that scan", async (_name, at) => {
  const { organizer, event, ticket, fetchTicket } = await setUpDoor(server);
  const scan = { id: createId(), code: ticket.code, at, isAdmitted: true };
  await uploadScans(organizer, event.id, [scan]);
  await organizer.api.call(doorRoutes.undoCheckIn, { id: ticket.id, at });

  await uploadScans(organizer, event.id, [scan]);

  expect(await fetchTicket()).toMatchObject({ status: "issued", checkedInAt: null });
});

test("a new check-in survives a replay of an earlier undo", async () => {
  const { organizer, event, ticket, fetchTicket } = await setUpDoor(server);
  const undoFirstScan = () =>
    organizer.api.call(doorRoutes.undoCheckIn, { id: ticket.id, at: EARLIER });
  await uploadScans(organizer, event.id, [{ code: ticket.code, at: EARLIER }]);
  await undoFirstScan();
  await uploadScans(organizer, event.id, [{ code: ticket.code, at: LATER }]);

  await undoFirstScan();

  expect(await fetchTicket()).toMatchObject({ status: "checked_in", checkedInAt: LATER });
  expect(await listConflicts(organizer)).toEqual([]);
});

async function setUpGuest() {
  const door = await setUpDoor(server);
  const guest = await server.createMember();
  await guest.api.call(eventRoutes.joinEvent, { ticketCode: door.ticket.code });
  return { ...door, guest };
}

test("a guest can't check anyone in, not even themselves", async () => {
  const { guest, event, ticket, fetchTicket } = await setUpGuest();

  await expect(uploadScans(guest, event.id, [{ code: ticket.code }])).rejects.toMatchObject({
    status: 404,
  });

  expect((await fetchTicket()).status).toBe("issued");
});

test("a guest can't check a ticket in through an event of their own", async () => {
  const { guest, ticket, fetchTicket } = await setUpGuest();
  const ownEvent = await createRunningEvent(guest);

  const outcomes = await uploadScans(guest, ownEvent.id, [{ code: ticket.code, isAdmitted: true }]);

  expect(outcomes).toMatchObject([{ outcome: "rejected", reason: "other_event" }]);
  expect((await fetchTicket()).status).toBe("issued");
});

test("a guest can't undo their own check-in", async () => {
  const { organizer, guest, event, ticket } = await setUpGuest();
  await uploadScans(organizer, event.id, [{ code: ticket.code, at: EARLIER }]);

  const undoing = guest.api.call(doorRoutes.undoCheckIn, { id: ticket.id, at: EARLIER });

  await expect(undoing).rejects.toMatchObject({ status: 404 });
});
