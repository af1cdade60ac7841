import { contactAliasCollection } from "@kithline/domain/contacts/aliases";
import { createContact, mergeContacts, updateContact } from "@kithline/domain/contacts/commands";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { deleteContact, restoreContacts } from "@kithline/domain/contacts/deletion-commands";
import { saveScan } from "@kithline/domain/exchange/commands";
import { createId } from "@kithline/domain/ids";
import { createEntry, deleteEntry } from "@kithline/domain/timeline/commands";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import * as fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { selectContact } from "store/records/selectors";
import { syncNow } from "store/sync/thunks";
import { startTestDevice, type TestDevice } from "../support/test-device";
import { startTestServer } from "../support/test-server";

const server = await startTestServer();
afterAll(() => server.close());
const scannedMembers = await Promise.all([server.createMember(), server.createMember()]);

// Each device edits a field of its own, so its last value must survive whatever the other does.
const FIELDS_BY_DEVICE = ["title", "company"];

/** What the screens have reported as saved. */
function createModel() {
  return {
    manualContactIds: [],
    scannedContactIds: [],
    scannedMemberIds: new Set(),
    mergedIds: new Set(),
    fieldValues: new Map(),
    entryIds: new Set(),
  };
}

function pickContactId({ device, choice }, contactIds) {
  const knownIds = contactIds.filter((id) => selectContact(device.store.getState(), id));
  return knownIds[choice % knownIds.length];
}

const operations = {
  async addContact({ device, model }) {
    const name = `Contact ${model.manualContactIds.length}`;
    model.manualContactIds.push(await device.submit(createContact, { id: createId(), name }));
  },
  async editContact(step) {
    const id = pickContactId(step, step.model.manualContactIds);
    if (!id) return;
    const patch = { [FIELDS_BY_DEVICE[step.deviceIndex]]: createId() };
    await step.device.submit(updateContact, { id, ...patch });
    step.model.fieldValues.set(id, { ...step.model.fieldValues.get(id), ...patch });
  },
  async toggleDeletion(step) {
    const id = pickContactId(step, step.model.manualContactIds);
    if (!id) return;
    if (selectContact(step.device.store.getState(), id).deletedAt)
      await step.device.submit(restoreContacts, { ids: [id] });
    else await step.device.submit(deleteContact, { id });
  },
  async mergeTwoContacts(step) {
    const id = pickContactId(step, step.model.manualContactIds);
    const duplicateId = pickContactId(
      { ...step, choice: step.choice + 1 },
      step.model.manualContactIds,
    );
    if (id === duplicateId) return;
    await step.device.submit(mergeContacts, { id, duplicateId });
    step.model.mergedIds.add(id).add(duplicateId);
  },
  async scanMember({ device, model, choice }) {
    const { user } = scannedMembers[choice % scannedMembers.length];
    const scan = { id: createId(), shareToken: user.shareToken, at: new Date().toISOString() };
    model.scannedContactIds.push((await device.submit(saveScan, scan)).contactId);
    model.scannedMemberIds.add(user.id);
    model.entryIds.add(scan.id);
  },
  async logCall(step) {
    const contactId = pickContactId(step, [
      ...step.model.manualContactIds,
      ...step.model.scannedContactIds,
    ]);
    if (!contactId) return;
    step.model.entryIds.add(
      await step.device.submit(createEntry, { id: createId(), contactId, kind: "call" }),
    );
  },
  async removeEntry({ device, model, choice }) {
    const knownIds = new Set(device.listRecords(timelineCollection).map((entry) => entry.id));
    const candidateIds = [...model.entryIds].filter((id) => knownIds.has(id));
    const id = candidateIds[choice % candidateIds.length];
    if (!id) return;
    await device.submit(deleteEntry, { id });
    model.entryIds.delete(id);
  },
  goOffline: ({ device }) => device.setNetworkMode("offline"),
  goOnline: ({ device }) => device.setNetworkMode("online"),
  dropResponses: ({ device }) => device.setNetworkMode("dropping-responses"),
  resendAndPull: ({ device }) => device.store.dispatch(syncNow()),
  restartApp: ({ device }) => device.restart(),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(
    ...Object.keys(operations),
    "addContact",
    "editContact",
    "resendAndPull",
  ),
  deviceIndex: fc.nat(1),
  choice: fc.nat(50),
});

function readRecords(device: TestDevice) {
  return [contactCollection, contactAliasCollection, timelineCollection].map((collection) =>
    device.listRecords(collection).toSorted((first, second) => first.id.localeCompare(second.id)),
  );
}

function expectNothingLostOrDoubled(device: TestDevice, model) {
  const getContact = (id) => selectContact(device.store.getState(), id);
  const contacts = device.listRecords(contactCollection);
  const savedContactIds = [...model.manualContactIds, ...model.scannedContactIds];

  expect(new Set(contacts)).toEqual(new Set(savedContactIds.map(getContact)));
  expect(contacts.flatMap((contact) => contact.linkedUserId ?? []).sort()).toEqual(
    [...model.scannedMemberIds].sort(),
  );
  expect(
    device
      .listRecords(timelineCollection)
      .map((entry) => entry.id)
      .sort(),
  ).toEqual([...model.entryIds].sort());
  for (const [id, fieldValues] of model.fieldValues) {
    if (!model.mergedIds.has(id)) expect(getContact(id)).toMatchObject(fieldValues);
  }
}

test("two devices converge through random writes, lost replies, replays and restarts", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }),
    async (steps) => {
      const member = await server.createMember();
      const devices = [
        await startTestDevice(server.url, member),
        await startTestDevice(server.url, member),
      ];
      const model = createModel();
      try {
        for (const step of steps)
          await operations[step.operationName]({
            ...step,
            model,
            device: devices[step.deviceIndex],
          });
        for (const device of devices) device.setNetworkMode("online");
        for (const device of [...devices, ...devices]) await device.waitUntilSynced();
        // A new device shows what the server holds.
        devices.push(await startTestDevice(server.url, member));

        for (const device of devices) {
          expect(device.listOutboxEntries()).toEqual([]);
          expect(readRecords(device)).toEqual(readRecords(devices[2]));
        }
        expectNothingLostOrDoubled(devices[2], model);
      } finally {
        await Promise.all(devices.map((device) => device.close()));
      }
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 10, endOnFailure: true });
}, 180_000);
