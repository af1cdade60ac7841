import { circleRoutes } from "@kithline/domain/circles/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { blockMember } from "@kithline/domain/safety/commands";
import { expect, test } from "vitest";
import { deleteAccount, expireSession, signOut } from "store/session/thunks";
import { putCircle } from "../../../dev/circle-actions";
import { fetchMembers, fileNewContact, removeMember } from "../../../test/support/circle-state";
import { createTestEvent, joinByCode, listTickets } from "../../../test/support/event-actions";
import { startScopedDevice } from "../../../test/support/scoped-device";
import { startSharedServer } from "../../../test/support/shared-server";
import type { TestDevice } from "../../../test/support/test-device";
import { selectSavedList, selectSavedMemberCard } from "./slice";
import { saveList } from "./thunks";

const DAY_MS = 24 * 3_600_000;
const server = await startSharedServer();
const ivy = await server.createMember({ name: "Ivy Chen" });
const omar = await server.createMember({ name: "Omar Haddad" });

async function startAnasDevice() {
  const ana = await server.createMember({ name: "Ana Reyes" });
  const device = await startScopedDevice(server, ana);
  return { ana, device };
}

/** Ana has saved the members of Ivy's circle, which is her device's only mention of Omar. */
async function saveCircleMembers() {
  const { ana, device } = await startAnasDevice();
  const circle = await putCircle(ivy, [ana, omar]);
  await device.waitUntilSynced();
  const source = { kind: "members", id: circle.id } as const;
  const members = await fetchMembers(ana, circle);
  device.store.dispatch(saveList(source, members, false));
  const listNames = () =>
    selectSavedList(device.store.getState(), source)?.items.map(({ card }) => card.name);
  return { ana, device, circle, source, members, listNames };
}

async function saveAttendees({ joinCircle }) {
  const { ana, device } = await startAnasDevice();
  const event = await createTestEvent(ivy);
  await joinByCode(omar, event);
  await joinByCode(ana, event, { joinCircle });
  await device.waitUntilSynced();
  const { items } = await ana.api.call(eventRoutes.listAttendees, { id: event.id });
  device.store.dispatch(saveList({ kind: "attendees", id: event.id }, items, false));
  expect(isOmarOnDisk(device)).toBe(true);
  return { ana, device, event };
}

function isOmarOnDisk({ storedValues }: TestDevice) {
  return [...storedValues.values()].some((value) => value.includes("Omar Haddad"));
}

/** Each member takes a little over 100,000 characters. */
function buildLargeMembers(member, count: number) {
  const largeMember = { ...member, card: { ...member.card, bio: "x".repeat(100_000) } };
  return Array.from({ length: count }, () => largeMember);
}

test("a saved list survives an offline restart", async () => {
  const { device, listNames } = await saveCircleMembers();
  device.setNetworkMode("offline");
  await device.restart();

  await expect.poll(listNames).toEqual(["Ivy Chen", "Ana Reyes", "Omar Haddad"]);
});

test.each([
  ["signing out", signOut],
  ["a 401", expireSession],
  ["deleting the account", deleteAccount],
])("%s deletes saved lists", async (_name, thunk) => {
  const { device } = await saveCircleMembers();
  await device.store.dispatch(thunk());

  expect(device.store.getState().savedLists).toEqual({});
  expect(isOmarOnDisk(device)).toBe(false);
});

test.each([
  ["leaving", (ana, { id }) => ana.api.call(circleRoutes.leaveCircle, { id })],
  ["removal", (ana, circle) => removeMember(ivy, circle, ana)],
  ["deletion", (_ana, { id }) => ivy.api.call(circleRoutes.deleteCircle, { id })],
  [
    "removal that leaves a detached circle",
    (ana, circle) => fileNewContact(ana, circle).then(() => removeMember(ivy, circle, ana)),
  ],
])("%s deletes the circle's saved list", async (_name, endAccess) => {
  const { ana, device, circle, listNames } = await saveCircleMembers();
  await endAccess(ana, circle);
  await device.waitUntilSynced();

  expect(listNames()).toBeUndefined();
  expect(isOmarOnDisk(device)).toBe(false);
});

test("a response that arrives after access ended is not saved", async () => {
  const { ana, device, circle, source, members } = await saveCircleMembers();
  await removeMember(ivy, circle, ana);
  await device.waitUntilSynced();
  device.store.dispatch(saveList(source, members, false));

  expect(isOmarOnDisk(device)).toBe(false);
});

test("an offline block removes that member from saved lists", async () => {
  const { device, listNames } = await saveCircleMembers();
  device.setNetworkMode("offline");
  await device.submit(blockMember, { memberId: omar.id, name: "Omar" });

  expect(listNames()).toEqual(["Ivy Chen", "Ana Reyes"]);
  expect(isOmarOnDisk(device)).toBe(false);
});

test("removal from an event's circle deletes the whole cards of its attendees", async () => {
  const { ana, device, event } = await saveAttendees({ joinCircle: true });
  await removeMember(ivy, { id: event.circleId }, ana);
  await device.waitUntilSynced();

  expect(isOmarOnDisk(device)).toBe(false);
});

test("a voided ticket deletes the saved attendees", async () => {
  const { ana, device, event } = await saveAttendees({ joinCircle: false });
  const [ticket] = await listTickets(ana, event);
  await ivy.api.call(eventRoutes.voidTicket, { id: ticket.id });
  await device.waitUntilSynced();

  expect(isOmarOnDisk(device)).toBe(false);
});

test("a list is deleted after 30 days", async () => {
  const { device } = await saveCircleMembers();
  device.setNetworkMode("offline");
  device.clock.skewMs = 31 * DAY_MS;
  await device.restart();

  await expect.poll(() => isOmarOnDisk(device)).toBe(false);
});

test("a list of over 500,000 characters keeps its first items", async () => {
  const { device, source, members } = await saveCircleMembers();
  device.store.dispatch(saveList(source, buildLargeMembers(members[0], 6), false));

  const { items, hasMore } = selectSavedList(device.store.getState(), source);
  expect({ itemCount: items.length, hasMore }).toEqual({ itemCount: 4, hasMore: true });
});

test("past 2,000,000 characters the oldest lists are deleted", async () => {
  const { ana, device, members } = await saveCircleMembers();
  const circles = await Promise.all(Array.from({ length: 5 }, () => putCircle(ana, [])));
  await device.waitUntilSynced();
  for (const { id } of circles) {
    device.clock.skewMs += 1_000;
    device.store.dispatch(
      saveList({ kind: "members", id }, buildLargeMembers(members[0], 4), false),
    );
  }

  const storedKeys = [...device.storedValues.keys()].filter((key) => key.includes("/savedLists/"));
  expect(storedKeys.map((key) => key.split("/").at(-1))).toEqual(
    circles.slice(1).map(({ id }) => id),
  );
});

test("a chat gets only the public fields of a saved card", async () => {
  const { device, source, members } = await saveCircleMembers();
  const member = members.find(({ userId }) => userId === omar.id);
  const card = { ...member.card, title: "Chair", phone: "555 0100" };
  device.store.dispatch(saveList(source, [{ ...member, card }], false));
  expect(selectSavedMemberCard(device.store.getState(), omar.id)).toEqual({
    id: omar.id,
    name: "Omar Haddad",
    title: "Chair",
    company: null,
    photoUrl: null,
  });
});

test("a chat finds a saved attendee", async () => {
  const { device } = await saveAttendees({ joinCircle: true });
  expect(selectSavedMemberCard(device.store.getState(), omar.id)?.name).toBe("Omar Haddad");
});
