import { createContact, updateContact } from "@kithline/domain/contacts/commands";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { recoveryRoutes } from "@kithline/domain/recovery/routes";
import { syncRoutes } from "@kithline/domain/sync/routes";
import { createEntry, updateEntry } from "@kithline/domain/timeline/commands";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { expect, test, vi } from "vitest";
import { type ApiMember, createApiMember } from "../../dev/api-member";
import { seedOnce } from "../../dev/seed";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { fetchServerRecords, readDeviceRecords } from "../support/replica-records";
import { startScopedDevice } from "../support/scoped-device";
import { waitForJobs } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";
import type { TestDevice } from "../support/test-device";

const OWNED_TABLES = [
  "contacts",
  "contact_aliases",
  "timeline_entries",
  "reminders",
  "goals",
  "record_counts",
];
const RESTORED_TABLES = [
  ...OWNED_TABLES,
  "card_grants",
  "applied_writes",
  "feed_changes",
  "feed_versions",
];

const server = await startSharedServer();
const { pool } = server.context;
await seedOnce(server);
await waitForJobs(server);

/** Copies the tables with SQL, so that the tests need no pg_dump. Returns the restore function. */
async function createBackup() {
  const schema = `"${createId()}"`;
  const runForTables = (buildSql: (table: string) => string) =>
    pool.query(RESTORED_TABLES.map(buildSql).join(";"));
  await pool.query(`CREATE SCHEMA ${schema}`);
  await runForTables((table) => `CREATE TABLE ${schema}.${table} AS TABLE ${table}`);

  return async function restoreBackup(...devices: TestDevice[]) {
    for (const device of devices) await device.waitUntilSynced();
    for (const device of devices) device.setNetworkMode("offline");
    await waitForJobs(server);
    await runForTables(
      (table) => `TRUNCATE ${table}; INSERT INTO ${table} TABLE ${schema}.${table}`,
    );
  };
}

async function reconnectDevice(device: TestDevice) {
  device.setNetworkMode("online");
  await device.waitUntilSynced();
}

function blockPulls(device: TestDevice) {
  const { sendRequest } = device.services.transport;
  return vi
    .spyOn(device.services.transport, "sendRequest")
    .mockImplementation((request) =>
      request.route === syncRoutes.pullChanges
        ? Promise.reject(new Error("Pulls are blocked"))
        : sendRequest(request),
    );
}

async function fetchContacts({ api }: ApiMember) {
  const { items } = await api.call(contactRoutes.listContacts, {});
  return items.toSorted((first, second) => first.name.localeCompare(second.name));
}

async function purgeContact({ api }: ApiMember, id: string) {
  await api.call(contactRoutes.deleteContact, { id });
  await api.call(contactRoutes.purgeContacts, { ids: [id] });
}

function scanCard({ api }: ApiMember, { user }: ApiMember) {
  return api.call(exchangeRoutes.saveScan, {
    id: createId(),
    shareToken: user.shareToken,
    at: new Date().toISOString(),
  });
}

/** The backup holds the contact "Kept". The offline device also holds "Lost". */
async function setUpLostContact() {
  const member = await server.createMember();
  const keptId = createId();
  await member.api.call(contactRoutes.createContact, { id: keptId, name: "Kept" });
  const restoreBackup = await createBackup();
  const device = await startScopedDevice(server, member);
  const lostId = await device.submit(createContact, { id: createId(), name: "Lost" });
  await restoreBackup(device);
  return { member, device, keptId, lostId };
}

test("a device gives back a contact that the backup lacks", async () => {
  const { member, device } = await setUpLostContact();
  await reconnectDevice(device);
  expect(await fetchContacts(member)).toMatchObject([{ name: "Kept" }, { name: "Lost" }]);
});

test("the restore is detected after other writes have moved the counter past the cursor", async () => {
  const { member, device, keptId } = await setUpLostContact();
  for (const title of ["First", "Second", "Third"]) {
    await member.api.call(contactRoutes.updateContact, { id: keptId, title });
  }
  await reconnectDevice(device);
  expect(await fetchContacts(member)).toMatchObject([{ title: "Third" }, { name: "Lost" }]);
  expect(readDeviceRecords(device)).toEqual(await fetchServerRecords(member));
});

test("a cursor from before the backup continues without a reset", async () => {
  const { api } = await server.createMember();
  const { cursor } = await api.call(syncRoutes.pullChanges, {});
  const restoreBackup = await createBackup();
  await restoreBackup();
  await api.call(contactRoutes.createContact, { id: createId(), name: "Ben Adler" });
  expect(await api.call(syncRoutes.pullChanges, { cursor })).toMatchObject({
    isReset: false,
    changes: [{ collection: "contacts" }],
  });
});

test("a queued edit that was refused for want of the lost contact is sent again", async () => {
  const { member, device, lostId } = await setUpLostContact();
  await device.submit(updateContact, { id: lostId, notes: "Typed offline" });
  const pullBlocker = blockPulls(device);
  device.setNetworkMode("online");
  await vi.waitUntil(() => device.listOutboxEntries()[0].refusal, 10_000);

  pullBlocker.mockRestore();
  await device.waitUntilSynced();

  expect(await fetchContacts(member)).toMatchObject([{}, { name: "Lost", notes: "Typed offline" }]);
});

test("a write that was acknowledged but never pulled is sent again", async () => {
  const member = await server.createMember();
  const device = await startScopedDevice(server, member);
  const restoreBackup = await createBackup();
  const pullBlocker = blockPulls(device);
  await device.submit(createContact, { id: createId(), name: "Lost" });
  await restoreBackup(device);

  pullBlocker.mockRestore();
  await reconnectDevice(device);

  expect(await fetchContacts(member)).toMatchObject([{ name: "Lost" }]);
});

test("a contact that was purged after the restore stays deleted", async () => {
  const { member, device, keptId } = await setUpLostContact();
  await purgeContact(member, keptId);
  await reconnectDevice(device);
  expect(device.listRecords(contactCollection)).toMatchObject([{ name: "Lost" }]);
});

test("a second device's copy does not bring back a recovered contact that was then purged", async () => {
  const { member, device, lostId } = await setUpLostContact();
  const contacts = [...device.listRecords(contactCollection)];
  await reconnectDevice(device);
  await purgeContact(member, lostId);
  await member.api.call(recoveryRoutes.recoverRecords, { contacts });
  expect(await fetchContacts(member)).toMatchObject([{ name: "Kept" }]);
});

test("a device gives back text that was added to an older contact and its timeline entry", async () => {
  const member = await server.createMember();
  const device = await startScopedDevice(server, member);
  const contactId = await device.submit(createContact, { id: createId(), name: "Ben Adler" });
  const entryId = await device.submit(createEntry, { id: createId(), contactId, kind: "call" });
  await device.waitUntilSynced();
  const restoreBackup = await createBackup();
  await device.submit(updateContact, { id: contactId, notes: "Likes sailing" });
  await device.submit(updateEntry, { id: entryId, summary: "Agreed on a pilot" });
  await restoreBackup(device);

  await reconnectDevice(device);

  expect(await fetchServerRecords(member)).toMatchObject({
    [`contacts/${contactId}`]: { notes: "Likes sailing" },
    [`timelineEntries/${entryId}`]: { summary: "Agreed on a pilot" },
  });
});

test("notes that two devices give back are added once, after an edit made since the restore", async () => {
  const member = await server.createMember();
  const fields = { id: createId(), name: "Ben Adler", notes: "Typed after the restore" };
  const contact = await member.api.call(contactRoutes.createContact, fields);
  const contacts = [{ ...contact, notes: "Lost note" }];

  await member.api.call(recoveryRoutes.recoverRecords, { contacts });
  await member.api.call(recoveryRoutes.recoverRecords, { contacts });

  expect(await fetchContacts(member)).toMatchObject([
    { notes: "Typed after the restore\nLost note" },
  ]);
});

test("a lost scan merges with a new scan of the same member", async () => {
  const [member, scannedMember] = [await server.createMember(), await server.createMember()];
  const restoreBackup = await createBackup();
  await scanCard(member, scannedMember);
  const device = await startScopedDevice(server, member);
  await restoreBackup(device);
  const contactId = (await scanCard(member, scannedMember)).contact!.id;

  await reconnectDevice(device);

  expect(await fetchContacts(member)).toMatchObject([{ id: contactId }]);
  expect(device.listRecords(timelineCollection)).toMatchObject([{ contactId }, { contactId }]);
});

test("every contact, timeline entry, reminder and goal of the seed comes back unchanged", async () => {
  const ana = await createApiMember(server, TEST_ACCOUNTS.ana.email, {});
  const device = await startScopedDevice(server, ana);
  device.setNetworkMode("offline");
  const expectedRecords = await fetchServerRecords(ana);
  await pool.query(`TRUNCATE ${OWNED_TABLES.filter((table) => table !== "contact_aliases")};
    DELETE FROM feed_changes WHERE collection IN ('contacts', 'timelineEntries', 'reminders', 'goals');
    UPDATE feed_versions SET epoch = 0, final_versions_by_epoch = '{}'`);

  await reconnectDevice(device);

  expect(await fetchServerRecords(ana)).toEqual(expectedRecords);
});
