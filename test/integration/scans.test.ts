import { updateContact } from "@kithline/domain/contacts/commands";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { saveScan, saveScannedDetails } from "@kithline/domain/exchange/commands";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { buildScan, listContacts, listInteractions, scanMember } from "../support/exchange-actions";
import { startScopedDevice } from "../support/scoped-device";
import { startTestServer, type TestServer } from "../support/test-server";

const SCANNED_AT = "2025-03-14T18:30:00.000Z";

let server: TestServer;
let ana: ApiMember;
let ben: ApiMember;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  ana = await server.createMember({ name: "Ana Reyes" });
  ben = await server.createMember({ name: "Ben Adler", title: "CTO", email: "ben@adler.example" });
});

async function scanOffline() {
  const device = await startScopedDevice(server, ana);
  device.setNetworkMode("offline");
  const options = { at: SCANNED_AT, name: "Ben?", note: "Pilot", place: "Hall 2" };
  const scan = { ...buildScan(ben, options), contactId: createId() };
  await device.submit(saveScan, scan);
  return { device, scan };
}

async function expireWaitingScan() {
  const { device, scan } = await scanOffline();
  await device.submit(updateContact, { id: scan.contactId, notes: "Typed later" });
  await ben.api.call(profileRoutes.refreshShareToken, {});
  device.setNetworkMode("online");
  await device.waitUntilSynced();
  return { device, scan, replacedEntryId: device.listOutboxEntries()[0]!.id };
}

test("twenty simultaneous scans of one code make one contact", async () => {
  const results = await Promise.all(Array.from({ length: 20 }, () => scanMember(ana, ben)));

  expect(results.filter(({ outcome }) => outcome === "added")).toHaveLength(1);
  expect(await listContacts(ana)).toHaveLength(1);
});

test("a replayed scan logs nothing, even after the code has expired", async () => {
  const id = createId();
  await scanMember(ana, ben, { id });
  await ben.api.call(profileRoutes.refreshShareToken, {});

  await expect(scanMember(ana, ben, { id })).resolves.toMatchObject({ outcome: "added" });
  expect(await listInteractions(ana)).toHaveLength(1);
});

test("scanning my own code adds nobody", async () => {
  expect(await scanMember(ana, ana, { shareBack: true })).toEqual({
    outcome: "self",
    contact: null,
  });
});

test("confirming the same person links the contact and keeps my values", async () => {
  const contactId = createId();
  await ana.api.call(contactRoutes.createContact, { id: contactId, name: "Benny" });

  await scanMember(ana, ben, { contactId });

  expect(await listContacts(ana)).toMatchObject([
    { id: contactId, linkedUserId: ben.id, name: "Benny", title: "CTO" },
  ]);
});

test("a foreign code for the same person fills only the gaps", async () => {
  const sameAsId = createId();
  const saved = { id: sameAsId, name: "Zoë", title: "Founder", email: "zoe@home.example" };
  await ana.api.call(contactRoutes.createContact, saved);
  const details = { name: "Zoë S", title: "CEO", company: "Sample", email: "zoe@work.example" };

  await ana.api.call(saveScannedDetails.route, {
    id: createId(),
    at: SCANNED_AT,
    details,
    sameAsId,
  });

  expect(await listContacts(ana)).toMatchObject([
    { ...saved, company: "Sample", otherEmails: [details.email], lastInteractionAt: SCANNED_AT },
  ]);
});

test("a waiting scan survives a restart and is dated when it was scanned", async () => {
  const { device } = await scanOffline();
  await device.restart();
  expect(device.listRecords(contactCollection)).toMatchObject([{ name: "Ben?" }]);

  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(device.listRecords(contactCollection)).toMatchObject([
    { name: "Ben Adler", linkedUserId: ben.id, connectedAt: SCANNED_AT, place: "Hall 2" },
  ]);
});

test("an email typed on a waiting scan does not replace the card's", async () => {
  const { device, scan } = await scanOffline();
  const patch = { id: scan.contactId, email: "ben@home.example", keepCardValues: true };
  await device.submit(updateContact, patch);

  device.setNetworkMode("online");
  await device.waitUntilSynced();

  expect(await listContacts(ana)).toMatchObject([
    { email: "ben@home.example", otherEmails: ["ben@adler.example"] },
  ]);
});

test("backdating the connection leaves the scan on its own day and place", async () => {
  const { contact } = await scanMember(ana, ben, { at: SCANNED_AT, place: "Hall 2" });
  const origin = { connectedAt: "2015-09-01T09:00:00.000Z", place: "University" };

  await ana.api.call(contactRoutes.updateContact, { id: contact!.id, ...origin });

  expect(await listInteractions(ana)).toMatchObject([{ at: SCANNED_AT, place: "Hall 2" }]);
  expect(await listContacts(ana)).toMatchObject([
    { ...origin, originEntryId: null, lastSpokeAt: SCANNED_AT },
  ]);
});

test("correcting where we met corrects the first scan too", async () => {
  const { contact } = await scanMember(ana, ben, { at: SCANNED_AT, place: "Hall 2" });

  await ana.api.call(contactRoutes.updateContact, { id: contact!.id, place: "Hall 3" });

  expect(await listInteractions(ana)).toMatchObject([{ at: SCANNED_AT, place: "Hall 3" }]);
});

test("finishing an expired scan keeps its id, date, note and the writes queued behind it", async () => {
  const { device, scan, replacedEntryId } = await expireWaitingScan();

  await device.submit(
    saveScannedDetails,
    { ...scan, details: { name: "Ben" } },
    { replacedEntryId },
  );
  await device.waitUntilSynced();

  expect(await listContacts(ana)).toMatchObject([
    { id: scan.contactId, linkedUserId: null, connectedAt: SCANNED_AT, notes: "Typed later" },
  ]);
  expect(await listInteractions(ana)).toMatchObject([{ summary: "Pilot", place: "Hall 2" }]);
});

test("finishing an expired scan into an existing contact redirects the queued writes", async () => {
  const sameAsId = createId();
  await ana.api.call(contactRoutes.createContact, { id: sameAsId, name: "Ben" });
  const { device, scan, replacedEntryId } = await expireWaitingScan();

  const input = { ...scan, sameAsId, details: { name: "Ben" } };
  await device.submit(saveScannedDetails, input, { replacedEntryId });
  await device.waitUntilSynced();

  expect(await listContacts(ana)).toMatchObject([{ id: sameAsId, notes: "Typed later" }]);
});
