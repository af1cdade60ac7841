import { contactRoutes } from "@kithline/domain/contacts/routes";
import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { createEntry, deleteEntry } from "@kithline/domain/timeline/commands";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startScopedDevice } from "../support/scoped-device";
import { startTestServer, type TestServer } from "../support/test-server";
import { listInteractions, saveContact, saveEntry } from "../support/timeline-records";

const [JANUARY, MARCH, MAY] = ["01", "03", "05"].map((month) => `2024-${month}-10T10:00:00.000Z`);

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function createContactWithCall() {
  const member = await server.createMember();
  const contact = await saveContact(member);
  const call = await saveEntry(member, contact, { at: MARCH, summary: "Pilot", place: "Pier 9" });
  const getContact = () => member.api.call(contactRoutes.getContact, { id: contact.id });
  return { member, contact, call, getContact };
}

test("a backdated entry does not move last spoke back", async () => {
  const { member, contact, getContact } = await createContactWithCall();
  await saveEntry(member, contact, { at: JANUARY });
  expect(await getContact()).toMatchObject({ lastSpokeAt: MARCH, lastInteractionAt: MARCH });
});

test("a note is an interaction but not a conversation", async () => {
  const { member, contact, getContact } = await createContactWithCall();
  await saveEntry(member, contact, { kind: "note", at: MAY });
  expect(await getContact()).toMatchObject({ lastSpokeAt: MARCH, lastInteractionAt: MAY });
});

test("re-dating the newest entry recomputes last spoke", async () => {
  const { member, contact, getContact } = await createContactWithCall();
  const { id } = await saveEntry(member, contact, { at: MAY });
  await member.api.call(timelineRoutes.updateEntry, { id, at: JANUARY });
  expect(await getContact()).toMatchObject({ lastSpokeAt: MARCH });
});

test("a deletion undone offline leaves the entry intact on the server", async () => {
  const { member, call } = await createContactWithCall();
  const device = await startScopedDevice(server, member);

  device.setNetworkMode("offline");
  await device.submit(deleteEntry, { id: call.id });
  await device.submit(createEntry, call);
  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(await listInteractions(member)).toEqual([call]);
});

test("a member's new title reaches the timeline of someone who scanned them", async () => {
  const ana = await server.createMember();
  const tomas = await server.createMember({ title: "Product Lead" });
  await ana.api.call(exchangeRoutes.saveScan, {
    id: createId(),
    shareToken: tomas.user.shareToken,
    at: MARCH,
  });
  const device = await startScopedDevice(server, ana);

  await tomas.api.call(profileRoutes.updateProfile, { title: "VP Product" });

  await expect
    .poll(() => device.listRecords(timelineCollection).filter(({ kind }) => kind === "role_change"))
    .toMatchObject([{ summary: "Product Lead → VP Product" }]);
});
