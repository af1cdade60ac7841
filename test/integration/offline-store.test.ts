import { createContact, updateContact } from "@kithline/domain/contacts/commands";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { saveScan } from "@kithline/domain/exchange/commands";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { startTestDevice } from "../support/test-device";
import { startTestServer } from "../support/test-server";

const server = await startTestServer();
afterAll(() => server.close());

async function startDevice(member) {
  const device = await startTestDevice(server.url, member);
  onTestFinished(() => device.close());
  return device;
}

function buildScan(member, fields = {}) {
  return {
    id: createId(),
    shareToken: member.user.shareToken,
    at: new Date().toISOString(),
    ...fields,
  };
}

test("an offline write survives a restart and reaches the server on reconnect", async () => {
  const member = await server.createMember();
  const device = await startDevice(member);
  device.setNetworkMode("offline");
  const id = await device.submit(createContact, { id: createId(), name: "Ivy Chen" });

  await device.restart();
  expect(device.listRecords(contactCollection)).toMatchObject([{ name: "Ivy Chen" }]);

  device.setNetworkMode("online");
  await device.waitUntilSynced();
  expect(await member.api.call(contactRoutes.getContact, { id })).toMatchObject({
    name: "Ivy Chen",
  });
});

test("the socket nudge makes a device pull another device's write", async () => {
  const member = await server.createMember();
  const device = await startDevice(member);

  await member.api.call(contactRoutes.createContact, { id: createId(), name: "Ivy Chen" });

  await expect
    .poll(() => device.listRecords(contactCollection))
    .toMatchObject([{ name: "Ivy Chen" }]);
});

test("a write queued under a provisional contact id lands on the existing contact", async () => {
  const [member, scanned] = await Promise.all([server.createMember(), server.createMember()]);
  const { contact } = await member.api.call(saveScan.route, buildScan(scanned));
  const device = await startDevice(member);
  device.setNetworkMode("offline");
  const { contactId } = await device.submit(saveScan, buildScan(scanned));
  await device.submit(updateContact, { id: contactId, notes: "Wants a pilot" });

  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(device.listRecords(contactCollection)).toMatchObject([
    { id: contact.id, notes: "Wants a pilot" },
  ]);
});

test("a refused write holds back only the writes that depend on it", async () => {
  const [member, scanned] = await Promise.all([server.createMember(), server.createMember()]);
  const device = await startDevice(member);
  device.setNetworkMode("offline");
  const { contactId } = await device.submit(saveScan, buildScan(scanned, { note: "Stand 14" }));
  await device.submit(updateContact, { id: contactId, notes: "Wants a pilot" });
  await device.submit(createContact, { id: createId(), name: "Unrelated" });
  await scanned.api.call(profileRoutes.refreshShareToken, {});

  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(device.listRecords(contactCollection)).toMatchObject([{ name: "Unrelated" }]);
  expect(device.listOutboxEntries().map((entry) => entry.refusal?.message)).toEqual([
    "Code expired",
    undefined,
  ]);
});
