import { createContact, mergeContacts, updateContact } from "@kithline/domain/contacts/commands";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { buildContactDraft } from "@kithline/domain/formats/contact-draft";
import { createId } from "@kithline/domain/ids";
import { allCollections } from "@kithline/domain/registry";
import { transferRoutes } from "@kithline/domain/transfer/routes";
import { exportAccountData } from "@kithline/server/features/transfer/account-data";
import { afterAll, beforeAll, expect, test } from "vitest";
import { saveImport, undoImport } from "features/transfer/import-thunks";
import { startScopedDevice } from "../support/scoped-device";
import { startTestServer, type TestServer } from "../support/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function startMemberDevice() {
  const member = await server.createMember();
  const device = await startScopedDevice(server, member);
  const listServerContacts = async () =>
    (await member.api.call(transferRoutes.exportAccountData, {})).data.contacts;
  return { device, listServerContacts };
}

function buildDrafts(count: number) {
  return Array.from({ length: count }, (_unused, index) =>
    buildContactDraft([{ field: "name", text: `Person ${index}` }]),
  );
}

test("an offline import survives a restart and reaches the server in bulk", async () => {
  const { device, listServerContacts } = await startMemberDevice();
  device.setNetworkMode("offline");
  await device.store.dispatch(saveImport(buildDrafts(1_200), "people.csv"));
  await device.restart();
  expect(device.listOutboxEntries()).toHaveLength(3);

  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(await listServerContacts()).toHaveLength(1_200);
});

test("Undo before the import is sent removes that import and nothing else", async () => {
  const { device, listServerContacts } = await startMemberDevice();
  await device.submit(createContact, { id: createId(), name: "Typed" });
  await device.store.dispatch(saveImport(buildDrafts(1), "earlier.csv"));
  device.setNetworkMode("offline");
  const { id } = await device.store.dispatch(saveImport(buildDrafts(600), "people.csv"));

  await device.store.dispatch(undoImport(id, { isPermanent: true }));
  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(await listServerContacts()).toHaveLength(2);
});

test("a later Undo keeps what was added since in Recently deleted", async () => {
  const { device, listServerContacts } = await startMemberDevice();
  const { id } = await device.store.dispatch(saveImport(buildDrafts(1), "people.csv"));
  await device.submit(updateContact, {
    id: device.listRecords(contactCollection)[0]!.id,
    notes: "Added later",
  });

  await device.store.dispatch(undoImport(id, { isPermanent: false }));
  await device.waitUntilSynced();

  expect(await listServerContacts()).toMatchObject([
    { notes: "Added later", deletedAt: expect.any(String) },
  ]);
});

test("Undo keeps an imported contact that an earlier one was merged into", async () => {
  const { device, listServerContacts } = await startMemberDevice();
  const duplicateId = await device.submit(createContact, {
    id: createId(),
    name: "Person 0",
    notes: "Typed",
  });
  const { id } = await device.store.dispatch(saveImport(buildDrafts(1), "people.csv"));
  const imported = device.listRecords(contactCollection).find(({ notes }) => notes === "")!;
  await device.submit(mergeContacts, { id: imported.id, duplicateId });

  await device.store.dispatch(undoImport(id, { isPermanent: false }));
  await device.waitUntilSynced();

  expect(await listServerContacts()).toMatchObject([{ notes: "Typed", deletedAt: null }]);
});

test("a replayed chunk does not overwrite a later edit", async () => {
  const { api } = await server.createMember();
  const id = createId();
  await api.call(transferRoutes.importContacts, { contacts: [{ id, name: "Imported" }] });
  await api.call(contactRoutes.updateContact, { id, name: "Edited" });

  await api.call(transferRoutes.importContacts, { contacts: [{ id, name: "Imported" }] });

  expect(await api.call(contactRoutes.getContact, { id })).toMatchObject({ name: "Edited" });
});

test("the account's data has every collection and each feature's unsynced lists", async () => {
  const { id: userId } = await server.createMember();
  const feature = { exportUnsyncedData: async () => ({ examples: [{ text: "Hello" }] }) };
  const features = [...server.context.features, feature];

  const { data } = await exportAccountData({ ...server.context, features, userId });

  const expectedNames = [...allCollections.map((collection) => collection.name), "examples"];
  expect(Object.keys(data)).toEqual(expect.arrayContaining(expectedNames));
});
