import { createContact, updateContact } from "@kithline/domain/contacts/commands";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { saveScan } from "@kithline/domain/exchange/commands";
import { createId } from "@kithline/domain/ids";
import { updateProfile } from "@kithline/domain/profile/commands";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { openStore } from "store/open-store";
import { getServerNow } from "store/sync/thunks";
import { startScopedDevice } from "../support/scoped-device";
import { startTestServer } from "../support/test-server";

const server = await startTestServer();
afterAll(() => server.close());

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
  const device = await startScopedDevice(server, member);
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
  const device = await startScopedDevice(server, member);

  await member.api.call(contactRoutes.createContact, { id: createId(), name: "Ivy Chen" });

  await expect
    .poll(() => device.listRecords(contactCollection))
    .toMatchObject([{ name: "Ivy Chen" }]);
});

test("a write queued under a provisional contact id lands on the existing contact", async () => {
  const [member, scanned] = await Promise.all([server.createMember(), server.createMember()]);
  const { contact } = await member.api.call(saveScan.route, buildScan(scanned));
  const device = await startScopedDevice(server, member);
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
  const device = await startScopedDevice(server, member);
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

test.each([429, 500, 503])("a %i is retried, not listed as a refusal", async (status) => {
  const member = await server.createMember();
  const device = await startScopedDevice(server, member);
  const { transport } = device.services;
  const { sendRequest } = transport;
  const sendWrite = vi.fn(sendRequest).mockResolvedValueOnce({ status, data: {} });
  transport.sendRequest = (request) =>
    request.idempotencyKey ? sendWrite(request) : sendRequest(request);

  await device.submit(createContact, { id: createId(), name: "Ivy Chen" });

  await expect.poll(() => device.listOutboxEntries()).toEqual([]);
  expect(sendWrite).toHaveBeenCalledTimes(2);
});

test("a stalled upload does not hold up other writes", async () => {
  const member = await server.createMember();
  const device = await startScopedDevice(server, member);
  device.services.transport.sendUpload = () => new Promise(() => {});
  const media = { uri: "data:image/png;base64,", mediaType: "image" };

  await device.submit(
    updateProfile,
    { photoUrl: media.uri },
    { attachment: { field: "photoUrl", media } },
  );
  await device.submit(createContact, { id: createId(), name: "Ivy Chen" });

  await expect
    .poll(() => device.listOutboxEntries())
    .toMatchObject([{ commandName: "updateProfile" }]);
});

test("the first screen after a restart gets no stale address of an unsent photo", async () => {
  const device = await startScopedDevice(server, await server.createMember());
  device.setNetworkMode("offline");
  const media = { uri: "data:image/png;base64,", mediaType: "image" };
  const options = { attachment: { field: "photoUrl", media } };
  await device.submit(updateProfile, { photoUrl: media.uri }, options);
  await device.close();

  const { store, close } = await openStore(device.services);
  onTestFinished(close);
  expect(store.getState().session.user.photoUrl).toBeNull();
});

test("on the same field, the write that arrives later wins", async () => {
  const member = await server.createMember();
  const { id } = await member.api.call(createContact.route, { id: createId(), name: "Ivy Chen" });
  const device = await startScopedDevice(server, member);
  device.setNetworkMode("offline");
  await device.submit(updateContact, { id, title: "Typed first" });
  await member.api.call(updateContact.route, { id, title: "Typed second" });

  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(await member.api.call(contactRoutes.getContact, { id })).toMatchObject({
    title: "Typed first",
  });
});

test("automatic times are corrected by the device's offset from the server's clock", async () => {
  const device = await startScopedDevice(server, await server.createMember());
  device.clock.skewMs = -3_600_000;
  await device.waitUntilSynced();
  device.setNetworkMode("offline");
  await device.restart();

  const errorMs = Date.parse(device.store.dispatch(getServerNow())) - Date.now();

  expect(Math.abs(errorMs)).toBeLessThan(60_000);
});
