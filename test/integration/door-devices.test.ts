import { setTimeout as sleep } from "node:timers/promises";
import { accountRoutes } from "@kithline/domain/accounts/routes";
import { conflictCollection } from "@kithline/domain/door/conflict";
import { doorRoutes } from "@kithline/domain/door/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { syncRoutes } from "@kithline/domain/sync/routes";
import { expect, test, vi } from "vitest";
import { scanTicket, selectTicketByCode, undoLatestCheckIn } from "features/door/door-thunks";
import { issueNamedTickets, uploadScans } from "../../dev/door-actions";
import { setUpDoor } from "../support/door-setup";
import { startScopedDevice } from "../support/scoped-device";
import { startSharedServer } from "../support/shared-server";

const HOUR_MS = 3_600_000;
const server = await startSharedServer();

async function startDoor({ organizer, event, ticket }, networkMode = "online", skewMs = 0) {
  const device = await startScopedDevice(server, organizer);
  device.clock.skewMs = skewMs;
  await device.waitUntilSynced();
  device.setNetworkMode(networkMode);
  return Object.assign(device, {
    scanCode: (code = ticket.code) => device.store.dispatch(scanTicket(event.id, code)),
    undoCheckIn: () => device.store.dispatch(undoLatestCheckIn(ticket.id)),
    getTicket: () => selectTicketByCode(device.store.getState(), ticket.code),
    async reconnect() {
      device.setNetworkMode("online");
      await device.waitUntilSynced();
    },
    /** Requests to `route` get no response until they are aborted. */
    stallRoute(route) {
      const { sendRequest } = device.services.transport;
      device.services.transport.sendRequest = (request) =>
        request.route === route
          ? sleep(HOUR_MS, null, { signal: request.signal })
          : sendRequest(request);
    },
  });
}

test.each(["earlier", "later"])(
  "the earlier of two offline scans wins over a clock an hour slow, when the %s uploads first",
  async (firstUpload) => {
    const setup = await setUpDoor(server);
    const doors = [await startDoor(setup, "offline"), await startDoor(setup, "offline", -HOUR_MS)];
    const { checkedInAt } = (await doors[0].scanCode()).verdict;
    // A measured clock offset is short by the response's latency.
    await sleep(1_000);
    const laterVerdict = (await doors[1].scanCode()).verdict;

    for (const door of firstUpload === "earlier" ? doors : doors.toReversed())
      await door.reconnect();

    expect(await setup.fetchTicket()).toMatchObject({ status: "checked_in", checkedInAt });
    for (const door of doors) {
      await door.waitUntilSynced();
      expect(door.getTicket().checkedInAt).toBe(checkedInAt);
      expect(door.listRecords(conflictCollection)).toMatchObject([
        { kind: "repeat_entry", admissionTimes: [checkedInAt, laterVerdict.checkedInAt] },
      ]);
    }
  },
);

test("an offline scan survives a restart and keeps its time", async () => {
  const setup = await setUpDoor(server);
  const door = await startDoor(setup, "offline");
  const { checkedInAt } = (await door.scanCode()).verdict;

  await door.restart();
  const { verdict } = await door.scanCode();
  await door.reconnect();

  expect(verdict).toMatchObject({ outcome: "already_checked_in", checkedInAt });
  expect((await setup.fetchTicket()).checkedInAt).toBe(checkedInAt);
  expect(door.listRecords(conflictCollection)).toEqual([]);
});

test("a scan that is resent after a lost response is not a double entry", async () => {
  const setup = await setUpDoor(server);
  const door = await startDoor(setup, "dropping-responses");
  await door.scanCode();
  await vi.waitUntil(async () => (await setup.fetchTicket()).checkedInAt, 15_000);

  await door.reconnect();

  expect(door.listOutboxEntries()).toEqual([]);
  expect(door.listRecords(conflictCollection)).toEqual([]);
});

test("a clock set back while offline does not admit a ticket again", async () => {
  const door = await startDoor(await setUpDoor(server), "offline");
  await door.scanCode();

  door.clock.skewMs = -HOUR_MS;

  expect((await door.scanCode()).verdict.outcome).toBe("already_checked_in");
});

test("two overlapping scans at one door admit the ticket once", async () => {
  const door = await startDoor(await setUpDoor(server), "offline");

  const results = await Promise.all([door.scanCode(), door.scanCode()]);

  expect(results.map(({ verdict }) => verdict.outcome)).toEqual([
    "checked_in",
    "already_checked_in",
  ]);
});

test("a ticket that an offline door admits after it was voided is a conflict", async () => {
  const setup = await setUpDoor(server);
  const door = await startDoor(setup, "offline");
  await setup.voidTicket();

  await door.scanCode();
  await door.reconnect();

  expect(door.getTicket().status).toBe("void");
  expect(door.listRecords(conflictCollection)).toMatchObject([{ kind: "entry_after_void" }]);
});

test("an offline undo leaves another door's check-in alone", async () => {
  const setup = await setUpDoor(server);
  const door = await startDoor(setup, "offline");
  await door.scanCode();
  const { startAt } = setup.event;
  await uploadScans(setup.organizer, setup.event.id, [{ code: setup.ticket.code, at: startAt }]);

  await door.undoCheckIn();
  expect(door.getTicket().status).toBe("issued");
  await door.reconnect();

  expect(door.getTicket()).toMatchObject({ status: "checked_in", checkedInAt: startAt });
  expect(door.listRecords(conflictCollection)).toEqual([]);
});

test("another door's check-in arrives live", async () => {
  const setup = await setUpDoor(server);
  const [door, otherDoor] = [await startDoor(setup), await startDoor(setup)];

  await otherDoor.scanCode();

  await expect.poll(() => door.getTicket().status, { timeout: 15_000 }).toBe("checked_in");
});

async function startDoorWithUncachedTicket() {
  const setup = await setUpDoor(server);
  const door = await startDoor(setup);
  await door.waitUntilSynced();
  door.stallRoute(syncRoutes.pullChanges);
  const [ticket] = await issueNamedTickets(setup.organizer, setup.event.id, ["Chidi Eze"]);
  return { door, ticket, fetchTicket: () => setup.fetchTicket(ticket.id) };
}

test("a ticket that the cache lacks is asked of the server, and admitted once", async () => {
  const { door, ticket } = await startDoorWithUncachedTicket();

  const results = [await door.scanCode(ticket.code), await door.scanCode(ticket.code)];

  expect(results).toMatchObject([
    { verdict: { outcome: "checked_in" }, ticket: { holderName: "Chidi Eze" } },
    { verdict: { outcome: "already_checked_in" } },
  ]);
});

test("a look-up that times out rejects the guest, and leaves their ticket valid", async () => {
  const { door, ticket, fetchTicket } = await startDoorWithUncachedTicket();
  door.stallRoute(doorRoutes.lookUpTicket);

  const result = await door.scanCode(ticket.code);
  await vi.waitUntil(() => door.listOutboxEntries().length === 0, 15_000);

  expect(result).toMatchObject({ verdict: { reason: "unknown" }, isUnverified: true });
  expect((await fetchTicket()).status).toBe("issued");
});

test("another organizer's ticket is rejected without its holder's name", async () => {
  const door = await startDoor(await setUpDoor(server));
  const { ticket } = await setUpDoor(server);

  const result = await door.scanCode(ticket.code);

  expect(result).toMatchObject({ verdict: { reason: "other_event" }, ticket: undefined });
});

test("a conflict leaves the door when its guest deletes their account", async () => {
  const setup = await setUpDoor(server);
  const guest = await server.createMember();
  await guest.api.call(eventRoutes.joinEvent, { ticketCode: setup.ticket.code });
  const scan = { code: setup.ticket.code, isAdmitted: true };
  await uploadScans(setup.organizer, setup.event.id, [scan, scan]);
  const door = await startDoor(setup);
  expect(door.listRecords(conflictCollection)).toHaveLength(1);

  await guest.api.call(accountRoutes.deleteAccount, {});
  await door.waitUntilSynced();

  expect(door.listRecords(conflictCollection)).toEqual([]);
});
