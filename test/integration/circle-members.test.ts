import { circleRoutes } from "@kithline/domain/circles/routes";
import { createId } from "@kithline/domain/ids";
import { LIMITS } from "@kithline/domain/limits";
import { safetyRoutes } from "@kithline/domain/safety/routes";
import { syncRoutes } from "@kithline/domain/sync/routes";
import {
  addEventCircleMember,
  createEventCircle,
  removeEventCircleMember,
} from "@kithline/server/features/circles/event-circles";
import { runWrite } from "@kithline/server/sync/write";
import { beforeEach, expect, test } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { askToJoin, putCircle } from "../../dev/circle-actions";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import {
  fetchCircle,
  fetchInvitations,
  fetchMembers,
  inviteMember,
  removeMember,
  setMemberCount,
} from "../support/circle-state";
import { putContact } from "../support/contact-records";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();
let owner: ApiMember;
let member: ApiMember;
let guest: ApiMember;

beforeEach(async () => {
  const { tomas, ivy, ana } = TEST_ACCOUNTS;
  [owner, member, guest] = await Promise.all([tomas, ivy, ana].map(server.createMember));
});

function joinCircle({ api }: ApiMember, { id }: { id: string }) {
  return api.call(circleRoutes.joinCircle, { id });
}

function blockMember({ api }: ApiMember, blocked: ApiMember) {
  return api.call(safetyRoutes.blockMember, { memberId: blocked.id, name: blocked.user.name });
}

async function putEventCircle(eventGuest: ApiMember) {
  const event = { id: createId(), circleId: createId(), organizerId: owner.id, title: "Dinner" };
  await runWrite(server.context, [], async (write) => {
    await createEventCircle(write, event);
    await addEventCircleMember(write, event.circleId, eventGuest.id);
  });
  return { id: event.circleId };
}

test("someone who comes to a private circle by link waits for the owner", async () => {
  const circle = await putCircle(owner);
  await askToJoin(guest, circle);
  await expect(fetchMembers(guest, circle)).rejects.toMatchObject({ status: 404 });
  expect(await fetchCircle(owner, circle)).toMatchObject({ requestCount: 1, memberCount: 1 });

  await owner.api.call(circleRoutes.admitMember, { id: circle.id, memberId: guest.id });
  expect(await fetchCircle(guest, circle)).toMatchObject({ memberCount: 2 });
});

test("the owner cannot admit someone who did not ask", async () => {
  const circle = await putCircle(owner);
  await inviteMember(owner, circle, guest);
  const admission = owner.api.call(circleRoutes.admitMember, { id: circle.id, memberId: guest.id });
  await expect(admission).rejects.toMatchObject({ status: 404 });
});

test("the owner's invitation admits at once", async () => {
  const circle = await putCircle(owner);
  await inviteMember(owner, circle, guest);
  expect(await fetchInvitations(guest)).toMatchObject([{ inviterName: "Tomas Lindqvist" }]);

  expect(await joinCircle(guest, circle)).toMatchObject({ status: "active" });
  expect(await fetchInvitations(guest)).toEqual([]);
});

test("another member's invitation to a private circle still needs the owner", async () => {
  const circle = await putCircle(owner, [member]);
  await inviteMember(member, circle, guest);
  expect(await joinCircle(guest, circle)).toMatchObject({ status: "requested" });
});

test("a removed member cannot return by Join, link or another member's invitation", async () => {
  const circle = await putCircle(owner, [member, guest], { visibility: "public" });
  await removeMember(owner, circle, guest);
  await inviteMember(member, circle, guest);

  await expect(joinCircle(guest, circle)).rejects.toMatchObject({ status: 403 });
  await expect(askToJoin(guest, circle)).rejects.toMatchObject({ status: 403 });
});

test("declining the owner's new invitation does not lift a removal", async () => {
  const circle = await putCircle(owner, [guest], { visibility: "public" });
  await removeMember(owner, circle, guest);
  await inviteMember(owner, circle, guest);
  await guest.api.call(circleRoutes.declineInvitation, { id: circle.id });
  await expect(joinCircle(guest, circle)).rejects.toMatchObject({ status: 403 });
});

test("an owner leaves only by naming a member as the next owner", async () => {
  const { id } = await putCircle(owner, [member]);
  for (const nextOwnerId of [undefined, owner.id, guest.id]) {
    const departure = owner.api.call(circleRoutes.leaveCircle, { id, nextOwnerId });
    await expect(departure).rejects.toMatchObject({ status: 400 });
  }
  await owner.api.call(circleRoutes.leaveCircle, { id, nextOwnerId: member.id });
  expect(await fetchMembers(member, { id })).toMatchObject([{ userId: member.id, role: "owner" }]);
});

test("members are paged by name after the owner", async () => {
  const { id } = await putCircle(owner, [member, guest]);
  const first = await guest.api.call(circleRoutes.listMembers, { id, limit: 1 });
  const rest = await guest.api.call(circleRoutes.listMembers, { id, cursor: first.next! });
  const names = [...first.items, ...rest.items].map(({ card }) => card.name);
  expect(names).toEqual(["Tomas Lindqvist", "Ana Reyes", "Ivy Chen"]);
});

test("members are searched by name", async () => {
  const { id } = await putCircle(owner, [member, guest]);
  const { items } = await guest.api.call(circleRoutes.listMembers, { id, q: "CHE" });
  expect(items).toMatchObject([{ userId: member.id }]);
});

test("an ordinary circle shows no phone or email", async () => {
  const [{ card }] = await fetchMembers(member, await putCircle(owner, [member]));
  expect(Object.keys(card).toSorted()).toEqual(["company", "id", "name", "photoUrl", "title"]);
});

test("a block stops an invitation", async () => {
  const { id } = await putCircle(owner);
  const contact = await putContact(owner, { linkedUserId: guest.id });
  await blockMember(guest, owner);
  await owner.api.call(circleRoutes.inviteContacts, { id, contactIds: [contact.id] });
  const { items } = await owner.api.call(circleRoutes.listMembers, { id, status: "invited" });
  expect(items).toEqual([]);
});

test("a member who blocks the owner stays listed for the owner, without a card", async () => {
  const circle = await putCircle(owner, [member]);
  await blockMember(member, owner);
  const [, { card }] = await fetchMembers(owner, circle);
  expect(card).toEqual({ id: member.id, name: "Hidden member" });
});

test("a full circle refuses another member and names the limit", async () => {
  const circle = await putCircle(owner, [], { visibility: "public" });
  await setMemberCount(server, circle, LIMITS.membersPerCircle);
  await expect(joinCircle(guest, circle)).rejects.toThrow("at most 10,000 members");
});

test("in a large circle, a join reaches the newcomer's contacts at once", async () => {
  const circle = await putCircle(owner, [member], { visibility: "public" });
  await putContact(member, { linkedUserId: guest.id });
  await setMemberCount(server, circle, 5_000);
  const { cursor } = await member.api.call(syncRoutes.pullChanges, {});

  await joinCircle(guest, circle);

  const { changes } = await member.api.call(syncRoutes.pullChanges, { cursor });
  expect(changes).toMatchObject([{ records: [{ contactUserIds: [guest.id] }] }]);
});

test("an organizer shares their whole card only after joining the event circle", async () => {
  const circle = await putEventCircle(guest);
  const listEmails = async () => (await fetchMembers(guest, circle)).map(({ card }) => card.email);
  expect(await listEmails()).toEqual([undefined, TEST_ACCOUNTS.ana.email]);

  await runWrite(server.context, [], (write) => addEventCircleMember(write, circle.id, owner.id));
  expect(await listEmails()).toEqual([TEST_ACCOUNTS.tomas.email, TEST_ACCOUNTS.ana.email]);
});

test.each([
  "updateCircle",
  "deleteCircle",
  "resetInviteCode",
  "inviteContacts",
  "joinCircle",
  "leaveCircle",
])("%s refuses the organizer of an event circle", async (routeName) => {
  const { id } = await putEventCircle(guest);
  const input = { id, visibility: "public", contactIds: [], nextOwnerId: guest.id };
  const call = owner.api.call(circleRoutes[routeName], input);
  await expect(call).rejects.toMatchObject({ code: "event_circle" });
});

test("leaving the event does not lift a removal from its circle", async () => {
  const { id } = await putEventCircle(guest);
  await removeMember(owner, { id }, guest);
  const rejoining = runWrite(server.context, [], async (write) => {
    await removeEventCircleMember(write, id, guest.id);
    await addEventCircleMember(write, id, guest.id);
  });
  await expect(rejoining).rejects.toMatchObject({ code: "removed_from_circle" });
});
