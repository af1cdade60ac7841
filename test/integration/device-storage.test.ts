import { accountRoutes } from "@kithline/domain/accounts/routes";
import { createContact, updateContact } from "@kithline/domain/contacts/commands";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { signInWithVerifiedEmail } from "@kithline/server/features/accounts/sign-in";
import { afterAll, expect, test, vi } from "vitest";
import { getDraftPreference } from "store/chat/drafts";
import { preferenceChanged, selectPreference } from "store/preferences/slice";
import { signOut, startSession } from "store/session/thunks";
import { startScopedDevice } from "../support/scoped-device";
import { createUniqueEmail, startTestServer } from "../support/test-server";

const server = await startTestServer();
afterAll(() => server.close());

/** Returns an offline device with the contact "Synced" on the server and "Unsent" in its outbox. */
async function startDeviceWithUnsentWrite() {
  const member = await server.createMember();
  const device = await startScopedDevice(server, member);
  const syncedId = await device.submit(createContact, { id: createId(), name: "Synced" });
  await device.waitUntilSynced();
  device.setNetworkMode("offline");
  await device.submit(createContact, { id: createId(), name: "Unsent" });
  return { member, device, syncedId };
}

async function expireSession(member, device) {
  await member.api.call(accountRoutes.signOut, {});
  device.setNetworkMode("online");
  await expect.poll(() => device.store.getState().session.user).toBeNull();
}

function listContactNames(device) {
  return device
    .listRecords(contactCollection)
    .map((contact) => contact.name)
    .sort();
}

test("a 401 keeps unsent writes for the same account's next sign-in", async () => {
  const { member, device } = await startDeviceWithUnsentWrite();
  await expireSession(member, device);

  await device.store.dispatch(
    startSession(await signInWithVerifiedEmail(server.context, member.email)),
  );
  await device.waitUntilSynced();

  expect(listContactNames(device)).toEqual(["Synced", "Unsent"]);
});

test("another account on the device neither sees nor sends those writes", async () => {
  const { member, device } = await startDeviceWithUnsentWrite();
  await expireSession(member, device);

  await device.store.dispatch(startSession(await server.createMember()));
  await device.waitUntilSynced();

  expect(listContactNames(device)).toEqual([]);
});

test.each([
  ["the same account", (member) => member.email, "Half a thought"],
  ["another account", createUniqueEmail, ""],
])(
  "after a 401, a chat draft is kept only for its author: %s",
  async (_name, getEmail, expectedText) => {
    const { member, device } = await startDeviceWithUnsentWrite();
    const draft = getDraftPreference(createId());
    device.store.dispatch(preferenceChanged({ key: draft.key, value: "Half a thought" }));
    await expireSession(member, device);
    await device.restart();

    await device.store.dispatch(
      startSession(await signInWithVerifiedEmail(server.context, getEmail(member))),
    );

    expect(selectPreference(device.store.getState(), draft)).toBe(expectedText);
  },
);

test("sign-out leaves nothing of the account on the device", async () => {
  const { member, device } = await startDeviceWithUnsentWrite();

  await device.store.dispatch(signOut());
  await device.restart();

  expect(JSON.stringify([...device.storedValues])).not.toContain(member.id);
  expect(await device.services.tokenVault.readToken()).toBeNull();
});

test("a damaged cache is rebuilt from the server without losing the outbox", async () => {
  const { device } = await startDeviceWithUnsentWrite();
  for (const key of device.storedValues.keys()) {
    if (key.includes("/replica/contacts/")) device.storedValues.set(key, '[{"id": "trunc');
  }

  await device.restart();
  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(listContactNames(device)).toEqual(["Synced", "Unsent"]);
});

test("a write that cannot reach the disk is reported and not shown as saved", async () => {
  const { device } = await startDeviceWithUnsentWrite();
  const { setMany } = device.services.storage;
  device.services.storage.setMany = (entries) =>
    entries[0][0].includes("/outbox/")
      ? Promise.reject(new Error("SQLITE_FULL"))
      : setMany(entries);

  const submission = device.submit(createContact, { id: createId(), name: "Lost" });

  await expect(submission).rejects.toThrow("Free up some storage");
  expect(listContactNames(device)).toEqual(["Synced", "Unsent"]);
});

test("syncing one edit rewrites one bucket", async () => {
  const { device, syncedId } = await startDeviceWithUnsentWrite();
  device.setNetworkMode("online");
  await device.waitUntilSynced();
  const setMany = vi.spyOn(device.services.storage, "setMany");

  await device.submit(updateContact, { id: syncedId, notes: "Edited" });
  await device.waitUntilSynced();

  const writtenKeys = setMany.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys.filter((key) => /\/replica\/\w+\//.test(key))).toHaveLength(1);
});

test("an offline sign-out revokes the session when the connection returns", async () => {
  const { member, device } = await startDeviceWithUnsentWrite();
  await device.store.dispatch(signOut());
  await member.api.call(profileRoutes.getProfile, {});

  device.setNetworkMode("online");

  await expect
    .poll(() => member.api.call(profileRoutes.getProfile, {}).catch((error) => error.status))
    .toBe(401);
});

test("sign-out clears the cached pictures and exports", async () => {
  const { device } = await startDeviceWithUnsentWrite();
  const clearFileCaches = vi.spyOn(device.services, "clearFileCaches");

  await device.store.dispatch(signOut());

  expect(clearFileCaches).toHaveBeenCalledOnce();
});
