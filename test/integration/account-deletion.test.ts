import { accountRoutes } from "@kithline/domain/accounts/routes";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { allCollections } from "@kithline/domain/registry";
import { runWrite } from "@kithline/server/sync/write";
import { beforeAll, expect, test } from "vitest";
import { type ApiMember, createApiMember } from "../../dev/api-member";
import { seedOnce } from "../../dev/seed";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { startScopedDevice } from "../support/scoped-device";
import { findRowsContaining, listMediaFiles, waitForJobs } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";
import { startTestDevice, type TestDevice } from "../support/test-device";
import { uploadProfilePhoto } from "../support/test-media";

const server = await startSharedServer();
let ana: ApiMember;
let tomas: ApiMember;
let tomasDevice: TestDevice;
let contactId: string;
let otherMembersFiles: string[];

async function scanCard(scanner: ApiMember, { user }: ApiMember) {
  const scan = { id: createId(), shareToken: user.shareToken, at: new Date().toISOString() };
  return (await scanner.api.call(exchangeRoutes.saveScan, scan)).contact!.id;
}

function listAllRecords(device: TestDevice) {
  return allCollections.map((collection) =>
    device.listRecords(collection).toSorted((first, second) => first.id.localeCompare(second.id)),
  );
}

beforeAll(async () => {
  await seedOnce(server);
  ana = await createApiMember(server, TEST_ACCOUNTS.ana.email, {});
  tomas = await createApiMember(server, TEST_ACCOUNTS.tomas.email, {});
  await Promise.all([uploadProfilePhoto(ana), uploadProfilePhoto(tomas)]);
  await ana.api.call(accountRoutes.requestSignInCode, { email: ana.email });
  contactId = await scanCard(tomas, ana);
  await tomas.api.call(contactRoutes.updateContact, { id: contactId, notes: "Likes sailing" });
  await waitForJobs(server);
  tomasDevice = await startTestDevice(server.url, tomas);

  const anaMedia = (await findRowsContaining(server, ana.id)).filter(
    (row) => row.table === "public.media",
  );
  const isAnaFile = (fileName: string) => anaMedia.some(({ id }) => fileName.includes(String(id)));
  const files = await listMediaFiles(server);
  expect(files.filter(isAnaFile)).not.toEqual([]);
  otherMembersFiles = files.filter((fileName) => !isAnaFile(fileName));

  await ana.api.call(accountRoutes.deleteAccount, {});
  await waitForJobs(server);
  await tomasDevice.waitUntilSynced();
  return () => tomasDevice.close();
}, 180_000);

test("no row of any table holds her id", async () => {
  expect(await findRowsContaining(server, ana.id)).toEqual([]);
});

test("her address remains only in contacts that other members saved from her card", async () => {
  const rows = await findRowsContaining(server, ana.email);
  expect(rows.filter((row) => row.table !== "public.contacts")).toEqual([]);
});

test("her files are gone and everyone else's remain", async () => {
  expect(await listMediaFiles(server)).toEqual(otherMembersFiles);
});

test("another member keeps their contact and notes, unlinked", async () => {
  expect(await tomas.api.call(contactRoutes.getContact, { id: contactId })).toMatchObject({
    name: TEST_ACCOUNTS.ana.name,
    email: TEST_ACCOUNTS.ana.email,
    notes: "Likes sailing",
    linkedUserId: null,
    photoUrl: null,
  });
});

test("another member's device converges with a fresh one", async () => {
  const freshDevice = await startScopedDevice(server, tomas);
  expect(listAllRecords(tomasDevice)).toEqual(listAllRecords(freshDevice));
  expect(JSON.stringify(listAllRecords(tomasDevice))).not.toContain(ana.id);
});

test("a contact edit that overlaps the member's deletion is saved", async () => {
  const [owner, leaver] = [await server.createMember(), await server.createMember()];
  const id = await scanCard(owner, leaver);
  let deletion: Promise<void> | undefined;

  await runWrite(server.context, [owner.id], async (write) => {
    const records = await write.lockRecords(owner.id);
    const contact = await records.getOrThrow(contactCollection, id);
    await (deletion ??= leaver.api.call(accountRoutes.deleteAccount, {}));
    records.put(contactCollection, { ...contact, notes: "Typed meanwhile" });
  });

  expect(await owner.api.call(contactRoutes.getContact, { id })).toMatchObject({
    notes: "Typed meanwhile",
    linkedUserId: null,
  });
});
