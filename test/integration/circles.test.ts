import { accountRoutes } from "@kithline/domain/accounts/routes";
import { circleCollection, isContactInCircle } from "@kithline/domain/circles/circle";
import { createCircle, fileContacts, updateCircle } from "@kithline/domain/circles/commands";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { buildWebLink } from "@kithline/domain/codes/codes";
import { goalRoutes } from "@kithline/domain/goals/routes";
import { createId } from "@kithline/domain/ids";
import { beforeEach, expect, test } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { putCircle } from "../../dev/circle-actions";
import { fetchCircle, fileNewContact, inviteMember, removeMember } from "../support/circle-state";
import { fetchContacts, putContact } from "../support/contact-records";
import { startScopedDevice } from "../support/scoped-device";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();
let owner: ApiMember;
let member: ApiMember;

beforeEach(async () => {
  [owner, member] = await Promise.all([server.createMember(), server.createMember()]);
});

function putCircleGoal({ api }: ApiMember, targetId: string) {
  return api.call(goalRoutes.createGoal, {
    id: createId(),
    targetType: "circle",
    targetId,
    everyDays: 30,
  });
}

async function searchCircleNames(q: string) {
  return (await member.api.call(circleRoutes.searchCircles, { q })).items.map(({ name }) => name);
}

test.each(["", "x".repeat(61)])("the name %j is refused", async (name) => {
  await expect(putCircle(owner, [], { name })).rejects.toMatchObject({ status: 400 });
});

test("my circles are listed in pages", async () => {
  const ids = [(await putCircle(owner)).id, (await putCircle(member, [owner])).id].toSorted();
  const first = await owner.api.call(circleRoutes.listCircles, { limit: 1 });
  const second = await owner.api.call(circleRoutes.listCircles, { limit: 1, cursor: first.next! });
  expect([first, second]).toMatchObject([
    { items: [{ id: ids[0] }] },
    { items: [{ id: ids[1] }], next: null },
  ]);
});

test.each(["updateCircle", "deleteCircle", "resetInviteCode", "removeMember", "admitMember"])(
  "%s is for the owner only",
  async (routeName) => {
    const { id } = await putCircle(owner, [member]);
    const call = member.api.call(circleRoutes[routeName], { id, memberId: owner.id });
    await expect(call).rejects.toMatchObject({ status: 403 });
  },
);

test("a circle that is created, renamed and filed into offline survives a restart", async () => {
  const contact = await putContact(owner);
  const device = await startScopedDevice(server, owner);
  const id = createId();
  device.setNetworkMode("offline");
  await device.submit(createCircle, { id, name: "Draft" });
  await device.submit(updateCircle, { id, name: "Investors" });
  await device.submit(fileContacts, { id, contactIds: [contact.id] });

  await device.restart();
  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(await fetchCircle(owner, { id })).toMatchObject({ name: "Investors", ownerId: owner.id });
  expect(await fetchContacts(owner)).toMatchObject([{ circleIds: [id] }]);
});

test("two devices that file one contact into different circles both win", async () => {
  const contactIds = [(await putContact(owner)).id];
  const circleIds = [(await putCircle(owner)).id, (await putCircle(owner)).id];
  const device = await startScopedDevice(server, owner);
  device.setNetworkMode("offline");
  await device.submit(fileContacts, { id: circleIds[1], contactIds });
  await owner.api.call(circleRoutes.fileContacts, { id: circleIds[0], contactIds });

  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(await fetchContacts(owner)).toMatchObject([{ circleIds }]);
});

test("a member whom I add as a contact later counts as in the circle on my device", async () => {
  await putCircle(owner, [member]);
  const device = await startScopedDevice(server, owner);
  const contact = await putContact(owner, { linkedUserId: member.id });
  await device.waitUntilSynced();
  expect(isContactInCircle(contact, device.listRecords(circleCollection)[0])).toBe(true);
});

test.each([
  ["I am removed", (circle) => removeMember(owner, circle, member)],
  ["I leave", ({ id }) => member.api.call(circleRoutes.leaveCircle, { id })],
  ["it is deleted", ({ id }) => owner.api.call(circleRoutes.deleteCircle, { id })],
  ["its owner's account is deleted", () => owner.api.call(accountRoutes.deleteAccount, {})],
])("a circle with my filed contacts stays as my private circle when %s", async (_name, lose) => {
  const circle = await putCircle(owner, [member], { visibility: "public" });
  await fileNewContact(member, circle);
  const device = await startScopedDevice(server, member);

  await lose(circle);
  await device.waitUntilSynced();

  expect(device.listRecords(circleCollection)).toMatchObject([
    {
      id: circle.id,
      ownerId: member.id,
      visibility: "private",
      inviteCode: null,
      isDetached: true,
    },
  ]);
  expect(await fetchContacts(member)).toMatchObject([{ circleIds: [circle.id] }]);
});

test("contacts that I file offline after losing the circle stay in my private circle", async () => {
  const circle = await putCircle(owner, [member]);
  const contactIds = [(await putContact(member)).id];
  const device = await startScopedDevice(server, member);
  device.setNetworkMode("offline");
  await owner.api.call(circleRoutes.deleteCircle, { id: circle.id });
  await device.submit(fileContacts, { id: circle.id, circleName: circle.name, contactIds });

  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(device.listRecords(circleCollection)).toMatchObject([
    { name: "Founders", isDetached: true },
  ]);
  expect(await fetchContacts(member)).toMatchObject([{ circleIds: [circle.id] }]);
});

test("a circle with my goal stays as my private circle", async () => {
  const circle = await putCircle(owner, [member]);
  await putCircleGoal(member, circle.id);
  await removeMember(owner, circle, member);
  expect(await fetchCircle(member, circle)).toMatchObject({ name: "Founders", isDetached: true });
});

test("renaming and deleting my private copy leaves the original alone", async () => {
  const circle = await putCircle(owner, [member]);
  await fileNewContact(member, circle);
  await removeMember(owner, circle, member);

  const copy = await member.api.call(circleRoutes.updateCircle, { id: circle.id, name: "Mine" });
  await member.api.call(circleRoutes.deleteCircle, { id: circle.id });

  expect([copy.name, (await fetchCircle(owner, circle)).name]).toEqual(["Mine", "Founders"]);
  await expect(fetchCircle(member, circle)).rejects.toMatchObject({ status: 404 });
});

test("joining again replaces my private copy", async () => {
  const circle = await putCircle(owner, [member]);
  await fileNewContact(member, circle);
  await removeMember(owner, circle, member);
  await inviteMember(owner, circle, member);
  await member.api.call(circleRoutes.joinCircle, { id: circle.id });

  const { items } = await member.api.call(circleRoutes.listCircles, {});
  expect(items).toMatchObject([{ ownerId: owner.id, isDetached: false }]);
});

test("deleting my own circle removes my filing and my goal", async () => {
  const circle = await putCircle(owner);
  await fileNewContact(owner, circle);
  await putCircleGoal(owner, circle.id);

  await owner.api.call(circleRoutes.deleteCircle, { id: circle.id });

  expect((await owner.api.call(circleRoutes.listCircles, {})).items).toEqual([]);
  expect((await owner.api.call(goalRoutes.listGoals, {})).items).toEqual([]);
  expect(await fetchContacts(owner)).toMatchObject([{ circleIds: [] }]);
});

test("Discover finds a circle only while it is public, ignoring case and accents", async () => {
  const { id } = await putCircle(owner, [], { name: "Café Owners", visibility: "public" });
  expect(await searchCircleNames("owners CAFE")).toEqual(["Café Owners"]);

  await owner.api.call(circleRoutes.updateCircle, { id, visibility: "private" });
  expect(await searchCircleNames("cafe")).toEqual([]);
});

test("the invite page shows the name as text", async () => {
  const { inviteCode } = await putCircle(owner, [], { name: "<b>R&D</b>" });
  const html = await (await fetch(buildWebLink(server.url, inviteCode!))).text();
  expect(html).toContain("&lt;b&gt;R&amp;D&lt;/b&gt;");
  expect(html).not.toContain("<b>");
});
